import { backupFilesOf, makeBackupFile } from '../../dev/cluster/backupFiles.mjs';
import { DAY, GiB, nowSeconds } from '../../dev/cluster/units.mjs';
import { expectText } from '../support/guests.mjs';
import { tap, test, text } from '../support/screenshots.mjs';
import { choose, chooseStorage, expectResult, openAtlasTab, row } from '../support/tasks.mjs';

test('backups', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster({ pace: 0.05 });
  cluster.world.guest('jellyfin').name = 'customer-portal-staging-eu-west-replica2';
  await enter(cluster);
  await openAtlasTab(page, 'Backups');
  await expectText(page, '3 storages');
  await shoot('backups-list');
  await row(page, /\d backups$/)
    .first()
    .tap();
  await shoot('backups-group-open');
  await page.getByRole('searchbox').fill('opn');
  await shoot('backups-notes');
  await row(page, /firmware/).tap();
  await shoot('backups-file');
  await tap(page, 'Open guest');
  await text(page, 'newest of').evaluate((line) => line.scrollIntoView({ block: 'center' }));
  await shoot('backups-guest');

  await tap(page, 'Back up now');
  await shoot('backups-form');
  await row(page, /^opnsense VM 100/).tap();
  await shoot('backups-choose-guest');
  await row(page, /^pihole/).tap();
  await row(page, /^Storage, /).tap();
  await shoot('backups-choose-storage');
  await choose(page, 'offsite');
  await choose(page, 'Stop');
  await tap(page, 'Back up now');
  await shoot('backups-confirm');
  await tap(page, 'Shut down and back up');
  await expectResult(page, 'OK');
  await shoot('backups-done');
});

test('backups that cannot be relied on', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster({ pve: 6, pace: 0.05 });
  const { world } = cluster;
  const guest = Object.assign(world.guest('postgres-01'), { maxdisk: 400 * GiB });
  const made = (daysAgo, storage, more, owner) =>
    makeBackupFile(
      world,
      { ...guest, ...owner },
      { storage, ctime: nowSeconds() - daysAgo * DAY, ...more },
    );
  world.backups = [
    ...backupFilesOf(world).filter(({ vmid }) => vmid !== guest.vmid),
    made(0, 'offsite', { verification: { state: 'failed' } }),
    made(40, 'local'),
    made(90, 'backup-nfs', {}, { type: 'lxc' }),
    made(0, 'offsite', { size: 1 }, world.guest('pihole')),
  ];
  await enter(cluster);
  await openAtlasTab(page, 'Backups');
  await expectText(page, '3 storages');
  await shoot('backups-damaged');
  await row(page, /Verification failed/).tap();
  await shoot('backups-damaged-file');
  await tap(page, 'Open guest');
  await text(page, 'failed verification').evaluate((line) =>
    line.scrollIntoView({ block: 'center' }),
  );
  await shoot('backups-guest-old');
  await tap(page, 'Back up now');
  await chooseStorage(page, 'local');
  await shoot('backups-no-room');
  await tap(page, 'Back up now');
  await shoot('backups-no-room-confirm');
  await tap(page, 'Back up anyway');
  await expectResult(page, 'max backup limit');
  await shoot('backups-limit');
});

test('a template on an old server', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster({ pve: 5, pace: 0.05 });
  cluster.world.guest('debian-template').node = 'atlas';
  await enter(cluster);
  await openAtlasTab(page, 'Backups');
  await expectText(page, 'node time');
  await shoot('backups-node-time');
  await tap(page, 'Back up now');
  await page.getByRole('searchbox').fill('template');
  await row(page, /Template$/).tap();
  await expectText(page, 'zstd: Not supported');
  await shoot('backups-template-form');
  await tap(page, 'Back up now');
  await expectResult(page, 'OK');
  await tap(page, 'Open guest');
  await expectText(page, 'the only one');
  await shoot('backups-template');
});

test('backups that cannot be shown', async ({ page, context, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  let answer;
  const until = new Promise((resolve) => (answer = resolve));
  const lift = cluster.faults.add({ on: /content$/, until });
  await enter(cluster, 'auditor');
  await openAtlasTab(page, 'Backups');
  await shoot('backups-loading');
  answer();
  lift();
  await expectText(page, 'may be hidden');
  await shoot('backups-hidden');
  cluster.faults.add({ on: /offsite\/content$/, status: 500, reason: 'error fetching datastores' });
  await tap(page, 'Refresh');
  await expectText(page, 'offsite could not be read');
  await shoot('backups-error');
  await context.setOffline(true);
  await shoot('backups-offline');
});
