import { addScreenLock, setVisibility, unlock } from '../support/appLock.mjs';
import { row } from '../support/pro.mjs';
import { demoConnection, tap, test, text } from '../support/screenshots.mjs';

test('the app lock', async ({ page, startCluster, openApp, shoot }) => {
  await openApp([demoConnection(await startCluster(), 'root')]);
  await addScreenLock(page);
  await shoot('lock');

  await page.evaluate(() => {
    const { confirm } = window;
    window.confirm = () => {
      window.confirm = confirm;
      throw new Error('The prompt failed');
    };
  });
  await tap(page, 'Unlock');
  await text(page, 'could not confirm').waitFor();
  await shoot('lock-failed');

  await unlock(page);
  await tap(page, 'Settings');
  await row(page, 'App lock').tap();
  await shoot('settings-app-lock');
  await setVisibility(page, 'hidden');
  await shoot('lock-app-switcher');
});
