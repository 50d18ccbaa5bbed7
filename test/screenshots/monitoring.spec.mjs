import { PROBLEMS, stageProblem } from '../../dev/cluster/problems.mjs';
import { openTask } from '../../dev/cluster/tasks.mjs';
import { nowSeconds } from '../../dev/cluster/units.mjs';
import { makeHealthy, nodeCard, recordTask } from '../support/monitoring.mjs';
import { expect, tap, test, text } from '../support/screenshots.mjs';

async function openNode(page, name) {
  await text(page, 'nodes online').waitFor();
  await nodeCard(page, name).tap();
}

test('the Dashboard and a node', async ({ page, context, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  await enter(cluster);
  await expect(text(page, 'Backup of nextcloud failed')).toBeVisible();
  await shoot('dashboard');

  await context.setOffline(true);
  await shoot('dashboard-offline');
  await context.setOffline(false);

  await openNode(page, 'atlas');
  await expect(text(page, 'Processor')).toBeVisible();
  await shoot('node-summary');
  await tap(page, 'Back');

  await openNode(page, 'cygnus');
  await page.getByRole('radio', { name: 'Network' }).tap();
  await page.getByRole('img', { name: /^Network/ }).tap();
  await shoot('node-chart-reading');
  await tap(page, 'Last hour');
  await shoot('node-chart-period');
  await page.getByRole('radio', { name: 'Last week' }).tap();
  await expect(page.getByRole('img', { name: /Last week/ })).toBeVisible();
  await shoot('node-chart-week');
});

test('loading, failing, calm and stale', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster({ nodes: 1, guests: 8 });
  makeHealthy(cluster.world);
  let answer;
  const until = new Promise((resolve) => (answer = resolve));
  const mend = cluster.faults.add({ on: /resources/, until, status: 502 });
  await enter(cluster);
  await shoot('dashboard-loading');
  answer();
  await expect(text(page, 'Retry')).toBeVisible();
  await shoot('dashboard-error');

  mend();
  await tap(page, 'Refresh');
  await expect(text(page, 'All is well')).toBeVisible();
  await shoot('dashboard-standalone');

  cluster.faults.add({ status: 502 });
  await tap(page, 'Refresh');
  await expect(text(page, /Showing data from/)).toBeVisible();
  await shoot('dashboard-stale');
});

test('a bad night', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  const { world } = cluster;
  world.name = 'frankfurt-production-cluster-number-0001';
  world.setNodeOnline('borealis', false);
  world.setNodeOnline('cygnus', false);
  world.node('cygnus').name = 'cygnus-rack-12-frankfurt-production-0003';
  for (const guest of world.guests) if (guest.node === 'cygnus') guest.node = world.nodes[2].name;
  world.guest('postgres-01').status = 'io-error';
  world.node('atlas').memory = 0.96;
  recordTask(world, { type: 'vzdump', status: 'job errors' });
  await enter(cluster);
  await expect(text(page, 'Show 1 more')).toBeVisible();
  await shoot('dashboard-no-quorum');
  await tap(page, 'Show 1 more');
  await nodeCard(page, 'atlas').scrollIntoViewIfNeeded();
  await shoot('dashboard-many-problems');
  await text(page, 'borealis is offline').tap();
  await shoot('node-offline');
});

test('few privileges', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  await enter(cluster, 'emptyToken');
  await expect(text(page, 'This token has no privileges')).toBeVisible();
  await shoot('dashboard-no-privileges');

  cluster.logins.emptyToken.privileges.push('VM.Audit');
  await tap(page, 'Check again');
  await expect(text(page, 'Could not check quorum')).toBeVisible();
  await shoot('dashboard-forbidden');
  await openNode(page, 'atlas');
  await shoot('node-forbidden');
});

test('five healthy nodes, and what was checked', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster({ nodes: 5 });
  makeHealthy(cluster.world);
  await enter(cluster);
  await expect(text(page, 'All is well')).toBeVisible();
  await shoot('dashboard-healthy');
  await nodeCard(page, 'atlas').scrollIntoViewIfNeeded();
  await shoot('dashboard-nodes');
  await text(page, 'All is well').tap();
  await shoot('dashboard-checks');
});

test('every kind of problem', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  const { world } = cluster;
  for (const name of Object.keys(PROBLEMS)) if (name !== 'no-quorum') stageProblem(world, name);
  openTask(world, { node: 'atlas', type: 'vzdump', id: 104, starttime: nowSeconds() - 250 });
  await enter(cluster);
  await expect(text(page, 'Ceph reports')).toBeVisible();
  await expect(text(page, 'Still checking')).toHaveCount(0);
  await shoot('dashboard-node-down');
  await text(page, /^Show \d+ more$/).tap();
  for (const [name, words] of [
    ['kinds', 'The CPU of atlas'],
    ['running', 'Backup of postgres-01'],
  ]) {
    await text(page, words).evaluate((element) => element.scrollIntoView({ block: 'end' }));
    await shoot(`dashboard-${name}`);
  }
  await text(page, 'Ceph reports').tap();
  await shoot('dashboard-ceph');
  await tap(page, 'Acknowledge');
  await text(page, '1 acknowledged').tap();
  await shoot('dashboard-acknowledged');
  await openNode(page, 'atlas');
  await text(page, 'Kernel').scrollIntoViewIfNeeded();
  await shoot('node-facts');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await shoot('connections-health');
});
