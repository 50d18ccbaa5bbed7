import { button, expect, tap, test, text } from '../support/browser.mjs';
import {
  expectStatus,
  expectText,
  findGuest,
  guestRow,
  openGuest,
  openGuestList,
  tapAndConfirm,
} from '../support/guests.mjs';

const POWER = /POST .*\/status\//;
const TASK_STATUS = /GET .*\/tasks\/.*\/status/;

async function expectButtonsDisabled(page) {
  for (const name of ['Start', 'Shutdown', 'Reboot', 'Stop', 'Reset']) {
    await expect(button(page, name)).toBeDisabled();
  }
}

/** Tasks seem to run until the returned function is called. */
const holdTasks = (cluster) =>
  cluster.faults.add({ on: TASK_STATUS, edit: () => ({ status: 'running' }) });

test.describe('on the newest version', () => {
  let cluster;
  test.beforeEach(async ({ startCluster, enter }) => {
    cluster = await startCluster();
    await enter(cluster);
  });

  test('acceptance 5: start a guest', async ({ page }) => {
    await openGuest(page, 'build-runner');
    const release = holdTasks(cluster);
    // The cluster's list never catches up, so "Running" can only come from asking the node.
    cluster.faults.add({
      on: /GET \/cluster\/resources/,
      edit: (rows) => rows.map((row) => (row.vmid === 107 ? { ...row, status: 'stopped' } : row)),
    });

    await button(page, 'Start').evaluate((start) => [start.click(), start.click()]);
    await expectButtonsDisabled(page);
    await expect(page.getByRole('button', { name: /^Start Today/ })).toBeVisible();
    await tap(page, 'Back');
    await expect(guestRow(page, 'build-runner')).toContainText('Starting…');
    await guestRow(page, 'build-runner').tap();
    await expectButtonsDisabled(page);

    release();
    await expectStatus(page, 'Running');
    await expect(button(page, 'Shutdown')).toBeEnabled();
    await tap(page, 'Back');
    await expect(guestRow(page, 'build-runner')).toContainText('Running');
    expect(cluster.sent(POWER)).toHaveLength(1);
  });

  test('acceptance 6: a cancelled reset sends nothing', async ({ page }) => {
    await openGuest(page, 'home-assistant');
    await tap(page, 'Reset');
    await tap(page.getByRole('dialog', { name: 'Reset home-assistant?' }), 'Cancel');
    await expect(text(page, 'Reset home-assistant?')).toHaveCount(0);
    await expect(button(page, 'Reset')).toBeEnabled();
    expect(cluster.sent(POWER)).toEqual([]);
  });

  test('a guest is rebooted in four taps from the Dashboard', async ({ page }) => {
    await openGuestList(page);
    await guestRow(page, 'home-assistant').tap();
    await tap(page, 'Reboot');
    await tap(page.getByRole('dialog'), 'Reboot');
    await expectStatus(page, /Running.*Up \d+ s/);
    expect(cluster.sent(/POST .*102\/status\/reboot/)).toHaveLength(1);
  });

  test('a paused VM offers Resume', async ({ page }) => {
    await openGuest(page, 'win11-lab');
    await expectStatus(page, 'Paused');
    await expect(button(page, 'Shutdown')).toBeDisabled();
    await tap(page, 'Resume');
    await expectStatus(page, 'Running');
  });

  test('a failed task shows its error, and warnings are a success', async ({ page }) => {
    await openGuest(page, 'gpu-render');
    await tap(page, 'Start');
    await expect(page.getByRole('alert')).toContainText("no PCI device found for '0000:01:00.0'");
    await expect(button(page, 'Start')).toBeEnabled();
    await tap(page, 'Back');
    await expect(guestRow(page, 'gpu-render')).toContainText('Start failed');

    await findGuest(page, 'staging-web');
    await tap(page, 'Start');
    await expectText(page, 'Start succeeded with warnings');
    await expectStatus(page, 'Running');
  });

  test('an HA guest is pending until it has really stopped', async ({ page }) => {
    await openGuest(page, 'postgres-01');
    const release = cluster.faults.add({
      on: /status\/current/,
      edit: () => ({ status: 'running' }),
    });
    await tapAndConfirm(page, 'Stop');
    await expectText(page, 'Waiting for the HA manager');
    await expectButtonsDisabled(page);
    release();
    await expectStatus(page, 'Stopped');
  });

  test('a hanging shutdown can be cancelled', async ({ page }) => {
    cluster.world.pace = 1;
    await openGuest(page, 'legacy-erp');
    await tapAndConfirm(page, 'Shutdown');
    await expectButtonsDisabled(page);
    await tap(page, 'Cancel');
    await expectText(page, 'Shutdown cancelled');
    await expectStatus(page, 'Running');
  });

  test('a reset whose answer is cut is found, not repeated', async ({ page }) => {
    await openGuest(page, 'home-assistant');
    cluster.faults.add({ on: POWER, cut: 'after' });
    await tapAndConfirm(page, 'Reset');
    await expect(page.getByRole('button', { name: /^Reset Today.* OK$/ })).toBeVisible();
    await expect(button(page, 'Reset')).toBeEnabled();
    await expect(button(page, 'Retry')).toHaveCount(0);
    expect(cluster.sent(POWER)).toHaveLength(1);
  });

  test("a proxy's 501 is an error, and Retry asks again first", async ({ page }) => {
    await openGuest(page, 'pihole');
    cluster.faults.add({ on: POWER, status: 501, body: '<h1>Not Implemented</h1>', times: 1 });
    await tapAndConfirm(page, 'Stop');
    await expect(page.getByRole('alert')).toContainText(/Stop failed.*HTTP 501/);
    await tap(page, 'Retry');
    await tap(page.getByRole('dialog'), 'Stop');
    await expectStatus(page, 'Stopped');
  });

  test('offline, actions are disabled', async ({ page, context }) => {
    await openGuest(page, 'home-assistant');
    await tap(page, 'Stop');
    await context.setOffline(true);
    await expect(button(page.getByRole('dialog'), 'Stop')).toBeDisabled();
    await tap(page, 'Cancel');
    await expectButtonsDisabled(page);
    await context.setOffline(false);
    await expect(button(page, 'Stop')).toBeEnabled();
  });

  test('an action outlives an expired ticket', async ({ page }) => {
    await openGuest(page, 'gpu-render');
    const release = holdTasks(cluster);
    await tap(page, 'Start');
    await expectText(page, 'Start in progress');
    cluster.accounts.expireTickets();
    release();
    await tap(page, 'Sign in');
    await openGuest(page, 'gpu-render');
    await expect(page.getByRole('alert')).toContainText(/Start failed.*no PCI device/);
    expect(cluster.sent(POWER)).toHaveLength(1);
  });

  test('a changed certificate stops an action before it is sent', async ({ page }) => {
    await openGuest(page, 'build-runner');
    await expectText(page, 'Start at boot');
    const start = await button(page, 'Start').elementHandle();
    await cluster.renewCertificate();
    // A poll may meet the new certificate first, and take the button away.
    await start.evaluate((element) => element.click());
    await expectText(page, /certificate has changed/i);
    expect(cluster.sent(POWER)).toEqual([]);
  });
});

