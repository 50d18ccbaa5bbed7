import { nearlyFull } from './nearlyFull';

/** ZFS gives its cache back when RAM is needed. Only version 9 says how large the cache is. */
function nodeRam({ name, mem, maxmem }, { zfsCaches, pools, storages }) {
  const cache = zfsCaches.find(({ node }) => node === name);
  if (cache?.isPending) return [];
  const zfsCache = cache?.bytes ?? null;
  const hasZfs = [...pools, ...storages.filter(({ type }) => type === 'zfspool')].some(
    ({ node }) => node === name,
  );
  const ram = { id: name, node: name, name, used: mem - zfsCache, size: maxmem };
  return [{ ...ram, zfsCache, includesZfsCache: hasZfs && zfsCache === null }];
}

export function fullRam(facts) {
  // A VM's figure includes its disk cache, so a healthy one often stands near 100%.
  const containers = facts.guests
    .filter(({ type }) => type === 'lxc')
    .map(({ vmid, node, name, mem, maxmem }) => ({
      id: vmid,
      vmid,
      node,
      name,
      used: mem,
      size: maxmem,
    }));
  const nodes = facts.nodes.flatMap((node) => nodeRam(node, facts));
  return [
    ...nearlyFull(
      'fullRam',
      'danger',
      nodes.filter((ram) => !ram.includesZfsCache),
    ),
    ...nearlyFull('fullRam', 'warning', [
      ...nodes.filter((ram) => ram.includesZfsCache),
      ...containers,
    ]),
  ];
}

/** The nodes whose RAM looks full only because of the ZFS cache. */
export const nodesFullOfCache = (facts) =>
  facts.nodes
    .filter(({ name }) => facts.zfsCaches.some(({ node, bytes }) => node === name && bytes > 0))
    .filter((node) => nearlyFull('fullRam', 'danger', nodeRam(node, facts)).length === 0)
    .map(({ name }) => name);
