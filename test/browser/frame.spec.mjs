import { button, expect, tap, test, text } from '../support/browser.mjs';

const bottomOf = ({ y, height }) => y + height;

test('the System theme follows the phone, and a toast leaves the header free', async ({
  page,
  startCluster,
  enter,
}) => {
  await enter(await startCluster());
  await tap(page, 'Settings');
  await page.getByRole('button', { name: /^Theme/ }).tap();
  await page.getByRole('radio', { name: 'System' }).tap();
  for (const [colorScheme, ink] of [
    ['light', 'rgb(26, 26, 26)'],
    ['dark', 'rgb(255, 255, 255)'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', ink);
  }

  const header = await button(page, 'Back').locator('..').boundingBox();
  await page.getByRole('button', { name: /^Sign out of/ }).tap();
  const toast = await text(page, 'Signed out of').locator('..').boundingBox();
  expect(toast.y).toBeGreaterThan(bottomOf(header));
});

test('cards scroll between the header and the tab bar, and touch neither', async ({
  page,
  startCluster,
  enter,
}) => {
  await enter(await startCluster());
  await page
    .getByRole('button', { name: /^atlas/ })
    .first()
    .tap();
  const tabBar = page.getByRole('tablist').locator('..');
  const header = button(page, 'Back').locator('..');
  const scroller = text(page, 'Root disk')
    .first()
    .locator('xpath=ancestor::*[@tabindex="0"][last()]');
  await expect(async () => {
    const body = await scroller.boundingBox();
    expect(body.y).toBeGreaterThan(bottomOf(await header.boundingBox()));
    expect(bottomOf(body)).toBeLessThan((await tabBar.boundingBox()).y);
  }).toPass({ timeout: 20_000 });
});
