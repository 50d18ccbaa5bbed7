import { button, expect, tap, test, text } from '../support/browser.mjs';
import { field, fill } from '../support/connections.mjs';
import { expectText } from '../support/guests.mjs';
import {
  chooseNodeAction,
  goToNode,
  ownPro,
  playAtStore,
  powerNode,
  question,
} from '../support/pro.mjs';

const WRITES = /^POST \/nodes/;
const sentParams = (cluster) => cluster.sent(WRITES).map(({ params }) => params);

const refreshUntil = (page, words) =>
  expect(async () => {
    await tap(page, 'Refresh');
    await expect(text(page, words).first()).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });

test('acceptance 7: a free user gets the paywall, and nothing is sent', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await goToNode(page, 'atlas');
  for (const action of ['Reboot', 'Shut down', 'Start all', 'Stop all']) {
    await chooseNodeAction(page, action);
    await expect(page.getByRole('heading', { name: 'Quorate Pro' })).toBeVisible();
    await expect(button(page, 'Buy')).toBeEnabled();
    await tap(page, 'Back');
  }
  expect(sentParams(cluster)).toEqual([]);
});

test('each end of a purchase has its message, and buying runs nothing', async ({
  page,
  context,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await goToNode(page, 'atlas');
  await chooseNodeAction(page, 'Reboot');
  for (const [played, storeCall, message] of [
    ['purchased', 'Restore', 'Nothing to restore'],
    ['failed', 'Restore', 'Could not check your purchases'],
    ['failed', 'Buy', 'The purchase failed'],
    ['cancelled', 'Buy', 'Purchase cancelled'],
    ['pending', 'Buy', 'The purchase is pending'],
    ['pending', 'Restore', 'The purchase is pending'],
    ['purchased', 'Buy', 'Pro is active'],
  ]) {
    await playAtStore(page, played);
    await tap(page, storeCall);
    await expectText(page, message);
  }
  await expect(question(page)).toContainText('Reboot atlas?');
  await tap(page, 'Cancel');
  await expect(button(page, 'Node actions')).not.toContainText('Pro');

  await chooseNodeAction(page, 'Stop all');
  await context.setOffline(true);
  await expect(button(question(page), 'Stop all')).toBeDisabled();
  await tap(page, 'Cancel');
  await expect(button(page, 'Node actions')).toBeDisabled();
  expect(sentParams(cluster)).toEqual([]);
});

test.describe('with Pro', () => {
  test.beforeEach(({ page }) => ownPro(page));

  for (const pve of [4, 9]) {
    test(`Start all and Stop all touch what they list on version ${pve}`, async ({
      page,
      startCluster,
      enter,
    }) => {
      const cluster = await startCluster({ pve, pace: 0.05 });
      const group = (name) => page.getByRole('group', { name });
      const followed = (type) =>
        expect.poll(() => cluster.sent(new RegExp(`GET .*${type}.*/log`))).not.toEqual([]);
      await enter(cluster);
      await goToNode(page, 'atlas');

      await chooseNodeAction(page, 'Start all');
      await expect(group('Will start 1 guest')).toContainText('build-runner');
      await expect(group('Will skip 1 paused')).toContainText('win11-lab');
      await expect(group('Will skip 1 template')).toContainText('debian-template');
      await tap(question(page), 'Start all');
      await followed('startall');
      await expect.poll(() => cluster.world.guest('build-runner').status).toBe('running');
      await tap(page, 'Back');

      await chooseNodeAction(page, 'Stop all');
      await expect(group('Will stop 7 guests')).toContainText('build-runner');
      await expect(group('Will skip 1 managed by HA')).toContainText('postgres-01');
      await tap(question(page), 'Stop all');
      await followed('stopall');
      expect(sentParams(cluster)).toEqual([
        { force: '1', vms: '107' },
        { vms: '100,101,102,103,105,106,107' },
      ]);
    });
  }

  test('Shut down needs the name, and the node is offline until it answers', async ({
    page,
    startCluster,
    enter,
  }) => {
    const cluster = await startCluster();
    await enter(cluster);
    await goToNode(page, 'borealis');
    const confirm = button(question(page), 'Shut down');

    await chooseNodeAction(page, 'Shut down');
    await expect(question(page)).toContainText('7 guests are running');
    await expect(question(page)).not.toContainText(/quorum|connected through/);
    await fill(page, { 'Node name': 'atlas' });
    await expect(confirm).toBeDisabled();
    await fill(page, { 'Node name': 'borealis' });
    await tap(page, 'Cancel');

    await chooseNodeAction(page, 'Shut down');
    await expect(field(page, 'Node name')).toHaveValue('');
    await expect(confirm).toBeDisabled();
    expect(sentParams(cluster)).toEqual([]);
    await fill(page, { 'Node name': 'Borealis ' });
    await confirm.tap();

    await refreshUntil(page, 'borealis is offline');
    await expectText(page, 'until someone powers it on');
    await expect(button(page, 'Node actions')).toBeDisabled();
    cluster.world.setNodeOnline('borealis', true);
    await refreshUntil(page, /^Online/);
    await expect(text(page, /^borealis is/)).toHaveCount(0);
    expect(sentParams(cluster)).toEqual([{ command: 'shutdown' }]);
  });

  test('a reboot that costs quorum and the link warns, and survives a lost answer', async ({
    page,
    startCluster,
    enter,
  }) => {
    const cluster = await startCluster({ nodes: 2, pace: 100 });
    await enter(cluster);
    await goToNode(page, 'atlas');
    await chooseNodeAction(page, 'Reboot');
    await expectText(page, 'The cluster would lose quorum');
    await expectText(page, 'You are connected through this node');
    await tap(page, 'Cancel');

    cluster.faults.add({ on: WRITES, cut: 'after' });
    await powerNode(page, 'Reboot', 'atlas');
    await expectText(page, 'atlas may be rebooting');
    const answerAgain = cluster.faults.add({ cut: 'before' });
    await refreshUntil(page, 'atlas has stopped answering');
    await expectText(page, /^Offline$/);
    await tap(page, 'Back');
    await expectText(page, 'Waiting for atlas');
    await goToNode(page, 'atlas');

    cluster.world.setNodeOnline('atlas', true);
    answerAgain();
    await refreshUntil(page, /^Online/);
    await expect(text(page, /^atlas (has|may)/)).toHaveCount(0);
    expect(sentParams(cluster)).toEqual([{ command: 'reboot' }]);
  });

  test('a user who may not reboot is told the privilege', async ({ page, startCluster, enter }) => {
    await enter(await startCluster(), 'auditor');
    await goToNode(page, 'atlas');
    await tap(page, 'Node actions');
    await expect(button(page, 'Reboot')).toContainText('This user lacks Sys.PowerMgmt');
    await expect(button(page, 'Reboot')).toBeDisabled();
  });

  test('a refused reboot names the privilege', async ({ page, startCluster, enter }) => {
    const cluster = await startCluster();
    cluster.faults.add({ on: /access\/permissions/, status: 501 });
    await enter(cluster, 'auditor');
    await goToNode(page, 'atlas');
    await powerNode(page, 'Reboot', 'atlas');
    await expectText(page, 'Permission denied for this user');
    await expectText(page, 'Sys.PowerMgmt');
  });
});
