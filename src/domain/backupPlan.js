import { isUsable } from './backups';

export const BACKUP_MODES = ['snapshot', 'suspend', 'stop'];

const USUAL_COMPRESSION = 0.5;

export const backupInterrupts = ({ guest, mode }) =>
  mode !== 'snapshot' && guest.status !== 'stopped';

export const freeSpace = ({ size, used, free }) =>
  size > 0 && used !== null ? Math.max(0, free ?? size - used) : null;

/** Where the form starts: the `preferred` storage if it is active, else the one with most room. */
export function suggestStorage(storages, preferred) {
  const active = storages.filter((storage) => storage.active);
  return (
    active.find(({ name }) => name === preferred) ??
    active.sort((a, b) => freeSpace(b) - freeSpace(a))[0]
  );
}

// A Backup Server gives the size of the guest's disks, not of what it stores.
const isCompressedArchive = ({ format }) => /\.(zst|lzo|gz)$|^tgz$/.test(format);
const isPlainArchive = ({ format }) => format === 'vma' || format === 'tar';

/**
 * Null if a planned backup should fit. Otherwise the storage's `free` space, and the `size` that
 * was the `basis` of the estimate: lastBackup, usedDisk or wholeDisk. `earlier` is newest first.
 */
export function lackOfSpace({ guest, storage, compression }, earlier) {
  const free = freeSpace(storage);
  const usable = earlier.filter(isUsable);
  const storesOnlyChanges =
    storage.type === 'pbs' && usable.some((file) => file.storage === storage.name);
  if (free === null || (storesOnlyChanges && free > 0)) return null;

  const compressed = compression !== 'none';
  const alike = usable.find(compressed ? isCompressedArchive : isPlainArchive);
  if (alike?.size)
    return alike.size > free ? { basis: 'lastBackup', size: alike.size, free } : null;

  const size = guest.disk ?? guest.maxdisk;
  const estimate = compressed ? size * USUAL_COMPRESSION : size;
  return estimate > free ? { basis: guest.disk ? 'usedDisk' : 'wholeDisk', size, free } : null;
}
