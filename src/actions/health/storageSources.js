import {
  disksQuery,
  lvmQuery,
  poolStatusQuery,
  poolsQuery,
  smartQuery,
} from '@/src/actions/storage/storageQueries';
import { diskConcerns } from '@/src/domain/diskHealth';
import { isSolidState, withEarlierVerdicts } from '@/src/domain/health/diskVerdicts';
import { ageOf, HOUR_MS, MINUTE_MS } from '@/src/domain/health/readSchedule';
import { poolConcerns } from '@/src/domain/poolHealth';
import { configuredStorages } from '@/src/domain/storageSpace';
import { fetchCephHealth } from '@/src/proxmox/ceph';
import { failsWholeNode } from '@/src/proxmox/errors';
import { cephHealthKey, listedStoragesKey, storageConfigsKey } from '@/src/proxmox/queryKeys';
import { fetchListedStorages } from '@/src/proxmox/resources';
import { fetchStorageConfigs } from '@/src/proxmox/storageConfigs';
import { versionAtLeast } from '@/src/proxmox/version';

const DAY_MS = 24 * HOUR_MS;
const MOST_NODES_ASKED_FOR_EXTERNAL_CEPH = 3;

export function storages({ resources, onlyNode }, ask) {
  const { data } = ask({ key: storageConfigsKey(), read: fetchStorageConfigs, everyMs: HOUR_MS });
  const newer =
    resources.isPartlyOld &&
    ask({ key: listedStoragesKey(), read: fetchListedStorages, everyMs: MINUTE_MS }).data;
  return configuredStorages(
    (newer || resources.storages).filter(({ node }) => !onlyNode || node === onlyNode),
    data,
  );
}

/** Ceph's health and the `node` that gave it, or null. Nodes are asked in turn until one has Ceph. */
export function ceph(facts, ask) {
  const onCeph = facts.storages.filter(({ type }) => type === 'rbd' || type === 'cephfs');
  if (onCeph.length === 0) return null;
  const external = onCeph.every(({ server }) => server);
  for (const node of facts.liveNodes.slice(
    0,
    external ? MOST_NODES_ASKED_FOR_EXTERNAL_CEPH : Infinity,
  )) {
    const { data, error } = ask({
      key: cephHealthKey(node),
      read: (client) => fetchCephHealth(client, node, { external }),
      everyMs: (health) => (health ? MINUTE_MS : DAY_MS),
    });
    if (data !== null && !failsWholeNode(error)) return data ? { ...data, node } : null;
  }
  return null;
}

export const pools = ({ liveNodes }, ask) =>
  liveNodes.flatMap((node) => {
    const list = ask({
      node,
      ...poolsQuery(node),
      everyMs: (data) => (data.pools.length > 0 ? 2 * MINUTE_MS : 6 * HOUR_MS),
    });
    return (list.data?.pools ?? []).map((pool) => {
      // A pool stays ONLINE despite errors, which only its status counts.
      const { data } = ask({
        node,
        ...poolStatusQuery(node, pool.name),
        everyMs: ({ state }) => (state === pool.health ? 30 * MINUTE_MS : MINUTE_MS),
      });
      const status = data?.state === pool.health && data;
      return { ...pool, node, concerns: poolConcerns({ ...status, state: pool.health }) };
    });
  });

export const thinPools = (facts, ask) =>
  facts.liveNodes
    .filter((name) => facts.storages.some(({ type, node }) => type === 'lvmthin' && node === name))
    .flatMap((node) => {
      const { data } = ask({
        node,
        ...lvmQuery(node),
        everyMs: HOUR_MS,
        requests: 2,
      });
      return (data?.thinPools ?? []).map((pool) => ({ ...pool, node }));
    });

/**
 * Listing disks runs pvs, which can wake a sleeping one. So a node with spinning disks is listed
 * again only after a reboot, when its device names may have moved. Before 5.4 it wakes them all.
 */
function isListDue(node, saved, { now, listedAt, serverVersion }) {
  if (!versionAtLeast(serverVersion, '5.4')) return false;
  if (!saved) return true;
  if (node.uptime && listedAt - node.uptime * 1000 > saved.listedAt + MINUTE_MS) return true;
  return saved.disks.every(isSolidState) && ageOf(saved.listedAt, now) >= DAY_MS;
}

/** Each node's disks as they are to be remembered. Solid-state ones get a new verdict once a day. */
export const nodeDisks = (facts, ask) =>
  facts.nodes
    .filter(({ name }) => facts.liveNodes.includes(name))
    .flatMap((owner) => {
      const node = owner.name;
      const saved = facts.savedDisks.find((record) => record.node === node);
      let { listedAt, disks: known } = saved ?? {};
      if (isListDue(owner, saved, facts)) {
        const list = ask({ node, ...disksQuery(node) });
        if (!list.data || list.readAt === listedAt) return saved ?? [];
        [listedAt, known] = [list.readAt, withEarlierVerdicts(list.data, known)];
      }

      function withDailyVerdict(disk) {
        if (!isSolidState(disk) || ageOf(disk.readAt, facts.now) < DAY_MS) return disk;
        const { data, readAt } = ask({
          node,
          ...smartQuery(node, disk.devpath),
        });
        return data ? { ...disk, concerns: diskConcerns(data, disk), readAt } : disk;
      }
      return known ? [{ node, listedAt, disks: known.map(withDailyVerdict) }] : [];
    });

export const disks = (facts) =>
  facts.nodeDisks.flatMap(({ node, disks: own }) => own.map((disk) => ({ ...disk, node })));
