import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './dev/browser.mjs';

const SIZES = {
  phone: phone.viewport,
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1024, height: 768 },
};

/** A look is named for how it differs from Blue on a phone, as in look-small-dark-large-text. */
function look(size, theme, largeText) {
  const traits = [size !== 'phone' && size, theme !== 'blue' && theme, largeText && 'large-text'];
  const name = traits.filter(Boolean).join('-');
  return {
    name: `look-${name || 'blue'}`,
    testDir: 'test/screenshots',
    use: { viewport: SIZES[size], theme, largeText, deviceScaleFactor: name ? 1 : 2 },
  };
}

const looks = Object.keys(SIZES).flatMap((size) =>
  ['blue', 'dark', 'light'].flatMap((theme) => [look(size, theme, false), look(size, theme, true)]),
);

export default defineConfig({
  globalSetup: './test/support/globalSetup.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 150_000,
  expect: { timeout: 20_000 },
  use: {
    ...phone,
    launchOptions,
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'webkit', testDir: 'test/webkit' },
    ...looks,
  ],
});
