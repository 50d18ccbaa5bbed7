import { button, expect, tap, test, text } from '../support/browser.mjs';
import { makeHealthy, nodeCard } from '../support/monitoring.mjs';

const AMBER = 'rgb(255, 200, 87)';
const GREY = 'rgb(180, 186, 196)';

async function expectTexts(page, ...texts) {
  for (const words of texts) await expect(text(page, words).first()).toBeVisible();
}

for (const [pve, login] of [
  ...[4, 5, 6, 7, 8, 9].map((version) => [version, 'root']),
  [9, 'auditor'],
]) {
  test(`version ${pve} shows ${login} the cluster and a node`, async ({
    page,
    startCluster,
    enter,
  }) => {
    const cluster = await startCluster({ pve });
    await enter(cluster, login);
    await expectTexts(
      page,
      'homelab',
      'Quorum OK',
      'of 48 cores',
      /of 192 GiB/,
      pve < 6 ? '11.8 of 20 TiB' : '14.3 of 28 TiB',
      '3/3 nodes online',
      '20/24 guests running',
      'backup-nfs is 97% full',
      'Backup of nextcloud failed',
      'Up 41 d · 52 °C',
    );
    await expect(text(page, /Still checking|Could not check|Console/)).toHaveCount(0);

    await nodeCard(page, 'atlas').tap();
    await expectTexts(
      page,
      'Online · up 41 d',
      '16 cores',
      '29 of 94 GiB',
      'AMD Ryzen 7 5700G',
      '52 °C',
      /^[\d.]+ · [\d.]+ · [\d.]+$/,
      '256 MiB of 8 GiB',
      new RegExp(`^${cluster.world.release.version}(-\\d+)?$`),
    );
    await expect(page.getByRole('img', { name: /^CPU usage/ })).toBeVisible();
  });
}

test('acceptance 11: offline shows a banner, greys the data and disables actions', async ({
  page,
  context,
  startCluster,
  enter,
}) => {
  await page.clock.install();
  await enter(await startCluster());
  await expectTexts(page, 'Quorum OK', 'Backup of nextcloud failed');

  await context.setOffline(true);
  await expectTexts(page, 'You are offline', '20/24 guests running');
  await expect(text(page, 'Quorum OK')).toHaveCSS('color', GREY);
  await expect(button(page, 'Terminal on atlas')).toBeDisabled();
  await page.clock.fastForward('03:00:10');
  await expectTexts(page, 'Showing data from 3 h ago.', 'Updated 3 h ago');
});

test('a healthy standalone server has no quorum, and one calm line', async ({
  page,
  context,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster({ nodes: 1, guests: 8 });
  makeHealthy(cluster.world);
  await enter(cluster);
  await expectTexts(page, 'Standalone', '1/1 nodes online', 'All is well');
  await expect(text(page, /quorum/i)).toHaveCount(0);

  await context.setOffline(true);
  await expectTexts(page, 'Nothing was wrong at the last check');
  await context.setOffline(false);
  await expectTexts(page, 'All is well');
});

test('a dead node is named, is never asked, and runs no guests', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  cluster.world.setNodeOnline('borealis', false);
  await enter(cluster);
  await expectTexts(
    page,
    '2/3 nodes online',
    '13/24 guests running',
    'of 32 cores',
    'Backup of nextcloud failed',
  );
  await expect(button(page, 'Terminal on borealis')).toBeDisabled();

  await text(page, 'borealis is offline').tap();
  await expectTexts(page, 'The cluster has lost contact');
  await expect(button(page, 'Terminal')).toBeDisabled();
  for (const name of ['Storage', 'Tasks', 'Backups', 'Summary']) {
    await page.getByRole('tab', { name }).tap();
    await expectTexts(page, 'The cluster has lost contact');
  }
  expect(cluster.sent(/borealis/)).toEqual([]);

  cluster.world.setNodeOnline('borealis', true);
  await tap(page, 'Refresh');
  await expect(text(page, '74 °C')).toHaveCSS('color', AMBER);
});

test("a node's shell is one tap away", async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  cluster.faults.add({ on: /termproxy/, hang: 'before' });
  await enter(cluster);
  await tap(page, 'Terminal on borealis');
  await expect.poll(() => cluster.sent(/POST \/nodes\/borealis\/termproxy/)).toHaveLength(1);
});

test('one 403 names its privilege and blanks nothing else', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  cluster.faults.add({
    on: /status$/,
    status: 403,
    reason: 'Permission check failed (/, Sys.Audit)',
  });
  await enter(cluster);
  await expectTexts(
    page,
    'Quorum unknown',
    'Permission denied for this user. It needs Sys.Audit on /.',
    'of 48 cores',
  );
  await nodeCard(page, 'atlas').tap();
  await expectTexts(page, '29 of 94 GiB', /^It needs Sys.Audit on/);
  await expect(page.getByRole('img', { name: /^CPU usage/ })).toBeVisible();
});

test('a token with no privileges is told so', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  await enter(cluster, 'emptyToken');
  await expectTexts(page, 'This token has no privileges');
  await expect(text(page, /guests running|All is well/)).toHaveCount(0);

  cluster.logins.emptyToken.privileges.push(...cluster.logins.auditor.privileges);
  await tap(page, 'Check again');
  await expectTexts(page, 'Quorum OK', '20/24 guests running');
});

test('figures that cannot be renewed stay, greyed, with their age and Retry', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await expectTexts(page, 'of 48 cores');
  const mend = cluster.faults.add({ on: /resources/, status: 502 });
  await tap(page, 'Refresh');
  await expectTexts(page, 'Showing data from');
  await expect(text(page, /^atlas$/)).toHaveCSS('color', GREY);
  await expect(button(page, 'Retry')).toBeVisible();
  mend();
  await tap(page, 'Refresh');
  await expect(text(page, 'Showing data from')).toHaveCount(0);
});

test('a chart changes its period and reads a value or a gap under a finger', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const gapThenHalf = (points) =>
    points.map(({ time }, index) => ({ time, cpu: index > points.length / 2 ? 0.42 : undefined }));
  cluster.faults.add({ on: /rrddata/, edit: gapThenHalf });
  await enter(cluster);
  await nodeCard(page, 'atlas').tap();
  await tap(page, 'Last hour');
  await page.getByRole('radio', { name: 'Last day' }).tap();

  const chart = page.getByRole('img', { name: 'CPU usage. Last day. The peak was 42%.' });
  await chart.tap({ position: { x: 240, y: 50 } });
  await expect(page.getByRole('status')).toContainText(/\d\d:\d\d42%/);
  await chart.tap({ position: { x: 70, y: 50 } });
  await expect(page.getByRole('status')).toContainText('No reading');
  expect(cluster.sent(/rrddata/).map(({ params }) => params.timeframe)).toEqual(['hour', 'day']);
});

test('five nodes fit on the screen, and the rest of fifty are drawn as they come into view', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster({ nodes: 50, guests: 200 });
  Object.assign(cluster.world.node('rack-50'), { sensors: 'sensorsOutput', tempC: 78 });
  makeHealthy(cluster.world);
  await enter(cluster);
  await expectTexts(page, '52 °C', 'All is well');
  await expect(nodeCard(page, 'rack-5')).toBeInViewport({ ratio: 1 });
  expect(await page.getByRole('button', { name: /^Terminal on/ }).count()).toBeLessThan(25);

  await nodeCard(page, 'atlas').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 9000);
    await expect(text(page, '78 °C')).toBeVisible({ timeout: 1500 });
  }).toPass();
});
