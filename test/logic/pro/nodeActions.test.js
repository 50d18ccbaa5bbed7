import { billing } from '@/dev/app/billing';
import { resourcesQuery } from '@/src/actions/cluster/resourcesQuery';
import { runNodeAction } from '@/src/actions/nodes/runNodeAction';
import { askStore } from '@/src/actions/pro/purchases';
import { serverQuery } from '@/src/actions/server/serverQuery';
import { queryClient } from '@/src/proxmox/queryClient';
import { patchConnection, useConnections } from '@/src/stores/connections';
import { selectOutage, useNodeOutages } from '@/src/stores/nodeOutages';
import { setUpDevice } from '../../support/device';
import { shownResources } from '../../support/shownResources';

const POWER = 'POST /nodes/pve1/status';
const upidOf = (type) => `UPID:pve1:00000001:00000001:6B3FD775:${type}::root@pam:`;
const orders = {
  startAll: { vmids: [101, 102] },
  stopAll: { vmids: [100] },
  reboot: { uptime: 90_000, isEntryNode: true },
  shutdown: { uptime: 90_000, isEntryNode: false },
};

let standIn;
const run = (action, more) =>
  runNodeAction('lab', { node: 'pve1', action, ...orders[action], ...more });
const writes = () =>
  standIn.requests.filter(({ line }) => line.startsWith('POST')).map(({ params }) => params);
const outage = () => selectOutage('lab', 'pve1')(useNodeOutages.getState());
const refuse = (status) => () => Promise.reject({ status });

/** Reads the resources with the node as given, or over a dead link. */
function poll(node) {
  standIn.replies['GET /cluster/resources'] = node
    ? [
        { type: 'node', node: 'pve1', status: 'online', ...node },
        { type: 'lxc', node: 'pve1', vmid: 100, status: 'running' },
      ]
    : refuse(502);
  return queryClient.prefetchQuery(serverQuery('lab', resourcesQuery));
}

beforeEach(async () => {
  standIn = await setUpDevice({
    billing,
    replies: {
      [POWER]: null,
      'POST /nodes/pve1/startall': upidOf('startall'),
      'POST /nodes/pve1/stopall': upidOf('stopall'),
    },
  });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test.each(Object.keys(orders))(
  '%s sends nothing without Pro, or once it lapses',
  async (action) => {
    expect(await run(action)).toEqual({ locked: true });
    await askStore('buy');
    jest.setSystemTime(Date.now() + 8 * 24 * 3_600_000);
    expect(await run(action)).toEqual({ locked: true });
    expect(standIn.requests).toEqual([]);
  },
);

describe('with Pro', () => {
  beforeEach(() => askStore('buy'));

  test('Start all is forced, and both bulk actions name their guests', async () => {
    expect((await run('startAll')).task.upid).toBe(upidOf('startall'));
    expect((await run('stopAll')).task.upid).toBe(upidOf('stopall'));
    await expect(run('stopAll', { vmids: [] })).rejects.toMatchObject({ kind: 'badRequest' });
    expect(writes()).toEqual([{ force: '1', vms: '101,102' }, { vms: '100' }]);
  });

  test('the task of a Stop all whose answer was lost is found', async () => {
    standIn.replies['POST /nodes/pve1/stopall'] = () => {
      standIn.replies['GET /nodes/pve1/tasks'] = [{ upid: upidOf('stopall') }];
      return refuse(596)();
    };
    const running = run('stopAll');
    await jest.advanceTimersByTimeAsync(1000);
    expect((await running).task.upid).toBe(upidOf('stopall'));
    expect(writes()).toHaveLength(1);
  });

  test.each([
    ['times out', () => new Promise(() => {})],
    ['dies at a proxy', refuse(502)],
    ['dies between nodes', refuse(596)],
  ])('a reboot whose answer %s is sent once, and stays in doubt', async (_, answer) => {
    standIn.replies[POWER] = answer;
    const running = run('reboot');
    await jest.advanceTimersByTimeAsync(60_000);
    await running;
    expect(writes()).toEqual([{ command: 'reboot' }]);
    expect(outage()).toMatchObject({ phase: 'leaving', answered: false });
  });

  test('a refused reboot, or one over a dead link, leaves no doubt', async () => {
    standIn.replies[POWER] = refuse(403);
    await expect(run('reboot')).rejects.toMatchObject({ kind: 'forbidden' });
    standIn.replies[POWER] = refuse(595);
    await expect(run('reboot')).rejects.toMatchObject({ kind: 'nodeUnreachable' });
    standIn.replies['GET /nodes/pve1/tasks'] = refuse(595);
    await expect(run('reboot')).rejects.toMatchObject({ kind: 'nodeUnreachable' });
    expect([writes().length, outage()]).toEqual([2, undefined]);
  });

  test('a node is followed down and up again', async () => {
    await run('shutdown');
    await poll({ uptime: 90_010 });
    await poll();
    expect(outage()).toMatchObject({ phase: 'leaving', answered: true });
    expect(shownResources().data.nodes[0].status).toBe('online');
    await poll({ status: 'offline' });
    expect(outage().phase).toBe('down');
    await poll({ uptime: 20 });
    expect(outage()).toBeUndefined();
  });

  test('the node that carried the link shows offline until it answers again', async () => {
    await poll({ uptime: 90_000 });
    await run('reboot');
    await poll();
    expect(shownResources()).toMatchObject({
      status: 'error',
      data: { nodes: [{ status: 'offline', uptime: null }], guests: [{ status: 'unknown' }] },
    });
    await poll({ uptime: 20 });
    expect(shownResources().data.nodes[0].status).toBe('online');
    expect(outage()).toBeUndefined();
  });

  test('a node that never goes down is said to be up, and takes no blame for the link', async () => {
    await run('reboot');
    jest.setSystemTime(Date.now() + 16 * 60_000);
    await poll({ uptime: 90_960 });
    await poll();
    expect(outage().phase).toBe('overdue');
    expect(shownResources().data.nodes[0].status).toBe('online');
  });

  test('an answer that comes after the connection has moved begins no outage', async () => {
    standIn.replies[POWER] = () => patchConnection('lab', { host: 'other.test' });
    await run('reboot');
    expect(outage()).toBeUndefined();
  });

  test('a deleted connection takes its outages with it', async () => {
    await run('reboot');
    await useConnections.save({ connections: [] });
    expect(outage()).toBeUndefined();
  });
});
