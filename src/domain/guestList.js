import { naturalKey } from './naturalKey';
import { plainText } from './plainText';

const filters = {
  all: () => true,
  vms: ({ type }) => type === 'qemu',
  containers: ({ type }) => type === 'lxc',
  running: ({ status }) => status === 'running',
  stopped: ({ status }) => status === 'stopped',
};

const sortKeys = {
  id: ({ vmid }) => vmid,
  name: ({ name }) => naturalKey(name),
  cpu: ({ cpu }) => -(cpu ?? -1),
  ram: ({ mem }) => -(mem ?? -1),
};

export const GUEST_FILTERS = Object.keys(filters);
export const GUEST_SORTS = Object.keys(sortKeys);

/** The guests in order and ready to search, so that a keystroke need only pick among them. */
export const indexGuests = (guests, sort) =>
  guests
    .map((guest) => ({
      guest,
      key: sortKeys[sort](guest),
      text: `${guest.vmid} ${guest.name} ${guest.tags.join(' ')}`.toLowerCase(),
    }))
    .sort((a, b) => (a.key > b.key) - (a.key < b.key) || a.guest.vmid - b.guest.vmid);

// An ID as alerts and logs write it: "VM 104", "ct101", "qemu/104", "#104".
const ID_LABEL = /(?:^(?:vm|ct|qemu|lxc)[\s:/#]*|#)(?=\d{3})/;

export const searchWords = (search) =>
  plainText(search)
    .toLowerCase()
    .replace(ID_LABEL, '')
    .split(/[.:]?(?:[\s,;()'"`]+|$)/);

/** The guests that pass the filter and have every word of the search in their name, ID or tags. */
export function findGuests(index, { filter, search }) {
  const words = searchWords(search).filter(Boolean);
  const passes = filters[filter];
  return index
    .filter(({ guest, text }) => passes(guest) && words.every((w) => text.includes(w)))
    .map(({ guest }) => guest);
}

const GONE = { status: 'gone', cpu: null, mem: null, lock: null, haState: null };

/** Renews the rows on show without moving them. Newly found guests join at the end. */
export function renewInPlace(rows, guests, found) {
  const current = new Map(guests.map((guest) => [guest.vmid, guest]));
  const shown = new Set(rows.map(({ vmid }) => vmid));
  return [
    ...rows.map((row) => current.get(row.vmid) ?? { ...row, ...GONE }),
    ...found.filter(({ vmid }) => !shown.has(vmid)),
  ];
}
