import { searchWords } from './guestSearch';
import { plainText } from './plainText';

export const BACKUP_MODES = ['snapshot', 'suspend', 'stop'];

export const holdsBackups = ({ content }) => content.includes('backup');

export const backupInterrupts = ({ guest, mode }) =>
  mode !== 'snapshot' && guest.status !== 'stopped';

export const freeSpace = ({ size, used, free }) =>
  size > 0 && used !== null ? Math.max(0, free ?? size - used) : null;

/** The active storage of that name, or else the one with the most room. */
export function chooseStorage(storages, wanted) {
  const active = storages.filter((storage) => storage.active);
  return (
    active.find(({ name }) => name === wanted) ??
    active.sort((a, b) => freeSpace(b) - freeSpace(a))[0]
  );
}

export const newestFirst = (files) => [...files].sort((a, b) => b.ctime - a.ctime);

/** The backups that have every word of the search in their guest's ID or name, or their notes. */
export function findBackups(files, search, guestNames) {
  const words = searchWords(search).filter(Boolean);
  if (words.length === 0) return files;
  return files.filter(({ vmid, notes }) => {
    const text = [vmid, guestNames[vmid], notes && plainText(notes)].join(' ').toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
