import { focusManager, onlineManager } from '@tanstack/react-query';
import { cancelGuestAction, forceStopGuest } from '@/src/actions/guests/interruptGuestAction';
import { runGuestAction } from '@/src/actions/guests/runGuestAction';
import { clientFor } from '@/src/actions/server/clientFor';
import { describeEnding } from '@/src/components/guests/describeEnding';
import { NetworkError } from '@/src/device/network';
import { sendOnce } from '@/src/proxmox/sendOnce';
import { patchConnection, useConnections } from '@/src/stores/connections';
import { getGuestAction, useGuestActions } from '@/src/stores/guestActions';
import { useSessions } from '@/src/stores/sessions';
import { setUpDevice, signIn } from '../../support/device';

const guest = { node: 'pve1', type: 'qemu', vmid: 101, haState: null };
const STATUS = '/nodes/pve1/qemu/101/status';
const upidOf = (type, pid = 1) => `UPID:pve1:0000000${pid}:00000001:6B3FD775:${type}:101:root@pam:`;

let standIn;
const run = (action) => runGuestAction('lab', guest, action);
const progress = () => getGuestAction('lab', 101);
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const writes = () =>
  standIn.requests.map(({ line }) => line).filter((line) => !line.startsWith('GET'));
const refuse = (status) => () => Promise.reject({ status });
const never = () => new Promise(() => {});
const aborted = (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));

/** Serves one action. Tests change the returned `task` and `state` as the node would. */
function serve(action, type, answer = (upid) => upid) {
  const upid = upidOf(type);
  const node = {
    tasks: [{ upid: upidOf(type, 0), status: 'OK', endtime: 1 }],
    task: { status: 'stopped', exitstatus: 'OK' },
    state: { status: 'running', uptime: 1 },
  };
  Object.assign(standIn.replies, {
    'GET /nodes/pve1/tasks': () => node.tasks,
    [`GET /nodes/pve1/tasks/${upid}/status`]: () => node.task,
    [`GET ${STATUS}/current`]: () => node.state,
    [`POST ${STATUS}/${action}`]: () => {
      node.tasks.push({ upid });
      return answer(upid);
    },
  });
  return node;
}

beforeEach(async () => {
  standIn = await setUpDevice();
  const { request } = standIn.network;
  standIn.network.request = (options) => Promise.race([request(options), aborted(options.signal)]);
  jest.useFakeTimers();
});

afterEach(async () => {
  await useConnections.save({ connections: [] });
  jest.useRealTimers();
});

test('a second tap sends nothing while the first is pending', async () => {
  serve('reset', 'qmreset');
  const endings = Promise.all([run('reset'), run('reset')]);
  await pass(5);
  expect(await endings).toEqual(['ok', undefined]);
  expect(writes()).toHaveLength(1);
  expect(progress()).toBeUndefined();
});

test('an action that the phone slept on is not sent when it wakes', async () => {
  serve('reset', 'qmreset');
  standIn.replies['GET /nodes/pve1/tasks'] = () => {
    jest.setSystemTime(Date.now() + 20 * 60_000);
    return [];
  };
  const ending = run('reset');
  await pass(5);
  expect([await ending, writes()]).toEqual(['refused', []]);
});

test.each([
  ['is sent all the same', undefined, 'ok'],
  ['is never called failed when its answer is lost', never, 'unknown'],
])('where tasks cannot be listed, an action %s', async (_, answer, expected) => {
  serve('reset', 'qmreset', answer);
  standIn.replies['GET /nodes/pve1/tasks'] = refuse(500);
  const ending = run('reset');
  await pass(20);
  expect(await ending).toBe(expected);
});

test('a write that meets an expired ticket is not sent again after sign-in', async () => {
  standIn.replies[`POST ${STATUS}/reset`] = refuse(401);
  standIn.replies['GET /version'] = refuse(401);
  await run('reset');
  signIn();
  await pass(60);
  expect(describeEnding(progress()).message).toBe('The sign-in had expired, so nothing was done.');
  expect(writes()).toHaveLength(1);
});

describe('when the answer is lost', () => {
  test.each([
    ['a timeout', never],
    ['a gateway', refuse(504)],
    ["a CDN's own status", refuse(524)],
    ['a forwarding node', refuse(596)],
  ])("to %s, the task is found whatever the phone's clock says", async (_, answer) => {
    jest.setSystemTime(new Date('2040-01-01'));
    signIn();
    serve('reset', 'qmreset', answer);
    const ending = run('reset');
    await pass(20);
    expect(await ending).toBe('ok');
    expect(writes()).toHaveLength(1);
  });

  test('an earlier task of the same kind is not mistaken for it', async () => {
    serve('reset', 'qmreset');
    standIn.replies[`POST ${STATUS}/reset`] = never;
    run('reset');
    await pass(16);
    expect(progress().phase).toBe('searching');
    await pass(125);
    expect(progress().ending).toBe('notFound');
    expect(writes()).toHaveLength(1);
  });

  test('version 4 finds a running task in the cluster list', async () => {
    await patchConnection('lab', { serverVersion: '4.4-24' });
    serve('reset', 'qmreset', (upid) => {
      standIn.replies['GET /cluster/tasks'] = [{ upid }];
      return never();
    });
    standIn.replies['GET /nodes/pve1/tasks'] = [];
    const ending = run('reset');
    await pass(30);
    expect(await ending).toBe('ok');
  });

  function loseTheNode() {
    return serve('reset', 'qmreset', () => {
      standIn.replies['GET /nodes/pve1/tasks'] = refuse(595);
      return never();
    });
  }

  test('nobody may retry until the tasks could be read', async () => {
    const node = loseTheNode();
    const ending = run('reset');
    await pass(120);
    expect(progress()).toMatchObject({ phase: 'searching', trouble: { kind: 'nodeUnreachable' } });
    standIn.replies['GET /nodes/pve1/tasks'] = node.tasks;
    await pass(5);
    expect(await ending).toBe('ok');
  });

  test('a caller that does not wait is told that the write is unconfirmed', async () => {
    loseTheNode();
    const expected = { node: 'pve1', types: ['qmreset'] };
    const kind = sendOnce(clientFor('lab'), { path: `${STATUS}/reset`, expected }).catch(
      (error) => error.kind,
    );
    await pass(25);
    expect(await kind).toBe('unconfirmed');
  });
});

