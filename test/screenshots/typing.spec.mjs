import { swipeKey, tapKeys } from '../support/keyBar.mjs';
import { tap, test } from '../support/screenshots.mjs';
import { openShell } from '../support/terminal.mjs';

test('typing by thumb', async ({ page, startCluster, enter, shoot }) => {
  await enter(await startCluster());
  const terminal = await openShell(page);
  await terminal.run('qm list');
  await terminal.hold(await terminal.pointOf('build-runner'));
  await page.getByRole('menuitem', { name: 'Select line' }).tap();
  await shoot('typing-select-line');
  await page.getByRole('menuitem', { name: 'Copy' }).tap();
  await tapKeys(page, 'Fn');
  await tap(page, 'More');
  await tap(page, 'Copy last output');
  await shoot('typing-output-copied');
  await tapKeys(page, 'Fn');
  await swipeKey(page, terminal, 'Keyboard');
  await page.getByRole('textbox', { name: 'Compose' }).fill('qm unlock 100');
  await shoot('typing-compose');

  await tap(page, 'Back');
  await tap(page, 'Settings');
  await tap(page, 'Key bar');
  await tap(page, '/');
  await shoot('key-picker');
  await page.getByRole('radio', { name: 'Enter' }).tap();
  await shoot('key-bar');
});
