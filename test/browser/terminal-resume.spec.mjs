import { execFileSync, spawnSync } from 'node:child_process';
import {
  existsSync,
  lstatSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  readlinkSync,
  symlinkSync,
} from 'node:fs';
import fc from 'fast-check';
import { loadPty } from '../../dev/cluster/consoles/machines.mjs';
import { expect } from '../support/browser.mjs';
import { eventually, test } from '../support/headlessShell.mjs';

const PROMPT = /root@\w+:~#$/;
const AWAIT_GO = 'until [ -e go ]; do sleep 0.05; done';

const ramOf = ({ view }) => `/dev/shm/quorate-${view.resumeId}`;
const appears = (file) => eventually(() => existsSync(file)).toBe(true);
const processesOf = (id) => spawnSync('pgrep', ['-af', id], { encoding: 'utf8' }).stdout;

/** Lets a command that waits with AWAIT_GO go on until it has made the file "done". */
const letRun = (nodes) => async () => {
  nodes.write('go');
  await appears(nodes.file('done'));
};

test('a question asked during a gap shows, and no key or old query answers it', async ({
  nodes,
}) => {
  const tab = await nodes.atPrompt();
  tab.run(
    String.raw`echo a$?; ${AWAIT_GO}; printf '\e[6n\e[cRemove? [Y/n] '; >done; read a; echo "<$a>" | cat -v`,
  );
  await tab.shows('a0');
  await tab.goOffline();
  await letRun(nodes)();
  tab.type('\r');
  await tab.goOnline();
  await tab.shows(/\nRemove\? \[Y\/n\]$/);
  tab.send('keepTyping');
  tab.run('n');
  await tab.shows('\n<n>\n');
});

for (const seed of [1, 2, 3]) {
  test(`random cuts and restarts leave what an uncut run does (seed ${seed})`, async ({
    nodes,
  }) => {
    nodes.write(
      'work',
      String.raw`for part in {0..9}; do
        until [ -e part$part ]; do sleep 0.02; done
        printf '\e[3%dmé漢 %s %d\e[0m\n' $(for i in {1..400}; do echo $((i % 8)) $part $i; done)
        printf '%d%%\r' {1..100}
        printf '\e[?1049h\e[H\e[2Jdialog\e[?1049l\n'
      done
      printf '\e[?1h\e[?1000h\e[?1049h\e[H\e[2J\e[5;9Hthe end'; read`,
    );
    const stateOf = ({ terminal: { buffer, modes }, text }) => ({
      modes,
      screen: text(),
      scrollback: text(buffer.normal),
      cursor: [buffer.active.cursorX, buffer.active.cursorY],
    });

    let tab = await nodes.atPrompt();
    tab.run('bash work');
    await eventually(tab.isIdle).toBe(false);
    const cut = fc.record({
      bytes: fc.noBias(fc.integer({ min: 1, max: 8000 })),
      restarts: fc.boolean(),
    });
    for (const [part, { bytes, restarts }] of fc.sample(cut, { seed, numRuns: 10 }).entries()) {
      Object.assign(tab, { online: false }).link.bytesIn = bytes;
      nodes.write(`part${part}`);
      await tab.is({ status: 'resuming' });
      if (restarts) tab = await nodes.restart(tab);
      else await tab.goOnline();
    }
    await tab.shows('the end');

    const uncut = await nodes.atPrompt();
    uncut.run('bash work');
    await uncut.shows('the end');
    expect(stateOf(uncut).scrollback.split('\n').length).toBeGreaterThan(4000);
    expect(stateOf(tab)).toEqual(stateOf(uncut));
  });
}

test('after a restart, vim takes a paste of 400 KB unchanged', async ({ nodes }) => {
  const pasted = Array.from(
    { length: 8000 },
    (_, line) => `  ${line} \\n 'é' ${'x'.repeat(36)}`,
  ).join('\n');
  const first = await nodes.atPrompt();
  first.run('vim -u NONE -N -c "set autoindent enc=utf-8" -c startinsert note');
  await first.shows('INSERT');
  const tab = await nodes.restart(first);
  await tab.shows('INSERT');
  tab.paste(pasted);
  tab.run('\x1b:wq');
  await tab.shows(PROMPT);
  expect(readFileSync(nodes.file('note'), 'utf8') === `${pasted}\n`).toBe(true);
});

