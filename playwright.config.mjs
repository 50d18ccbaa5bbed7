import { defineConfig } from '@playwright/test';
import { launchOptions, phone } from './dev/browser.mjs';

const look = (name, use) => ({ name: `look-${name}`, testDir: 'test/screenshots', use });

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
    look('blue', { deviceScaleFactor: 2 }),
    look('dark', { theme: 'dark' }),
    look('light', { theme: 'light' }),
    look('large-text', { largeText: true }),
    look('small', { viewport: { width: 320, height: 568 } }),
    look('landscape', { viewport: { width: 844, height: 390 } }),
    look('tablet', { viewport: { width: 1024, height: 768 } }),
  ],
});
