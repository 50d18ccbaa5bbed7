import { makeLongLog } from '../../dev/cluster/bulk.mjs';
import { endTask, openTask } from '../../dev/cluster/tasks.mjs';
import { button, expect, tap, test, text } from '../support/browser.mjs';
import { tapAndConfirm } from '../support/guests.mjs';
import { recordTask } from '../support/monitoring.mjs';
import { choose, expectResult, logOf, openAtlasTab, row } from '../support/tasks.mjs';

const startMigration = ({ world }, log) =>
  openTask(world, { node: 'atlas', type: 'qmigrate', id: 100, log });

async function openMigration(page) {
  await openAtlasTab(page, 'Tasks');
  await row(page, /^Migration of opnsense/).tap();
}

test('a failed backup leads from the Dashboard to its reason, its log and its guest', async ({
  page,
  startCluster,
  enter,
}) => {
  await enter(await startCluster());
  await row(page, /^Backup of nextcloud failed/).tap();
  await expectResult(page, /Failed.*2 min 8 s.*root@pam.*No space left on device/);
  await expect(text(logOf(page), /^ERROR: Backup of VM 106/)).toBeVisible();
  await tap(page, 'Open guest');
  await expect(text(page, 'Container 106 on atlas')).toBeVisible();
});

test('older tasks load on scroll, and the filters reach past the first page', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const { world } = cluster;
  world.tasks.length = 0;
  for (let minutesAgo = 1; minutesAgo <= 120; minutesAgo += 1)
    recordTask(world, { type: 'vzstart', id: 101, minutesAgo, status: 'WARNINGS: 1' });
  recordTask(world, { type: 'qmclone', id: 4242, minutesAgo: 3000, status: 'clone failed' });
  startMigration(cluster);
  await enter(cluster);
  await openAtlasTab(page, 'Tasks');
  await row(page, /^Migration/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(row(page, /^Clone of guest 4242/)).toBeVisible({ timeout: 300 });
  }).toPass();

  await choose(page, 'Failed');
  await expect(row(page, /root@pam/)).toHaveText([/^Clone of guest 4242/]);
  await choose(page, 'Running');
  await expect(row(page, /root@pam/)).toHaveText([/^Migration of opnsense/]);
});

test('a log is followed at its end, but not once the user has scrolled up', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const task = startMigration(cluster);
  await enter(cluster);
  await openMigration(page);
  await expect(text(page, 'The task has written nothing yet.')).toBeVisible();

  task.log.push(...makeLongLog(300));
  await expect(text(page, 'copied part 300 ')).toBeInViewport();
  await logOf(page).hover();
  await page.mouse.wheel(0, -1500);
  await expect(button(page, 'Jump to bottom')).toBeVisible();

  task.log.push('a late line');
  await expect(text(page, '301 lines')).toBeVisible();
  await expect(text(page, 'a late line')).not.toBeInViewport();
  expect(Number(cluster.sent(/log$/).at(-1).params.start)).toBeGreaterThanOrEqual(299);

  await tap(page, 'Jump to bottom');
  endTask(task);
  await expectResult(page, 'OK');
  await expect(text(page, 'TASK OK')).toBeInViewport();
});

test('a running log of wrapped lines is followed on a slow phone', async ({
  page,
  context,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const lengths = { opnsense: 150, 'postgres-01': 400, nextcloud: 800 };
  const logs = Object.entries(lengths).map(([name, length]) => {
    const log = makeLongLog(length, length).map((line, index) => line.repeat(1 + (index % 4)));
    openTask(cluster.world, {
      node: 'atlas',
      type: 'qmigrate',
      id: cluster.world.guest(name).vmid,
      log,
    });
    return [name, log];
  });
  await enter(cluster);
  await openAtlasTab(page, 'Tasks');
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  for (const [name, log] of logs) {
    await row(page, `Migration of ${name}`).tap();
    await expect(text(page, `${log.length} lines`)).toBeVisible();
    log.push('Grüße 日本');
    await expect(text(page, 'Grüße 日本')).toBeInViewport();
    await tap(page, 'Back');
  }
});

test('a long log opens at its end, jumps to its first error and is copied whole', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const task = startMigration(cluster, makeLongLog(12_000).with(4006, 'ERROR: <b>the first</b>'));
  endTask(task, 'migration aborted');
  await enter(cluster);
  await openMigration(page);
  await expect(text(page, 'TASK ERROR')).toBeInViewport();
  await tap(page, 'First error');
  await expect(text(page, 'ERROR: <b>the first</b>')).toBeInViewport();
  await tap(page, 'Copy log');
  await expect(text(page, /^Copied$/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(task.log.join('\n'));
  await expect(text(page, 'ERROR: <b>the first</b>')).toBeInViewport();
});

test('a task is stopped only after confirmation, and a refusal is shown', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  startMigration(cluster);
  await enter(cluster, 'auditor');
  await openMigration(page);
  await tap(page, 'Stop task');
  await tap(page, 'Let it run');
  expect(cluster.sent(/^DELETE/)).toEqual([]);

  await tapAndConfirm(page, 'Stop task');
  await expect(text(page, 'It needs Sys.Modify')).toBeVisible();
  cluster.logins.auditor.privileges.push('Sys.Modify');
  await tapAndConfirm(page, 'Stop task');
  await expectResult(page, 'Interrupted');
});
