import { button, demoConnection, expect, tap, test, text } from '../support/browser.mjs';
import {
  card,
  chooseFromMenu,
  expectDashboard,
  field,
  fill,
  submitPassword,
  toggle,
} from '../support/connections.mjs';
import { hasNginx, startProxyFromManual } from '../support/proxyFromManual.mjs';
import { terminalOf } from '../support/terminal.mjs';

const stored = (page) =>
  page.evaluate(() => JSON.parse(localStorage['quorate.connections']).data.connections);
const secrets = (page) => page.evaluate(() => [...window.quoratePreview.secureStore.values()]);

async function testThroughProxy(page, { port, fingerprint }) {
  await tap(page, 'Add');
  await fill(page, { Name: 'Proxied', Host: '127.0.0.1', Port: port, 'Path prefix': '/pve' });
  await tap(page, 'Test');
  await expect(page.getByRole('dialog')).toContainText(fingerprint);
  await tap(page, 'Accept');
  await expect(text(page, 'The server is reachable')).toBeVisible();
}

test('acceptance 1: a first run has no servers and an Add button', async ({ page, openApp }) => {
  await openApp([]);
  await expect(text(page, 'No servers yet')).toBeVisible();
  await expect(button(page, 'Add')).toBeVisible();
});

test('acceptance 2: port 70000 is refused and nothing is saved', async ({ page, openApp }) => {
  await openApp([]);
  await tap(page, 'Add');
  await fill(page, { Name: 'Lab', Host: 'localhost', Port: 70000 });
  await tap(page, 'Save');
  await expect(text(page, 'The port must be a whole number from 1 to 65535.')).toBeInViewport();
  expect(await stored(page)).toEqual([]);

  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(text(page, 'No servers yet')).toBeVisible();
});

test('acceptance 3: Test goes through the path prefix', async ({ page, openApp, startCluster }) => {
  const cluster = await startCluster();
  await openApp([]);
  await testThroughProxy(page, { port: cluster.proxyPort, fingerprint: cluster.fingerprint });
  expect(cluster.sent()[0].fullPath).toBe('/pve/api2/json/version');

  await tap(page, 'Save');
  await expect(card(page, 'Proxied')).toBeVisible();
  expect(await stored(page)).toMatchObject([{ certFingerprint: cluster.fingerprint }]);
});

test('acceptance 3: Test and a shell go through a real nginx', async ({
  page,
  openApp,
  startCluster,
}) => {
  test.skip(!hasNginx() && !process.env.CI, 'nginx is not installed');
  const cluster = await startCluster();
  const proxy = await startProxyFromManual(cluster);
  try {
    await openApp([]);
    await testThroughProxy(page, proxy);
    expect(cluster.sent()[0].fullPath).toBe('/api2/json/version');

    await tap(page, 'Save');
    await card(page, 'Proxied').tap();
    await submitPassword(page, cluster.logins.root.password);
    await page
      .getByRole('button', { name: /^Terminal/ })
      .first()
      .tap();
    await (await terminalOf(page)).atPrompt();
  } finally {
    await proxy.close();
  }
});

test("signing in and a shell pass a real nginx's basic auth", async ({
  page,
  openApp,
  startCluster,
}) => {
  test.skip(!hasNginx() && !process.env.CI, 'nginx is not installed');
  const cluster = await startCluster();
  const proxy = await startProxyFromManual(cluster, { basicAuth: 'gate:open sesame' });
  try {
    await openApp([
      demoConnection(cluster, 'root', {
        host: '127.0.0.1',
        port: proxy.port,
        pathPrefix: '/pve',
        certFingerprint: proxy.fingerprint,
      }),
    ]);
    await card(page).tap();
    await expect(text(page, 'A gateway blocks the request')).toBeVisible();
    await tap(page, 'Edit connection');
    await tap(page, 'Add header');
    await page.getByRole('radio', { name: 'Basic auth' }).tap();
    await fill(page, { 'Gateway username': 'gate', 'Gateway password': 'open sesame' });
    await tap(page.getByRole('dialog'), 'Add');
    await tap(page, 'Save');
    await tap(page, 'Terminal on atlas');
    await (await terminalOf(page)).atPrompt();
  } finally {
    await proxy.close();
  }
});

