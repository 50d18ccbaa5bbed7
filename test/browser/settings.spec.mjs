import { button, expect, tap, test, text } from '../support/browser.mjs';
import { toggle } from '../support/connections.mjs';
import { expectText, tapAndConfirm } from '../support/guests.mjs';
import { nodeCard } from '../support/monitoring.mjs';
import { row } from '../support/pro.mjs';

async function choose(page, setting, option) {
  await row(page, setting).tap();
  await page.getByRole('radio', { name: option, exact: true }).tap();
  await expect(row(page, setting)).toContainText(option);
}

test('settings take effect at once, and outlast a restart', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await page.clock.install();
  await enter(cluster);
  await expect(nodeCard(page, 'atlas')).toContainText('52 °C');

  await tap(page, 'Settings');
  await choose(page, 'Temperature unit', '°F');
  await choose(page, 'Refresh interval', '60 s');
  await choose(page, 'Theme', 'Light');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(26, 26, 26)',
  );
  await tap(page, 'Larger text');
  await toggle(page, 'Keep the screen on');
  await row(page, 'Resumable shells').tap();
  await toggle(page, 'Home lab');
  await tap(page, 'Close');
  await tap(page, 'Back');
  await expect(nodeCard(page, 'atlas')).toContainText('125 °F');

  await tap(page, 'Refresh');
  await expectText(page, 'Updated just now');
  await page.clock.fastForward(20_000);
  await expectText(page, /^Updated \d+ s ago/);
  const polls = () => cluster.sent(/cluster\/resources/).length;
  const before = polls();
  await page.clock.fastForward(45_000);
  await expect.poll(polls).toBeGreaterThan(before);

  await page.reload();
  await tap(page, 'Settings');
  for (const value of ['°F', '60 s', 'Light', '13 pt']) await expectText(page, value);
  await expect(row(page, 'Resumable shells')).toContainText('Off');
  await expect(page.getByRole('switch', { name: 'Keep the screen on' })).not.toBeChecked();
});

test('signing out from Settings leads back to Sign-in', async ({ page, startCluster, enter }) => {
  await enter(await startCluster());
  await tap(page, 'Settings');
  await row(page, 'Sign out of Home lab').tap();
  await expect(row(page, 'Sign out of Home lab')).toHaveCount(0);
  await tap(page, 'Back');
  await expect(button(page, 'Sign in')).toBeEnabled();
});

test('Delete all data leaves nothing, and Restore brings Pro back', async ({
  page,
  startCluster,
  enter,
}) => {
  await enter(await startCluster());
  await tap(page, 'Terminal on atlas');
  await text(page, /^Connected · resumable/).waitFor();
  await tap(page, 'Back');
  await tap(page, 'Settings');
  await tap(page, 'Buy');
  await choose(page, 'Theme', 'Dark');

  await tap(page, 'Delete all data');
  await expectText(page, 'A resumable shell will keep running on atlas');
  await tap(page, 'Cancel');
  await expect(row(page, 'Sign out of Home lab')).toBeVisible();

  await tapAndConfirm(page, 'Delete all data');
  await expect(page.getByRole('heading', { name: 'No servers yet' })).toBeVisible();
  expect(
    await page.evaluate(() => ({
      secrets: window.quoratePreview.secureStore.size,
      keys: Object.keys(localStorage).filter((key) => key.startsWith('quorate.')),
    })),
  ).toEqual({ secrets: 0, keys: ['quorate.installed'] });

  await tap(page, 'Settings');
  await expect(row(page, 'Quorate Pro')).toContainText('Not active');
  await tap(page, 'Restore');
  await expectText(page, 'Pro is restored');
});
