import { test as base, expect, tap, text } from '../support/browser.mjs';
import { hasQemu, startQemu } from '../support/qemu.mjs';
import { openConsole, viewerOf } from '../support/vnc.mjs';

const EVERY_SIGN = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

const test = base.extend({
  qemu: async ({}, provide, { outputDir }) => {
    const qemu = await startQemu(outputDir);
    await provide(qemu);
    qemu.stop();
  },
});

test.skip(!process.env.CI && !hasQemu(), 'QEMU is not installed');

test('real QEMU sends pixels, and keys change them', async ({
  page,
  startCluster,
  enter,
  qemu,
}) => {
  const cluster = await startCluster();
  cluster.world.guest('mail').serveVnc = qemu.serveVnc;
  await enter(cluster);
  await expect.poll(qemu.typed).toBe('>');
  await openConsole(page, 'mail');
  const viewer = await viewerOf(page);
  await expect(text(page, 'Connected · 720×400')).toBeVisible();
  await expect.poll(viewer.litPixels).toBeGreaterThan(0);

  // Unanswered, a still screen would pass for a dead link.
  await expect.poll(qemu.answeredKeepAlives).toBeGreaterThan(0);

  const promptOnly = await viewer.litPixels();
  await viewer.keys('|');
  await expect.poll(viewer.litPixels).toBeGreaterThan(promptOnly);

  // Far more than QEMU's queue holds, were it sent at once.
  const long = EVERY_SIGN.repeat(3);
  await viewer.paste(long);
  await expect.poll(qemu.typed, { timeout: 60_000 }).toBe(`>|${long}`);

  await viewer.focus();
  await viewer.keys('Ctrl');
  await viewer.type('c');
  await expect.poll(qemu.typed).toBe(`>|${long}\x03`);

  await viewer.keys('Ctrl+Alt+Del');
  await tap(page, 'Send');
  await expect.poll(qemu.typed).toBe(`>|${long}\x03>`);
  expect(cluster.sent(/POST .*vncproxy/)).toHaveLength(1);
});
