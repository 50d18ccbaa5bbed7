import { spaceBeneath } from './storageSpace';
import { fractionOf } from './usage';

function sumOf(pairs) {
  const known = pairs.filter(([used, total]) => fractionOf(used, total) !== null);
  const used = known.reduce((sum, pair) => sum + pair[0], 0);
  const total = known.reduce((sum, pair) => sum + pair[1], 0);
  return { used, total, fraction: fractionOf(used, total) };
}

/** Sums over the online nodes. CPU is counted in cores, so a large node weighs more. */
export function clusterTotals({ nodes, guests, storages }) {
  const online = nodes.filter(({ status }) => status === 'online');
  const running = guests.filter(({ status }) => status === 'running');
  return {
    cpu: sumOf(online.map(({ cpu, maxcpu }) => [cpu === null ? null : cpu * maxcpu, maxcpu])),
    ram: sumOf(online.map(({ mem, maxmem }) => [mem, maxmem])),
    storage: sumOf(spaceBeneath(storages)),
    nodes: { up: online.length, count: nodes.length },
    guests: { up: running.length, count: guests.length },
  };
}

/** The server lists its nodes to anyone, and silently leaves out what a user may not see. */
export const showsNothing = ({ nodes, guests, templates, storages }) =>
  guests.length + templates.length + storages.length === 0 &&
  nodes.every(({ maxcpu }) => maxcpu === null);
