import {
  cephProblems,
  expiringCertificates,
  failedTasks,
  failingReplication,
  haProblems,
  hotCpus,
  lostQuorum,
  silentNodes,
} from './clusterRules';
import {
  faultyGuests,
  fullContainerDisks,
  guestsThatDied,
  guestsWithoutBackup,
  knowsBackupCover,
} from './guestRules';
import { fullRam } from './ramRules';
import { diskProblems, poolProblems, storageProblems, thinPoolProblems } from './storageRules';

// Without Sys.Audit the server leaves out a node's figures and other users' tasks, silently.
const hiddenNodes = ({ nodes }) =>
  nodes
    .filter(({ status, maxmem }) => status === 'online' && maxmem === null)
    .map(({ name }) => ({ node: name, cause: 'forbidden' }));

const hasAny = (fact) => (facts) => facts[fact].length > 0;

/**
 * Every check. Among problems of one severity, those of an earlier check come first.
 *
 *   name             its words are under health.checks in the strings
 *   uses             the facts that it needs beyond the cluster's list (actions/health/sources.js)
 *   needs            the privilege that reading them takes, if not Sys.Audit
 *   applies(facts)   false where the cluster does not use the feature
 *   blockers(facts)  why it cannot run although no request failed, as `{ cause, node }`
 *   onStorageTab     a node's Storage tab runs it too
 *   find(facts)      its problems
 *
 * A problem has a `kind`, an `id` that lasts as long as it does, a `severity`, and the `node` that it
 * is on. A higher `priority` comes first. `measures` are `[name, amount]` pairs: an acknowledged
 * problem returns when one is new or has grown.
 */
export const CHECKS = [
  {
    name: 'quorum',
    uses: ['clusterStatus'],
    applies: ({ clusterStatus }) => !clusterStatus?.standalone,
    find: lostQuorum,
  },
  { name: 'nodes', find: silentNodes },
  { name: 'ha', uses: ['haStatus'], applies: hasAny('haNodes'), find: haProblems },
  {
    name: 'ceph',
    uses: ['storages', 'ceph'],
    applies: ({ ceph }) => Boolean(ceph),
    find: cephProblems,
  },
  {
    name: 'guests',
    uses: ['stoppedGuests'],
    needs: 'VM.Audit',
    find: (facts) => [...faultyGuests(facts), ...guestsThatDied(facts)],
  },
  {
    name: 'pools',
    uses: ['pools'],
    applies: hasAny('pools'),
    onStorageTab: true,
    find: poolProblems,
  },
  {
    name: 'disks',
    uses: ['nodeDisks'],
    applies: ({ disks }) => disks.some(({ readAt }) => readAt),
    onStorageTab: true,
    find: diskProblems,
  },
  {
    name: 'storage',
    uses: ['storages'],
    needs: 'Datastore.Audit',
    blockers: ({ storages }) => (storages.length === 0 ? [{ cause: 'forbidden' }] : []),
    onStorageTab: true,
    find: storageProblems,
  },
  {
    name: 'thinPools',
    uses: ['thinPools'],
    applies: hasAny('thinPools'),
    onStorageTab: true,
    find: thinPoolProblems,
  },
  {
    name: 'containerDisks',
    applies: ({ guests }) => guests.some(({ type }) => type === 'lxc'),
    find: fullContainerDisks,
  },
  { name: 'ram', uses: ['zfsCaches'], blockers: hiddenNodes, find: fullRam },
  { name: 'temperature', uses: ['temperatures'], applies: hasAny('temperatures'), find: hotCpus },
  {
    name: 'replication',
    uses: ['replicatedGuests', 'replicationJobs'],
    needs: 'VM.Audit',
    applies: hasAny('replicatedGuests'),
    blockers: ({ clusterStatus, replicatedGuests }) =>
      clusterStatus?.quorate === false && replicatedGuests.length > 0
        ? [{ cause: 'noQuorum' }]
        : [],
    find: failingReplication,
  },
  { name: 'tasks', uses: ['newestTasks', 'failedTasks'], blockers: hiddenNodes, find: failedTasks },
  { name: 'certificates', uses: ['certificates'], find: expiringCertificates },
  {
    name: 'backupJobs',
    uses: ['backupJobs'],
    applies: knowsBackupCover,
    find: guestsWithoutBackup,
  },
];