describe.each([
  ['start', 'hastart', 'awaitingHa', 'haSilent'],
  ['reboot', 'qmreboot', 'restarting', 'notRestarted'],
])('%s through a %s task', (action, type, phase, overdue) => {
  let node;
  beforeEach(() => {
    node = Object.assign(serve(action, type), { state: { status: 'stopped' } });
  });

  test('is pending until the guest runs', async () => {
    const ending = run(action);
    await pass(30);
    expect(progress().phase).toBe(phase);
    node.state = { status: 'running' };
    await pass(3);
    expect(await ending).toBe('ok');
  });

  test('does not wait for ever', async () => {
    run(action);
    await pass(200);
    expect(progress().ending).toBe(overdue);
  });

  test('fails when the HA manager gives up', async () => {
    node.state.ha = { state: 'error' };
    run(action);
    await pass(5);
    expect(progress().ending).toBe('haFailed');
  });

  test('follows the guest to another node', async () => {
    Object.assign(standIn.replies, {
      [`GET ${STATUS}/current`]: refuse(500),
      'GET /cluster/resources': [{ ...guest, node: 'pve2' }],
      'GET /nodes/pve2/qemu/101/status/current': { status: 'running' },
    });
    const ending = run(action);
    await pass(5);
    expect(await ending).toBe('ok');
  });
});

describe('in the middle of an action', () => {
  let node;
  let ending;
  beforeEach(async () => {
    node = Object.assign(serve('shutdown', 'qmshutdown'), { task: { status: 'running' } });
    ending = run('shutdown');
    await pass(1);
  });

  async function expectSilence() {
    await pass(3);
    const sent = standIn.requests.length;
    await pass(60);
    expect(standIn.requests).toHaveLength(sent);
  }

  async function expectItToFinish() {
    node.task = { status: 'stopped', exitstatus: 'OK' };
    await pass(5);
    expect(await ending).toBe('ok');
    expect(writes()).toHaveLength(1);
  }

  test.each([
    ['an expired ticket', async () => ({ status: 401, headers: {}, body: '' })],
    ['a changed certificate', () => Promise.reject(new NetworkError('certificateChanged'))],
  ])('%s ends the session, and following resumes after sign-in', async (_, request) => {
    const refusing = jest.spyOn(standIn.network, 'request').mockImplementation(request);
    await pass(3);
    refusing.mockRestore();
    await expectSilence();
    expect(useSessions.getState().sessions.lab).toBeUndefined();
    signIn();
    await expectItToFinish();
  });

  test.each([
    ['offline', (value) => onlineManager.setOnline(value)],
    ['in the background', (value) => focusManager.setFocused(value)],
  ])('nothing is asked %s', async (_, setActive) => {
    setActive(false);
    await expectSilence();
    setActive(true);
    await expectItToFinish();
  });

  test.each([
    ['deleting', () => useConnections.save({ connections: [] })],
    ['readdressing', () => patchConnection('lab', { host: 'other.test' })],
  ])('%s the connection drops the action', async (_, change) => {
    await change();
    await expectSilence();
    expect(useGuestActions.getState()).toEqual({});
    expect(await ending).toBeUndefined();
  });

  test('Force stop cancels the task first, and takes over', async () => {
    const cancel = `DELETE /nodes/pve1/tasks/${upidOf('qmshutdown')}`;
    standIn.replies[cancel] = null;
    serve('stop', 'qmstop');
    const forced = forceStopGuest('lab', guest);
    await pass(5);
    expect([await ending, await forced]).toEqual([undefined, 'ok']);
    expect(writes()).toEqual([`POST ${STATUS}/shutdown`, cancel, `POST ${STATUS}/stop`]);
  });

  describe('while Force stop waits for its Cancel', () => {
    let answer;
    const stops = () => writes().filter((line) => line.endsWith('/stop'));

    beforeEach(async () => {
      standIn.replies[`DELETE /nodes/pve1/tasks/${upidOf('qmshutdown')}`] = () =>
        new Promise((resolve) => (answer = resolve));
      serve('stop', 'qmstop');
      forceStopGuest('lab', guest);
      await pass(4);
    });

    test('a second one sends nothing', async () => {
      forceStopGuest('lab', guest);
      await pass(3);
      answer();
      await pass(3);
      expect(stops()).toHaveLength(1);
    });

    test('it does not follow the connection to another server', async () => {
      await patchConnection('lab', { host: 'other.test' });
      signIn();
      answer();
      await pass(3);
      expect(stops()).toEqual([]);
    });
  });

  test('a refused Cancel leaves it pending', async () => {
    await expect(cancelGuestAction('lab', 101)).rejects.toMatchObject({ status: 501 });
    expect(progress()).toMatchObject({ phase: 'running', cancelled: false });
  });
});
