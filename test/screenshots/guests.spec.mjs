import {
  expectStatus,
  expectText,
  findGuest,
  guestRow,
  openGuest,
  openGuestList,
  tapAndConfirm,
} from '../support/guests.mjs';
import { tap, test, text } from '../support/screenshots.mjs';

const LONG_NAME = 'customer-portal-staging-eu-west-replica2';

async function switchTo(page, name) {
  if (!(await page.getByRole('searchbox').isVisible())) await tap(page, 'Back');
  await findGuest(page, name);
}

const refresh = (page) => page.getByRole('button', { name: 'Refresh' }).first().tap();

test('guest lists', async ({ page, context, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  cluster.world.guest('jellyfin').lock = 'backup';
  await enter(cluster);
  await page.getByRole('button', { name: /^atlas Up/ }).tap();
  await page.getByRole('tab', { name: 'Guests' }).tap();
  await guestRow(page, 'opnsense').waitFor();
  await shoot('guests-node');
  await tap(page, 'Back');

  await openGuestList(page);
  await shoot('guests-list');
  await tap(page, 'Sort');
  await shoot('guests-sort');
  await page.getByRole('radio', { name: 'CPU' }).tap();
  await page.getByRole('searchbox').fill('nothing');
  await shoot('guests-no-match');
  await tap(page, 'Clear search');

  await context.setOffline(true);
  await expectText(page, 'You are offline');
  await shoot('guests-offline');
  await context.setOffline(false);

  const mend = cluster.faults.add({ on: /resources/, status: 502 });
  await refresh(page);
  await expectText(page, 'The proxy could not reach Proxmox');
  await shoot('guests-stale');
  mend();
  cluster.world.guests = [];
  await refresh(page);
  await expectText(page, 'No guests to show');
  await shoot('guests-empty');
});

test('the guest list before any data', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  let answer;
  cluster.faults.add({
    on: /resources/,
    status: 502,
    until: new Promise((resolve) => (answer = resolve)),
  });
  await enter(cluster);
  await tap(page, 'Search guests');
  await shoot('guests-loading');
  answer();
  await page.getByRole('alert').waitFor();
  await shoot('guests-error');
});

test('guest detail', async ({ page, context, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  const { world } = cluster;
  world.setNodeOnline('cygnus', false);
  world.guest('postgres-01').notes =
    'Primary database.\nFail over to postgres-02 before any reboot.';
  Object.assign(world.guest(102), {
    name: LONG_NAME,
    status: 'io-error',
    haState: 'error',
    lock: 'backup',
  });
  await enter(cluster);

  let answer;
  cluster.faults.add({ on: /\/nodes\//, until: new Promise((resolve) => (answer = resolve)) });
  await openGuestList(page);
  await guestRow(page, 'postgres-01').tap();
  await shoot('guest-loading');
  answer();
  await expectText(page, 'Start at boot');
  await shoot('guest-detail');
  await tap(page, 'Reset');
  await shoot('guest-confirm');
  await tap(page, 'Cancel');
  await text(page, 'Network total').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await shoot('guest-usage');
  await text(page, 'Primary database').scrollIntoViewIfNeeded();
  await shoot('guest-config');

  await switchTo(page, LONG_NAME);
  await expectText(page, 'Locked for a backup');
  await shoot('guest-troubled');
  await switchTo(page, 'mail');
  await shoot('guest-node-down');

  await switchTo(page, 'pihole');
  await expectText(page, 'Start at boot');
  await context.setOffline(true);
  await expectText(page, 'You are offline');
  await shoot('guest-offline');
  await context.setOffline(false);
  world.guests = world.guests.filter(({ name }) => name !== 'pihole');
  await refresh(page);
  await expectText(page, 'This guest is gone');
  await shoot('guest-gone');
});

test('guest actions', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster({ pace: 1 });
  await enter(cluster);
  await openGuest(page, 'legacy-erp');
  await tapAndConfirm(page, 'Shutdown');
  await expectText(page, 'Force stop');
  await shoot('guest-pending');

  await switchTo(page, 'gpu-render');
  await tap(page, 'Start');
  await expectText(page, 'View log');
  await shoot('guest-failed');

  await switchTo(page, 'win11-lab');
  await expectStatus(page, 'Paused');
  cluster.logins.root.privileges = cluster.logins.auditor.privileges;
  await tap(page, 'Resume');
  await expectText(page, 'VM.PowerMgmt');
  await shoot('guest-denied');
});
