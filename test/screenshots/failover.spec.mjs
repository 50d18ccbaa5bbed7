import { enterCluster, untilAddressesSaved } from '../../dev/drive.mjs';
import { card, chooseFromMenu, field, submitCode } from '../support/connections.mjs';
import { expectText, openGuest } from '../support/guests.mjs';
import { demoConnection, tap, test } from '../support/screenshots.mjs';

test.skip(process.platform === 'darwin', 'a Mac has no 127.0.0.2');

test('failover and addresses', async ({ page, startCluster, openApp, shoot }) => {
  const cluster = await startCluster();
  await openApp([demoConnection(cluster, 'root')]);
  await chooseFromMenu(page, 'Addresses');
  await expectText(page, /^Reachable$/);
  await shoot('addresses-empty');
  await tap(page, 'Back');

  await enterCluster(page, 'Home lab');
  await untilAddressesSaved(page, cluster);
  await cluster.impersonate('cygnus');
  cluster.killNode('atlas', 'refusal');
  await tap(page, 'Refresh');
  await expectText(page, 'atlas is offline');
  await shoot('dashboard-after-failover');

  await tap(page, 'Back');
  await chooseFromMenu(page, 'Addresses');
  await expectText(page, 'Wrong certificate');
  await field(page, 'Address').fill('pve2.vpn/pve');
  await tap(page, 'Add address');
  await expectText(page, 'the direct address of a node');
  await shoot('addresses');
});

test('a guest whose node or link fails', async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  const borealis = cluster.world.node('borealis');
  await enter(cluster);
  await openGuest(page, cluster.world.guests.find(({ node }) => node === 'borealis').name);
  for (const [name, fail, words] of [
    ['node-refuses', () => (borealis.clockBehind = true), 'refused this sign-in'],
    ['no-route', () => cluster.faults.add({ cut: 'before' }), 'Actions are disabled'],
  ]) {
    fail();
    await page.getByRole('button', { name: 'Refresh' }).last().tap();
    await expectText(page, words);
    await shoot(`guest-${name}`);
  }
});

test('a code without quorum', async ({ page, startCluster, openApp, shoot }) => {
  const cluster = await startCluster();
  const code = () => cluster.logins.totp.totp.generate();
  await openApp([demoConnection(cluster, 'totp')]);
  await card(page).tap();
  await submitCode(page, code());
  await untilAddressesSaved(page, cluster);
  for (const name of ['borealis', 'cygnus']) cluster.killNode(name, 'refusal');
  await page.reload();
  await card(page).tap();
  await submitCode(page, code());
  await expectText(page, 'may have lost quorum');
  await shoot('sign-in-without-quorum');
});

test("a server behind a gateway's login", async ({ page, startCluster, openApp, shoot }) => {
  const cluster = await startCluster();
  cluster.faults.add({ status: 401 });
  await openApp([demoConnection(cluster, 'root')]);
  await expectText(page, 'Open to check');
  await shoot('connections-behind-gateway');
});
