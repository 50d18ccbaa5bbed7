import { fractionOf } from './usage';

export const NEARLY_FULL = 0.9;

const silentNodes = ({ nodes, guests }) =>
  ['offline', 'unknown']
    .flatMap((status) => nodes.filter((node) => node.status === status))
    .map((node) => ({
      kind: 'silentNode',
      id: node.name,
      node,
      guestCount: guests.filter((guest) => guest.node === node.name).length,
    }));

function faultOf({ status, haState }) {
  if (status === 'io-error') return 'ioError';
  if (status === 'internal-error' || status === 'guest-panicked') return 'crashed';
  return haState === 'error' ? 'haError' : null;
}

const faultyGuests = ({ guests }) =>
  guests
    .filter(faultOf)
    .map((guest) => ({ kind: 'faultyGuest', id: guest.vmid, guest, fault: faultOf(guest) }));

function lostStorages({ nodes, storages }) {
  const online = new Set(nodes.filter(({ status }) => status === 'online').map(({ name }) => name));
  const lost = storages.filter(({ available, node }) => !available && online.has(node));
  return [...new Set(lost.map(({ name }) => name))].map((name) => ({
    kind: 'lostStorage',
    id: name,
    name,
    nodes: lost.filter((storage) => storage.name === name).map(({ node }) => node),
  }));
}

export function nearlyFull(subjects, shareOf, describe) {
  return subjects
    .filter((subject) => shareOf(subject) > NEARLY_FULL)
    .map((subject) => ({ ...describe(subject), fraction: shareOf(subject) }))
    .sort((a, b) => Math.round(b.fraction * 100) - Math.round(a.fraction * 100));
}

const fullStorages = ({ distinctStorages }) =>
  nearlyFull(
    distinctStorages,
    ({ used, size }) => fractionOf(used, size),
    (storage) => ({ kind: 'fullStorage', id: storage.id, storage }),
  );

const fullRam = (owners) =>
  nearlyFull(
    owners,
    ({ mem, maxmem }) => fractionOf(mem, maxmem),
    (owner) => ({ kind: 'fullRam', id: owner.vmid ?? owner.name, owner }),
  );

/** What the cluster's figures show to be wrong, worst first. */
export const resourceProblems = (resources) => [
  ...silentNodes(resources),
  ...faultyGuests(resources),
  ...lostStorages(resources),
  ...fullStorages(resources),
  ...fullRam(resources.nodes),
  // A VM's figure includes its disk cache, so a healthy one often stands near 100%.
  ...fullRam(resources.guests.filter(({ type }) => type === 'lxc')),
];

/** The checks that could not be made, each with its `error` or the privilege that it `needs`. */
export function missedChecks({ nodes, storages }, { quorumError, newestError, unread }) {
  const hidden = nodes.filter(({ status, maxmem }) => status === 'online' && maxmem === null);
  return [
    quorumError && { check: 'quorum', error: quorumError, needs: 'Sys.Audit' },
    hidden.length > 0 && {
      check: 'nodes',
      nodes: hidden.map(({ name }) => name),
      needs: 'Sys.Audit',
    },
    storages.length === 0 && { check: 'storage', needs: 'Datastore.Audit' },
    newestError && { check: 'recentTasks', error: newestError, needs: 'Sys.Audit' },
    unread.length > 0 && {
      check: 'tasks',
      nodes: [...new Set(unread.map(({ node }) => node))],
      error: unread[0].error,
      needs: 'Sys.Audit',
    },
  ].filter(Boolean);
}
