import { hardwareOf } from '../../dev/cluster/storage/hardware.mjs';
import { expect, tap, test, text } from '../support/screenshots.mjs';
import { openStorage, rowNamed, startResilver } from '../support/storage.mjs';

test('a node with a failing disk', async ({ page, startCluster, enter, shoot }) => {
  await enter(await startCluster());
  await openStorage(page, 'borealis');
  await expect(text(page, 'PASSED')).toHaveCount(2);
  await shoot('storage-trouble');
  await text(page, /^Backup Server/).scrollIntoViewIfNeeded();
  await shoot('storage-volumes');
  await rowNamed(page, /^Pool tank/).tap();
  await shoot('storage-pool-scrub');
  await rowNamed(page, /^\/dev\/sdb ONLINE/).tap();
  await shoot('storage-disk-failing');
  await text(page, 'UDMA CRC Error Count').scrollIntoViewIfNeeded();
  await shoot('storage-disk-attributes');
});

test('a hot disk and a silent one', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  const [, hot, silent] = hardwareOf(cluster.world, 'atlas').disks;
  hot.tempC = 68;
  silent.silent = true;
  await enter(cluster);
  await openStorage(page, 'atlas');
  await rowNamed(page, /^\/dev\/sdb No answer/).waitFor();
  await shoot('storage-hot-and-silent');
  await rowNamed(page, /^\/dev\/sda Too hot/).tap();
  await shoot('storage-disk-hot');
  await tap(page, 'Back');
  await rowNamed(page, /^\/dev\/sdb No answer/).tap();
  await shoot('storage-disk-silent');
});

test('a healthy node, and a bad night', async ({ page, context, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  await enter(cluster);
  await openStorage(page, 'atlas');
  await expect(text(page, 'PASSED')).toHaveCount(4);
  await shoot('storage');
  await rowNamed(page, /^backup-nfs is 97% full/).tap();
  await expect(text(page, /backups · backup-nfs$/)).toBeVisible();
  await shoot('storage-full-backups');
  await page.getByRole('tab', { name: 'Storage' }).tap();
  await rowNamed(page, /^\/dev\/nvme0n1/).tap();
  await shoot('storage-disk-nvme');
  await tap(page, 'Back');

  startResilver(cluster.world);
  hardwareOf(cluster.world, 'atlas').metadataShare = 0.96;
  Object.assign(cluster.world.storages.at(-1), {
    name: 'offsite-frankfurt-production-backups-001',
    inactive: true,
  });
  await tap(page, 'Refresh');
  await expect(text(page, /Resilver in progress/)).toBeVisible();
  await shoot('storage-bad-night');
  await rowNamed(page, /^Pool tank/).tap();
  await shoot('storage-pool-degraded');
  await tap(page, 'Back');
  await context.setOffline(true);
  await shoot('storage-offline');
});

test('loading, refused and empty', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  let answer;
  const until = new Promise((resolve) => (answer = resolve));
  cluster.faults.add({
    on: /lvm/,
    until,
    status: 403,
    reason: 'Permission check failed (/, Sys.Audit)',
  });
  const mend = cluster.faults.add({ on: /disks\/list/, until, status: 595 });
  cluster.faults.add({ on: /zfs|cygnus\/storage/, until });
  await enter(cluster);
  await openStorage(page, 'cygnus');
  await shoot('storage-loading');
  answer();
  await expect(text(page, 'Permission denied for this user')).toBeVisible();
  await shoot('storage-refused');
  mend();
  await tap(page, 'Retry');
  await rowNamed(page, /^\/dev\/sdc Unknown/).tap();
  await shoot('storage-disk-empty');
});