test('a pasted address and token fill their fields and connect', async ({
  page,
  openApp,
  startCluster,
}) => {
  const cluster = await startCluster();
  const { id, secret } = cluster.logins.token;
  await openApp([]);
  await tap(page, 'Add');
  await fill(page, {
    Name: 'Pasted',
    Host: ` https://LOCALHOST:${cluster.proxyPort}/pve/#v1:0:18 `,
    Username: 'oncall@pve',
  });
  await expect(field(page, 'Host')).toHaveValue('localhost');
  await expect(field(page, 'Path prefix')).toHaveValue('/pve');
  await expect(field(page, 'Realm')).toHaveValue('pve');
  await page.getByRole('radio', { name: 'API token' }).tap();
  await fill(page, { 'Token ID': `${id}=${secret}` });
  await tap(page, 'Save');

  await card(page, 'Pasted').tap();
  await tap(page, 'Reject');
  expect(cluster.sent()).toEqual([]);
  await tap(page, 'Retry');
  await tap(page, 'Accept');
  await expectDashboard(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(secret);
});

test('Test names the cause', async ({ page, openApp, startCluster }) => {
  const cluster = await startCluster();
  const expectFinding = async (words) => {
    await tap(page, 'Test');
    await expect(text(page, words)).toBeInViewport();
  };
  await openApp([demoConnection(cluster, 'emptyToken')]);
  await chooseFromMenu(page, 'Edit');
  await expectFinding('has no privileges');

  cluster.faults.add({ on: /version/, times: 1, body: '<h1>Log in</h1>' });
  await expectFinding("A gateway's login page");
  await fill(page, { 'Token secret': 'not-the-secret' });
  await expectFinding('The token was refused');
  await fill(page, { 'Path prefix': '/wrong' });
  await expectFinding('Check the path prefix');
  await toggle(page, 'Accept a self-signed certificate');
  await expectFinding('turn on “Accept a self-signed certificate”');
  await toggle(page, 'Use HTTPS');
  await expect(text(page, 'HTTP sends your password unencrypted')).toBeVisible();
  await expectFinding('Turn on Use HTTPS');
});

test('a changed certificate blocks until it is forgotten', async ({
  page,
  enter,
  startCluster,
}) => {
  const cluster = await startCluster();
  const old = cluster.fingerprint;
  await enter(cluster);
  await cluster.renewCertificate();
  await expect(text(page, 'The certificate has changed')).toBeVisible();
  await expect(text(page, old)).toBeVisible();
  await expect(text(page, cluster.fingerprint)).toBeVisible();
  await expect(button(page, 'Accept')).toHaveCount(0);

  await tap(page, 'Edit connection');
  await tap(page, 'Forget certificate');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(cluster.fingerprint);
  expect(cluster.sent(/POST/)).toHaveLength(1);
  await tap(page, 'Accept');
  await expectDashboard(page);
});

test('a new address gets neither pin, session nor secret unasked', async ({
  page,
  enter,
  startCluster,
}) => {
  const [cluster, other] = [await startCluster(), await startCluster()];
  await enter(cluster, 'token');
  await tap(page, 'Back');
  await expect(card(page)).toContainText('Connected');
  await chooseFromMenu(page, 'Edit');
  await fill(page, { Port: other.proxyPort });
  await tap(page, 'Test');
  await expect(text(page, 'Enter the token secret.')).toBeVisible();

  await toggle(page, 'Send the saved secret to the new address');
  await tap(page, 'Save');
  await expect(card(page)).toContainText('Reachable');
  expect(await stored(page)).toMatchObject([{ certFingerprint: null, hasSecret: true }]);
  expect(other.sent()).toEqual([]);
});

test('acceptance 12: deleting a connection removes its secret', async ({
  page,
  openApp,
  startCluster,
}) => {
  const cluster = await startCluster();
  await openApp([demoConnection(cluster, 'root')]);
  await expect.poll(() => secrets(page)).toContain(cluster.logins.root.password);

  await card(page).hover();
  await page.mouse.down();
  await expect(button(page, 'Edit')).toBeVisible();
  await page.mouse.up();
  await tap(page, 'Delete');
  await tap(page.getByRole('dialog', { name: 'Delete Home lab?' }), 'Delete');
  await expect(text(page, 'No servers yet')).toBeVisible();
  expect(await secrets(page)).toEqual([]);
});
