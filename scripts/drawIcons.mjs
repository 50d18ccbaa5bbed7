import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../dev/browser.mjs';

const { viewBox, ring, nodes, nodeRadius, gapRadius, tail } = JSON.parse(
  readFileSync('src/components/kit/markShape.json', 'utf8'),
);

const BLUE = 'linear-gradient(135deg, #012A6B, #1068A8)';
const AMBER = 'linear-gradient(135deg, #4A2500, #B4650F)';

const mark = ({ accent = '#8CCBF5', good = '#6FDC8C' }) => `
  <svg viewBox="${viewBox}">
    <mask id="gaps">
      <rect width="100" height="100" fill="white"/>
      ${nodes.map(({ cx, cy }) => `<circle cx="${cx}" cy="${cy}" r="${gapRadius}"/>`).join('')}
    </mask>
    <circle cx="${ring.cx}" cy="${ring.cy}" r="${ring.r}" fill="none" stroke="white" stroke-width="${ring.strokeWidth}" mask="url(#gaps)"/>
    <path d="M${tail.x1} ${tail.y1}L${tail.x2} ${tail.y2}" stroke="${good}" stroke-width="${tail.strokeWidth}" stroke-linecap="round"/>
    ${nodes.map(({ cx, cy }) => `<circle cx="${cx}" cy="${cy}" r="${nodeRadius}" fill="${cx === tail.x1 ? good : accent}"/>`).join('')}
  </svg>`;

// Android crops an adaptive icon to its middle two thirds.
const icons = {
  icon: { pixels: 1024, share: 0.66, ground: BLUE },
  'icon-development': { pixels: 1024, share: 0.66, ground: AMBER },
  'adaptive-icon': { pixels: 1024, share: 0.46 },
  'adaptive-icon-monochrome': { pixels: 1024, share: 0.46, accent: 'white', good: 'white' },
  splash: { pixels: 1024, share: 0.7 },
  favicon: { pixels: 96, share: 0.8, ground: BLUE },
};

const browser = await chromium.launch(launchOptions);
for (const [name, { pixels, share, ground = 'none', ...colors }] of Object.entries(icons)) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
      <div style="width: ${share * 100}vw; display: grid">${mark(colors)}</div>
    </body>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
