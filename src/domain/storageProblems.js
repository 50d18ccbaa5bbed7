import { nearlyFull } from './attention';
import { dangerFirst } from './diskHealth';
import { fractionOf } from './usage';

const unhealthy = (kind, subjects) =>
  subjects
    .filter(({ concerns }) => concerns.length > 0)
    .map((subject) => ({ kind, tone: subject.concerns[0].tone, subject }));

const full = (kind, subjects) =>
  nearlyFull(
    subjects,
    ({ used, size }) => fractionOf(used, size),
    (subject) => ({ kind, tone: 'danger', subject }),
  );

/** What is wrong with a node's storage, worst first, as `{ kind, tone, subject }`. */
export function storageProblems({ disks, pools, storages = [], thinPools = [] }) {
  const fullStorages = full('fullStorage', storages).map(({ subject }) => subject);
  // A pool that is also a storage is reported once, by the name that the Dashboard uses.
  const isThinStorage = (pool) =>
    fullStorages.some(({ type, size }) => type === 'lvmthin' && size === pool.size);
  const isZfsStorage = (pool) =>
    fullStorages.some(({ type, name }) => type === 'zfspool' && name === pool.name);

  return dangerFirst([
    ...unhealthy('pool', pools),
    ...unhealthy('disk', disks),
    ...storages
      .filter(({ active }) => !active)
      .map((subject) => ({ kind: 'lostStorage', tone: 'danger', subject })),
    ...full('fullStorage', [
      ...storages,
      ...thinPools.filter((pool) => !isThinStorage(pool)),
      ...pools.filter((pool) => !isZfsStorage(pool)),
    ]),
    ...full(
      'fullMetadata',
      thinPools.map(({ name, metadata }) => ({ name, ...metadata })),
    ),
  ]);
}