test('a long paste reaches a program that prints more than it reads', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  tab.run('stty -icanon -echo; echo a$?; head -c 200000 | od -vc; echo b$?');
  await tab.shows('a0');
  tab.paste('x'.repeat(200_000));
  await tab.shows('b0');
});

test('less keeps its modes through a restart, and loses them if it ends in a gap', async ({
  nodes,
}) => {
  const first = await nodes.atPrompt();
  first.run(`seq 100 >list; sh -c 'echo $$ >pid; exec less list'; >done`);
  await first.shows(/19\nlist$/);
  const tab = await nodes.restart(first);
  await tab.shows(/19\nlist$/);
  expect(tab.terminal.modes.applicationCursorKeysMode).toBe(true);

  await tab.goOffline();
  process.kill(Number(readFileSync(nodes.file('pid'))));
  await appears(nodes.file('done'));
  await tab.goOnline();
  await tab.shows(PROMPT);
  expect(tab.terminal.buffer.active.type).toBe('normal');
  expect(tab.terminal.modes.bracketedPasteMode).toBe(true);
});

test('a paste that is cut short is dropped whole', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  tab.link.bytesOut = 20_000;
  tab.paste('touch ran\n'.repeat(6000));
  await tab.is({ lostKeys: 'pasteCut', attached: true });
  tab.send('keepTyping');
  tab.paste('echo next$?');
  tab.type('\r');
  await tab.shows(/^root@atlas:~# echo next\$\?\nnext0\nroot@atlas:~#$/);
  expect(existsSync(nodes.file('ran'))).toBe(false);
});

test('a paste that has reached the node is finished, before any later key', async ({ nodes }) => {
  const pasted = 'a line of the paste\n'.repeat(3000);
  const tab = await nodes.atPrompt();
  tab.run(`echo a$?; ${AWAIT_GO}; cat >got; >done`);
  await tab.shows('a0');
  tab.paste(pasted);
  await tab.isIdle();
  await tab.goOffline();
  await tab.goOnline();
  tab.type('later\r\x04');
  await letRun(nodes)();
  expect(readFileSync(nodes.file('got'), 'utf8') === `${pasted}later\n`).toBe(true);
});

test('Ctrl+C discards a paste that nothing reads', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  tab.run(`sh -c 'echo a$?; exec sleep 600'`);
  await tab.shows('a0');
  tab.paste('touch ran\n'.repeat(300));
  tab.type('\x03');
  await tab.shows(PROMPT);
  tab.run('echo b$?');
  await tab.shows('b130');
  expect(existsSync(nodes.file('ran'))).toBe(false);
});

test('the shell has what a login loads, such as tab completion', async ({ nodes }) => {
  nodes.write('.bash_profile', '. ~/.profile; complete -W unlock qm');
  const tab = await nodes.atPrompt();
  tab.type('qm u\t');
  await tab.shows('qm unlock');
});

test('no output is lost when tail is killed', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  process.kill(Number.parseInt(processesOf(`^tail .*${ramOf(tab)}/`)));
  await eventually(() => [tab.links, tab.view.attached]).toEqual([2, true]);
  tab.run('echo a$?');
  await tab.shows(/^root@atlas:~# echo a\$\?\na0\n/);
});

test('a program that has replaced the shell is not taken for an idle one', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  tab.run(`exec sh -c 'printf "root@db$?:~# "; read a'`);
  await tab.shows('db0');
  expect(await tab.isIdle()).toBe(false);
});

test('more output than is kept gives a marked gap, the last screen and the modes', async ({
  nodes,
}) => {
  const first = await nodes.atPrompt();
  first.run(String.raw`echo a$?; printf '\e[?1h'; ${AWAIT_GO}; seq -f %099g 120000; >done; read`);
  await first.shows('a0');
  const tab = await nodes.restart(first, letRun(nodes));
  await tab.shows(/120000$/);
  expect(tab.terminal.modes.applicationCursorKeysMode).toBe(true);
  expect(tab.notes).toEqual(['Some output was skipped here']);

  const files = readdirSync(ramOf(tab)).map((name) => lstatSync(`${ramOf(tab)}/${name}`));
  expect(files.reduce((sum, { size }) => sum + size, 0)).toBeLessThan(8 * 1024 * 1024);
  for (const { mode } of [lstatSync(ramOf(tab)), ...files.filter((file) => file.isFile())])
    expect(mode & 0o077).toBe(0);
});

