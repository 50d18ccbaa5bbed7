import { enterCluster } from '../../dev/drive.mjs';
import { button, expect, tap, test, text } from '../support/browser.mjs';
import { openShell, terminalOf } from '../support/terminal.mjs';

// It stays on one line, so nothing scrolls away. Without the trap, Ctrl+C is lost as a sleep ends.
const COUNTING = String.raw`(trap exit INT; while sleep 0.2; do printf '\rcount %d' $((i += 1)); done)`;
const TERMPROXY = /POST .*termproxy/;

const lastCount = async (terminal) =>
  Number((await terminal.lines()).findLast((line) => /^count \d+$/.test(line))?.slice(6) ?? 0);
const status = (page, words) =>
  expect(page.getByRole('status').filter({ hasText: new RegExp(`^${words}$`) })).toBeVisible();

async function closeTab(page, warning) {
  await tap(page, 'More');
  await tap(page, 'Close tab');
  const question = page.getByRole('dialog', { name: 'Close this tab?' });
  await expect(question).toContainText(warning);
  await tap(question, 'Close tab');
}

test('shells on several nodes live on behind other screens', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  const terminal = await openShell(page);
  await terminal.run('kept=yes');
  await tap(page, 'New shell');
  await tap(page, 'borealis');
  await terminal.shows(/root@borealis:~#$/);
  await tap(page, 'Back');

  await expect(page.getByRole('button', { name: /^Shell on borealis/ })).toContainText('Connected');
  await tap(page, 'Terminal on atlas');
  await terminal.focus();
  await terminal.run('echo kept:$kept');
  await terminal.shows('kept:yes');
  expect(cluster.sent(TERMPROXY)).toHaveLength(2);

  await closeTab(page, 'so does any command');
  await expect(page.getByRole('tab')).toHaveText(['borealis']);
});

test('a plain shell that ends keeps its scrollback, and no key is replayed', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  const terminal = await openShell(page);
  await terminal.run('old=1; echo before$old');
  await terminal.shows('before1');
  cluster.cutLinks();
  await expect(text(page, 'Reconnect starts a new shell')).toBeVisible();
  await terminal.run('old=replayed');
  await terminal.keysReachedApp();
  expect(cluster.sent(TERMPROXY)).toHaveLength(1);

  await tap(page, 'Reconnect');
  await terminal.shows(/Reconnected ──\nroot@atlas:~#$/);
  await terminal.focus();
  await terminal.run('echo "<$old>"');
  await terminal.shows(/before1[^]*\n<>/);
});

test('a resumable shell counts on through cuts, and exit does not loop', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  const terminal = await openShell(page, 'Turn on');
  await terminal.run(`stat -c folder:%a .quorate; ${COUNTING}`);
  await terminal.shows(/folder:700\ncount \d/);

  const restore = cluster.faults.add({ cut: 'before' });
  cluster.cutLinks();
  await expect(text(page, 'keeps trying to resume')).toBeVisible();
  const atCut = await lastCount(terminal);
  await page.keyboard.press('Control+c');
  await terminal.keysReachedApp();
  restore();
  await terminal.shows('Output is missing here');
  await expect.poll(() => lastCount(terminal)).toBeGreaterThan(atCut + 3);
  await expect(terminal.screen).not.toContainText('dtach');

  await page.keyboard.press('Control+c');
  await terminal.atPrompt();
  const attempts = cluster.sent(TERMPROXY).length;
  await terminal.run('exit');
  await expect(text(page, 'The shell has exited')).toBeVisible();
  await tap(page, 'Close tab');
  await expect(button(page, 'Search guests')).toBeVisible();
  await expect(text(page, 'Left running')).toHaveCount(0);
  expect(cluster.sent(TERMPROXY)).toHaveLength(attempts);
});

test('vim is redrawn after a cut, with its unsaved text', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  await enter(cluster);
  const terminal = await openShell(page, 'Turn on');
  await terminal.run('vim -u NONE -N note');
  await terminal.shows('[New]');
  await terminal.type('ihalf');
  await terminal.shows(/^half/);
  cluster.cutLinks();
  await expect.poll(() => cluster.sent(TERMPROXY).length).toBeGreaterThan(1);
  await status(page, 'Connected · resumable');
  await terminal.type(' done');
  await terminal.shows(/^half done\n~\n~/);
});

test('a shell left running is resumed after the app restarts', async ({
  page,
  startCluster,
  enter,
}) => {
  await enter(await startCluster());
  const terminal = await openShell(page, 'Turn on');
  await terminal.run(COUNTING);
  await terminal.shows(/count \d+$/);
  const atClose = await lastCount(terminal);
  await closeTab(page, 'go on running');

  await page.reload();
  await enterCluster(page, 'Home lab');
  await page.getByRole('button', { name: /^Resume on atlas/ }).tap();
  await expect.poll(() => lastCount(terminal)).toBeGreaterThan(atClose + 3);

  await tap(page, 'New shell');
  await tap(page, 'cygnus');
  await terminal.shows(/^root@cygnus:~#$/);
  await status(page, 'Connected · resumable');
});

test('a shell left on a node that has died can be forgotten', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await openShell(page, 'Turn on');
  await closeTab(page, 'go on running');
  cluster.faults.add({ on: TERMPROXY, status: 595 });
  await page.getByRole('button', { name: /^Resume on atlas/ }).tap();
  await tap(page, 'Forget shell');
  await expect(button(page, 'Search guests')).toBeVisible();
  await expect(text(page, 'Left running')).toHaveCount(0);
});

