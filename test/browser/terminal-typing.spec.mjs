import { createHash } from 'node:crypto';
import { button, expect, tap, test, text } from '../support/browser.mjs';
import { openShell } from '../support/terminal.mjs';

/** Prints each byte that the shell's terminal receives. */
async function showKeys(terminal, setUp = '') {
  await terminal.run(`clear; printf '${setUp}'; stty raw -echo; echo go$((1)); cat -v`);
  await terminal.shows('go1');
}

const receivedExactly = (terminal, bytes) =>
  expect.poll(async () => (await terminal.lines()).join('').replace(/^go1\s*/, '')).toBe(bytes);

test.describe('in a node shell', () => {
  let terminal;
  test.beforeEach(async ({ page, startCluster, enter }) => {
    await enter(await startCluster());
    terminal = await openShell(page);
  });

  test('a hardware keyboard types without a tap first', async ({ page }) => {
    await tap(page, 'Back');
    await tap(page, 'Terminal on atlas');
    await expect(page.getByRole('toolbar')).toBeVisible();
    await terminal.atPrompt();
    await page.keyboard.press('l');
    await expect(terminal.frame.locator('.keyboard-input')).toBeFocused();
    await page.keyboard.press('s');
    await terminal.shows(/# ls$/);
  });

  test('a full-screen program whose start was missed is not overprinted', async () => {
    await terminal.run(String.raw`printf 'dialog\n\033[?1049lafter\n'`);
    await terminal.shows(/\ndialog\nafter\n/);
  });

  test('a command runs, and Ctrl from the key bar interrupts the next', async () => {
    await terminal.run('echo $((6 * 7)) é日本😀');
    await terminal.shows('\n42 é日本😀');
    await terminal.run("sh -c 'echo be$((1))gun; exec sleep 600'");
    await terminal.shows('be1gun');
    await terminal.keys('Ctrl');
    await terminal.type('c');
    await terminal.atPrompt();
    await terminal.run('echo status $?');
    await terminal.shows('status 130');
  });

  test('modifiers latch on one tap and lock on two, and the bar never takes the focus', async ({
    page,
  }) => {
    await showKeys(terminal);
    await terminal.keys('Ctrl');
    await terminal.type('ab');
    await expect(page.getByRole('checkbox', { name: 'Ctrl' })).toHaveAttribute(
      'aria-checked',
      'false',
    );
    await terminal.keys('Ctrl', 'Ctrl');
    await terminal.type('ef');
    await terminal.keys('Ctrl', 'Alt');
    await terminal.type('.');
    await terminal.keys('|', '/', 'Up', 'Fn', 'Home', 'PgDn', 'Fn', 'F1', 'F9');
    await terminal.type('z');
    await receivedExactly(terminal, '^Ab^E^F^[.|/^[[A^[[H^[[6~^[OP^[[20~z');
  });

  test('arrows follow application cursor mode and repeat while held', async ({ page }) => {
    await showKeys(terminal, '\\e[?1h');
    await button(page, 'Left').hover();
    await page.mouse.down();
    await terminal.shows('^[OD'.repeat(4));
    await page.mouse.up();
  });

  test('a hardware keyboard sends its shortcuts', async ({ page }) => {
    await showKeys(terminal);
    await page.keyboard.type('Hi "--x"');
    for (const key of ['Control+r', 'Alt+b', 'Shift+Tab', 'Control+ArrowRight', 'Backspace', 'F5'])
      await page.keyboard.press(key);
    await receivedExactly(terminal, 'Hi "--x"^R^[b^[[Z^[[1;5C^?^[[15~');
  });

  test('what Gboard composes arrives at once, and only once', async () => {
    const compose = (word) =>
      terminal.devTools.send('Input.imeSetComposition', {
        text: word,
        selectionStart: word.length,
        selectionEnd: word.length,
      });
    await showKeys(terminal);
    for (const word of ['p', 'pv', 'pvx']) await compose(word);
    await receivedExactly(terminal, 'pvx');
    for (const word of ['pv', 'pve']) await compose(word);
    await terminal.type('pve');
    await terminal.type(' ');
    await compose('s');
    await terminal.keys('-');
    await compose('t');
    await receivedExactly(terminal, 'pvx^?e s-t');
  });

  test('kana and accents arrive whole, once chosen', async ({ page }) => {
    await terminal.run('clear; echo go$((1)); head -1 | od -An -tx1');
    await terminal.shows('go1');
    for (const [draft, chosen] of [
      ['に', '日'],
      ['´', 'é'],
    ]) {
      await terminal.devTools.send('Input.imeSetComposition', {
        text: draft,
        selectionStart: 1,
        selectionEnd: 1,
      });
      await terminal.type(chosen);
    }
    await page.keyboard.press('Enter');
    await terminal.shows(/^ e6 97 a5 c3 a9 0a$/m);
  });

  test('vim and nano edit and save a file', async ({ page }) => {
    await terminal.run('vim -u NONE -N note');
    await terminal.shows('\n~\n~');
    await terminal.type('ione thre');
    await terminal.keys('Left', 'Left', 'Left', 'Left');
    await terminal.type('two ');
    await terminal.keys('Esc');
    await terminal.run(':wq');
    await terminal.atPrompt();

    await terminal.run('nano note');
    await terminal.shows('GNU nano');
    await terminal.keys('Fn', 'End', 'Fn', 'Fn');
    await terminal.type('e');
    await terminal.keys('Ctrl');
    await terminal.type('xy');
    await terminal.shows(/Write.*: note/);
    await page.keyboard.press('Enter');
    await terminal.atPrompt();
    await terminal.run('cat note');
    await terminal.shows('\none two three\n');
  });

  test('a paste with line breaks is previewed, bracketed, and cannot end its own brackets', async ({
    page,
  }) => {
    await showKeys(terminal, '\\e[?2004h');
    await terminal.paste('never\nsent');
    await tap(page, 'Cancel');
    await terminal.paste('a\x1b[201~\nreboot');
    await expect(page.getByRole('dialog', { name: 'Paste 2 lines?' })).toContainText('reboot');
    await tap(page, 'Paste');
    await receivedExactly(terminal, '^[[200~a[201~^Mreboot^[[201~');

    await terminal.paste('x'.repeat(1024 * 1024 + 1));
    await expect(text(page, 'the limit is 1 MiB')).toBeVisible();
  });

  test('snippets are added, edited and deleted, and are inserted but never run', async ({
    page,
  }) => {
    await terminal.keys('Snippets');
    await tap(page, 'Cluster status');
    await terminal.shows(/# pvecm status$/);
    await terminal.focused();
    await terminal.run(' | grep Quorate');
    await terminal.shows(/Quorate: +Yes/);

    await terminal.keys('Snippets');
    await tap(page, 'Edit snippets');
    for (const name of ['Uptime', 'Mistake']) {
      await tap(page, 'Add snippet');
      await page.getByRole('textbox', { name: 'Name' }).fill(name);
      await page.getByRole('textbox', { name: 'Command' }).fill('uptime\nreboot');
      await tap(page, 'Save');
      await expect(text(page, 'Use one line')).toBeVisible();
      await page.getByRole('textbox', { name: 'Command' }).fill('uptime\n');
      await tap(page, 'Save');
    }
    await page.getByRole('button', { name: /^Mistake/ }).tap();
    await tap(page, 'Delete');
    await tap(page.getByRole('dialog'), 'Delete');
    await page.getByRole('button', { name: /^Uptime/ }).tap();
    await page.getByRole('textbox', { name: 'Command' }).fill('uptime ');
    await tap(page, 'Save');
    await expect(text(page, 'Mistake')).toHaveCount(0);
    await expect(button(page, 'Add snippet')).toBeVisible();
    await tap(page, 'Back');

    await terminal.keys('Snippets');
    await tap(page, 'Uptime');
    await terminal.shows(/# uptime$/);
    await terminal.focused();
    await terminal.type('-p');
    await terminal.shows(/Quorate[^]*# uptime -p$/);
  });
});

for (const [pve, flavour] of [
  [9, 'Rust'],
  [5, 'Perl'],
]) {
  test(`a 1 MiB paste arrives intact on the ${flavour} termproxy`, async ({
    page,
    startCluster,
    enter,
  }) => {
    await enter(await startCluster({ pve }));
    const terminal = await openShell(page);
    const pasted = Array.from(
      { length: 65_536 },
      (_, index) => `0:${String(index).padStart(8, '0')}:é日`,
    ).join('');

    await terminal.run('stty raw -echo; echo go$((1)); head -c 1048576 | md5sum; stty sane');
    await terminal.shows('go1');
    await terminal.paste(pasted);
    await terminal.shows(createHash('md5').update(pasted).digest('hex'));
  });
}