test('on a slow link, Ctrl+C does not wait for the backlog of a flood', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  const { link } = tab;
  link.bytesPerMs = 250;
  tab.run('yes');
  await eventually(() => readdirSync(ramOf(tab)).some((name) => Number(name) > 100_000_008)).toBe(
    true,
  );
  const before = link.bytesRead;
  tab.type('\x03');
  await tab.shows(PROMPT);
  expect(link.bytesRead - before).toBeLessThan(1024 * 1024);
  expect(tab.notes).toContain('Some output was skipped here');
});

test('a long listing fills the scrollback with its last lines', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  tab.run('seq -f %049.0f 200000');
  await tab.shows(/200000\nroot@atlas:~#$/);
  const numbers = tab.text().split('\n').slice(-10_001, -1).map(Number);
  expect(numbers.findIndex((number, index) => number !== 190_001 + index)).toBe(-1);
});

test('keys are not recorded, and the entering line stays out of the history', async ({ nodes }) => {
  nodes.write('.bashrc', `${readFileSync(nodes.file('.bashrc'))}\nHISTFILE=~/history`);
  const tab = await nodes.atPrompt();
  const ram = ramOf(tab);
  tab.run('stty -echo; echo a$?; read a; echo ${#a}b');
  await tab.shows('a0');
  tab.run('hunter2');
  await tab.shows('7b');
  expect(spawnSync('grep', ['-r', 'hunter2', ram]).status).toBe(1);
  tab.run('exit');
  await tab.is({ ending: 'exited' });
  expect(readFileSync(nodes.file('history'), 'utf8')).toMatch(/^stty.*\nexit\n$/);
  await eventually(() => existsSync(ram)).toBe(false);
});

for (const [trouble, cause] of Object.entries({
  'is killed': (ram) => process.kill(Number(readlinkSync(`${ram}/recorder`)), 'SIGKILL'),
  'runs out of room': (ram) => symlinkSync('/dev/full', `${ram}/100000001`),
})) {
  test(`a command goes on when the recorder ${trouble}`, async ({ nodes }) => {
    const tab = await nodes.atPrompt();
    tab.run(`echo a$?; ${AWAIT_GO}; seq -f %099g 30000; >done`);
    await tab.shows('a0');
    cause(ramOf(tab));
    await letRun(nodes)();
    await tab.is({ notice: 'unrecorded', attached: true });
    await eventually(() => (tab.run('echo b$?'), tab.text().slice(-200))).toMatch('\nb0');
  });
}

