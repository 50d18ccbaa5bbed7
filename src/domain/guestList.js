import { totalRate } from './guestRates';
import { searchEntry, searchGuests } from './guestSearch';
import { naturalKey } from './naturalKey';

const filters = {
  all: () => true,
  vms: ({ type }) => type === 'qemu',
  containers: ({ type }) => type === 'lxc',
  // A paused or halted VM is still on, and holds its memory.
  running: ({ status }) => status !== 'stopped' && status !== 'unknown',
  stopped: ({ status }) => status === 'stopped',
};

export const coresUsed = ({ cpu, maxcpu }) => (cpu === null ? null : cpu * (maxcpu ?? 1));

const largestFirst = (figure) => -(figure ?? -1);

const sortKeys = {
  id: ({ vmid }) => vmid,
  name: ({ name }) => naturalKey(name),
  cpu: (guest) => largestFirst(coresUsed(guest)),
  ram: ({ mem }) => largestFirst(mem),
  disk: ({ rates }) => largestFirst(totalRate(rates, 'disk')),
  network: ({ rates }) => largestFirst(totalRate(rates, 'network')),
};

export const GUEST_FILTERS = Object.keys(filters);
export const GUEST_SORTS = Object.keys(sortKeys);

/** The guests that pass the filter, sorted and ready to search. A keystroke only picks among them. */
export const indexGuests = (guests, sort, filter) =>
  guests
    .filter(filters[filter])
    .map((guest) => ({ key: sortKeys[sort](guest), guest }))
    .sort((a, b) => (a.key > b.key) - (a.key < b.key) || a.guest.vmid - b.guest.vmid)
    .map(({ guest }) => searchEntry(guest));

export const findGuests = (index, search) => searchGuests(index, search).map(({ guest }) => guest);

const GONE = {
  status: 'gone',
  cpu: null,
  mem: null,
  uptime: null,
  rates: null,
  lock: null,
  haState: null,
};

/** Updates the rows without moving them. Newly found guests join at the end. */
export function renewInPlace(rows, guests, found) {
  const current = new Map(guests.map((guest) => [guest.vmid, guest]));
  const shown = new Set(rows.map(({ vmid }) => vmid));
  return [
    ...rows.map((row) => current.get(row.vmid) ?? { ...row, ...GONE }),
    ...found.filter(({ vmid }) => !shown.has(vmid)),
  ];
}