test('behind a Linux login nothing is typed until the user says so', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster, 'token');
  await tap(page, 'Terminal on atlas');
  const terminal = await terminalOf(page);
  await expect(text(page, 'Proxmox logs in only root@pam')).toBeVisible();
  await tap(page, 'More');
  await tap(page, 'Turn on resumable shells');

  async function logIn(then) {
    await terminal.shows(/atlas login:$/);
    await terminal.focus();
    await terminal.run('root');
    await terminal.shows(/Password:$/);
    await expect(button(page, then)).toHaveCount(0);
    await terminal.run(cluster.logins.root.password);
    await tap(page, then);
    await status(page, 'Connected · resumable');
    await terminal.focus();
  }
  await logIn('Make resumable');
  await terminal.run(String.raw`kept=yes; printf '\e[?1h'; echo set:$kept; head -1 | cat -v`);
  await terminal.shows('set:yes');

  cluster.cutLinks();
  await expect(text(page, 'Log in again to resume')).toBeVisible();
  await logIn('Resume');
  // The program still has the cursor mode that it asked for before the login.
  await terminal.shows('Output is missing here');
  await terminal.keys('Up');
  await page.keyboard.press('Enter');
  await terminal.shows(/\^\[OA\nroot@atlas:~#$/);
  await terminal.run('echo kept:$kept');
  await terminal.shows('kept:yes');
  await expect(terminal.screen).not.toContainText('incorrect');
});

test('a shell outlives its session and its web view', async ({ page, startCluster, enter }) => {
  const cluster = await startCluster();
  await enter(cluster);
  const terminal = await openShell(page);
  await terminal.run('kept=yes; echo early:$kept');
  await terminal.shows('early:yes');

  cluster.accounts.expireTickets();
  await tap(page, 'New shell');
  await tap(page, 'borealis');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.getByRole('tab', { name: 'atlas' }).tap();

  await page
    .locator('iframe')
    .evaluate(
      (frame) =>
        new Promise((loaded) =>
          Object.assign(frame, { onload: loaded, srcdoc: `${frame.srcdoc} ` }),
        ),
    );
  await terminal.shows('early:yes');
  await terminal.focus();
  await terminal.run('echo late:$kept');
  await terminal.shows('late:yes');
});

test('unanswered keys lead to a check of the link, and the shell is kept', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  const terminal = await openShell(page);
  await terminal.run('read -sp "word$((1))" a; echo "<$a>"');
  await terminal.shows('word1');

  const restore = cluster.faults.add({ on: /domains/, cut: 'before' });
  await terminal.type('a');
  await status(page, 'No answer');
  await terminal.type('dropped');
  await terminal.keysReachedApp();
  restore();
  await status(page, 'Connected');
  await terminal.run('b');
  await terminal.shows('<ab>');
});

const failures = [
  { cause: 'no Sys.Console', login: 'auditor', words: 'needs the Sys.Console privilege' },
  { cause: 'a token on version 8', pve: 8, login: 'token', words: 'Use a password' },
  {
    cause: 'a proxy that blocks WebSockets',
    words: 'must pass on WebSockets',
    breakIt: ({ faults }) => faults.add({ on: /vncwebsocket/, body: '{}' }),
  },
  {
    cause: 'a node that has just died',
    words: 'The node is not answering',
    breakIt: ({ faults }) => faults.add({ on: /termproxy/, status: 595 }),
  },
];

for (const { cause, pve, login, words, breakIt } of failures) {
  test(`a failure names its cause: ${cause}`, async ({ page, startCluster, enter }) => {
    const cluster = await startCluster({ pve });
    await enter(cluster, login);
    breakIt?.(cluster);
    await tap(page, 'Terminal on borealis');
    await expect(text(page, words)).toBeVisible();
    expect(cluster.sent(TERMPROXY)).toHaveLength(1);
  });
}

test('a refused token leads to a shell by password, and is kept', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster({ pve: 8 });
  await enter(cluster, 'token', { name: 'Lab' });
  await tap(page, 'Terminal on atlas');
  await tap(page, 'Use a password');
  await tap(page, 'Save');
  await page
    .getByLabel('Password', { exact: true })
    .and(page.locator('input'))
    .fill(cluster.logins.root.password);
  await tap(page, 'Sign in');
  await tap(page, 'Terminal on atlas');
  await status(page, 'Connected');

  await tap(page, 'Back');
  await button(page, 'Search guests').waitFor();
  await tap(page, 'Back');
  await enterCluster(page, 'Lab localhost');
  await tap(page, 'Terminal on atlas');
  await tap(page, 'Use a password');
  await expect(page.getByRole('heading', { name: 'Lab (password)' })).toBeVisible();
});
