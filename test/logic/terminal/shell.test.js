import fc from 'fast-check';
import { createShell } from '@/src/console/terminal/shell';
import { cutAt } from '../../support/cutAt';

const TOKEN = '0a1b2c3d4e5f6071';
const ID = '0a1b2c3d';
const BANNER = 'Linux pve1\r\n';
const PROMPT = '\x1b[?2004h\x1b]0;root@pve1: ~\x07root@pve1:~# ';
const LOGIN = { username: 'me', password: 'sésame' };

const says = (...messages) => messages.map((words) => `\xff${TOKEN}${words}\xff`).join('');
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function fakeLink(user) {
  let deliver;
  const link = { user, written: '', resize: jest.fn(), keepAlive: jest.fn(), close: jest.fn() };
  return Object.assign(link, {
    write: (bytes) => (link.written += bytes),
    read: () => new Promise((resolve) => (deliver = resolve)),
    async emit(bytes) {
      deliver(bytes && btoa(bytes));
      await pass();
    },
    answer: (command = '') =>
      link.emit(says(`status ${link.written.match(/(?<=^q)\d+$/gm).at(-1)} ${command}`)),
  });
}

async function open({ user = 'root@pam', wanted = true, login, ...start } = {}) {
  const rig = { screen: '', reachable: true };
  rig.app = {
    openLink: jest.fn(async () => {
      if (!rig.reachable) throw rig.failure ?? { kind: 'unreachable' };
      return (rig.link = fakeLink(user));
    }),
    probe: async () => rig.reachable,
    randomToken: () => TOKEN,
    wantsResumable: () => wanted,
    isOtherNode: () => false,
    readLogin: async () => login,
    forgetLogin: jest.fn(),
    rememberShell: jest.fn(),
    forgetShell: jest.fn(),
    noteCommand: jest.fn(),
    closeTab: jest.fn(),
  };
  const draw = (item) => (typeof item === 'string' ? atob(item) : JSON.stringify(item));
  rig.shell = createShell({
    start,
    app: rig.app,
    output: (items) => (rig.screen += items.map(draw).join('')),
    onChange: (view) => (rig.view = view),
  });
  rig.type = (bytes) => rig.shell.send('keys', { bytes, typed: true });
  rig.shell.send('connect');
  await pass();
  return rig;
}

async function openAttached(options) {
  const rig = await open(options);
  await rig.link.emit(PROMPT);
  await rig.link.emit(says('ready 0', 'at 0') + PROMPT);
  rig.link.written = '';
  return Object.assign(rig, { screen: '' });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('entering', () => {
  test.each([
    ['login:', 'pve1 login: '],
    ['a password prompt', "root@pve1's password: "],
    ['a code prompt with a line editor', '\x1b[?2004hVerification code: '],
    ['a question with a line editor', '\x1b[?2004hUpdate now? [Y/n] '],
    ['a question from SSH', 'Are you sure you want to continue connecting (yes/no)? '],
    ['a program that is printing', 'updating\r\n'],
    ['a progress line', 'updating 50% '],
    ['a progress bar', 'updating #### '],
    ['a menu', 'Choose> '],
    ['Python', '\x1b[?2004h>>> '],
    ['a prompt inside tmux', `\x1b[?1049h${PROMPT}`],
  ])('nothing is typed at %s', async (_, output) => {
    const { link } = await open({ insert: 'qm unlock 100' });
    await link.emit(output);
    await pass(60_000);
    expect(link.written).toBe('');
  });

  test.each(['\x1b[?2004h\xe2\x9d\xaf ', '[root@pve1 ~]# ', 'pve1% ', '$ '])(
    'the prompt %j is entered without help',
    async (prompt) => {
      const { link } = await open();
      await link.emit(prompt);
      await pass(300);
      expect(link.written).toContain(`${ID} ${TOKEN} start`);
    },
  );

  test('an unknown prompt can be made resumable only until the first key', async () => {
    const rig = await open();
    await rig.link.emit('ready> ');
    await pass(3000);
    expect(rig.view.canAttach).toBe(true);
    rig.type('x');
    rig.shell.send('attach');
    expect(rig.link.written).toBe('x');
    expect(rig.view).toMatchObject({ notice: 'noPrompt', fragile: true });
  });

  test('early keys wait for the resumable shell', async () => {
    const { link, type } = await open();
    type('vim');
    await link.emit(PROMPT);
    type('\r');
    await link.emit(says('ready 0', 'at 0'));
    link.written = '';
    await link.emit(PROMPT);
    expect(link.written).toBe('kvim\\x0d\n');
  });

  test.each([
    [true, 'kqm unlock 100; reboot \nq1\n'],
    [false, 'qm unlock 100; reboot '],
  ])('inserted text has no Enter (resumable: %s)', async (wanted, written) => {
    const { link } = await open({ wanted, insert: 'qm unlock 100;\nreboot\r' });
    await link.emit(PROMPT);
    await link.emit(says('ready 0', 'at 0') + PROMPT);
    expect(link.written.slice(-written.length)).toBe(written);
  });

  test('the screen is the same wherever the link splits its bytes', async () => {
    const inner = `echo\r\n${says('ready 12', 'at 12')}a\xff\xff0a${says('status 1 ')}${PROMPT}`;
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat()), async (places) => {
        const rig = await open();
        for (const piece of [...cutAt(BANNER + PROMPT, places), ...cutAt(inner, places)])
          await rig.link.emit(piece);
        expect(rig.screen).toBe(`${BANNER}${PROMPT}\r\x1b[Ja\xff\xff0a${PROMPT}`);
      }),
      { seed: 11, numRuns: 50 },
    );
  });

  test('a script that never answers stays unseen, and twice leads to a plain shell', async () => {
    const rig = await open();
    for (const links of [2, 3]) {
      await rig.link.emit(PROMPT);
      await rig.link.emit(rig.link.written);
      await pass(23_000);
      expect(rig.app.openLink).toHaveBeenCalledTimes(links);
    }
    rig.type('ls');
    expect(rig.link.written).toBe('ls');
    expect(rig.screen).not.toContain('base64');
    expect(rig.view).toMatchObject({ notice: 'unable', resumeId: null });
  });

  test('without dtach the shell goes on as a plain one', async () => {
    const rig = await open();
    await rig.link.emit(PROMPT);
    await rig.link.emit(says('plain') + PROMPT);
    rig.link.written = '';
    rig.type('ls');
    expect(rig.link.written).toBe('ls');
    expect(rig.view).toMatchObject({ status: 'connected', notice: 'unable', resumeId: null });
  });
});

