import { openGuest } from '../support/guests.mjs';
import { expect, tap, test, text } from '../support/screenshots.mjs';
import { terminalOf } from '../support/terminal.mjs';
import { openConsole, viewerOf } from '../support/vnc.mjs';

test("a VM's console", async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  await enter(cluster);
  await openGuest(page, 'postgres-01');
  await shoot('console-button');
  let answer;
  cluster.faults.add({ on: /vncproxy/, times: 1, until: new Promise((done) => (answer = done)) });
  await tap(page, 'Console');
  await shoot('console-connecting');
  answer();
  const viewer = await viewerOf(page);
  await shoot('console');
  await tap(page, 'Gestures');
  await shoot('console-gestures');
  await page.keyboard.press('Escape');
  await viewer.keys('Ctrl+Alt+Del');
  await shoot('console-ctrl-alt-del');
  await tap(page, 'Cancel');

  const { x, y } = await viewer.pointOf(10, 225);
  await viewer.move([-1, 1].map((way) => [30, 70].map((reach) => ({ x, y: y + way * reach }))));
  await viewer.paste('long text '.repeat(100));
  await shoot('console-typing');
  cluster.faults.add({ on: /vncproxy/, hang: 'before' });
  cluster.cutLinks();
  await expect(text(page, 'Connection lost')).toBeVisible();
  await shoot('console-reconnecting');
  await page.context().setOffline(true);
  await shoot('console-offline');
});

test("a container's console after it stops", async ({ page, startCluster, enter, shoot }) => {
  const cluster = await startCluster();
  await enter(cluster);
  await openConsole(page, 'pihole');
  await (await terminalOf(page)).shows(/login:$/);
  cluster.world.setGuestStatus(cluster.world.guest('pihole'), 'stopped');
  await tap(page, 'Reconnect');
  await expect(text(page, 'pihole is not running')).toBeVisible();
  await shoot('console-text-stopped');
});

for (const [state, login, name, words] of [
  ['stopped', 'root', 'build-runner', 'is not running'],
  ['paused', 'root', 'win11-lab', 'until it is resumed'],
  ['no-permission', 'auditor', 'mail', 'VM.Console'],
]) {
  test(`a console: ${state}`, async ({ page, startCluster, enter, shoot }) => {
    await enter(await startCluster(), login);
    await openConsole(page, name);
    await expect(text(page, words)).toBeVisible();
    await shoot(`console-${state}`);
  });
}
