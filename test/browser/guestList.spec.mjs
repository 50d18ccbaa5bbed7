import { button, expect, tap, test } from '../support/browser.mjs';
import {
  expectStatus,
  expectText,
  guestRow,
  guestRows,
  openGuest,
  openGuestList,
} from '../support/guests.mjs';
import { terminalOf } from '../support/terminal.mjs';

/** Recycled rows stand in the page in any order, so they are read by position. */
const namesOnScreen = (page) =>
  guestRows(page).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.ariaLabel.split(',')[0]),
  );

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).tap();

test('guests are found by name, ID or tag, and by filter', async ({
  page,
  startCluster,
  enter,
}) => {
  await enter(await startCluster());
  await tap(page, 'Search guests');
  const search = page.getByRole('searchbox');
  await expect(search).toBeFocused();
  const expectNames = (...names) => expect.poll(() => namesOnScreen(page)).toEqual(names);

  await search.pressSequentially('Postgres ');
  await expectNames('postgres-01', 'postgres-02');
  await search.fill('103');
  await expectNames('jellyfin');
  await search.fill('network');
  await expectNames('opnsense', 'pihole', 'unifi', 'wireguard');
  await choose(page, 'VMs');
  await expectNames('opnsense');
  await search.fill('template');
  await tap(page, 'Show all guests');
  await choose(page, 'Stopped');
  await expectNames('build-runner', 'gpu-render', 'staging-web');
});

test("a node's tab lists only its own guests", async ({ page, startCluster, enter }) => {
  await enter(await startCluster());
  await page.getByRole('button', { name: /^atlas Up/ }).tap();
  await page.getByRole('tab', { name: 'Guests' }).tap();
  await expectText(page, '6 of 8 guests running');
  await expect(guestRows(page)).toHaveCount(8);
  await guestRow(page, 'pihole').tap();
  await expectText(page, 'Container 101 on atlas');
  await expect(button(page, 'Reset')).toHaveCount(0);
});

test('a poll moves no row, and a pull sorts again', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  await page.clock.install();
  await enter(cluster);
  await openGuestList(page);
  await tap(page, 'Sort');
  await choose(page, 'RAM');
  const top = async () => (await namesOnScreen(page))[0];
  await expect.poll(top).toMatch(/^(postgres|k3s)/);
  const largest = await top();

  cluster.world.guest(largest).status = 'stopped';
  await page.clock.fastForward(10_000);
  await expect(guestRow(page, largest)).toContainText('Stopped');
  expect(await top()).toBe(largest);

  await tap(page, 'Refresh');
  await expect.poll(top).not.toBe(largest);
});

test('from 768 points the detail opens beside the list', async ({ page, startCluster, enter }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await enter(await startCluster());
  await openGuest(page, 'pihole');
  await expectStatus(page, 'Running');
  await expect(guestRow(page, 'pihole')).toHaveAttribute('aria-current', 'true');
  const row = await guestRow(page, 'pihole').boundingBox();
  expect((await button(page, 'Start').boundingBox()).x).toBeGreaterThan(row.x + row.width);

  await page.setViewportSize({ width: 767, height: 1024 });
  await expect(guestRow(page, 'pihole')).toHaveCount(0);
  await expectStatus(page, 'Running');
  await tap(page, 'Back');
  await expect(page.getByRole('searchbox')).toHaveValue('pihole');
});

test('the detail says why: lock, HA, tasks and settings', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster({ pve: 5 });
  Object.assign(cluster.world.guest('postgres-01'), {
    lock: 'backup',
    haState: 'error',
    status: 'watchdog',
  });
  await enter(cluster);
  await openGuest(page, 'postgres-01');
  await expectStatus(page, /watchdog.*HA error/);
  await expectText(page, 'Locked for a backup');
  await expectText(page, 'The HA manager has stopped trying');
  await expectText(page, /^200 GiB$/);
  await expectText(page, /^[\d.]+ [GT]B in · [\d.]+ GB out$/);
  await expectText(page, '200 GiB · local-lvm');
  await expect(page.getByRole('button', { name: /^Backup .* OK$/ }).first()).toBeVisible();
});

test('the detail follows a migration, and says when a guest is gone', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const { world } = cluster;
  await enter(cluster);
  await openGuest(page, 'build-runner');
  await expectText(page, 'VM 107 on atlas');

  world.guest(107).node = 'cygnus';
  await tap(page, 'Refresh');
  await expectText(page, 'Moved to cygnus');
  await tap(page, 'Start');
  await expectStatus(page, 'Running');
  expect(cluster.sent(/POST \/nodes\/cygnus\/qemu\/107\/status\/start/)).toHaveLength(1);

  world.guests = world.guests.filter(({ vmid }) => vmid !== 107);
  await tap(page, 'Refresh');
  await expectText(page, 'This guest is gone');
  await expect(button(page, 'Stop')).toHaveCount(0);
});

test('eight containers found by tag restart in four taps', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const shop = cluster.world.guests.filter(({ type }) => type === 'lxc').slice(0, 8);
  for (const guest of shop) guest.tags = 'shop';
  await enter(cluster);
  await tap(page, 'Search guests');
  await page.getByRole('searchbox').fill('shop');
  await tap(page, 'Select all');
  await tap(page, 'Reboot');
  const question = page.getByRole('dialog', { name: 'Reboot 8 guests?' });
  for (const { name } of shop) await expect(question).toContainText(name);
  await tap(question, 'Reboot');
  await expect(page.getByRole('dialog')).toContainText('8 done');
  expect(cluster.sent(/POST .*\/status\/reboot/)).toHaveLength(8);
});

test('a long press selects a guest and does not open it', async ({ page, startCluster, enter }) => {
  await enter(await startCluster());
  await openGuestList(page);
  await guestRow(page, 'pihole').tap({ trial: true });
  const { x, y } = await guestRow(page, 'pihole').boundingBox();
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 90, y: y + 20 }],
  });
  await expectText(page, '1 selected');
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.getByRole('checkbox', { name: /^jellyfin/ }).tap();
  await expectText(page, '2 selected');
});

test("pct enter is inserted in the node's terminal, and the node is a link", async ({
  page,
  startCluster,
  enter,
}) => {
  await enter(await startCluster());
  await openGuest(page, 'pihole');
  await tap(page, 'pct enter 101');
  await (await terminalOf(page)).shows(/[#$] pct enter 101\s*$/);
  await tap(page, 'Back');
  await tap(page, 'Node atlas');
  await expect(button(page, 'Node actions')).toBeVisible();
});