describe('resuming', () => {
  test('it backs off, asks for the byte that it reached, and sends no old key', async () => {
    const rig = await openAttached();
    rig.reachable = false;
    await rig.link.emit(null);
    rig.type('reboot\r');
    await pass(60_000);
    expect(rig.app.openLink).toHaveBeenCalledTimes(9);

    rig.reachable = true;
    rig.shell.send('check');
    await pass();
    rig.type('reboot\r');
    await rig.link.emit(BANNER + PROMPT);
    await rig.link.emit(says(`ready ${PROMPT.length + 4}`, `at ${PROMPT.length}`) + 'mi');
    rig.type('reboot\r');
    await rig.link.emit('ss new');
    expect(rig.link.written).toContain(`resume ${PROMPT.length} `);
    expect(rig.link.written).not.toContain('reboot');
    expect(rig.screen).toBe('{"replay":true}miss{"replay":false} new');
  });

  test('old output is drawn at the sizes for which it was written', async () => {
    const rig = await open({ resumeId: ID });
    rig.shell.send('resize', { size: { cols: 7, rows: 8 } });
    await rig.link.emit(PROMPT);
    await rig.link.emit(`${says('ready 4 0,1,2 0,3,4 2,5,6', 'at 0')}abcd`);
    expect(rig.screen.replace(/{"size":{"cols":(\d),"rows":(\d)}}/g, '<$1x$2>')).toBe(
      '{"replay":true}<3x4>ab<5x6>cd<7x8>{"replay":false}',
    );
  });

  test.each([{ kind: 'unauthorized' }, { kind: 'server', consoleBlocker: 'token' }])(
    '%j stops the retries and keeps the shell',
    async (failure) => {
      const rig = Object.assign(await openAttached(), { reachable: false, failure });
      await rig.link.emit(null);
      await pass(60_000);
      expect(rig.app.openLink).toHaveBeenCalledTimes(2);
      expect(rig.view).toMatchObject({ status: 'failed', resumeId: ID });
    },
  );

  test.each([
    ['root@pam', 'ended', 1],
    ['oncall@pve', 'detached', 0],
  ])('a shell that %s does not find is %s', async (user, status, forgotten) => {
    const rig = await open({ user, resumeId: ID });
    await rig.link.emit(PROMPT);
    await rig.link.emit(says('gone'));
    await pass(60_000);
    expect(rig.view).toMatchObject({ status, ending: 'gone' });
    expect(rig.app.forgetShell).toHaveBeenCalledTimes(forgotten);
    expect(rig.app.openLink).toHaveBeenCalledTimes(1);
  });

  test.each([[[]], [[BANNER]], [[PROMPT]], [[PROMPT, says('ready 9')]]])(
    'a link that falls silent after %j is replaced',
    async (output) => {
      const rig = await open({ resumeId: ID });
      for (const bytes of output) await rig.link.emit(bytes);
      await pass(21_000);
      expect(rig.app.openLink).toHaveBeenCalledTimes(2);
    },
  );

  test('a Linux login that times out is not reopened', async () => {
    const rig = await open({ user: 'oncall@pve', resumeId: ID });
    await rig.link.emit('pve1 login: ');
    await pass(60_000);
    await rig.link.emit('\r\nLogin timed out after 60 seconds.\r\n');
    await rig.link.emit(null);
    await pass(60_000);
    expect(rig.view.status).toBe('detached');
    expect(rig.app.openLink).toHaveBeenCalledTimes(1);
  });
});

