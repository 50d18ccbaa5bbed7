import { expect, tap, test, text } from '../support/browser.mjs';
import { openShell, status } from '../support/terminal.mjs';

const TERMPROXY = /POST .*termproxy/;

/** Cuts the link, and lets it resume once `meanwhile` is done. */
async function duringGap(page, cluster, meanwhile) {
  const restore = cluster.faults.add({ on: TERMPROXY, cut: 'before' });
  cluster.cutLinks();
  await expect(text(page, 'keeps trying to resume')).toBeVisible();
  await meanwhile();
  restore();
}

for (const [program, layout] of Object.entries({
  nano: String.raw`\e[?1049h`,
  apt: String.raw`\e[1;9r`,
})) {
  test(`a screen laid out like that of ${program} loses no row in a gap`, async ({
    page,
    startCluster,
    enter,
  }) => {
    const cluster = await startCluster();
    await enter(cluster);
    const terminal = await openShell(page);
    await terminal.run(String.raw`printf '${layout}\e[999Hlast row\e[H'; read`);
    await terminal.shows(/last row$/);
    const before = await terminal.lines();

    await duringGap(page, cluster, async () => {
      await expect(terminal.screen.locator('> div').last()).toBeInViewport({ ratio: 0.9 });
    });
    await status(page, 'Connected · resumable');
    await terminal.fitted();
    expect(await terminal.lines()).toEqual(before);
  });
}

test('a command with keys missing cannot run before the user has seen it', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  const terminal = await openShell(page);
  await terminal.type('echo /var/');
  await terminal.shows('/var/');
  await duringGap(page, cluster, async () => {
    await terminal.type('old');
    await terminal.keysReachedApp();
  });
  await expect(text(page, 'Some keys may not have arrived')).toBeVisible();
  await page.keyboard.press('Enter');
  await terminal.keysReachedApp();
  await expect(page.getByRole('toolbar').getByLabel('Ctrl+C')).toBeEnabled();

  await tap(page, 'Continue typing');
  await terminal.focused();
  await terminal.run('old');
  await terminal.shows(/# echo \/var\/old\n\/var\/old\n/);
});
