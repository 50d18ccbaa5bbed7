import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from './browser.mjs';
import { emulateLargeText } from './largeText.mjs';
import { layoutFaults } from './layoutFaults.mjs';

export { button, demoConnection, expect, tap, text } from './browser.mjs';

const SETTLE_MS = 450;

export const test = base.extend({
  theme: ['blue', { option: true }],
  largeText: [false, { option: true }],

  page: async ({ page, theme, largeText }, provide) => {
    if (largeText) await emulateLargeText(page);
    await page.addInitScript((name) => {
      const data = { refreshSec: 10, tempUnit: 'C', theme: name };
      if (window === top) localStorage['quorate.settings'] ??= JSON.stringify({ format: 1, data });
    }, theme);
    await provide(page);
  },

  /** Saves the screen as it stands, and holds it to the rules that every screen must keep. */
  shoot: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `screenshots/${project.name.replace('look-', '')}/${name}.png`,
      });
      expect
        .soft(await page.locator('body').innerText(), name)
        .not.toMatch(/\b(NaN|undefined|null)\b|\{\{/);
      expect.soft(await page.evaluate(layoutFaults), `layout of ${name}`).toEqual([]);

      // axe cannot enter the sandboxed console pages.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false })
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
      );
      expect.soft(found, `accessibility of ${name}`).toEqual([]);
    }),
});
