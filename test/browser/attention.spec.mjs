import { button, demoConnection, expect, tap, test, text } from '../support/browser.mjs';
import { makeHealthy, nodeCard, recordTask } from '../support/monitoring.mjs';

const job = (storage) => ({
  type: 'vzdump',
  log: [`INFO: starting new backup job: vzdump --all 1 --storage ${storage}`],
});

test('problems come worst first, and lead to their place', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster({ nodes: 2 });
  cluster.world.setNodeOnline('borealis', false);
  cluster.world.guest('postgres-01').status = 'io-error';
  await enter(cluster);
  await expect(text(page, 'No quorum')).toBeVisible();
  await expect(text(page, /lost quorum|is offline|I\/O error|% full|failed$/)).toHaveText([
    'The cluster has lost quorum',
    'borealis is offline',
    'postgres-01 is paused by an I/O error',
    'backup-nfs is 97% full',
    'Backup of nextcloud failed',
  ]);

  await text(page, 'I/O error').tap();
  await expect(page.getByRole('heading', { name: 'postgres-01' })).toBeVisible();
  await tap(page, 'Back');
  await text(page, '97% full').tap();
  await expect(page.getByRole('tab', { name: 'Storage', selected: true })).toBeVisible();
});

test('a failure is cleared by a success that neither list shows, and by nothing else', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const record = (minutesAgo, facts) => recordTask(cluster.world, { minutesAgo, ...facts });
  cluster.world.guest('nextcloud').node = 'cygnus';
  record(50, { ...job('backup-nfs'), id: 106, node: 'cygnus' });
  record(60, { ...job('offsite'), status: 'job errors' });
  record(50, job('backup-nfs'));
  record(60, { ...job('offsite'), node: 'cygnus', status: 'job errors' });
  record(50, { ...job('offsite'), node: 'cygnus' });
  for (const id of [116, 120]) record(5, { type: 'qmstart', id, node: 'cygnus' });

  await enter(cluster);
  await expect(text(page, 'Backup job on atlas failed')).toBeVisible();
  await expect(text(page, 'Still checking')).toHaveCount(0);
  await expect(text(page, /failed$/)).toHaveCount(1);

  record(1, job('offsite'));
  await tap(page, 'Refresh');
  await expect(text(page, /failed$|Still checking/)).toHaveCount(0);
});

test('what is known of failed tasks stands while their node is offline', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const { world } = cluster;
  const onBorealis = { type: 'vzdump', node: 'borealis', minutesAgo: 90 };
  recordTask(world, { ...onBorealis, id: 111, status: 'no space' });
  recordTask(world, { ...onBorealis, id: 112, status: 'no space' });
  recordTask(world, { ...onBorealis, id: 112, minutesAgo: 80 });
  cluster.faults.add({ on: /cluster\/tasks/, edit: () => [] });
  await enter(cluster);
  const failures = ['Backup of gitea failed', 'Backup of nextcloud failed'];
  await expect(text(page, /failed$|Still checking/)).toHaveText(failures);

  world.setNodeOnline('borealis', false);
  await tap(page, 'Refresh');
  await expect(text(page, 'borealis is offline')).toBeVisible();
  await expect(text(page, /failed$|Still checking|Could not check/)).toHaveText(failures);
});

test('a slow node delays nothing, and all is not called well until it has answered', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  makeHealthy(cluster.world);
  let answer;
  const until = new Promise((resolve) => (answer = resolve));
  const mend = cluster.faults.add({ on: /borealis/, until, status: 595 });
  await enter(cluster);
  await expect(text(page, '52 °C')).toBeVisible();
  await expect.poll(() => cluster.sent(/cygnus\/tasks/)).toHaveLength(1);
  await expect(text(page, 'Still checking')).toBeVisible();

  answer();
  await expect(text(page, /^Could not check .* on borealis$/)).toBeVisible();
  await expect(text(page, 'All is well')).toHaveCount(0);
  mend();
  await text(page, 'Retry').tap();
  await expect(text(page, 'All is well')).toBeVisible();

  cluster.faults.add({ on: /borealis/, hang: 'before' });
  await tap(page, 'Refresh');
  await expect(text(page, 'Still checking')).toBeVisible();
});

test('a hundred problems leave the nodes within reach', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster({ guests: 100 });
  makeHealthy(cluster.world);
  for (const guest of cluster.world.guests) guest.haState = 'error';
  await enter(cluster);
  await expect(text(page, 'HA error')).toHaveCount(4);
  await tap(page, 'Show 20 more of 96');
  await expect(text(page, 'HA error')).toHaveCount(24);
  await tap(page, 'Show fewer');
  await expect(button(page, 'Show fewer')).toHaveCount(0);
  await expect(nodeCard(page, 'cygnus')).toBeInViewport();
});

test('the start screen checks each server without credentials', async ({
  page,
  startCluster,
  openApp,
}) => {
  const [live, dead] = [await startCluster(), await startCluster()];
  dead.faults.add({ cut: 'before' });
  await openApp([
    demoConnection(live, 'token', { name: 'Live' }),
    demoConnection(dead, 'root', { name: 'Dead' }),
  ]);
  await expect(page.getByRole('button', { name: /^Live/ })).toContainText('Reachable');
  await expect(page.getByRole('button', { name: /^Dead/ })).toContainText('Unreachable');
  expect(
    live.sent().map(({ path, headers }) => [path, headers.authorization, headers.cookie]),
  ).toEqual([['/access/domains', undefined, undefined]]);
});
