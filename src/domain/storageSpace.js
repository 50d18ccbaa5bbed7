import { naturalKey } from './naturalKey';
import { fractionOf } from './usage';

// The storages of a node are measured a moment apart.
const TOLERANCE = 0.005;

// The storage types that can draw on the same space. A directory may be on a ZFS pool.
const FAMILIES = new Map([
  ['zfspool', 'dir'],
  ['btrfs', 'dir'],
  ['cephfs', 'rbd'],
  ['cifs', 'nfs'],
]);

/**
 * The cluster's storage rows in a stable order, each with what its configuration adds.
 * `local` is each node's own disk, even when someone has ticked Shared.
 */
export function configuredStorages(storages, configs = []) {
  const byName = new Map(configs.map((config) => [config.name, config]));
  return storages
    .map((storage) => {
      const { name, node } = storage;
      const config = byName.get(name);
      const shared = name !== 'local' && (storage.shared || Boolean(config?.shared));
      const id = shared ? name : `${node}/${name}`;
      const order = naturalKey(`${node}/${name}`);
      return { ...config, ...storage, type: storage.type ?? config?.type, shared, id, order };
    })
    .sort((a, b) => (a.order < b.order ? -1 : 1));
}

/** The storages that report figures, a shared one only once. */
export function distinctStorages(storages) {
  const distinct = new Map();
  for (const storage of storages) {
    if (fractionOf(storage.used, storage.size) !== null && !distinct.has(storage.id))
      distinct.set(storage.id, storage);
  }
  return [...distinct.values()];
}

const near = (a, b) => Math.abs(a - b) <= Math.max(a, b) * TOLERANCE;

const freeOf = ({ size, used }) => Math.max(0, size - used);

// ZFS and RBD storages report only their own use. The others report their whole file system's.
const reportsOwnUse = ({ type }) => type === 'zfspool' || type === 'rbd';

const sameFileSystem = (a, b) =>
  !reportsOwnUse(a) && !reportsOwnUse(b) && near(a.size, b.size) && near(a.used, b.used);

/** Proxmox does not say which disk a directory is on, so equal free space has to tell. */
function shareFreeSpace(a, b) {
  if (a.pool && b.pool) return a.pool === b.pool;
  if (a.server && b.server && a.server !== b.server) return false;
  if (sameFileSystem(a, b)) return !(a.isMountPoint && b.isMountPoint);
  // Equal sizes with different contents are two disks of one model.
  if (a.size === b.size && !reportsOwnUse(a) && !reportsOwnUse(b)) return false;
  return near(freeOf(a), freeOf(b));
}

/** `[used, size]` for each disk or pool beneath the storages: uses added, free space counted once. */
export function spaceBeneath(storages) {
  const poolsByPlace = new Map();
  for (const storage of distinctStorages(storages)) {
    const { id, type, shared, node } = storage;
    const place = type ? `${shared ? '' : node}/${FAMILIES.get(type) ?? type}` : `:${id}`;
    const pools = poolsByPlace.get(place) ?? [];
    const isOtherPool = ({ pool }) => pool && storage.pool && pool !== storage.pool;
    const home = pools.find(
      (members) =>
        !members.some(isOtherPool) && members.some((each) => shareFreeSpace(each, storage)),
    );
    if (home) home.push(storage);
    else poolsByPlace.set(place, [...pools, [storage]]);
  }
  return [...poolsByPlace.values()].flat().map((members) => {
    const used = members
      .filter(
        (member, index) => !members.slice(0, index).some((each) => sameFileSystem(each, member)),
      )
      .reduce((sum, member) => sum + member.used, 0);
    // A quota shows one storage less free space than the pool has.
    return [used, used + Math.max(...members.map(freeOf))];
  });
}
