import {
  card,
  chooseFromMenu,
  expectDashboard,
  field,
  fill,
  submitCode,
  submitPassword,
  toggle,
  unremembered,
  wrongCode,
} from '../support/connections.mjs';
import { button, demoConnection, expect, tap, test, text } from '../support/screenshots.mjs';

test('adding a connection', async ({ page, openApp, startCluster, shoot }) => {
  const cluster = await startCluster();
  await openApp([]);
  await button(page, 'Add').waitFor();
  await shoot('connections-empty');
  await tap(page, 'Add');
  await fill(page, { Name: 'Home lab', Host: 'localhost', Port: 70000 });
  await tap(page, 'Save');
  await shoot('connections-form-error');
  await fill(page, { Port: cluster.port });
  await tap(page, 'Test');
  await button(page, 'Accept').waitFor();
  await shoot('connections-certificate');
  await tap(page, 'Accept');
  await text(page, 'The server is reachable').waitFor();
  await shoot('connections-form-tested');
  await toggle(page, 'Use HTTPS');
  await page.getByRole('radio', { name: 'API token' }).tap();
  await shoot('connections-form-token');
});

test('realms, gateway headers and a new address', async ({
  page,
  openApp,
  startCluster,
  shoot,
}) => {
  const cluster = await startCluster();
  const moreRealms = [
    { realm: 'corp.local', type: 'ad', comment: 'Office directory' },
    { realm: 'sso', type: 'openid' },
  ];
  cluster.faults.add({ on: /access\/domains/, edit: (realms) => [...realms, ...moreRealms] });
  await openApp([demoConnection(cluster, 'root', { realm: 'sso' })]);
  await chooseFromMenu(page, 'Edit');
  await tap(page, 'Test');
  await text(page, 'This realm uses OpenID').waitFor();
  await shoot('connections-form-openid');
  await tap(page, 'Choose a realm');
  await shoot('connections-realms');
  await page.getByRole('radio', { name: 'corp.local' }).tap();

  await tap(page, 'Add header');
  await fill(page, { 'Header name': 'Cookie' });
  await tap(page.getByRole('dialog'), 'Add');
  await shoot('connections-header-error');
  await fill(page, { 'Header name': 'CF-Access-Client-Id: 0123456789.access' });
  await page.getByRole('radio', { name: 'Basic auth' }).tap();
  await shoot('connections-header-basic-auth');
  await page.getByRole('radio', { name: 'Header', exact: true }).tap();
  await tap(page.getByRole('dialog'), 'Add');
  await fill(page, { Host: '127.0.0.1' });
  await button(page, 'Save').scrollIntoViewIfNeeded();
  await shoot('connections-form-new-address');
});

test('a certificate that is no longer trusted', async ({ page, openApp, startCluster, shoot }) => {
  await openApp([
    demoConnection(await startCluster(), 'root', { certFingerprint: null, trustedByPhone: true }),
  ]);
  await card(page).tap();
  await text(page, 'The certificate has changed').waitFor();
  await shoot('sign-in-certificate-no-longer-trusted');
});

test('the list', async ({ page, openApp, startCluster, shoot }) => {
  const cluster = await startCluster();
  const name = 'Frankfurt production cluster, second row';
  const certFingerprint = cluster.fingerprint.split(':').reverse().join(':');
  await openApp([
    demoConnection(cluster, 'root'),
    demoConnection(cluster, 'auditor', { name, certFingerprint }),
    demoConnection(cluster, 'token'),
  ]);
  await card(page, name).tap();
  await text(page, 'The certificate has changed').waitFor();
  await shoot('sign-in-certificate-changed');
  await tap(page, 'Back');
  await card(page).first().tap();
  await expectDashboard(page);
  await tap(page, 'Back');
  await shoot('connections-list');
  await page.context().setOffline(true);
  await tap(page, 'Options for Home lab');
  await shoot('connections-menu-offline');
  await tap(page, 'Sign out');
  await chooseFromMenu(page, 'Delete');
  await shoot('connections-delete');
});

test('signing in', async ({ page, openApp, startCluster, shoot }) => {
  const cluster = await startCluster();
  const user = cluster.logins.totp;
  await openApp([unremembered(cluster, 'totp', { name: 'Home lab' })]);
  await card(page).tap();
  await shoot('sign-in-password');
  cluster.faults.add({ on: /access\/ticket/, times: 1, cut: 'before' });
  await submitPassword(page, user.password);
  await expect(text(page, "Can't reach the server")).toBeInViewport();
  await shoot('sign-in-unreachable');
  await tap(page, 'Retry');
  await submitCode(page, wrongCode(user));
  await text(page, /^Wrong code/).waitFor();
  await shoot('sign-in-wrong-code');
  await field(page, 'Code').first().fill('481');
  await shoot('sign-in-code');
  await tap(page, 'Use a recovery key');
  await shoot('sign-in-recovery-key');
});
