import { backupFilesOf } from '../../dev/cluster/backupFiles.mjs';
import { hardwareOf } from '../../dev/cluster/storage/hardware.mjs';
import { expectText, guestRow, tapAndConfirm } from '../support/guests.mjs';
import { nodeCard } from '../support/monitoring.mjs';
import { chooseNodeAction, ownPro, row } from '../support/pro.mjs';
import { tap, test } from '../support/screenshots.mjs';
import { terminalOf } from '../support/terminal.mjs';
import { viewerOf } from '../support/vnc.mjs';

const long = (name) => `${name}-frankfurt-production-rack12-row4-unit0003`.slice(0, 40);
const NODE = long('atlas');
const GUEST = long('opnsense');

/** Gives the cluster, a node, its pool, a storage, two guests and a user 40 characters each. */
function lengthenNames(world) {
  const names = /\b(homelab|atlas|tank|backup-nfs|opnsense|nextcloud|oncall)\b/g;
  function lengthen(holder) {
    for (const [key, value] of Object.entries(holder)) {
      if (typeof value === 'string') holder[key] = value.replace(names, long);
      else if (value && typeof value === 'object') lengthen(value);
    }
  }
  // Both are made on first use, from the short names.
  for (const { name } of world.nodes) hardwareOf(world, name);
  backupFilesOf(world);
  lengthen(world);
}

const openTab = (page, name) => page.getByRole('tab', { name }).tap();

test.beforeEach(async ({ page, startCluster, enter }) => {
  const cluster = await startCluster({ pace: 5 });
  lengthenNames(cluster.world);
  await ownPro(page);
  await enter(cluster, 'root', { name: 'Frankfurt production cluster, second row' });
});

test('long names on the Dashboard, a node and a guest', async ({ page, shoot }) => {
  await tap(page, `Terminal on ${NODE}`);
  await (await terminalOf(page)).shows(/#$/);
  await shoot('long-terminal');
  await tap(page, 'Back');
  await shoot('long-dashboard');
  await nodeCard(page, NODE).scrollIntoViewIfNeeded();
  await shoot('long-dashboard-nodes');
  await nodeCard(page, NODE).tap();
  await expectText(page, 'Processor');
  await shoot('long-node');
  for (const [action, name] of [
    ['Stop all', 'long-stop-all'],
    ['Reboot', 'long-node-reboot'],
  ]) {
    await chooseNodeAction(page, action);
    await shoot(name);
    await tap(page, 'Cancel');
  }

  await openTab(page, 'Guests');
  await shoot('long-guests');
  await guestRow(page, GUEST).tap();
  await expectText(page, 'Start at boot');
  await shoot('long-guest');
  await tap(page, 'Console');
  await viewerOf(page);
  await shoot('long-console');
  await tap(page, 'Back');
  await tap(page, 'Stop');
  await shoot('long-guest-confirm');
  await tap(page, 'Cancel');
  await tapAndConfirm(page, 'Shutdown');
  await shoot('long-guest-pending');
});

test('long names in storage, tasks and backups', async ({ page, shoot }) => {
  await row(page, 'Backup of nextcloud').tap();
  await expectText(page, 'no space left');
  await shoot('long-task');
  await tap(page, 'Back');

  await nodeCard(page, NODE).tap();
  await openTab(page, 'Storage');
  await expectText(page, '/dev/nvme0n1');
  await shoot('long-storage');
  await row(page, 'tank').scrollIntoViewIfNeeded();
  await shoot('long-storage-pools');
  await row(page, 'tank').tap();
  await expectText(page, 'Fragmented');
  await shoot('long-pool');
  await tap(page, 'Back');

  await openTab(page, 'Tasks');
  await expectText(page, long('oncall'));
  await shoot('long-tasks');
  await openTab(page, 'Backups');
  await expectText(page, long('backup-nfs'));
  await shoot('long-backups');
  await tap(page, 'Back up now');
  await guestRow(page, GUEST).tap();
  await page.getByRole('radiogroup', { name: 'Mode' }).waitFor();
  await shoot('long-backup-form');
});
