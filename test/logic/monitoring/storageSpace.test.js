import fc from 'fast-check';
import { clusterTotals } from '@/src/domain/clusterTotals';
import { configuredStorages } from '@/src/domain/storageSpace';

const storage = (name, type, used, free, more) => ({
  name,
  type,
  node: 'a',
  used,
  size: used + free,
  ...more,
});
const zfs = (name, used, free, pool) => storage(name, 'zfspool', used, free, { pool });
const dir = (name, used, free, more) => storage(name, 'dir', used, free, more);
const shared = (name, type, used, free, more) =>
  storage(name, type, used, free, { shared: true, ...more });

test.each([
  [
    'a default ZFS install',
    [dir('local', 100, 150), zfs('local-zfs', 750, 150, 'rpool')],
    850,
    1000,
  ],
  [
    'readings a moment apart',
    [dir('local', 100, 150), zfs('local-zfs', 750, 149.75, 'rpool')],
    850,
    1000,
  ],
  ['two directories on one disk', [dir('local', 40, 212), dir('backups', 40, 212)], 40, 252],
  [
    'two directories on one dataset',
    [dir('local', 100, 150), dir('iso', 100, 150), zfs('vms', 750, 150, 'rpool')],
    850,
    1000,
  ],
  [
    'RBD with CephFS',
    [shared('vms', 'rbd', 200, 300), shared('files', 'cephfs', 100, 300)],
    300,
    600,
  ],
  ['two empty RBD pools', [shared('one', 'rbd', 0, 300), shared('two', 'rbd', 0, 300)], 0, 300],
  [
    'a dataset with a quota',
    [zfs('vms', 100, 800, 'tank'), zfs('small', 100, 20, 'tank')],
    200,
    1000,
  ],
  ['two ZFS pools of one size', [zfs('one', 10, 90, 'one'), zfs('two', 10, 90, 'two')], 20, 200],
  ['two disks of one model', [dir('one', 1, 3999), dir('two', 5, 3995)], 6, 8000],
  [
    'two new mounted disks',
    ['one', 'two'].map((name) => dir(name, 1, 99, { isMountPoint: true })),
    2,
    200,
  ],
  [
    'a directory and a thin pool',
    [dir('local', 40, 60), storage('data', 'lvmthin', 140, 60)],
    180,
    300,
  ],
  [
    'equal disks on two nodes',
    [dir('local', 40, 60), dir('local', 40, 60, { node: 'b' })],
    80,
    200,
  ],
  [
    'equal shares of two servers',
    ['one', 'two'].map((server) => shared(server, 'nfs', 40, 60, { server })),
    80,
    200,
  ],
])('the storage total of %s, in any order', (_, storages, used, total) =>
  fc.assert(
    fc.property(fc.shuffledSubarray(storages, { minLength: storages.length }), (listed) => {
      const totals = clusterTotals({ nodes: [], guests: [], storages: configuredStorages(listed) });
      expect(totals.storage).toMatchObject({ used, total });
    }),
    { seed: 3, numRuns: 6 },
  ),
);
