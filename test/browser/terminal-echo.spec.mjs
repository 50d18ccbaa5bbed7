import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test as base, expect, text } from '../support/browser.mjs';
import { slowShell } from '../support/guesses.mjs';

const test = base.extend({ shell: slowShell });

// No command here has any of these letters. It is never submitted, so no login is attempted.
const PASSWORD = 'ZJXWZJ';
const PASSWORD_LETTER = /[ZJXW]/;

const SCRIPTS = {
  late: `read -n ${3 * PASSWORD.length} -p wait:`,
  // Its output is the same as the shell's own prompt, byte for byte.
  ask: 'read -esp "${PS1@P}"',
  // This test's own sshd, which speaks on a pipe and opens no port.
  connect: `
    d=$(mktemp -d); trap "rm -r $d" EXIT
    ssh-keygen -qt ed25519 -N "" -f $d/key
    ssh -F none -o "ProxyCommand=/usr/sbin/sshd -ief /dev/null -h $d/key 2>/dev/null" \\
      -o StrictHostKeyChecking=no -o UserKnownHostsFile=$d/hosts \\
      -o PreferredAuthentications=password localhost`,
};

async function expectGuessed(shell, words) {
  await shell.takeGuesses();
  await shell.type(words);
  await shell.shows(words);
  const [first] = await shell.takeGuesses();
  expect(first?.guess).toBe(words);
  expect(first.screen).not.toContain(words);
  await expect(shell.guess).toBeEmpty();
}

async function typeAndWait(shell, words) {
  await shell.type(words);
  await shell.shows(words);
}

test('keys show before their echo in bash, nano and vim', async ({ page, shell }) => {
  await expectGuessed(shell, 'nano');
  await shell.run(' -t notes');
  await shell.shows('Exit');
  await typeAndWait(shell, 'one');
  await expectGuessed(shell, 'two');
  await page.keyboard.press('Control+x');
  await shell.atPrompt();

  await shell.run('vim notes');
  await shell.shows('"notes"');
  await shell.type('o');
  await shell.shows('-- INSERT --');
  await typeAndWait(shell, 'three');
  await expectGuessed(shell, 'four');
});

test('nothing is guessed while keys are not being sent', async ({ page, shell }) => {
  await expectGuessed(shell, 'sent');
  shell.cluster.faults.add({ cut: 'before' });
  shell.cluster.cutLinks();
  await expect(text(page, 'keeps trying')).toBeVisible();
  await shell.focused();
  await shell.type('dropped');
  await shell.keysReachedApp();
  expect(await shell.takeGuesses()).toEqual([]);
});

test('no password is guessed, whether typed ahead or at its prompt', async ({ page, shell }) => {
  // sudo asks root for no password, and login runs for root only.
  const isRoot = process.getuid() === 0;
  const asUser = isRoot ? 'setpriv --reuid nobody --regid nogroup --clear-groups ' : '';
  const programs = [
    ['read -sp "key: "', /key:$/],
    [`${asUser}sudo -k true`, /password for \S+:$/],
    [`${asUser}bash -c "$(cat connect)"`, /localhost's password:$/],
    ['. ./ask', /[ZJXW]root@atlas:~#$/],
  ];

  async function finishPassword(prompt) {
    await shell.shows(prompt);
    await page.keyboard.type(PASSWORD);
    await page.keyboard.press('Control+c');
    await shell.shows(/(\s|\^C)root@atlas:~#$/);
    const guesses = (await shell.takeGuesses()).map(({ guess }) => guess);
    expect(guesses.join()).not.toMatch(PASSWORD_LETTER);
  }

  /** Starts from a line on which keys are being guessed, so that the test can fail. */
  async function start(command) {
    await shell.clear();
    await expectGuessed(shell, 'true;');
    await shell.run(command);
  }

  for (const [name, script] of Object.entries(SCRIPTS))
    writeFileSync(path.join(shell.cluster.world.scratch, 'atlas', name), script);
  for (const [command, prompt] of programs) {
    await test.step(command, async () => {
      // The program starts late, so the kernel echoes a part of what is typed ahead.
      await start(`bash late; ${command}`);
      await page.keyboard.type(PASSWORD);
      await shell.shows('wait:');
      await page.keyboard.type(PASSWORD);
      await shell.shows(/wait:\w{6}/);
      await page.keyboard.type(PASSWORD);
      await finishPassword(prompt);
    });
  }

  await test.step('login', async (step) => {
    step.skip(!isRoot);
    await start('script -qc login /dev/null');
    await shell.shows(/login:$/);
    await typeAndWait(shell, 'nobody');
    await page.keyboard.type(`\n${PASSWORD}`);
    await finishPassword('Password:');
  });
});
