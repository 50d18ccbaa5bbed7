import fc from 'fast-check';
import { CLEAR_ON_ATTACH, FAREWELL, signal } from '@/src/console/terminal/dtach';
import { createShell } from '@/src/console/terminal/shell';
import { cutAt } from '../../support/cutAt';

const ID = '0a1b2c3d';
const PROMPT = 'Linux pve1\r\n\x1b[?2004h\x1b]0;root@pve1: ~\x07root@pve1:~# ';
const ATTACHED = `echo of the command\r\n${signal(ID, 'attaching')}${CLEAR_ON_ATTACH}`;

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
  });
}

async function start({ user = 'root@pam', wanted = true, resumeId } = {}) {
  const world = { state: {}, screen: '', reachable: true, forget: jest.fn() };
  world.openLink = jest.fn(async () => {
    if (!world.reachable) throw world.failure ?? { kind: 'unreachable' };
    return (world.link = fakeLink(user));
  });
  world.shell = createShell({
    node: 'pve1',
    resumeId,
    openLink: world.openLink,
    probe: async () => world.reachable,
    resumables: { wanted: () => wanted, begin: () => ID, forget: world.forget },
    output: (item) => (world.screen += item.note ? `[${item.note}]` : atob(item)),
    onChange: (change) => Object.assign(world.state, change),
  });
  await world.shell.connect();
  return world;
}

async function startAttached() {
  const world = await start();
  await world.link.emit(PROMPT);
  await world.link.emit(ATTACHED);
  return world;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['a login prompt', 'oncall@pve', 'pve1 login: '],
  ['a half-typed login name', 'oncall@pve', 'pve1 login: ro'],
  ['a half-answered question', 'root@pam', 'Do you want to continue? [Y/n] n'],
  ['a password prompt', 'root@pam', "root@pve1's password: "],
  ['a question from ssh', 'root@pam', 'Are you sure you want to continue connecting (yes/no)? '],
  ['a program that is still printing', 'root@pam', 'updating\r\n'],
])('nothing is typed or offered at %s', async (_, user, output) => {
  const { link, state, shell } = await start({ user });
  await link.emit(output);
  await pass(60_000);
  shell.attach();
  expect(link.written).toBe('');
  expect(state.canAttach).toBe(false);
});

test.each([
  ['a prompt of its own', '~ > '],
  ['a prompt inside tmux', `\x1b[?1049h${PROMPT}`],
  ["another host's prompt", 'root@other:~# '],
])('at %s the user is given a button', async (_, output) => {
  const { link, state, shell } = await start();
  await link.emit(output);
  expect([link.written, state.canAttach]).toEqual(['', true]);
  shell.attach();
  expect(link.written).toContain('dtach -c');
});

test('a key pressed before the prompt stops the automatic attach', async () => {
  const { link, shell } = await start();
  shell.write('vim\r', true);
  await link.emit(PROMPT);
  expect(link.written).toBe('vim\r');
});

test('attaching leaves the same screen wherever its output is cut', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat()), async (places) => {
      const world = await start();
      for (const piece of [...cutAt(PROMPT, places), ...cutAt(`${ATTACHED}inner# `, places)])
        await world.link.emit(piece);
      expect([world.screen, world.state.attached]).toEqual([`${PROMPT}\r\x1b[Kinner# `, true]);
    }),
    { seed: 11, numRuns: 50 },
  );
});

