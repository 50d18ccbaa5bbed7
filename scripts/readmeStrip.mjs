import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../dev/browser.mjs';

const SCREENS = ['dashboard', 'guest-detail', 'terminal', 'storage'];

const picture = (name) =>
  `<img width="390" style="border-radius: 36px" src="data:image/png;base64,${readFileSync(`screenshots/blue/${name}.png`, 'base64')}">`;

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
await page.setContent(
  `<main style="display: inline-flex; gap: 20px">${SCREENS.map(picture).join('')}</main>`,
);
await page.locator('main').screenshot({ path: 'docs/screens.png', omitBackground: true });
await browser.close();
