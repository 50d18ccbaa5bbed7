import { expect, tap, test, text } from '../support/browser.mjs';
import { openStorage, rowNamed, startResilver } from '../support/storage.mjs';

test('acceptance 9: an SSD shows its attributes, temperature and PASSED', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await openStorage(page, 'atlas');
  await rowNamed(page, /^\/dev\/sdc PASSED CT2000MX500SSD1 · SSD · 2 TB 33 °C/).tap();
  await expect(page.getByRole('heading', { name: 'Attributes' })).toBeVisible();
  await expect(text(page, 'Reallocated Sector Ct')).toBeVisible();
  await expect(text(page, /^HealthPASSED$/)).toBeVisible();
  await expect(text(page, /^Temperature33 °C$/)).toBeVisible();

  await rowNamed(page, /^Serial/).tap();
  await expect(text(page, 'Copied')).toBeVisible();
  const { serial } = cluster.world.node('atlas').hardware.disks.at(-1);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(serial);
});

test('hard disks are read on opening and on Refresh, and never by the clock', async ({
  page,
  context,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const hardDiskReads = () =>
    cluster.sent(/disks\/smart/).filter(({ params }) => params.disk === '/dev/sda').length;
  await page.clock.install();
  await enter(cluster);
  await openStorage(page, 'atlas');
  await expect(text(page, 'PASSED')).toHaveCount(4);
  await expect(text(page, /Scrubbed 9 days ago/)).toBeVisible();

  const volumeReads = () => cluster.sent(/atlas.*lvmthin/).length;
  const before = volumeReads();
  await page.clock.fastForward('10:00');
  await context.setOffline(true);
  await expect(text(page, 'You are offline').last()).toBeVisible();
  await context.setOffline(false);
  await expect(text(page, 'You are offline')).toHaveCount(0);
  await expect.poll(volumeReads).toBeGreaterThan(before);
  expect(hardDiskReads()).toBe(1);

  await tap(page, 'Refresh');
  await expect.poll(hardDiskReads).toBe(2);
});

test('a full storage on the Dashboard is the first thing on the tab', async ({
  page,
  startCluster,
  enter,
}) => {
  await enter(await startCluster());
  await rowNamed(page, /^backup-nfs is 97% full/).tap();
  await expect(rowNamed(page, /^backup-nfs is 97% full 120 GiB left of 4 TiB/)).toBeInViewport();
});

for (const pve of [4, 5, 6, 7, 8, 9]) {
  test(`a read-only user finds the failing disk on version ${pve}`, async ({
    page,
    startCluster,
    enter,
  }) => {
    await enter(await startCluster({ pve }), 'auditor');
    await openStorage(page, 'borealis');
    const trouble = rowNamed(
      page,
      /^\/dev\/sdb may be failing 8 pending sectors · 152 reallocated/,
    );
    await expect(trouble).toBeInViewport();
    await expect(rowNamed(page, /^\/dev\/sdc needs watching 87%/)).toBeVisible();
    await expect(rowNamed(page, /^\/dev\/nvme0n1 PASSED .* NVMe · 1 TB 48 °C/)).toBeVisible();
    await expect(text(page, /^local29 of 94 GiB$/)).toBeVisible();

    if (pve === 4) {
      await expect(text(page, 'Not supported by this server version')).toHaveCount(2);
      await trouble.tap();
    } else {
      await expect(text(page, /^Metadata4%$/)).toBeVisible();
      await rowNamed(page, /^tank ONLINE Mirror · Scrubbing 40% 14 checksum errors/).tap();
      await expect(text(page, /^About (3 h|2 h 5\d min) left/)).toBeVisible();
      await rowNamed(page, /^\/dev\/sdb ONLINE .* Checksum 14/).tap();
    }
    await expect(text(page, /plan to replace it/)).toBeVisible();
  });
}

test('a degraded pool shows its lost member and its resilver', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  startResilver(cluster.world);
  await enter(cluster);
  await openStorage(page, 'atlas');
  await rowNamed(page, /^Pool tank is at risk State DEGRADED/).tap();
  await expect(text(page, /^Resilvering$/)).toBeVisible();
  await expect(text(page, /left25%$/)).toBeVisible();
  await expect(text(page, /^UNAVAIL$/)).toBeVisible();
});

test('a section or a disk fails alone, and Retry mends it', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster({ pve: 8 });
  const mend = cluster.faults.add({ on: /lvmthin/, status: 500, reason: 'lvs failed' });
  await enter(cluster);
  await openStorage(page, 'cygnus');
  await expect(text(page, 'lvs failed')).toBeVisible();
  await expect(text(page, 'ZFS is not installed on this node.')).toBeVisible();
  await expect(rowNamed(page, /^\/dev\/sda OK .* 34 °C$/)).toBeVisible();
  await expect(rowNamed(page, /^\/dev\/sdb PASSED .* —$/)).toBeVisible();
  await expect(rowNamed(page, /^\/dev\/sdc Unknown .* —$/)).toBeVisible();
  mend();
  await tap(page, 'Retry');
  await expect(text(page, 'pve/data')).toBeVisible();
});

test('an offline node is not asked', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  cluster.world.setNodeOnline('cygnus', false);
  await enter(cluster);
  await openStorage(page, 'cygnus');
  await expect(page.getByRole('alert')).toContainText('cygnus is offline');
  expect(cluster.sent(/cygnus\/(disks|storage)/)).toEqual([]);
});