describe('keys that may be lost', () => {
  async function resume(rig) {
    await rig.link.emit(PROMPT);
    await rig.link.emit(says('ready 0'));
    rig.link.written = '';
  }

  test.each([
    ['dropped in a gap', (rig) => rig.link.emit(null).then(() => rig.type('old'))],
    ['sent into a dead link', (rig) => rig.type('old') ?? pass(6000)],
    ['sent with their Enter into a dead link', (rig) => rig.type('old\r') ?? pass(6000)],
  ])('%s pause all later keys until the user has looked', async (_, loseKeys) => {
    const rig = await openAttached();
    await loseKeys(rig);
    await resume(rig);
    rig.type('\r');
    expect(rig.view.lostKeys).toBe('keysLost');
    rig.shell.send('keepTyping');
    rig.type('a');
    expect(rig.link.written).toBe('ka\n');
  });

  test.each([
    ['a status', 'ls', (link) => pass(1100).then(link.answer)],
    ['the line break of their Enter', 'ls\r', (link) => link.emit('ls\r\n')],
  ])('are confirmed by %s', async (_, keys, confirm) => {
    const rig = await openAttached();
    rig.type(keys);
    await confirm(rig.link);
    await rig.link.emit(null);
    await resume(rig);
    rig.type('a');
    expect(rig.link.written).toBe('ka\n');
  });

  test('keep the rest of a password from a new login:', async () => {
    const rig = await openAttached({ user: 'oncall@pve' });
    rig.type('hun');
    await rig.link.emit(null);
    await rig.link.emit('pve1 login: ');
    rig.type('ter2');
    expect(rig.link.written).toBe('');
  });

  test('include those pressed before old output is drawn, and Ctrl+C ends the pause', async () => {
    const rig = await openAttached();
    rig.shell.send('keys', { bytes: '\r', typed: true, drawingOldOutput: true });
    expect(rig.view.lostKeys).toBe('keysLost');
    rig.type('\x03');
    expect(rig.link.written).toMatch(/^k\\x03\n/);
    expect(rig.view.lostKeys).toBeNull();
  });

  test('do not include those typed while a new shell connects', async () => {
    const rig = await open({ wanted: false });
    rig.shell.send('connect');
    rig.type('last ');
    await pass();
    rig.type('reboot\r');
    expect(rig.link.written).toBe('last reboot\r');
  });
});

describe('a saved Linux login', () => {
  test('is typed at login: and Password:, once, and forgotten if refused', async () => {
    const rig = await open({ user: 'oncall@pve', login: LOGIN });
    await rig.link.emit('pve1 login: ');
    await rig.link.emit('me\r\nPassword: ');
    await rig.link.emit('\r\nLogin incorrect\r\npve1 login: ');
    rig.type('you\r');
    await rig.link.emit('you\r\nPassword: ');
    expect(rig.link.written).toBe('me\rs\xc3\xa9same\ryou\r');
    expect(rig.app.forgetLogin).toHaveBeenCalledTimes(1);
    expect(rig.view.notice).toBe('loginRefused');
  });

  test('is kept when the node does not answer it', async () => {
    const rig = await open({ user: 'oncall@pve', login: LOGIN, resumeId: ID });
    await rig.link.emit('pve1 login: ');
    await pass(25_000);
    expect(rig.app.forgetLogin).not.toHaveBeenCalled();
    expect(rig.app.openLink).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['Password: ', '', ''],
    ['Last login: ', '', ''],
    ['ready> ', 'x', '\r\nother login: '],
  ])('is not typed after %j', async (first, key, then) => {
    const rig = await open({ user: 'oncall@pve', login: LOGIN });
    await rig.link.emit(first);
    await pass(10_000);
    if (key) rig.type(key);
    if (then) await rig.link.emit(then);
    expect(rig.link.written).toBe(key);
  });
});