test('after a drop it backs off, only attaches, and replays no key', async () => {
  const world = await startAttached();
  world.reachable = false;
  await world.link.emit(null);
  world.shell.write('reboot\r', true);
  await pass(60_000);
  expect(world.openLink).toHaveBeenCalledTimes(8);

  world.reachable = true;
  await world.shell.check();
  world.shell.write('reboot\r', true);
  await world.link.emit(PROMPT);
  await world.link.emit(ATTACHED);
  expect(world.link.written).toContain('dtach -a');
  expect(world.link.written).not.toMatch(/dtach -c|reboot/);
  expect(world.screen).toMatch(/\x1b\[K\[Resumed\. Output is missing here\]$/);
});

test.each([{ kind: 'unauthorized' }, { kind: 'server', consoleBlocker: 'token' }])(
  '%j stops the retries and keeps the session',
  async (failure) => {
    const world = await startAttached();
    Object.assign(world, { reachable: false, failure });
    await world.link.emit(null);
    await pass(60_000);
    expect(world.openLink).toHaveBeenCalledTimes(2);
    expect(world.state).toMatchObject({ status: 'failed', resumeId: ID });
  },
);

test('exit ends the shell even when the server leaves the socket open', async () => {
  const world = await startAttached();
  await world.link.emit(`exit\r\n${FAREWELL}${signal(ID, 'ended')}`);
  await pass(60_000);
  expect(world.state).toMatchObject({ status: 'ended', ending: 'exited', resumeId: null });
  expect(world.openLink).toHaveBeenCalledTimes(1);
});

test('a session that has gone is forgotten, and not started again', async () => {
  const world = await start({ resumeId: ID });
  await world.link.emit(PROMPT);
  await world.link.emit(`${signal(ID, 'attaching')}No such file\r\n${signal(ID, 'failed')}`);
  await pass(60_000);
  expect(world.state).toMatchObject({ status: 'ended', ending: 'gone' });
  expect(world.forget).toHaveBeenCalledWith(ID);
  expect(world.openLink).toHaveBeenCalledTimes(1);
});

test('a session that another Linux account may own is not forgotten', async () => {
  const world = await start({ user: 'oncall@pve', resumeId: ID });
  await world.link.emit('me@pve1:~$ ');
  world.shell.attach();
  await world.link.emit(signal(ID, 'failed'));
  expect(world.state).toMatchObject({ status: 'detached', ending: 'gone' });
  expect(world.forget).not.toHaveBeenCalled();
});

test.each([
  ['before the prompt', []],
  ['after the attach command', [PROMPT]],
])('a link that falls silent %s is replaced', async (_, output) => {
  const world = await start({ resumeId: ID });
  for (const bytes of output) await world.link.emit(bytes);
  await pass(25_000);
  expect(world.openLink).toHaveBeenCalledTimes(2);
});

test('a Linux login that times out is not reopened for ever', async () => {
  const world = await start({ user: 'oncall@pve', resumeId: ID });
  await world.link.emit('pve1 login: ');
  await pass(60_000);
  await world.link.emit(null);
  await pass(60_000);
  expect(world.state).toMatchObject({ status: 'detached' });
  expect(world.openLink).toHaveBeenCalledTimes(1);
});

test('without dtach the shell goes on as a plain one', async () => {
  const world = await start();
  await world.link.emit(PROMPT);
  await world.link.emit(`${signal(ID, 'attaching')}not found\r\n${signal(ID, 'failed')}${PROMPT}`);
  expect(world.state).toMatchObject({
    status: 'connected',
    dtachFailed: true,
    resumeId: null,
    canAttach: false,
  });
});

test('a silent link is kept alive, and silence alone is no stall', async () => {
  const { link, shell, state } = await start({ wanted: false });
  shell.write('a', true);
  await pass(59_000);
  expect(link.keepAlive).toHaveBeenCalledTimes(2);
  expect(state.status).toBe('connected');
});

test('a resumable shell takes a new link once a stalled server is back', async () => {
  const world = await startAttached();
  world.reachable = false;
  await world.shell.check();
  expect(world.state.status).toBe('stalled');
  world.reachable = true;
  await pass(5000);
  expect(world.openLink).toHaveBeenCalledTimes(2);
});

test('an error from services that are restarting does not stop the retries', async () => {
  const world = await startAttached();
  Object.assign(world, { reachable: false, failure: { kind: 'server' } });
  await world.link.emit(null);
  await pass(1250);
  expect(world.openLink).toHaveBeenCalledTimes(3);
});

test.each([
  ['Enter', '\r'],
  ['Ctrl+C', '\x03'],
])('a resumable link that swallows %s is replaced, though the server answers', async (_, key) => {
  const world = await startAttached();
  world.shell.write(key, true);
  await pass(4000);
  expect(world.openLink).toHaveBeenCalledTimes(2);
  expect(world.link.written).toBe('');
});

test('behind a Linux login, an unanswered key does not cost the login', async () => {
  const world = await start({ user: 'oncall@pve' });
  await world.link.emit(PROMPT);
  await pass(5000);
  world.shell.attach();
  await world.link.emit(ATTACHED);
  world.shell.write('\r', true);
  await pass(60_000);
  expect(world.state).toMatchObject({ attached: true, silent: true });
  expect(world.openLink).toHaveBeenCalledTimes(1);
});

test('a password typed without echo costs no link', async () => {
  const world = await startAttached();
  world.shell.write('s', true);
  await pass(2990);
  world.shell.write('\r', true);
  await pass(2000);
  await world.link.emit('\r\n');
  world.shell.write('s', true);
  await pass(60_000);
  expect(world.openLink).toHaveBeenCalledTimes(1);
});

test('a plain shell keeps its link whatever goes unanswered, and says that it is silent', async () => {
  const { link, shell, state } = await start({ wanted: false });
  shell.write('\r', true);
  await pass(60_000);
  expect(link.close).not.toHaveBeenCalled();
  expect(state.silent).toBe(true);
  await link.emit(PROMPT);
  expect(state.silent).toBe(false);
});

test.each([10_000, 60_000])(
  'a link that hangs for %i ms between the banner and the prompt, then drops, is replaced',
  async (ms) => {
    const world = await start({ resumeId: ID });
    await world.link.emit('Linux pve1\r\n');
    await pass(ms);
    await world.link.emit(null);
    await pass(250);
    expect(world.openLink).toHaveBeenCalledTimes(2);
  },
);

test.each([
  ['pve1 login: ', true],
  ['pve1 login: me', true],
  ['pve1 login: me\r\nPassword: ', true],
  ['pve1 login: me\r\nPassword: \r\n', true],
  ['pve1 login: me\r\nPassword: \r\nLast login: today\r\n', false],
  ['pve1 login: me\r\nPassword: \r\nme@pve1:~$ su\r\nPassword: ', false],
])('%j is the Linux login: %s', async (output, atLogin) => {
  const { link, state } = await start({ user: 'oncall@pve' });
  await link.emit(output);
  expect(state.atLogin).toBe(atLogin);
});

test('the offer stays in place, out of use, while a command runs', async () => {
  const { link, state } = await start();
  await link.emit('~ > ');
  await link.emit('apt update\r\n');
  expect(state).toMatchObject({ attachOffered: true, canAttach: false });
});
