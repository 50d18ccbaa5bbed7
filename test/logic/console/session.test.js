import { createVncConsole } from '@/src/console/vnc/vncConsole';
import { ProxmoxError } from '@/src/proxmox/errors';
import { openVnc } from '@/src/proxmox/vnc';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function fakeLink() {
  const link = {
    send: jest.fn(),
    keepAlive: jest.fn(),
    close: jest.fn(() => link.give?.(null)),
    read: () => new Promise((resolve) => (link.give = resolve)),
  };
  return link;
}

async function start({ outlivesLink = true, opens = true } = {}) {
  const rig = {
    links: [],
    openLink: jest.fn(async () => rig.links[rig.links.push(fakeLink()) - 1]),
  };
  rig.session = createVncConsole({
    outlivesLink,
    openLink: rig.openLink,
    toPage: ({ type, id }) => type === 'open' && (rig.id = id),
    onChange: (state) => Object.assign(rig, state),
  });
  rig.fromPage = (type, more) => rig.session.onMessage({ type, id: rig.id, ...more });
  rig.session.connect();
  await wait();
  if (opens) rig.fromPage('opened');
  return rig;
}

test('what the page meant for a dropped link never reaches the next', async () => {
  const rig = await start();
  const { id } = rig;
  rig.links[0].give(null);
  await wait(250);
  rig.fromPage('send', { id, data: 'old' });
  rig.fromPage('send', { data: 'new' });
  expect(rig.links[1].send.mock.calls).toEqual([['new']]);
});

test('it gives up after six tries, and tries again when the network returns', async () => {
  const rig = await start();
  rig.openLink.mockRejectedValue(new ProxmoxError('unreachable'));
  rig.links[0].give(null);
  await wait(600_000);
  expect(rig).toMatchObject({ status: 'failed', error: { kind: 'unreachable' } });
  expect(rig.openLink).toHaveBeenCalledTimes(7);
  rig.session.check();
  expect(rig.openLink).toHaveBeenCalledTimes(8);
});

test('a link that drops as soon as it opens is not reopened for ever', async () => {
  const rig = await start();
  for (let drops = 0; drops < 7; drops += 1) {
    rig.links.at(-1).give(null);
    await wait(8000);
    rig.fromPage('opened');
  }
  expect(rig.status).toBe('ended');
  expect(rig.links).toHaveLength(7);
});

test('a server that never greets is given up on', async () => {
  const rig = await start({ opens: false });
  await wait(15_000);
  expect(rig).toMatchObject({ status: 'failed', error: { kind: 'timeout' } });
  expect(rig.links[0].close).toHaveBeenCalled();
});

test("a guest's silent link is replaced", async () => {
  const rig = await start();
  rig.fromPage('send', { data: 'key' });
  await wait(9250);
  expect(rig.status).toBe('reconnecting');
  expect(rig.links).toHaveLength(2);
});

test("a node's shell is kept through a silence, and never restarted unasked", async () => {
  const rig = await start({ outlivesLink: false });
  rig.fromPage('send', { data: 'key' });
  await wait(60_000);
  expect(rig.status).toBe('stalled');
  rig.links[0].give('AA==');
  await wait();
  expect(rig.status).toBe('connected');

  rig.links[0].give(null);
  await wait(60_000);
  rig.session.check();
  expect(rig.status).toBe('ended');
  expect(rig.links).toHaveLength(1);
});

test.each([
  [true, 'reconnecting'],
  [false, 'stalled'],
])('going offline shows at once (outlivesLink: %s)', async (outlivesLink, status) => {
  const rig = await start({ outlivesLink });
  rig.session.stall();
  expect(rig.status).toBe(status);
});

test('a link that opens after the screen was left is closed', async () => {
  const rig = await start();
  rig.session.connect();
  rig.session.close();
  await wait();
  expect(rig.links[1].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [{ ticket: '&06,[P0<:PVEVNC:6B3FD779::k5', password: '&06,[P0<' }, '&06,[P0<'],
  [{ ticket: 'PVEVNC:6B3FD779::k5' }, 'PVEVNC:6'],
  [{ ticket: 'PVEVNC:6B3FD779::k5', password: 12345678 }, '12345678'],
])('the password of %j', async (grant, password) => {
  const client = {
    post: async () => ({ port: '5900', ...grant }),
    openSocket: jest.fn(async () => fakeLink()),
  };
  expect(await openVnc(client, { node: 'pve1' })).toMatchObject({ password });
  expect(client.openSocket.mock.calls[0][1]).toEqual({ port: 5900, vncticket: grant.ticket });
});
