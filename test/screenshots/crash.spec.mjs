import { button, expect, tap, test } from '../support/screenshots.mjs';

test('a screen that cannot be drawn', async ({ page, enter, startCluster, shoot }) => {
  await enter(await startCluster());
  // No reply can break a screen, so this breaks the rounding of figures. Colours use two digits.
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Object.assign(Number.prototype, {
      toFixed(digits) {
        return toFixed.call(this, digits < 2 ? -1 : digits);
      },
    });
  });
  await button(page, 'Back to connections').waitFor();
  await shoot('crash');
  await tap(page, 'Back to connections');
  await expect(button(page, 'Add')).toBeVisible();
});
