import { backupFilesOf } from '../../dev/cluster/backupFiles.mjs';
import { button, expect, tap, test, text } from '../support/browser.mjs';
import { expectText, openGuest } from '../support/guests.mjs';
import {
  choose,
  chooseStorage,
  expectResult,
  logOf,
  openAtlasTab,
  planBackup,
  row,
} from '../support/tasks.mjs';

const backupsAsked = (cluster) => cluster.sent(/^POST .*vzdump/);

test('acceptance 10: a backup streams its log, and its file then appears', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster({ pace: 0.5 });
  await enter(cluster);
  await openAtlasTab(page, 'Backups');
  await expectText(page, 'opnsense');
  await planBackup(page, 'pihole');
  await chooseStorage(page, 'local');
  await choose(page, 'Snapshot');
  await choose(page, 'zstd');
  await button(page, 'Back up now').dblclick();

  await expectResult(page, 'Running');
  await expect(logOf(page)).toContainText(/\d+% \(/);
  await expect(text(page, 'TASK OK')).toBeInViewport();
  await expectResult(page, 'OK');
  expect(backupsAsked(cluster).map(({ path, params }) => [path, params])).toEqual([
    [
      '/nodes/atlas/vzdump',
      { vmid: '101', storage: 'local', mode: 'snapshot', compress: 'zstd', remove: '0' },
    ],
  ]);

  await tap(page, 'Back');
  await expect(row(page, /^pihole, .*, local, .* tar\.zst$/)).toBeInViewport();
  expect(cluster.sent(/local\/content/)).toHaveLength(2);
});

test('older backups survive Back up now on version 6, which keeps one by default', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster({ pve: 6, pace: 0.05 });
  const before = [...backupFilesOf(cluster.world)];
  await enter(cluster);
  await openAtlasTab(page, 'Backups');
  for (const [storage, ending] of [
    ['local', 'max backup limit of 1'],
    ['backup-nfs', 'TASK OK'],
  ]) {
    await planBackup(page, 'opnsense');
    await chooseStorage(page, storage);
    await tap(page, 'Back up now');
    await expect(logOf(page)).toContainText(ending);
    await tap(page, 'Back');
  }
  expect(backupFilesOf(cluster.world).slice(0, -1)).toEqual(before);
});

test('a guest that has moved is not called backed up, and is then asked on its new node', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await openGuest(page, 'nextcloud');
  await expectText(page, 'backup-nfs · newest of 9');
  await tap(page, 'Back up now');
  await chooseStorage(page, 'offsite');
  await expect(page.getByRole('radiogroup', { name: 'Compression' })).toBeHidden();
  await choose(page, 'Stop');
  await tap(page, 'Back up now');
  await tap(page, 'Cancel');
  expect(backupsAsked(cluster)).toEqual([]);

  const record = cluster.onRequest;
  cluster.onRequest = (request) => {
    if (request.path.endsWith('/vzdump')) cluster.world.guest('nextcloud').node = 'cygnus';
    record(request);
  };
  await tap(page, 'Back up now');
  await tap(page, 'Shut down and back up');
  await expectText(page, 'Nothing was backed up');
  await expect(row(page, /Container 106 on cygnus/)).toBeVisible();

  await tap(page, 'Back up now');
  await tap(page, 'Shut down and back up');
  await expectResult(page, 'OK');
  const { path, params } = backupsAsked(cluster).at(-1);
  expect([path, params]).toEqual([
    '/nodes/cygnus/vzdump',
    { vmid: '106', storage: 'offsite', mode: 'stop', remove: '0' },
  ]);
  await tap(page, 'Back');
  await expectText(page, 'offsite · newest of 10');
});

test('a storage that fails hides no other, and none is polled', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  cluster.faults.add({ on: /offsite\/content/, times: 1, status: 500, reason: 'no datastore' });
  await page.clock.install();
  await enter(cluster);
  await openAtlasTab(page, 'Backups');
  await expectText(page, 'offsite could not be read');
  await page.getByRole('searchbox').fill(' CT 106');
  await expect(row(page, /^nextcloud, /)).toHaveCount(6);
  await tap(page, 'Retry');
  await expect(row(page, /^nextcloud, .* offsite, Verified, .* pbs-ct$/)).toHaveCount(3);

  const polls = () => cluster.sent(/atlas\/storage$/).length;
  const before = polls();
  await page.clock.fastForward('10:00');
  await expect.poll(polls).toBeGreaterThan(before);
  expect(cluster.sent(/backup-nfs\/content/)).toHaveLength(1);
});

for (const pve of [4, 5, 6, 7, 8, 9]) {
  test(`version ${pve} lists backups, makes one and lists its task`, async ({
    page,
    startCluster,
    enter,
  }) => {
    await enter(await startCluster({ pve, pace: 10 }));
    await openAtlasTab(page, 'Backups');
    await expect(
      row(page, /^opnsense, \w+day \d\d:\d\d.*, backup-nfs, [\d.]+ GiB, vma/).first(),
    ).toBeVisible();
    await planBackup(page, 'jellyfin');
    await chooseStorage(page, 'backup-nfs');
    await expect(page.getByRole('radio', { name: 'zstd' })).toHaveCount(pve >= 6 ? 1 : 0);
    await tap(page, 'Back up now');
    await expect(logOf(page)).toContainText('starting new backup job');
    await tap(page, 'Back');

    await page.getByRole('tab', { name: 'Tasks' }).tap();
    await expect(row(page, /root@pam .* Running$/)).toContainText(
      pve > 4 ? 'Backup of jellyfin' : 'Backup job',
    );
    await choose(page, 'Failed');
    await expect(row(page, /root@pam/)).toHaveText([/^Backup of nextcloud.*No space left/]);
  });
}
