import { existsSync, writeFileSync } from 'node:fs';
import { homeOf } from '../../dev/cluster/consoles/machines.mjs';
import { enterCluster } from '../../dev/drive.mjs';
import { button, expect, tap, test, text } from '../support/browser.mjs';
import { closeTab, openPlainShell, openShell, status, terminalOf } from '../support/terminal.mjs';

const TERMPROXY = /POST .*termproxy/;

const replaceWebView = (page) =>
  page
    .locator('iframe')
    .evaluate(
      (frame) =>
        new Promise((loaded) =>
          Object.assign(frame, { onload: loaded, srcdoc: `${frame.srcdoc} ` }),
        ),
    );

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

  await closeTab(page);
  await expect(page.getByRole('tab')).toHaveText(['borealis']);
});

test('a plain shell that ends keeps its scrollback, and no key is replayed', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  const terminal = await openPlainShell(page);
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

test('by default a command survives a cut and a restart, and all its output shows', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const home = homeOf(cluster.world, 'atlas');
  await enter(cluster);
  const terminal = await openShell(page);
  await terminal.run(
    'clear; for i in {1..12}; do echo step $i; ((i == 7)) && ls /none; ' +
      'until ((i != 3)) || [ -e go ]; do sleep 0.1; done; done; touch done',
  );
  await terminal.shows(/step 3$/);

  const restore = cluster.faults.add({ on: TERMPROXY, cut: 'before' });
  cluster.cutLinks();
  await expect(text(page, 'keeps trying to resume')).toBeVisible();
  await page.keyboard.press('Control+c');
  await terminal.keysReachedApp();
  writeFileSync(`${home}/go`, '');
  await expect.poll(() => existsSync(`${home}/done`)).toBe(true);
  await page.reload();
  restore();

  await enterCluster(page, 'Home lab');
  await tap(page, 'Terminal on atlas');
  await terminal.shows(/^(step \d\n){7}ls: cannot access[^]*(\nstep \d+){5}\nroot@atlas:~#$/);
  await status(page, 'Connected · resumable');
  await terminal.fitted();
  await terminal.focus();
  await terminal.run('exit');
  await expect(text(page, 'The shell has exited')).toBeVisible();
});

test('closing a tab ends an idle shell, and asks about a busy one', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  await openShell(page);
  await closeTab(page);
  await expect(button(page, 'Search guests')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Resume/ })).toHaveCount(0);

  const terminal = await openShell(page);
  await terminal.run('echo one > note; less note');
  await terminal.shows('(END)');
  await closeTab(page);
  await expect(page.getByRole('dialog', { name: 'Close this tab?' })).toContainText(
    'less is running',
  );
  await tap(page, 'Leave running');
  await tap(page, 'Terminal on atlas');
  await terminal.shows('(END)');
  await closeTab(page, 'Leave running');

  cluster.faults.add({ on: TERMPROXY, status: 595 });
  await page.getByRole('button', { name: /^Resume less on atlas/ }).tap();
  await tap(page, 'Forget shell');
  await expect(button(page, 'Search guests')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Resume/ })).toHaveCount(0);
});

test('a Linux login is typed by hand, or saved and then sent unasked', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  const { password } = cluster.logins.root;
  await enter(cluster, 'token');
  await tap(page, 'Terminal on atlas');
  const terminal = await terminalOf(page);

  async function logIn() {
    await terminal.shows(/atlas login:$/);
    await terminal.focus();
    await terminal.run('root');
    await terminal.shows(/Password:$/);
    await terminal.run(password);
    await status(page, 'Connected · resumable');
  }
  async function saveLogin(secret) {
    await tap(page, 'Save a login…');
    await page.getByRole('textbox', { name: 'Username' }).fill(' root ');
    await page.getByLabel('Password', { exact: true }).fill(secret);
    await tap(page, 'Save and log in');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await logIn();
  await terminal.run('kept=yes; echo set:$kept');
  await terminal.shows(/set:yes\nroot@atlas:~#$/);
  const before = (await terminal.lines()).join('\n').trimEnd();

  cluster.cutLinks();
  await expect(text(page, 'Log in again to resume')).toBeVisible();
  await logIn();
  await expect.poll(async () => (await terminal.lines()).join('\n').trimEnd()).toBe(before);

  cluster.cutLinks();
  await saveLogin('wrong');
  await expect(text(page, 'The saved login was refused')).toBeVisible();
  await saveLogin(password);
  await status(page, 'Connected · resumable');

  const links = cluster.sent(TERMPROXY).length;
  cluster.cutLinks();
  await expect.poll(() => cluster.sent(TERMPROXY).length).toBeGreaterThan(links);
  await status(page, 'Connected · resumable');
  await terminal.focus();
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

  await replaceWebView(page);
  await terminal.shows('early:yes');
  await terminal.focus();
  await terminal.run('echo late:$kept');
  await terminal.shows('late:yes');
});

test('a new web view gets the whole scrollback from the node', async ({
  page,
  startCluster,
  enter,
}) => {
  await enter(await startCluster());
  const terminal = await openShell(page);
  await terminal.run(String.raw`echo first$?; printf '%040d\r' {1..20000}; echo`);
  await terminal.shows(/first0\n0+20000\n/);
  await replaceWebView(page);
  await terminal.shows(/first0\n0+20000\nroot@atlas:~#$/);
});

test('unanswered keys lead to a check of the link, and the shell is kept', async ({
  page,
  startCluster,
  enter,
}) => {
  const cluster = await startCluster();
  await enter(cluster);
  const terminal = await openPlainShell(page);
  await terminal.run('read -sp "word$((1))" a; echo "<$a>"');
  await terminal.shows('word1');

  const restore = cluster.faults.add({ on: /domains/, cut: 'before' });
  await terminal.type('a');
  await status(page, 'No answer');
  await terminal.type('dropped');
  await terminal.keysReachedApp();
  restore();
  await status(page, 'Connected');
  await tap(page, 'Continue typing');
  await terminal.focused();
  await terminal.run('b');
  await terminal.shows('<ab>');
});

const failures = [
  { cause: 'no Sys.Console', login: 'auditor', words: 'needs the Sys.Console privilege' },
  { cause: 'a token on version 8', pve: 8, login: 'token', words: 'Use a password' },
  {
    cause: 'a proxy that blocks WebSockets',
    words: 'must forward WebSockets',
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
  await status(page, 'Connected · resumable');

  await tap(page, 'Back');
  await button(page, 'Search guests').waitFor();
  await tap(page, 'Back');
  await enterCluster(page, 'Lab (?!\\(password)');
  await tap(page, 'Terminal on atlas');
  await tap(page, 'Use a password');
  await expect(page.getByRole('heading', { name: 'Lab (password)' })).toBeVisible();
});
