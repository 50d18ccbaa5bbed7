import { describeLayout, describePoolConcern, scanTime } from '@/src/components/storage/poolWords';
import { diskOfMember, poolConcerns } from '@/src/domain/poolHealth';
import { fetchNodeStorages } from '@/src/proxmox/nodeStorages';
import { fetchPoolStatus } from '@/src/proxmox/zfs';
import { readScan } from '@/src/proxmox/zfsScan';
import { storageProblems } from '../../support/health';
import { replying } from '../../support/replying';

const WHEN = 'Sun Jan  3 00:24:01 2027';

test.each([
  [`scrub repaired 1.50K in 4h50m with 2 errors on ${WHEN}`, { errors: 2, repaired: 1536 }],
  [
    `resilvered 832G in 0 days 04:50:12 with 0 errors on ${WHEN}`,
    { kind: 'resilver', phase: 'finished' },
  ],
  [`scrub canceled on ${WHEN}`, { phase: 'cancelled' }],
  [`scrub paused since ${WHEN} 0B repaired, 99.70% done`, { phase: 'paused', done: 0.99 }],
  [
    `scrub in progress since ${WHEN} at 9M/s, 26h14m to go 4K repaired, 33.30% done`,
    { secondsLeft: 94_440, repaired: 4096 },
  ],
  [
    `resilver in progress since ${WHEN} 8G resilvered, 2.15% done, 1 days 02:14:07 to go`,
    { phase: 'running', secondsLeft: 94_447 },
  ],
  [
    `scrub in progress since ${WHEN} 0B repaired, -nan% done, no estimated completion time`,
    { done: null, secondsLeft: null },
  ],
])('reads "%s"', (text, scan) => {
  expect(readScan(text)).toMatchObject(scan);
  expect(scanTime(readScan(text))).toContain('3 Jan 2027 00:24');
});

const member = (name, more) => ({ name, state: 'ONLINE', read: 0, write: 0, cksum: 0, ...more });
const raidz = member('raidz2-0', { children: [member('/dev/sda1', { cksum: 1.52 })] });
const logs = { name: 'logs', children: [member('/dev/sdb1')] };
const spares = { name: 'spares', children: [{ name: '/dev/sdc1', state: 'AVAIL' }] };

test.each([
  ['newer', [member('tank', { children: [raidz] }), logs, spares]],
  ['older', [raidz, { ...logs, children: [...logs.children, spares] }]],
])('the tree of %s servers gives the same members', async (_, children) => {
  const status = await fetchPoolStatus(replying({ state: 'ONLINE', children }), 'a', 'tank');
  expect(
    status.groups.map(({ role, members }) => [
      role,
      ...members.map(({ depth, name }) => `${depth} ${name}`),
    ]),
  ).toEqual([
    ['data', '0 raidz2-0', '1 /dev/sda1'],
    ['logs', '0 /dev/sdb1'],
    ['spares', '0 /dev/sdc1'],
  ]);
  expect(describeLayout(status)).toBe('RAID-Z2');
  expect(poolConcerns(status).map(describePoolConcern)).toEqual(['1520+ checksum errors']);
});

test.each([
  ['/dev/sda3', 'ONLINE', '/dev/sda'],
  ['/dev/sda3', 'FAULTED', undefined],
  ['/dev/nvme0n1p3', 'ONLINE', '/dev/nvme0n1'],
  ['/dev/disk/by-id/ata-Model_S1-part1', 'FAULTED', '/dev/sda'],
  ['/dev/disk/by-id/nvme-Model_S12_1-part3', 'ONLINE', '/dev/nvme0n1'],
  ['/dev/disk/by-id/wwn-0x5000c500a1b2c3d4-part1', 'FAULTED', '/dev/sda'],
  ['/dev/disk/by-id/scsi-35000c500a1b2c3d4-part1', 'FAULTED', '/dev/sda'],
  ['/dev/disk/by-id/nvme-eui.0025385b01407a1c-part3', 'FAULTED', '/dev/nvme0n1'],
  ['9134471820563301122 was /dev/disk/by-id/ata-Model_S1-part1', 'UNAVAIL', '/dev/sda'],
  ['9134471820563301122 was /dev/sda1', 'UNAVAIL', undefined],
])('the member %s (%s) is on %s', (line, state, devpath) => {
  const [name, note] = line.split(/ (.*)/);
  const disks = [
    { devpath: '/dev/sda', serial: 'S1', wwn: '0x5000c500a1b2c3d4' },
    { devpath: '/dev/nvme0n1', serial: 'S12', wwn: 'eui.0025385b01407a1c' },
  ];
  expect(diskOfMember({ name, state, note }, disks)?.devpath).toBe(devpath);
});

test('a full thin pool is reported once, and a storage that is switched off not at all', async () => {
  const rows = [
    { storage: 'local-lvm', type: 'lvmthin', active: 1, total: 100, used: 95 },
    { storage: 'nas', active: 0, enabled: 1 },
    { storage: 'retired', active: 0, enabled: 0 },
  ];
  const storages = await fetchNodeStorages(replying(rows), 'a');
  const thinPools = [{ name: 'pve/data', size: 100, used: 95, metadata: { size: 10, used: 10 } }];
  const problems = storageProblems({ disks: [], pools: [], storages, thinPools });
  expect(problems.map(({ kind, name }) => `${kind} ${name}`)).toEqual([
    'lostStorage nas',
    'fullStorage local-lvm',
    'fullMetadata pve/data',
  ]);
});

test('a full thin pool is not hidden by a storage of the same size', () => {
  const storages = [{ name: 'local-lvm', type: 'lvmthin', active: true, size: 100, used: 10 }];
  const thinPools = [{ name: 'spare/data', size: 100, used: 99, metadata: { size: 10, used: 1 } }];
  expect(storageProblems({ disks: [], pools: [], storages, thinPools })).toMatchObject([
    { kind: 'fullPool', name: 'spare/data' },
  ]);
});
