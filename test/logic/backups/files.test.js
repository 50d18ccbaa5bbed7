import fc from 'fast-check';
import { absenceOf, backupTitle } from '@/src/components/backups/backupWords';
import { backupInterrupts, lackOfSpace, suggestStorage } from '@/src/domain/backupPlan';
import { creationTime, findBackups } from '@/src/domain/backups';
import { formatBytes, formatTime } from '@/src/domain/format';
import { fetchBackupFiles } from '@/src/proxmox/backupFiles';
import { fetchSeesAllBackups } from '@/src/proxmox/backupPrivileges';
import { offeredCompressions } from '@/src/proxmox/vzdump';
import { replying } from '../../support/replying';

const ARCHIVE = 'nas:backup/vzdump-qemu-104-2019_03_09-02_30_05.vma.lzo';

const read = (rows, vmid) => fetchBackupFiles(replying(rows), { node: 'a', storage: 'nas', vmid });

test('a bare name gives the guest, and the time as it is written', async () => {
  const [file] = await read([{ volid: ARCHIVE, size: '2048' }]);
  expect(file).toMatchObject({ type: 'qemu', vmid: 104, size: 2048 });
  expect(formatTime(file.ctime)).toBe('9 Mar 2019 02:30');
  expect(await read([{ volid: ARCHIVE }], 1040)).toEqual([]);
});

test("a Backup Server's volume is in UTC, and its size of 1 is unknown", async () => {
  const [file] = await read([{ volid: 'nas:backup/ct/101/2024-01-31T02:00:00Z', size: 1 }]);
  expect(file).toMatchObject({ type: 'lxc', vmid: 101, ctime: 1706666400, size: null });
});

test('a backup is named after its guest, its ID or its file', async () => {
  const [archive, renamed] = await read([{ volid: ARCHIVE }, { volid: 'nas:backup/old.tar.gz' }]);
  const guest = { vmid: 104, type: 'qemu', name: 'db' };
  expect(backupTitle(archive, guest)).toBe('db');
  expect(backupTitle(archive)).toBe('VM 104');
  expect(backupTitle(renamed)).toBe('old.tar.gz');
  expect(findBackups([archive, renamed], ' VM 104 DB', { 104: guest })).toEqual([archive]);
});

test('a damaged row shows no nonsense', () => {
  const junk = fc.constantFrom(
    undefined,
    null,
    '',
    'text',
    '7',
    0,
    -1,
    1e30,
    true,
    [],
    {},
    ARCHIVE,
  );
  const row = fc.record({
    volid: junk,
    vmid: junk,
    ctime: junk,
    size: junk,
    format: junk,
    notes: junk,
  });
  return fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(row, junk)), async (rows) => {
      const shown = (await read(rows)).map((file) => [
        backupTitle(file),
        formatTime(file.ctime),
        formatBytes(file.size),
        file.format,
        file.notes,
      ]);
      expect(shown.join()).not.toMatch(/NaN|undefined|Invalid|object/);
    }),
    { seed: 3 },
  );
});

const everyGuest = { '/vms': { 'VM.Backup': 1 } };
const everyStorage = { '/storage': { 'Datastore.AllocateSpace': 1 } };
const oneGuest = { '/vms/104': { 'VM.Backup': 0 }, ...everyStorage };

test.each([
  ['an administrator', { ...everyGuest, ...everyStorage }, undefined, true],
  ['an auditor', { '/vms': { 'VM.Audit': 1 } }, undefined, false],
  [
    'one shut out of the storage',
    { ...everyGuest, ...everyStorage, '/storage/nas': { 'Datastore.Audit': 1 } },
    undefined,
    false,
  ],
  [
    'one who may see no other storage',
    { ...everyGuest, '/storage/nas': { 'Datastore.AllocateSpace': 1 } },
    104,
    false,
  ],
  ['a storage administrator', { '/storage': { 'Datastore.Allocate': 1 } }, undefined, true],
  ["one guest's owner, on the node", oneGuest, undefined, false],
  ["one guest's owner, on that guest", oneGuest, 104, true],
])('whether all backups are shown to %s', async (_, grants, vmid, seesAll) => {
  const asked = { user: 'a@pve', storages: ['nas'], vmid };
  expect(await fetchSeesAllBackups(replying(grants), asked)).toBe(seesAll);
});

test('there are "no backups" only when every storage was read with full privileges', () => {
  const complete = { storages: [{}], unread: [], seesAll: true };
  expect(absenceOf(complete)).toBe('none');
  expect(absenceOf({ ...complete, seesAll: null })).toBe('hidden');
  expect(absenceOf({ ...complete, unread: [{}] })).toBe('unread');
});

test.each([
  ['6.1-8', 'nfs', ['lzo', 'gzip', 'none']],
  ['6.2-4', 'nfs', ['zstd', 'lzo', 'gzip', 'none']],
  ['9.1.9', 'pbs', []],
])('version %s offers for %s the compressions %j', (serverVersion, type, offered) =>
  expect(offeredCompressions({ serverVersion }, { type })).toEqual(offered),
);

test('the form starts on the storage with most room, unless another is preferred and active', () => {
  const storages = [
    { name: 'down', active: false, size: null, used: null },
    { name: 'big', active: true, size: 100, used: 99 },
    { name: 'roomy', active: true, size: 10, used: 1 },
  ];
  expect(suggestStorage(storages, 'down').name).toBe('roomy');
  expect(suggestStorage(storages, 'big').name).toBe('big');
});

test.each([
  ['snapshot', 'running', false],
  ['suspend', 'running', true],
  ['stop', 'paused', true],
  ['stop', 'stopped', false],
])('mode %s interrupts a %s guest: %s', (mode, status, interrupts) =>
  expect(backupInterrupts({ mode, guest: { status } })).toBe(interrupts),
);

const archive = (size, format = 'vma.zst') => ({ storage: 'nas', size, format });

test.each([
  ['a large disk never backed up', {}, [], 'wholeDisk'],
  ['a large disk with small backups', {}, [archive(20)], undefined],
  ['a large last backup', {}, [archive(61), archive(20)], 'lastBackup'],
  [
    'no compression after small compressed backups',
    { compression: 'none' },
    [archive(20)],
    'wholeDisk',
  ],
  ['a container with little data', { guest: { disk: 10, maxdisk: 400 } }, [], undefined],
  [
    'a Backup Server that has the guest',
    { storage: { name: 'nas', type: 'pbs', size: 100, used: 40 } },
    [archive(400, 'pbs-vm')],
    undefined,
  ],
])('whether space is short for %s', (_, change, earlier, basis) => {
  const plan = {
    guest: { disk: null, maxdisk: 400 },
    storage: { name: 'nas', size: 100, used: 40 },
    compression: 'zstd',
    ...change,
  };
  expect(lackOfSpace(plan, earlier)?.basis).toBe(basis);
});

test('a container dates from its creation, unless it was restored since', () => {
  const [created, restored] = ['vzcreate', 'vzrestore'].map((type) => ({ type, starttime: 7 }));
  expect(creationTime({ createdAt: null }, [created, restored])).toBe(7);
  expect(creationTime({ createdAt: null }, [restored, created])).toBeNull();
});
