import { button, demoConnection, expect, tap } from './browser.mjs';

export const field = (page, label) =>
  page
    .locator('input')
    .and(page.getByLabel(label, { exact: true }))
    .filter({ visible: true });

export const card = (page, name = 'Home lab') =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });

export const toggle = (page, name) => page.getByRole('switch', { name }).tap();

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(String(value));
}

/** A connection that has no remembered password. */
export const unremembered = (cluster, login, overrides) =>
  demoConnection(cluster, login, { hasSecret: false, rememberPassword: false, ...overrides });

export async function submitPassword(page, password) {
  await fill(page, { Password: password });
  await tap(page, 'Sign in');
}

export async function submitCode(page, code) {
  await field(page, 'Code').first().tap();
  await page.keyboard.type(code);
  await tap(page, 'Sign in');
}

export const wrongCode = ({ totp }) =>
  ['000000', '111111', '222222', '333333'].find(
    (token) => totp.validate({ token, window: 2 }) === null,
  );

export async function chooseFromMenu(page, item) {
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .tap();
  await tap(page, item);
}

export const expectDashboard = (page) => expect(button(page, 'Search guests')).toBeVisible();
