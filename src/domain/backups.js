import { searchWords } from './guestSearch';
import { plainText } from './plainText';

const DAY_MS = 24 * 3600_000;
// One day more than the time between weekly backups.
const OLD_FROM_DAYS = 8;

export const holdsBackups = ({ content = [] }) => content.includes('backup');

/** All that can be backed up. */
export const guestsAndTemplates = ({ guests, templates }) => [
  ...guests,
  ...templates.map((template) => ({ ...template, isTemplate: true })),
];

export const newestFirst = (files) => [...files].sort((a, b) => b.ctime - a.ctime);

/** Whether a backup can be restored, as far as the server knows. */
export const isUsable = ({ condition }) => condition !== 'damaged' && condition !== 'unfinished';

/** An ID can be used again. A backup of another type, or older than the guest, is of an earlier one. */
export const isBackupOf = ({ vmid, type, createdAt }, file) =>
  file.vmid === vmid &&
  (file.type ?? type) === type &&
  !(file.ctime && !file.onNodeClock && file.ctime < createdAt);

/** The guest that a backup is of, from `guests` by ID. Undefined if it has been removed. */
export function ownerOf(file, guests) {
  const guest = guests[file.vmid];
  return guest && isBackupOf(guest, file) ? guest : undefined;
}

/** When a guest was made, from its configuration or else its `tasks`, newest first. */
export function creationTime(config, tasks) {
  const made = tasks.find(
    ({ type, outcome }) => /^(qm|vz)(create|restore)$/.test(type) && outcome !== 'failed',
  );
  return config?.createdAt ?? (made?.type.endsWith('create') ? made.starttime : null);
}

/** How many calendar `days` before `todayMs` a backup was made, and whether it `isOld`. */
export function ageOf({ ctime }, todayMs) {
  const day = new Date(ctime * 1000).setHours(0, 0, 0, 0);
  const days = (ctime && Math.round((todayMs - day) / DAY_MS)) || 0;
  return { days, isOld: days >= OLD_FROM_DAYS };
}

/** The backups that have every word of the search in their guest's ID or name, or their notes. */
export function findBackups(files, search, guests) {
  const words = searchWords(search);
  if (words.length === 0) return files;
  return files.filter((file) => {
    const { vmid, notes } = file;
    const text = [vmid, ownerOf(file, guests)?.name, notes && plainText(notes)].join(' ');
    return words.every((word) => text.toLowerCase().includes(word));
  });
}

/** `{ id, files }` for each guest, keeping the order. A file that names no guest is a group alone. */
export function groupByGuest(files) {
  const groups = new Map();
  for (const file of files) {
    const id = file.vmid ? `${file.type}/${file.vmid}` : file.volid;
    if (!groups.has(id)) groups.set(id, { id, files: [] });
    groups.get(id).files.push(file);
  }
  return [...groups.values()];
}

/** What a closed group shows: its newest backup, and its newest usable one if that is another. */
export const latestOf = (files) => [...new Set([files[0], files.find(isUsable) ?? files[0]])];
