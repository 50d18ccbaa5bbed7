import { noise } from './noise.mjs';
import { DAY, HOUR, nowSeconds } from './units.mjs';

const SUFFIXES = { 0: '', 1: '.lzo', lzo: '.lzo', gzip: '.gz', zstd: '.zst' };
const OFFSITE_WEEKS = [1, 2, 3];

const isoTime = (seconds) => new Date(seconds * 1000).toISOString().slice(0, 19);

/** Archive names carry the server's local time, with no zone. */
function nameStamp(seconds) {
  const local = seconds - new Date(seconds * 1000).getTimezoneOffset() * 60;
  return isoTime(local).replace(/[-:]/g, '_').replace('T', '-');
}

export function makeBackupFile(world, guest, { storage, ctime, compress, ...more }) {
  const { vmid, type, node, maxdisk } = guest;
  const size = Math.round(maxdisk * (0.15 + noise(vmid) * 0.2 + noise(vmid, ctime) * 0.02));
  const file = { storage, node, vmid, subtype: type, ctime, size, ...more };

  if (world.storages.find(({ name }) => name === storage).type === 'pbs') {
    const kind = type === 'qemu' ? 'vm' : 'ct';
    return { ...file, format: `pbs-${kind}`, name: `${kind}/${vmid}/${isoTime(ctime)}Z` };
  }
  const suffix = SUFFIXES[compress ?? (world.pve >= 6 ? 'zstd' : 'lzo')];
  const format = (type === 'qemu' ? 'vma' : 'tar') + suffix;
  return { ...file, format, name: `vzdump-${type}-${vmid}-${nameStamp(ctime)}.${format}` };
}

function pastBackups(world) {
  const nightly = world.tasks
    .filter(({ type, status, id }) => type === 'vzdump' && status === 'OK' && world.guest(id))
    .map(({ id, starttime }) => [world.guest(id), { storage: 'backup-nfs', ctime: starttime }]);

  // These are older than the task history.
  const daysAgo = (days) => nowSeconds() - days * DAY - 5 * HOUR;
  const hasOffsite = world.storages.some(({ name }) => name === 'offsite');
  const weekly = [...new Set(nightly.map(([guest]) => guest))]
    .filter(({ tags }) => hasOffsite && tags?.includes('production'))
    .flatMap((guest) =>
      OFFSITE_WEEKS.map((week) => [
        guest,
        { storage: 'offsite', ctime: daysAgo(week * 7), verification: { state: 'ok' } },
      ]),
    );
  const [first] = world.guests;
  const removedGuest = { ...first, vmid: 90_001, type: 'lxc' };
  const byHand = [
    [first, { storage: 'local', ctime: daysAgo(12), notes: 'Before the firmware upgrade' }],
    [
      removedGuest,
      { storage: 'backup-nfs', ctime: daysAgo(200), notes: 'Last copy of the wiki', protected: 1 },
    ],
  ];
  return [...nightly, ...weekly, ...byHand].map((made) => makeBackupFile(world, ...made));
}

/** Every backup in the cluster: one for each backup task that succeeded, and some older ones. */
export const backupFilesOf = (world) => (world.backups ??= pastBackups(world));

export const backupFilesIn = (world, storage, node) =>
  backupFilesOf(world).filter(
    (file) => file.storage === storage.name && (storage.shared || file.node === node),
  );
