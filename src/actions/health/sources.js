import { isConsole } from '@/src/domain/failedTasks';
import { ageOf, HOUR_MS, MINUTE_MS } from '@/src/domain/health/readSchedule';
import { latestOf } from '@/src/domain/history';
import { fractionOf, NEARLY_FULL } from '@/src/domain/usage';
import { fetchBackupJobs } from '@/src/proxmox/backupJobs';
import { fetchCertificate } from '@/src/proxmox/certificates';
import { fetchGuestConfig } from '@/src/proxmox/guestConfig';
import { fetchHaStatus } from '@/src/proxmox/ha';
import { fetchHistory } from '@/src/proxmox/history';
import { fetchNodeStatus } from '@/src/proxmox/nodeStatus';
import {
  backupJobsKey,
  certificateKey,
  guestConfigKey,
  haStatusKey,
  historyKey,
  nodeStatusKey,
  replicatedGuestsKey,
  replicationJobsKey,
  stoppedGuestTasksKey,
} from '@/src/proxmox/queryKeys';
import { fetchReplicatedGuests, fetchReplicationJobs } from '@/src/proxmox/replication';
import { fetchNodeTasks } from '@/src/proxmox/tasks';
import { ceph, disks, nodeDisks, pools, storages, thinPools } from './storageSources';
import { failedTasks, newestTasks } from './taskSources';

const listedGuests = ({ resources, onlyNode }) =>
  resources.guests.filter(({ node }) => !onlyNode || node === onlyNode);

const haStatus = (facts, ask) =>
  listedGuests(facts).some(({ haState }) => haState)
    ? ask({ key: haStatusKey(), read: fetchHaStatus, everyMs: MINUTE_MS }).data
    : undefined;

const haNodes = (facts) =>
  (facts.haStatus?.nodes ?? []).filter(({ node }) => facts.nodes.some(({ name }) => name === node));

/** A node does not list its guests' HA states, so a list that `isPartlyOld` gets the manager's. */
function currentGuests(facts) {
  const states = facts.resources.isPartlyOld && facts.haStatus?.guestStates;
  return listedGuests(facts).map((guest) =>
    states?.[guest.vmid] ? { ...guest, haState: states[guest.vmid] } : guest,
  );
}

const replicatedGuests = ({ clusterStatus }, ask) =>
  clusterStatus?.standalone
    ? []
    : (ask({ key: replicatedGuestsKey(), read: fetchReplicatedGuests, everyMs: HOUR_MS }).data ??
      []);

function replicationJobs(facts, ask) {
  const owners = new Set(facts.replicatedGuests.map((vmid) => facts.guestsById.get(vmid)?.node));
  return facts.liveNodes
    .filter((node) => owners.has(node))
    .flatMap(
      (node) =>
        ask({
          node,
          key: replicationJobsKey(node),
          read: (client) => fetchReplicationJobs(client, node),
          enabled: facts.clusterStatus?.quorate !== false,
          everyMs: 5 * MINUTE_MS,
        }).data ?? [],
    );
}

const certificates = ({ liveNodes }, ask) =>
  liveNodes.flatMap(
    (node) =>
      ask({
        node,
        key: certificateKey(node),
        read: (client) => fetchCertificate(client, node),
        everyMs: 12 * HOUR_MS,
      }).data ?? [],
  );

const backupJobs = (_, ask) =>
  ask({ key: backupJobsKey(), read: fetchBackupJobs, everyMs: HOUR_MS }).data;

/** From a patched node's status, else from a reading of the last hour that was taken in a shell. */
const temperatures = ({ liveNodes, shellTemperatures, now }, ask) =>
  liveNodes.flatMap((node) => {
    const { data, readAt } = ask({
      node,
      key: nodeStatusKey(node),
      read: (client) => fetchNodeStatus(client, node),
      everyMs: (status) => (status.cpuTempC === null ? 24 * HOUR_MS : MINUTE_MS),
    });
    if (Number.isFinite(data?.cpuTempC)) return [{ node, celsius: data.cpuTempC, readAt }];
    const reading = shellTemperatures?.[node];
    const isRecent = ageOf(reading?.readAt, now) < HOUR_MS;
    return isRecent ? [{ node, celsius: reading.celsius, readAt: reading.readAt }] : [];
  });

