import { button, expect, tap, test, text } from '../support/browser.mjs';

async function openRestingDashboard({ page, startCluster, enter }, options) {
  const cluster = await startCluster(options);
  delete cluster.world.node('borealis').sensors;
  await page.clock.install();
  await enter(cluster);
  await expect(text(page, '52 °C')).toBeVisible();
  await expect(text(page, 'Still checking')).toHaveCount(0);
  return cluster;
}

/** Moves the page's clock on in steps, leaving real time for replies, and gives the paths asked for. */
async function pathsAskedIn(seconds, page, cluster) {
  const before = cluster.sent().length;
  for (let passed = 0; passed < seconds; passed += 2) {
    await page.clock.runFor(2000);
    await page.waitForTimeout(40);
  }
  return cluster
    .sent()
    .slice(before)
    .map(({ path }) => path);
}

/** Stops the page's clock, and lets what was already sent arrive. */
async function holdClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  await page.waitForTimeout(500);
}

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('a resting Dashboard keeps within 15 requests a minute at 50 nodes', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await openRestingDashboard(
    { page, startCluster, enter },
    { nodes: 50, guests: 200 },
  );
  await holdClock(page);
  const paths = await pathsAskedIn(60, page, cluster);
  expect(paths.length).toBeLessThanOrEqual(15);
  expect(new Set(paths)).toEqual(
    new Set(['/cluster/resources', '/cluster/status', '/cluster/tasks', '/nodes/atlas/status']),
  );
});

test('nothing is asked in the background, offline or behind another screen', async ({
  page,
  context,
  startCluster,
  enter,
}) => {
  const cluster = await openRestingDashboard({ page, startCluster, enter });
  async function expectSilence() {
    await holdClock(page);
    expect(await pathsAskedIn(32, page, cluster)).toEqual([]);
    await page.clock.resume();
  }

  await setVisibility(page, 'hidden');
  await expectSilence();

  await context.setOffline(true);
  await expect(text(page, 'You are offline')).toBeVisible();
  await setVisibility(page, 'visible');
  await expectSilence();

  await tap(page, 'Settings');
  await expect(button(page, 'Search guests')).toBeHidden();
  await context.setOffline(false);
  await expectSilence();
});

test('requests do not stack on a slow link, and a timeout offers Retry', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await openRestingDashboard({ page, startCluster, enter });
  await holdClock(page);
  const before = cluster.sent(/resources/).length;
  cluster.faults.add({ on: /resources/, hang: 'before' });
  await tap(page, 'Refresh');
  await tap(page, 'Refresh');
  await pathsAskedIn(14, page, cluster);
  expect(cluster.sent(/resources/)).toHaveLength(before + 1);

  await page.clock.resume();
  await expect(text(page, 'There was no reply within 15 seconds')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
});