const servers = [
  ...[4, 5, 6, 7, 8, 9].map((pve) => [`version ${pve}`, { pve }]),
  ['a standalone server', { pve: 9, nodes: 1 }],
];

for (const [name, options] of servers) {
  test(`the core job on ${name}`, async ({ page, startCluster, enter }) => {
    const cluster = await startCluster({ ...options, pace: 0.6 });
    await enter(cluster);
    await openGuest(page, 'legacy-erp');
    await expectText(page, '160 GiB · local-lvm');
    await expect(button(page, 'Reboot')).toHaveCount(options.pve >= 6 ? 1 : 0);
    await tapAndConfirm(page, 'Shutdown');
    await expect(page.getByRole('button', { name: /^Shutdown .* Running$/ })).toBeVisible();
    await tapAndConfirm(page, 'Force stop');
    await expectStatus(page, 'Stopped');

    await tap(page, 'Back');
    await findGuest(page, 'staging-web');
    await tap(page, 'Start');
    await expectStatus(page, 'Running');
    expect(cluster.sent(POWER).map(({ path }) => path.split('/').at(-1))).toEqual([
      'shutdown',
      'stop',
      'start',
    ]);
  });
}

test('the core job with a dead node', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  cluster.world.setNodeOnline('cygnus', false);
  await enter(cluster);
  await openGuest(page, 'mail');
  await expectStatus(page, 'Unknown');
  await expectText(page, 'cygnus is not answering');
  await expectButtonsDisabled(page);

  await tap(page, 'Back');
  await findGuest(page, 'build-runner');
  await tap(page, 'Start');
  await expectStatus(page, 'Running');
  expect(cluster.sent(/\/nodes\/cygnus/)).toEqual([]);
});

test('the core job as the read-only user', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  await enter(cluster, 'auditor');
  await openGuest(page, 'build-runner');
  await expectText(page, 'Power actions need VM.PowerMgmt');
  await expect(button(page, 'Start')).toBeDisabled();
  await expect(page.getByRole('button', { name: /^Shutdown .*oncall@pve/ })).toBeInViewport();

  // With the privilege on some other path, the server has the last word.
  const edit = (grants) => ({ ...grants, '/pool/lab': { 'VM.PowerMgmt': 1 } });
  cluster.faults.add({ on: /access\/permissions/, edit });
  await tap(page, 'Refresh');
  await tap(page, 'Start');
  await expectText(page, 'Permission denied for this user');
  await expectText(page, 'It needs VM.PowerMgmt on /vms/107.');
  await expectStatus(page, 'Stopped');
  await expectText(page, '80 GiB · local-lvm');
});
