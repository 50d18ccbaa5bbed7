import { CHECKS } from '@/src/domain/health/checks';
import { runChecks } from '@/src/domain/health/engine';
import { reportOf } from '@/src/domain/health/report';
import { configuredStorages } from '@/src/domain/storageSpace';

const LISTS =
  'nodes guests storages haNodes stoppedGuests pools disks thinPools zfsCaches temperatures replicatedGuests replicationJobs newestTasks failedTasks certificates';

/** The report of every check on these facts. Any other list of facts is empty. */
export function reportOn(facts, acknowledgements = []) {
  const empty = Object.fromEntries(LISTS.split(' ').map((name) => [name, []]));
  return reportOf(
    runChecks(CHECKS, { ...empty, guestsById: new Map(), ...facts }),
    acknowledgements,
  );
}

/** The problems in what one node's Storage tab reads. */
export function storageProblems({ storages = [], disks = [], pools = [], thinPools = [] }) {
  const onNode = (items) => items.map((item) => ({ ...item, node: 'a', available: item.active }));
  return reportOn({
    nodes: [{ name: 'a', status: 'online' }],
    storages: configuredStorages(onNode(storages)),
    disks: onNode(disks),
    pools: onNode(pools),
    thinPools: onNode(thinPools),
  }).problems;
}
