import { enterCluster } from '../../dev/drive.mjs';
import { addScreenLock, lockByLeaving, unlock } from '../support/appLock.mjs';
import { demoConnection, expect, test, text } from '../support/browser.mjs';
import { openShell } from '../support/terminal.mjs';

test('a shell lives on behind the lock, and takes no keys there', async ({
  page,
  startCluster,
  openApp,
}) => {
  const cluster = await startCluster();
  const connection = demoConnection(cluster, 'root');
  await openApp([connection]);
  await addScreenLock(page);
  await unlock(page);
  await enterCluster(page, connection.name);
  const terminal = await openShell(page);
  await terminal.type('echo before');
  await terminal.shows(/echo before$/);
  const links = cluster.sent(/POST .*termproxy/).length;

  await lockByLeaving(page);
  await expect(text(page, 'Quorate is locked')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Unlock']);
  for (const key of ['x', 'Tab', 'x', 'Tab', 'x', 'Shift+Tab', 'x']) await page.keyboard.press(key);
  // As when a new shell connects and asks for the keyboard.
  await terminal.frame
    .locator('body')
    .evaluate(() => window.ReactNativeWebView.postMessage('{"type":"keyboardRequest"}'));
  await page.keyboard.type('xxxxx', { delay: 50 });

  await unlock(page);
  await terminal.focused();
  await terminal.run('-after');
  await terminal.shows(/^before-after$/m);
  expect(cluster.sent(/POST .*termproxy/)).toHaveLength(links);
});
