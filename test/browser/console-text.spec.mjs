import { button, expect, tap, test, text } from '../support/browser.mjs';
import { openGuest } from '../support/guests.mjs';
import { terminalOf } from '../support/terminal.mjs';
import { logIn, openConsole } from '../support/vnc.mjs';

test('acceptance 8: a container shows a login prompt, and the key bar sends Ctrl+C', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await openConsole(page, 'pihole');
  const terminal = await terminalOf(page);
  await terminal.shows(/pihole login:$/);
  await terminal.focus();
  for (const prompts of [2, 3]) {
    await terminal.keys('Ctrl');
    await terminal.type('c');
    await terminal.shows(new RegExp(`^(pihole login: \\^C\\n){${prompts - 1}}pihole login:$`));
  }

  await logIn(terminal, terminal.shows, cluster);
  await terminal.run("sh -c 'echo asleep; exec sleep 600'");
  await terminal.shows(/\nasleep$/);
  await terminal.keys('Ctrl');
  await terminal.type('c');
  await terminal.shows(/\^C\nroot@pihole:~#$/);
});

for (const [name, params] of [
  ['pihole', {}],
  ['k3s-worker-2', { serial: 'serial0' }],
]) {
  test(`reattaching to ${name} shows a hint and sends no Enter`, async ({
    page,
    startCluster,
    enter,
  }) => {
    const cluster = await startCluster();
    await enter(cluster);
    await openConsole(page, name);
    const terminal = await terminalOf(page);
    await terminal.shows(/login:$/);
    await terminal.focus();
    await terminal.type('ro');
    await terminal.shows(/login: ro$/);
    await tap(page, 'More');
    await tap(page, 'Close tab');
    await tap(page.getByRole('dialog', { name: 'Close this tab?' }), 'Close tab');

    await tap(page, 'Console');
    if (params.serial) await terminal.shows('starting serial terminal');
    await expect(text(page, 'Nothing on this console yet')).toBeVisible();
    await terminal.focus();
    await expect(text(page, 'Nothing on this console yet')).toBeVisible();
    await terminal.run('ot');
    await terminal.shows(/(^|\n)ot\nPassword:$/);
    await expect(text(page, 'Nothing on this console yet')).toHaveCount(0);
    expect(cluster.sent(/POST .*proxy/).map((sent) => sent.params)).toEqual([params, params]);
  });
}

test('a serial display is waited for, not guessed', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  let answer;
  cluster.faults.add({ on: /config$/, until: new Promise((resolve) => (answer = resolve)) });
  await enter(cluster);
  await openGuest(page, 'k3s-worker-2');
  await tap(page, 'Console');
  answer();
  await (await terminalOf(page)).shows(/k3s-worker-2 login:$/);
  expect(cluster.sent(/vncproxy/)).toEqual([]);
});

test('a stopped container offers Start, then opens in the terminal', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await openConsole(page, 'staging-web');
  await expect(text(page, 'staging-web is not running')).toBeVisible();
  expect(cluster.sent(/POST \/nodes/)).toEqual([]);
  await tap(page, 'Start');
  const terminal = await terminalOf(page);
  await terminal.shows(/staging-web login:$/);

  cluster.world.setGuestStatus(cluster.world.guest('staging-web'), 'stopped');
  await tap(page, 'Reconnect');
  await expect(text(page, 'staging-web is not running')).toBeVisible();
  await tap(page, 'Start…');
  await tap(page, 'Start');
  await terminal.shows(/^staging-web login:\n── Reconnected ──\nstaging-web login:$/);
  await expect(page.getByRole('tab')).toHaveText(['staging-web']);

  await tap(page, 'Back');
  await expect(button(page, 'Shutdown')).toBeEnabled();
});
