import { distinctStorages } from '@/src/domain/storageSpace';
import { nearlyFull } from './nearlyFull';

const withId = (volume) => ({ ...volume, id: `${volume.node}/${volume.name}` });

const unhealthy = (kind, subjects) =>
  subjects
    .filter(({ concerns }) => concerns.length > 0)
    .map((subject) => ({
      ...subject,
      kind,
      severity: subject.concerns[0].tone,
      measures: subject.concerns.map(({ kind: concern, name, state, count }) => [
        [concern, name, state].join(),
        count ?? 1,
      ]),
    }));

const fullStorages = ({ storages }) =>
  nearlyFull('fullStorage', 'danger', distinctStorages(storages));

/** A full pool that is also a full storage is reported once, as the storage. */
function fullPools(pools, facts, holds) {
  const reported = fullStorages(facts);
  const isReported = (pool) =>
    reported.some((storage) => storage.node === pool.node && holds(pool, storage));
  return nearlyFull('fullPool', 'danger', pools.filter((pool) => !isReported(pool)).map(withId));
}

export const diskProblems = ({ disks }) =>
  unhealthy(
    'disk',
    disks.map((disk) => ({ ...disk, id: `${disk.node}/${disk.devpath}/${disk.serial}` })),
  );

export const poolProblems = (facts) => [
  ...unhealthy('pool', facts.pools.map(withId)),
  ...fullPools(
    facts.pools,
    facts,
    (pool, storage) => storage.type === 'zfspool' && (storage.pool ?? storage.name) === pool.name,
  ),
];

export const thinPoolProblems = (facts) => [
  ...fullPools(
    facts.thinPools,
    facts,
    (pool, { type, size }) => type === 'lvmthin' && size === pool.size,
  ),
  ...nearlyFull(
    'fullMetadata',
    'danger',
    facts.thinPools.map(({ node, name, metadata }) => withId({ node, name, ...metadata })),
  ),
];

export function storageProblems(facts) {
  const online = facts.nodes.filter(({ status }) => status === 'online').map(({ name }) => name);
  const lost = facts.storages.filter(({ available, node }) => !available && online.includes(node));
  const lostByName = [...new Set(lost.map(({ name }) => name))].map((name) => {
    const nodes = lost.filter((storage) => storage.name === name).map(({ node }) => node);
    const measures = nodes.map((node) => [node, 1]);
    // Ahead of every storage that is merely full.
    const priority = 10;
    return {
      kind: 'lostStorage',
      id: name,
      severity: 'danger',
      priority,
      measures,
      node: nodes[0],
      name,
      nodes,
    };
  });
  return [...lostByName, ...fullStorages(facts)];
}
