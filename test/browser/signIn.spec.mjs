import { demoConnection, expect, tap, test, text } from '../support/browser.mjs';
import {
  card,
  chooseFromMenu,
  expectDashboard,
  field,
  fill,
  submitCode,
  submitPassword,
  unremembered,
  wrongCode,
} from '../support/connections.mjs';

for (const pve of [4, 6, 9]) {
  test(`acceptance 4: a wrong code, then the right one, on version ${pve}`, async ({
    page,
    openApp,
    startCluster,
  }) => {
    const cluster = await startCluster({ pve });
    const user = cluster.logins.totp;
    await openApp([unremembered(cluster, 'totp')]);
    await card(page).tap();
    await submitPassword(page, user.password);
    await submitCode(page, wrongCode(user));
    await expect(text(page, /^Wrong code/)).toBeVisible();
    expect(user.wrongCodes).toBe(1);

    await submitCode(page, user.totp.generate());
    await expectDashboard(page);
  });
}

test('the code boxes take pastes and stray keys, and a recovery key signs in', async ({
  page,
  openApp,
  startCluster,
}) => {
  const cluster = await startCluster();
  const boxes = field(page, 'Code');
  const expectCode = (code) =>
    expect
      .poll(() => boxes.evaluateAll((all) => all.map(({ value }) => value || '_').join(' ')))
      .toBe(code);
  await openApp([demoConnection(cluster, 'totp')]);
  await card(page).tap();

  await boxes.nth(3).tap();
  await page.keyboard.press('Backspace');
  await page.keyboard.type('1a-2');
  await expectCode('1 2 _ _ _ _');
  await boxes.nth(5).tap();
  await page.keyboard.press('Backspace');
  await expectCode('1 _ _ _ _ _');
  await tap(page, 'Sign in');
  await expect(text(page, 'The code has 6 digits.')).toBeVisible();
  await boxes.first().tap();
  await page.keyboard.insertText(' 987 654 ');
  await expectCode('9 8 7 6 5 4');
  await page.keyboard.insertText('123456');
  await expectCode('1 2 3 4 5 6');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await expectCode('1 2 3 4 _ _');

  await tap(page, 'Use a recovery key');
  await fill(page, { 'Recovery key': ` ${cluster.logins.totp.recoveryKeys[0].toUpperCase()} ` });
  cluster.faults.add({ on: /version/, times: 1, cut: 'before' });
  await tap(page, 'Sign in');
  await tap(page, 'Retry');
  await expectDashboard(page);
  expect(cluster.sent(/POST/)).toHaveLength(2);
});

test('a refused password is not retried, and a remembered one waits after signing out', async ({
  page,
  openApp,
  startCluster,
}) => {
  const cluster = await startCluster();
  await openApp([demoConnection(cluster, 'root', { secret: 'outdated' })]);
  await card(page).tap();
  await expect(text(page, 'The saved password was refused')).toBeVisible();
  await tap(page, 'Back');
  await expect(card(page)).toContainText('Sign-in needed');
  await card(page).tap();
  await submitPassword(page, 'mistyped');
  await expect(text(page, /^Wrong password/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Remember password' })).toBeChecked();
  await submitPassword(page, cluster.logins.root.password);
  await expectDashboard(page);

  await tap(page, 'Back');
  await chooseFromMenu(page, 'Sign out');
  await card(page).tap();
  await expect(text(page, 'Use another password')).toBeVisible();
  expect(cluster.sent(/POST/)).toHaveLength(3);
  await tap(page, 'Sign in');
  await expectDashboard(page);
});

test('a 401 returns to Sign-in and stays there', async ({ page, openApp, startCluster }) => {
  const cluster = await startCluster();
  cluster.faults.add({ on: /cluster\/resources/, status: 401 });
  await openApp([demoConnection(cluster, 'root')]);
  await card(page).tap();
  await expect(text(page, 'Use another password')).toBeVisible();
  await expect(text(page, 'The server no longer accepts this sign-in')).toBeVisible();
  expect(cluster.sent(/POST/)).toHaveLength(1);
});

test('the ticket is renewed at 90 minutes, with no screen asking', async ({
  page,
  enter,
  startCluster,
}) => {
  const cluster = await startCluster();
  await page.clock.install();
  await enter(cluster);
  await tap(page, 'Back');
  await expect(card(page)).toContainText('Connected');
  await page.clock.fastForward('01:31:00');
  await expect.poll(() => cluster.sent(/POST/)[1]?.params.password).toMatch(/^PVE:root@pam:/);
});