/** The size of the ZFS cache on each node whose RAM looks full. Only its history has that figure. */
const zfsCaches = ({ nodes }, ask) =>
  nodes
    .filter(({ mem, maxmem }) => fractionOf(mem, maxmem) > NEARLY_FULL)
    .map(({ name: node }) => {
      const { data = [], isPending } = ask({
        node,
        key: historyKey({ node }, 'hour'),
        read: (client) => fetchHistory(client, { node }, 'hour'),
        everyMs: 2 * MINUTE_MS,
      });
      return { node, isPending, bytes: latestOf(data, 'zfsCache') };
    });

/** The stopped guests that are set to start at boot, each with its tasks, newest first. */
function stoppedGuests(facts, ask) {
  const booting = facts.newestTasks
    .filter(({ type, outcome }) => type === 'startall' && outcome === 'running')
    .map(({ node }) => node);
  // HA decides for its own guests, and a lock means that some task is at work.
  const isCandidate = ({ status, haState, lock, node }) =>
    status === 'stopped' &&
    (haState ?? 'ignored') === 'ignored' &&
    !lock &&
    !booting.includes(node);

  return facts.guests.filter(isCandidate).flatMap((guest) => {
    const { node, vmid } = guest;
    const config = ask({
      node,
      key: guestConfigKey(guest),
      read: (client) => fetchGuestConfig(client, guest),
      everyMs: ({ startsAtBoot }) => (startsAtBoot ? HOUR_MS : 24 * HOUR_MS),
      // The setting may be changed before the guest next stops.
      gcTime: 5 * MINUTE_MS,
    });
    if (!config.data?.startsAtBoot) return [];
    const { data } = ask({
      node,
      key: stoppedGuestTasksKey(guest),
      read: (client) => fetchNodeTasks(client, node, { vmid }),
    });
    if (!data) return [];
    const newest = facts.newestTasks.filter((task) => task.vmid === vmid);
    const tasks = [...new Map([...data, ...newest].map((task) => [task.upid, task])).values()];
    return [
      {
        guest,
        tasks: tasks.filter((task) => !isConsole(task)).sort((a, b) => b.starttime - a.starttime),
      },
    ];
  });
}

const LISTS = {
  nodes: ({ resources, onlyNode }) =>
    resources.nodes.filter(({ name }) => !onlyNode || name === onlyNode),
  // A request for a dead node would only wait for its timeout.
  liveNodes: ({ nodes }) =>
    nodes.filter(({ status }) => status !== 'offline').map(({ name }) => name),
  storages,
};

/**
 * Where the checks' facts come from. A source gets the facts before it and `ask(description)`, which
 * returns at once with the `data` that has arrived so far. It runs again when more arrives.
 *
 * A description is what serverQuery takes, and:
 *   node      the node that answers it
 *   everyMs   how often it should be read again: a time, or a function from its data to one
 *   requests  how many requests one read makes, if more than one
 */
export const NODE_SOURCES = {
  ...LISTS,
  haStatus,
  guests: currentGuests,
  guestsById: ({ resources }) => new Map(resources.guests.map((guest) => [guest.vmid, guest])),
  newestTasks,
  failedTasks,
  haNodes,
  pools,
  replicatedGuests,
  replicationJobs,
  nodeDisks,
  disks,
  stoppedGuests,
  zfsCaches,
  temperatures,
  thinPools,
  certificates,
};

export const CLUSTER_SOURCES = { ...NODE_SOURCES, ceph, backupJobs };

export const CEPH_SOURCES = { ...LISTS, ceph };
