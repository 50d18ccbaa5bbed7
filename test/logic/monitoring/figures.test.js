import { clusterTotals, showsNothing } from '@/src/domain/clusterTotals';
import { configuredStorages } from '@/src/domain/storageSpace';
import { fetchClusterStatus } from '@/src/proxmox/clusterStatus';
import { fetchResources } from '@/src/proxmox/resources';
import { reportOn } from '../../support/health';
import { replying } from '../../support/replying';

const node = (name, more) => ({
  type: 'node',
  node: name,
  status: 'online',
  cpu: 0.5,
  maxcpu: 4,
  mem: 50,
  maxmem: 100,
  uptime: 9,
  ...more,
});
const guest = (vmid, more) => ({
  type: 'qemu',
  vmid,
  node: 'a',
  status: 'running',
  mem: 50,
  maxmem: 100,
  ...more,
});
const storage = (name, more) => ({
  type: 'storage',
  storage: name,
  node: 'a',
  status: 'available',
  disk: 10,
  maxdisk: 100,
  ...more,
});

async function read(...rows) {
  const resources = await fetchResources(replying(rows));
  return { ...resources, storages: configuredStorages(resources.storages) };
}

const problemsOf = async (...rows) => reportOn(await read(...rows)).problems.map(({ id }) => id);

test('nodes are listed as people count them', async () => {
  const { nodes } = await read(node('pve10'), node('PVE3'), node('pve2'));
  expect(nodes.map(({ name }) => name)).toEqual(['pve2', 'PVE3', 'pve10']);
});

describe('cluster totals', () => {
  test('weight CPU by cores, also when numbers arrive as strings', async () => {
    const resources = await read(
      node('a', { cpu: '1', maxcpu: '4' }),
      node('b', { cpu: 0, maxcpu: 60 }),
    );
    expect(clusterTotals(resources).cpu).toEqual({ used: 4, total: 64, fraction: 1 / 16 });
  });

  test('count shared storage once, and local on every node', async () => {
    const onBoth = (name, more) =>
      ['a', 'b'].map((owner) => storage(name, { node: owner, ...more }));
    const resources = await read(
      node('a'),
      node('b'),
      ...onBoth('nfs', { shared: 1 }),
      ...onBoth('local', { shared: 1 }),
      ...onBoth('tank'),
    );
    expect(clusterTotals(resources).storage).toMatchObject({ used: 50, total: 500 });
  });

  test('leave out templates, paused guests and all that a dead node last reported', async () => {
    const resources = await read(
      node('a'),
      node('b', { status: 'offline' }),
      guest(100),
      guest(101, { node: 'b' }),
      guest(102, { status: 'paused' }),
      guest(103, { template: 1 }),
      storage('nfs', { node: 'b', shared: 1, disk: 99 }),
      storage('nfs', { shared: 1 }),
      storage('tank', { node: 'b' }),
    );
    expect(clusterTotals(resources)).toMatchObject({
      cpu: { total: 4 },
      ram: { used: 50, total: 100 },
      storage: { used: 10, total: 100 },
      nodes: { up: 1, count: 2 },
      guests: { up: 1, count: 3 },
    });
  });

  test('tell a login that may see nothing from a server that holds nothing', async () => {
    const bare = { type: 'node', node: 'a', status: 'online' };
    expect(showsNothing(await read(bare))).toBe(true);
    expect(showsNothing(await read(bare, guest(100)))).toBe(false);
    expect(showsNothing(await read(node('a')))).toBe(false);
  });
});

describe('problems', () => {
  test('come worst first', async () => {
    expect(
      await problemsOf(
        node('a', { mem: 95 }),
        node('b', { status: 'unknown' }),
        node('c', { status: 'offline' }),
        guest(100, { type: 'lxc', mem: 99 }),
        guest(101, { status: 'io-error' }),
        guest(102, { status: 'stopped', hastate: 'error' }),
        storage('local', { disk: 91 }),
        storage('tank', { disk: 99 }),
        storage('nfs', { status: 'unknown' }),
        storage('usb', { node: 'c', status: 'unknown' }),
      ),
    ).toEqual([
      'silentNode:c',
      'haGuest:102',
      'faultyGuest:101',
      'lostStorage:nfs',
      'fullStorage:a/tank',
      'fullStorage:a/local',
      'fullRam:a',
      'silentNode:b',
      'fullRam:100',
    ]);
  });

  test('do not include stopped or paused guests, a VM full of cache, or exactly 90%', async () => {
    expect(
      await problemsOf(
        node('a', { mem: 90 }),
        guest(100, { status: 'stopped' }),
        guest(101, { status: 'paused' }),
        guest(102, { mem: 99 }),
        storage('local', { disk: 90 }),
      ),
    ).toEqual([]);
  });

  test('that the server hides count as missed checks', async () => {
    const resources = await read({ type: 'node', node: 'a', status: 'online' }, guest(100));
    expect(reportOn(resources).misses).toMatchObject([
      { checks: ['storage'], nodes: [], needs: 'Datastore.Audit' },
      { checks: ['ram', 'tasks'], nodes: ['a'], needs: 'Sys.Audit' },
    ]);
  });
});

describe('cluster status', () => {
  const local = { type: 'node', name: 'a', local: 1 };

  test.each([0, '0', '', undefined])('reads quorate %p as lost', async (quorate) => {
    expect(
      await fetchClusterStatus(replying([{ type: 'cluster', name: 'lab', quorate }, local])),
    ).toMatchObject({ name: 'lab', standalone: false, quorate: false, localNode: 'a' });
  });

  test('gives a standalone server no quorum to lose', async () => {
    expect(await fetchClusterStatus(replying([local]))).toMatchObject({
      standalone: true,
      quorate: null,
    });
  });
});
