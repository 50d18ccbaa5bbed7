import { makeLongLog } from '../../dev/cluster/bulk.mjs';
import { openTask } from '../../dev/cluster/tasks.mjs';
import { expectText } from '../support/guests.mjs';
import { recordTask } from '../support/monitoring.mjs';
import { tap, test } from '../support/screenshots.mjs';
import { choose, expectResult, openAtlasTab, row } from '../support/tasks.mjs';

test('tasks', async ({ page, context, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  const { world, faults } = cluster;
  const log = ['WARN: old systemd (< v232) detected, container may not run'];
  recordTask(world, { type: 'vzstart', id: 101, status: 'WARNINGS: 1', log });
  await enter(cluster);
  const lift = faults.add({ on: /atlas\/tasks$/, status: 595 });
  await openAtlasTab(page, 'Tasks');
  await expectText(page, 'The node is not answering');
  await shoot('tasks-error');
  lift();
  await choose(page, 'Running');
  await expectText(page, 'No running tasks');
  await shoot('tasks-empty');

  openTask(world, { node: 'atlas', type: 'qmigrate', id: 102, log: makeLongLog(1200) });
  await choose(page, 'All');
  await expectText(page, 'Migration of');
  await shoot('tasks-list');

  let answer;
  const until = new Promise((resolve) => (answer = resolve));
  faults.add({ on: /tasks\/.*status$/, times: 1, until });
  await row(page, /Warnings$/).tap();
  await shoot('task-loading');
  answer();
  await expectResult(page, 'Warnings');
  await shoot('task-warnings');
  await tap(page, 'Back');
  const restoreLog = faults.add({ on: /log$/, status: 500, reason: 'unable to open file' });
  await row(page, /^Backup .* Failed$/).tap();
  await expectText(page, 'The log did not load');
  await shoot('task-no-log');
  restoreLog();
  await tap(page, 'Retry');
  await expectResult(page, 'No space left');
  await shoot('task-failed');
  await tap(page, 'Back');

  await row(page, /^Migration/).tap();
  await expectText(page, '1,200 lines');
  await shoot('task-running');
  await tap(page, 'Stop task');
  await shoot('task-stop');
  await tap(page, 'Let it run');
  await context.setOffline(true);
  await shoot('task-offline');
});

test('a backup job that left guests out', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  const log = [
    'ERROR: Backup of VM 104 failed - VM is locked (snapshot)',
    'zstd: error 70 : Write error : cannot write block : No space left on device',
    'ERROR: Backup of VM 105 failed - vma_queue_write: write error - Broken pipe',
  ];
  recordTask(cluster.world, { type: 'vzdump', status: 'job errors', log });
  await enter(cluster);
  await row(page, /^Backup job/).tap();
  await expectResult(page, '2 guests were not backed up');
  await shoot('task-backup-job');
});

test('a backup job that was killed', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  const log = [
    'INFO: starting new backup job: vzdump --all 1',
    'INFO: Starting Backup of VM 100 (qemu)',
  ];
  recordTask(cluster.world, { type: 'vzdump', status: 'unexpected status', log });
  cluster.faults.add({ on: /atlas\/status$/, status: 403 });
  await enter(cluster, 'auditor');
  await openAtlasTab(page, 'Tasks');
  await expectText(page, 'own tasks');
  await shoot('tasks-only-own');
  await row(page, /^Backup job/).tap();
  await expectResult(page, 'Not started');
  await shoot('task-job-killed');
});
