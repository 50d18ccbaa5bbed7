import { expect, tap, test, text } from '../support/screenshots.mjs';

test('scrolled screens, the themes and a toast', async ({ page, startCluster, enter, shoot }) => {
  async function scroll() {
    const { width, height } = page.viewportSize();
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.wheel(0, 70);
  }
  await enter(await startCluster());
  const atlas = page.getByRole('button', { name: /^atlas/ }).first();
  await expect(atlas).toBeAttached();
  await scroll();
  await shoot('dashboard-scrolled');
  await atlas.tap();
  await expect(text(page, 'Root disk').first()).toBeVisible();
  await scroll();
  await shoot('node-scrolled');
  await tap(page, 'Back');

  await tap(page, 'Settings');
  await page.getByRole('button', { name: /^Theme/ }).tap();
  await shoot('settings-themes');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: /^Sign out of/ }).tap();
  await shoot('toast');
});
