import { fractionOf } from './usage';

/**
 * The storages that report figures, a shared one only once. `alsoShared` names those that an old
 * server does not mark. `local` is each node's own disk, even when someone has ticked Shared.
 */
export function distinctStorages(storages, alsoShared = []) {
  const distinct = new Map();
  for (const storage of storages) {
    if (fractionOf(storage.used, storage.size) === null) continue;
    const { name, node } = storage;
    const shared = name !== 'local' && (storage.shared || alsoShared.includes(name));
    const id = shared ? name : `${node}/${name}`;
    if (!distinct.has(id)) distinct.set(id, { ...storage, id, shared });
  }
  return [...distinct.values()];
}

function sumOf(pairs) {
  const known = pairs.filter(([used, total]) => fractionOf(used, total) !== null);
  const used = known.reduce((sum, pair) => sum + pair[0], 0);
  const total = known.reduce((sum, pair) => sum + pair[1], 0);
  return { used, total, fraction: fractionOf(used, total) };
}

/** Sums over the online nodes. CPU is counted in cores, so a large node weighs more. */
export function clusterTotals({ nodes, guests, distinctStorages: storages }) {
  const online = nodes.filter(({ status }) => status === 'online');
  const running = guests.filter(({ status }) => status === 'running');
  return {
    cpu: sumOf(online.map(({ cpu, maxcpu }) => [cpu === null ? null : cpu * maxcpu, maxcpu])),
    ram: sumOf(online.map(({ mem, maxmem }) => [mem, maxmem])),
    storage: sumOf(storages.map(({ used, size }) => [used, size])),
    nodes: { up: online.length, count: nodes.length },
    guests: { up: running.length, count: guests.length },
  };
}

/** The server lists its nodes to anyone, and silently leaves out what a user may not see. */
export const showsNothing = ({ nodes, guests, templates, storages }) =>
  guests.length + templates.length + storages.length === 0 &&
  nodes.every(({ maxcpu }) => maxcpu === null);
