import { openTask } from '../../dev/cluster/tasks.mjs';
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

test('finding the culprit', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  const { world } = cluster;
  Object.assign(world.guest('home-assistant'), {
    status: 'stopped',
    lostAt: Date.now() / 1000 - 1200,
  });
  openTask(world, { node: 'borealis', type: 'qmreboot', id: 114, user: 'oncall@pve' });
  await enter(cluster);
  await openGuestList(page);
  await tap(page, 'Sort');
  await page.getByRole('radio', { name: 'CPU' }).tap();
  await shoot('guests-by-cpu');

  await switchTo(page, 'home-assistant');
  await expectText(page, 'Stopped without a task');
  await shoot('guest-died');
  await switchTo(page, 'legacy-erp');
  await expectText(page, 'A reboot is waiting');
  await shoot('guest-blocked');
  await switchTo(page, 'postgres-01');
  await tap(page, 'Shutdown');
  await shoot('guest-ha-shutdown');
  await tap(page, 'Cancel');
  await switchTo(page, 'nextcloud');
  await expectText(page, '10.20.0.106');
  await shoot('guest-container');
  await text(page, 'Network total').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await shoot('guest-rates');

  if (!(await page.getByRole('searchbox').isVisible())) await tap(page, 'Back');
  await tap(page, 'Clear search');
  await tap(page, 'Sort');
  await page.getByRole('dialog').getByRole('radio', { name: 'Disk' }).tap();
  await text(page, 'Measuring the rates').waitFor({ state: 'hidden', timeout: 30_000 });
  await shoot('guests-by-disk');
});

test('acting on many guests', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  cluster.world.guest('mail').startError = "storage 'tank' is not online";
  await enter(cluster);
  await tap(page, 'Search guests');
  await page.getByRole('searchbox').fill('production');
  await tap(page, 'Select all');
  await shoot('guests-selected');
  if (await page.getByRole('button', { name: 'Actions' }).isVisible()) await tap(page, 'Actions');
  await tap(page, 'Reboot');
  await expectText(page, 'Will reboot 5 guests');
  await shoot('guests-batch-confirm');
  const release = cluster.faults.add({
    on: /tasks\/.*\/status/,
    edit: () => ({ status: 'running' }),
  });
  await tap(page.getByRole('dialog'), 'Reboot');
  await expectText(page, '4 in progress');
  await shoot('guests-batch-running');
  release();
  await expectText(page, '1 failed · 4 done');
  await shoot('guests-batch-results');
  await tap(page, 'Close');
  await shoot('guests-batch-notice');
});
