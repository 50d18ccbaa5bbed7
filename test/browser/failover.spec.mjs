import { enterCluster, untilAddressesSaved } from '../../dev/drive.mjs';
import { button, demoConnection, expect, tap, test as base } from '../support/browser.mjs';
import { chooseFromMenu, field } from '../support/connections.mjs';
import { expectStatus, expectText, openGuest, tapAndConfirm } from '../support/guests.mjs';
import { status, terminalOf } from '../support/terminal.mjs';

const ANOTHER_NODE = /^Via (borealis|cygnus)/;

const test = base.extend({
  /** A cluster whose Dashboard is open, and whose addresses the app has learnt. */
  cluster: async ({ page, startCluster, enter }, provide) => {
    const cluster = await startCluster();
    await enter(cluster);
    await untilAddressesSaved(page, cluster);
    await provide(cluster);
  },
});

test.skip(process.platform === 'darwin', 'a Mac has no 127.0.0.2');

for (const by of ['refusal', 'silence']) {
  test.describe(`the entry node dies by ${by}`, () => {
    test('during a poll', async ({ page, cluster }) => {
      cluster.killNode('atlas', by);
      await tap(page, 'Refresh');
      await expectText(page, ANOTHER_NODE);
      await expectText(page, 'atlas is offline');
      expect(cluster.sent(/POST \/access\/ticket/)).toHaveLength(1);
    });

    test('during a power action', async ({ page, cluster }) => {
      const stop = /POST .*status\/stop/;
      const guest = cluster.world.guests.find(
        (each) =>
          each.node === 'borealis' && each.status === 'running' && !each.haState && !each.lock,
      );
      await openGuest(page, guest.name);
      cluster.faults.add({ on: stop, hang: 'after', edit: () => cluster.killNode('atlas', by) });
      await tapAndConfirm(page, 'Stop');
      await expectStatus(page, 'Stopped');
      expect(cluster.sent(stop).map(({ localNode }) => localNode.name)).toEqual(['atlas']);
    });

    test('during a shell on another node', async ({ page, cluster }) => {
      await tap(page, 'Terminal on borealis');
      const terminal = await terminalOf(page);
      await terminal.atPrompt();
      await status(page, 'Connected · resumable');
      await terminal.focus();
      await terminal.run('kept=alive; echo set$?');
      await terminal.shows('set0');

      cluster.killNode('atlas', by);
      // A silent link is noticed when a key gets no answer. Typing is then paused.
      if (by === 'silence') await page.keyboard.press('Enter');
      await expect
        .poll(() => cluster.sent(/borealis\/vncwebsocket/).at(-1).localNode.name)
        .not.toBe('atlas');
      await status(page, 'Connected · resumable');
      if (by === 'silence') await tap(page, 'Continue typing');
      await terminal.focused();
      await terminal.run('echo still-$kept');
      await terminal.shows('still-alive');
    });

    test('before a cold launch', async ({ page, cluster }) => {
      cluster.killNode('atlas', by);
      await page.reload();
      await enterCluster(page, 'Home lab');
      await expectText(page, ANOTHER_NODE);
      await expectText(page, 'atlas is offline');
    });
  });
}

test('an impostor at a learnt address receives nothing', async ({ page, cluster }) => {
  await cluster.impersonate('borealis');
  cluster.killNode('cygnus', 'refusal');
  cluster.killNode('atlas', 'refusal');
  await tap(page, 'Refresh');
  await expectText(page, "Can't reach the server");

  cluster.world.setNodeOnline('cygnus', true);
  await tap(page, 'Refresh');
  await expectText(page, /^Via cygnus/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tap(page, 'Back');
  await chooseFromMenu(page, 'Addresses');
  await expectText(page, 'borealis · Wrong certificate');
  expect(cluster.sent().filter(({ localNode }) => localNode.name === 'borealis')).toEqual([]);
});

test('an added address is used, and a removed one is not', async ({ page, cluster }) => {
  await tap(page, 'Back');
  await chooseFromMenu(page, 'Addresses');
  for (const host of ['127.0.0.2', '127.0.0.3']) await tap(page, `Remove ${host}:${cluster.port}`);
  await expectText(page, 'No other addresses yet');
  await field(page, 'Address').fill(` https://127.0.0.3:${cluster.port}/#v1:0 `);
  await tap(page, 'Add address');
  await expectText(page, 'cygnus · Reachable');
  await expect(button(page, `Remove 127.0.0.2:${cluster.port}`)).toHaveCount(0);

  cluster.killNode('atlas', 'refusal');
  await page.reload();
  await enterCluster(page, demoConnection(cluster, 'root').name);
  await expectText(page, /^Via cygnus/);
});
