import { stageProblem } from '../../dev/cluster/problems.mjs';
import { openTask } from '../../dev/cluster/tasks.mjs';
import { fill } from '../support/connections.mjs';
import {
  chooseNodeAction,
  goToNode,
  ownPro,
  playAtStore,
  powerNode,
  question,
  row,
} from '../support/pro.mjs';
import { expect, tap, test, text } from '../support/screenshots.mjs';

test('the paywall and node actions', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster({ pace: 100 });
  await enter(cluster);
  await goToNode(page, 'atlas');
  await shoot('node-actions-button');
  await tap(page, 'Node actions');
  await shoot('node-actions-menu');
  await tap(page, 'Reboot');
  await shoot('paywall');
  await playAtStore(page, 'failed');
  await tap(page, 'Buy');
  await shoot('paywall-failed');
  await playAtStore(page, 'pending');
  await tap(page, 'Buy');
  await shoot('paywall-pending');
  await playAtStore(page, 'purchased');
  await tap(page, 'Buy');
  await question(page).waitFor();
  await shoot('paywall-bought');
  await tap(page, 'Cancel');

  for (const action of ['Start all', 'Stop all']) {
    await chooseNodeAction(page, action);
    await shoot(`node-${action.toLowerCase().replace(' ', '-')}`);
    await tap(page, 'Cancel');
  }
  cluster.world.setNodeOnline('cygnus', false);
  await tap(page, 'Refresh');
  await chooseNodeAction(page, 'Reboot');
  await shoot('node-reboot');
  await fill(page, { 'Node name': 'atlas' });
  await tap(question(page), 'Reboot');
  await expect(text(page, 'atlas is going down')).toBeInViewport();
  await shoot('node-going-down');
  cluster.faults.add({ cut: 'before' });
  await tap(page, 'Refresh');
  await text(page, 'The reboot command was sent').waitFor();
  await shoot('node-rebooting');
});

test('a node action that is refused or unanswered', async ({
  page,
  startCluster,
  enter,
  shoot,
}) => {
  const cluster = await startCluster();
  await ownPro(page);
  cluster.faults.add({ on: /access\/permissions/, status: 501 });
  await enter(cluster, 'auditor');
  await goToNode(page, 'atlas');
  await powerNode(page, 'Shut down', 'atlas');
  await text(page, 'Sys.PowerMgmt').waitFor();
  await shoot('node-action-refused');
  cluster.faults.add({ on: /^POST/, cut: 'before' });
  await powerNode(page, 'Shut down', 'atlas');
  await expect(text(page, 'atlas may be')).toBeInViewport();
  await shoot('node-action-unanswered');
});

test('what a node action interrupts, and what it left unchanged', async ({
  page,
  startCluster,
  enter,
  shoot,
}) => {
  const cluster = await startCluster();
  stageProblem(cluster.world, 'ceph');
  openTask(cluster.world, { node: 'borealis', type: 'vzdump', id: 111 });
  await ownPro(page);
  await enter(cluster);
  await goToNode(page, 'borealis');
  await chooseNodeAction(page, 'Reboot');
  await text(page, 'Ceph is already unhealthy').waitFor();
  await shoot('node-reboot-warnings');
  await tap(page, 'Cancel');
  await chooseNodeAction(page, 'Start all');
  await tap(question(page), 'Start all');
  await page.getByRole('button', { name: /^gpu-render/ }).waitFor();
  await shoot('node-start-all-failed');
});

test('a reboot while Ceph does not answer', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  stageProblem(cluster.world, 'ceph');
  cluster.faults.add({ on: /ceph/, status: 500, reason: 'got timeout' });
  await ownPro(page);
  await enter(cluster);
  await goToNode(page, 'borealis');
  await chooseNodeAction(page, 'Reboot');
  await text(question(page), 'Could not check Ceph').waitFor();
  await shoot('node-reboot-ceph-unknown');
});

test('Settings', async ({ page, startCluster, enter, shoot }) => {
  await enter(await startCluster());
  await tap(page, 'Settings');
  await shoot('settings');
  await row(page, 'Refresh interval').tap();
  await shoot('settings-interval');
  await page.getByRole('radio', { name: '30 s' }).tap();
  await row(page, 'Resumable shells').tap();
  await shoot('settings-resumable');
  await tap(page, 'Close');
  await tap(page, 'Buy');
  await shoot('settings-pro');
  await tap(page, 'Delete all data');
  await shoot('settings-delete');
  await tap(page, 'Cancel');
  await shoot('settings-end');
  await tap(page, 'Privacy policy');
  await shoot('settings-privacy');
  await tap(page, 'Back');
  await tap(page, 'Open-source licences');
  await shoot('settings-licences');
  await row(page, '@babel/runtime').tap();
  await shoot('settings-licence');

  await playAtStore(page, 'failed');
  await page.clock.install({ time: Date.now() + 8 * 24 * 3_600_000 });
  await page.reload();
  await tap(page, 'Settings');
  await text(page, 'The store must confirm Pro').waitFor();
  await shoot('settings-pro-lapsed');
  await playAtStore(page, 'silent');
  await tap(page, 'Restore');
  await page.clock.fastForward(30_000);
  await text(page, 'The store has not answered').waitFor();
  await shoot('settings-store-silent');
});