describe('a resumable link', () => {
  test('is kept when Enter prints nothing but the script answers', async () => {
    const rig = await openAttached();
    rig.type('\r');
    await pass(1100);
    await rig.link.answer('sleep');
    await pass(15_000);
    expect(rig.app.openLink).toHaveBeenCalledTimes(1);
    expect(rig.app.noteCommand).toHaveBeenCalledWith(ID, 'sleep');
  });

  test.each([
    ['root@pam', 'resuming', 2],
    ['oncall@pve', 'stalled', 1],
  ])('that is dead leaves %s %s', async (user, status, links) => {
    const rig = await openAttached({ user });
    rig.type('a');
    await pass(6000);
    expect(rig.view.status).toBe(status);
    expect(rig.app.openLink).toHaveBeenCalledTimes(links);
  });

  test('is replaced, and skips ahead, when Ctrl+C waits behind output', async () => {
    const rig = await openAttached();
    rig.type('\x03');
    for (const { link } = rig; link === rig.link; await pass(300)) await link.emit('y\r\n');
    await rig.link.emit(PROMPT);
    await rig.link.emit(says('ready 9000000'));
    expect(rig.link.written).toMatch(/^s\d+$/m);
  });

  test('lets the node go on at once from a place that it has skipped to', async () => {
    const { link } = await openAttached();
    await link.emit(says('skipped ', 'at 9000000'));
    expect(Number(/^l(\d+)$/m.exec(link.written)[1])).toBeGreaterThan(9_100_000);
  });

  test.each([
    [125, 128 * 1024],
    [20_000, 4 * 1024 * 1024],
  ])('that carries %i bytes a millisecond may be %i bytes behind', async (rate, ahead) => {
    const rig = await openAttached();
    const chunk = 'y'.repeat(100_000);
    for (let count = 0; count < 60; count += 1) {
      await pass(chunk.length / rate);
      await rig.link.emit(chunk);
    }
    const allowed = rig.link.written.match(/(?<=^l)\d+/gm).at(-1) - 6e6 - PROMPT.length;
    expect(allowed).toBeLessThanOrEqual(ahead);
    expect(allowed).toBeGreaterThan(ahead / 2);
  });

  test.each([
    [false, 'pasteCut'],
    [true, null],
  ])('that drops after a paste (confirmed: %s) gives the notice %s', async (confirmed, notice) => {
    const rig = await openAttached();
    rig.type('a pasted line of text\r');
    if (confirmed) await rig.link.answer();
    await rig.link.emit(null);
    expect(rig.view.lostKeys).toBe(notice);
  });

  test.each([
    ['', '', true],
    ['', 'vim', false],
    ['\x1b[?2004l\r\nRemove? [Y/n] ', '', false],
  ])('after %j with the program %j is idle: %s', async (output, command, idle) => {
    const rig = await openAttached();
    await rig.link.emit(output);
    const answer = rig.shell.isIdle();
    await rig.link.answer(command);
    expect(await answer).toBe(idle);
  });

  test('is replaced to end a shell that does not answer', async () => {
    const rig = await openAttached();
    rig.shell.send('end');
    await pass(5000);
    await rig.link.emit(PROMPT);
    await rig.link.emit(says('ready 0'));
    expect(rig.link.written).toMatch(/^e$/m);
    await rig.link.emit(says('exited'));
    expect(rig.app.closeTab).toHaveBeenCalled();
    expect(rig.app.forgetShell).toHaveBeenCalledWith(ID);
  });
});

test('a plain shell keeps its link whatever goes unanswered, and says that it is silent', async () => {
  const rig = await open({ wanted: false });
  rig.type('\r');
  await pass(59_000);
  expect(rig.link.close).not.toHaveBeenCalled();
  expect(rig.link.keepAlive).toHaveBeenCalledTimes(2);
  expect(rig.view.silent).toBe(true);
  await rig.link.emit(PROMPT);
  expect(rig.view.silent).toBe(false);
});
