import {
  closeShell,
  tellShell,
  knownNodes,
  openShell,
  resumeShell,
} from '@/src/actions/terminal/shells';
import { NetworkError } from '@/src/device/network';
import { queryClient } from '@/src/proxmox/queryClient';
import { useSessions } from '@/src/stores/sessions';
import { useShells } from '@/src/stores/shells';
import { setUpDevice, signIn } from '../../support/device';

const GRANT = { port: 5900, ticket: 'T', user: 'root@pam' };
const NODE = { node: 'pve1' };
const WEB = { node: 'pve1', type: 'lxc', vmid: 100, name: 'web' };

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const tabs = () => useShells.getState().shells;
const refuse = (status) => () => Promise.reject({ status });

function socketSaying(...incoming) {
  let deliver;
  return {
    send() {},
    close: () => deliver?.(null),
    read: async () => incoming.shift() ?? new Promise((resolve) => (deliver = resolve)),
  };
}

let network, replies, requests;

beforeEach(async () => {
  ({ network, replies, requests } = await setUpDevice({
    replies: { 'POST /nodes/pve1/termproxy': GRANT, 'POST /nodes/pve1/lxc/100/termproxy': GRANT },
  }));
  network.openSocket = async () => socketSaying(btoa('OK'));
  jest.useFakeTimers();
});

afterEach(() => {
  tabs().forEach(({ id }) => closeShell(id));
  jest.useRealTimers();
});

async function open(target) {
  openShell('lab', target);
  await pass();
  return tabs()[0];
}

function refuseUpgrade(status) {
  network.openSocket = () => Promise.reject(new NetworkError('upgradeRefused', { status }));
}

test.each([
  [200, 'upgradeRefused'],
  [401, 'consoleRefused'],
  [502, 'gateway'],
  [595, 'nodeUnreachable'],
])('an upgrade answered with %i is reported as %s', async (status, kind) => {
  refuseUpgrade(status);
  expect((await open(NODE)).error.kind).toBe(kind);
  expect(useSessions.getState().sessions.lab).toBeDefined();
});

test('a sign-in that lapses between the two requests ends the session', async () => {
  refuseUpgrade(401);
  replies['GET /version'] = refuse(401);
  expect((await open(NODE)).error.kind).toBe('unauthorized');
  expect(useSessions.getState().sessions.lab).toBeUndefined();
});

test('a server that never greets is a timeout', async () => {
  network.openSocket = async () => socketSaying();
  await open(NODE);
  await pass(15_000);
  expect(tabs()[0].error.kind).toBe('timeout');
});

test('signing in again resumes a resumable shell, and starts no plain one', async () => {
  replies['POST /nodes/pve1/termproxy'] = refuse(401);
  replies['GET /version'] = refuse(401);
  openShell('lab', NODE);
  resumeShell({ id: '0a1b2c3d', connectionId: 'lab', ...NODE });
  await pass();
  replies['POST /nodes/pve1/termproxy'] = GRANT;
  signIn('lab', { ticket: 'new', csrfToken: 'csrf' });
  await pass();
  expect(tabs().map(({ status }) => status)).toEqual(['failed', 'resuming']);
});

test('the nodes stay on offer after the cache has dropped them', async () => {
  const nodes = [{ name: 'pve1' }, { name: 'pve2' }];
  queryClient.setQueryData(['lab', 'resources'], { nodes });
  await open(NODE);
  queryClient.clear();
  expect(knownNodes('lab')).toEqual(nodes);
});

describe('a container that has changed since its tab opened', () => {
  function place(node, status) {
    replies['GET /cluster/resources'] = [{ ...WEB, node, status: 'running' }];
    replies[`GET /nodes/${node}/lxc/100/status/current`] = { status };
    replies[`POST /nodes/${node}/lxc/100/termproxy`] = GRANT;
  }

  async function reconnect() {
    tellShell(tabs()[0].id, 'connect');
    await pass();
    return tabs()[0];
  }

  beforeEach(() => open(WEB));

  test('is followed to another node', async () => {
    place('pve2', 'running');
    expect((await reconnect()).status).toBe('connected');
    expect(requests.at(-1).line).toBe('POST /nodes/pve2/lxc/100/termproxy');
  });

  test('is known to be gone', async () => {
    replies['GET /cluster/resources'] = [];
    expect((await reconnect()).error.consoleBlocker).toBe('guestGone');
  });

  test('is known to have stopped, and returns to the same tab', async () => {
    place('pve1', 'stopped');
    expect((await reconnect()).error.consoleBlocker).toBe('guestStopped');
    place('pve2', 'running');
    await open({ ...WEB, node: 'pve2' });
    expect(tabs()).toMatchObject([{ status: 'connected' }]);
  });
});