test('on another node, non-ASCII keys work and exit is known to be exit', async ({ nodes }) => {
  for (let round = 0; round < 3; round += 1) {
    const tab = await nodes.atPrompt('borealis');
    tab.run('echo São Paulo');
    await tab.shows(/^root@borealis:~# echo São Paulo\nSão Paulo\nroot@borealis:~#$/);
    tab.run('exit');
    await tab.is({ status: 'ended', ending: 'exited' });
    expect(tab.links).toBe(1);
  }
});

test('a plain shell on another node takes non-ASCII keys too', async ({ nodes }) => {
  const tab = nodes.open('borealis', { resumable: false });
  await tab.is({ status: 'connected' });
  tab.run('echo São Paulo');
  await tab.shows(/^root@borealis:~# echo São Paulo\nSão Paulo\nroot@borealis:~#$/);
  expect(tab.view).toMatchObject({ resumeId: null, notice: null });
});

test('a failure of SSH is shown, and not retried', async ({ nodes }) => {
  const sshError = 'ssh: connect to host borealis port 22: No route to host';
  const tab = await nodes.atPrompt('borealis');
  Object.assign(nodes.world.nodes[1], { sshError });
  tab.link.close();
  await tab.is({ status: 'failed', error: { detail: sshError }, resumeId: tab.view.resumeId });
  expect(tab.links).toBe(2);
});

test('Enter during a silent command costs no link', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  tab.run('stty -echo; echo a$?; sleep 6; echo b$?');
  await tab.shows('a0');
  tab.type('\r');
  await tab.shows('b0');
  expect(tab.links).toBe(1);
});

for (const shell of ['zsh', 'fish', 'dash']) {
  test(`${shell} is resumable before its first key`, async ({ nodes }) => {
    nodes.world.nodes[0].shell = `/usr/bin/${shell}`;
    nodes.write('.zshrc', "PROMPT='❯ ' RPROMPT='[%T]'");
    const first = nodes.open();
    await first.is({ status: 'connected' });
    first.run('cd /usr/share; expr 40 + 2');
    await first.shows(/42\n/);
    const tab = await nodes.restart(first);
    tab.run('pwd');
    await tab.shows(/42\n[^]*\n\/usr\/share\n/);
  });
}

test('nothing is typed into tmux that starts at login, and the user is told', async ({ nodes }) => {
  nodes.write(
    '.bashrc',
    String.raw`[ "$TMUX" ] || exec tmux -S ~/tmux new bash \; set destroy-unattached on`,
  );
  const tab = nodes.open();
  await tab.is({ status: 'connected', notice: 'fullScreen', resumeId: null });
  tab.run('echo a$?');
  await tab.shows(/a\d/);
  expect(tab.text()).not.toContain('base64');
});

test('without dtach there is a plain shell, and the user is told', async ({ nodes }) => {
  for (const tool of ['bash', 'head', 'tr', 'base64', 'id'])
    symlinkSync(`/usr/bin/${tool}`, nodes.file(`.bin/${tool}`));
  nodes.write('.bashrc', `${readFileSync(nodes.file('.bashrc'))}\nPATH=~/.bin`);
  const tab = nodes.open();
  await tab.is({ status: 'connected', notice: 'unable', resumeId: null });
  tab.run('echo a$?');
  await tab.shows(/^root@atlas:~# echo a\$\?\na0\nroot@atlas:~#$/);
});

test('a stuck shell can be ended, and leaves nothing behind', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  const [{ resumeId }, ram] = [tab.view, ramOf(tab)];
  tab.run(`trap '' HUP; stty raw; sh -c 'echo a$$; exec sleep 600'`);
  await tab.shows(/\na\d+/);
  const [, pid] = /\na(\d+)/.exec(tab.text());
  [1, 2, 3].forEach(() => tab.paste('x'.repeat(100_000)));
  tab.send('end');
  await eventually(() => tab.closed).toBe(true);
  const leftovers = () =>
    [ram, nodes.file(`.quorate/${resumeId}`), `/proc/${pid}/cwd`].filter(existsSync);
  await eventually(() => [processesOf(resumeId), leftovers()]).toEqual(['', []]);
});

test('killing dtach leaves nothing behind', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  const [{ resumeId }, shell] = [tab.view, readlinkSync(`${ramOf(tab)}/shell`)];
  tab.send('close');
  process.kill(Number.parseInt(processesOf(`^dtach -n .*${resumeId}`)), 'SIGKILL');
  await eventually(() => processesOf(resumeId)).toBe('');
  await eventually(() => existsSync(`/proc/${shell}/cwd`)).toBe(false);
});

test('a link that only the phone knows to be dead is replaced', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  tab.link.abandon();
  await eventually(() => [tab.links, tab.view.attached]).toEqual([2, true]);
  tab.run('echo a$?');
  await tab.shows('a0');
});

test('a shell that 1.0 left running is resumed and ended', async ({ nodes }) => {
  mkdirSync(nodes.file('.quorate'));
  const socket = nodes.file('.quorate/0a1b2c3d');
  execFileSync('dtach', [
    '-n',
    socket,
    '-E',
    '-z',
    '-r',
    'winch',
    'env',
    'kept=yes',
    'bash',
    '--norc',
  ]);
  const tab = nodes.open('atlas', { resumeId: '0a1b2c3d' });
  await tab.is({ attached: true, notice: 'unrecorded' });
  await eventually(() => (tab.run('echo kept:$kept'), tab.text())).toMatch('kept:yes');
  tab.send('end');
  await eventually(() => [tab.closed, existsSync(socket)]).toEqual([true, false]);
});

test('dtach -a reaches the same shell', async ({ nodes }) => {
  const tab = await nodes.atPrompt();
  const ssh = loadPty().spawn('dtach', ['-a', nodes.file(`.quorate/${tab.view.resumeId}`)]);
  let seen = '';
  ssh.onData((text) => (seen += text));
  await eventually(() => seen).not.toBe('');
  ssh.write('echo a$?\r');
  await eventually(() => seen).toContain('a0');
  await tab.shows('a0');
  ssh.kill();
});
