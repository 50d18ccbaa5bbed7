import { useDeferredValue } from 'react';
import { hasRecentResult, jobsToCompare, openFailures } from '@/src/domain/failedTasks';
import { SLOW_POLL } from '@/src/hooks/server/pollRates';
import { useBackgroundReads } from '@/src/hooks/server/useBackgroundReads';
import { useNow } from '@/src/hooks/server/useNow';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { backupJobKey, clusterTaskResultsKey, nodeTaskResultsKey } from '@/src/proxmox/queryKeys';
import {
  fetchBackupJobIdentity,
  fetchNewestTaskResults,
  fetchNodeTaskResults,
} from '@/src/proxmox/taskResults';

const MINUTE_MS = 60_000;

const placeId = ({ node, type }) => `${node}:${type}`;
const byPlace = (items) => new Map(items.map((item) => [placeId(item), item]));

const newestInCluster = {
  key: clusterTaskResultsKey(),
  read: (client, { client: cache, queryKey }) =>
    fetchNewestTaskResults(client, cache.getQueryData(queryKey)),
  ...SLOW_POLL,
};

const failuresOn = ({ node }) => ({
  key: nodeTaskResultsKey(node),
  read: (client) => fetchNodeTaskResults(client, node, { failedOnly: true }),
  staleTime: MINUTE_MS,
});

const runsOf = ({ node, type }) => ({
  key: nodeTaskResultsKey(node, type),
  read: (client) => fetchNodeTaskResults(client, node, { type }),
});

const identityOf = ({ upid }) => ({
  key: backupJobKey(upid),
  read: (client) => fetchBackupJobIdentity(client, upid),
  staleTime: Infinity,
});

/**
 * The last day's `failures` that have not since succeeded, and how far the search for them got.
 * A success is in no list of failures, so each is checked against the later runs of its kind.
 */
export function useFailedTasks(nodes, guestsById) {
  const now = useNow(MINUTE_MS) / 1000;
  const resultsIn = (reads) =>
    reads.flatMap(({ data = [] }) => data).filter((task) => hasRecentResult(task, now));
  // Setting up a read for every node must not hold back the screen's first frame.
  const begun = useDeferredValue(true, false);
  // An offline node is not asked, but what it said before still stands.
  const sources = (begun ? nodes : []).map(({ name, status }) => ({
    node: name,
    onlyCached: status === 'offline',
  }));
  // A guest that has moved is tried again on its new node.
  const retryPlaces = ({ node, type, vmid }) =>
    sources
      .filter((source) => [node, guestsById.get(vmid)?.node].includes(source.node))
      .map((source) => ({ ...source, type }));

  const newest = useServerQuery(newestInCluster);
  const lists = useBackgroundReads(sources, failuresOn);
  const reported = resultsIn([newest, ...lists]);

  const places = openFailures(reported).flatMap(retryPlaces);
  const runs = useBackgroundReads([...byPlace(places).values()], runsOf);
  const results = [...reported, ...resultsIn(runs)];

  const jobs = useBackgroundReads(jobsToCompare(results), identityOf);
  const identities = Object.fromEntries(jobs.map(({ upid, data }) => [upid, data]));

  const awaited = byPlace([...runs, ...jobs].filter(({ isPending }) => isPending));
  const isConfirmed = (task) => !retryPlaces(task).some((place) => awaited.has(placeId(place)));
  return {
    failures: openFailures(results, identities).filter(isConfirmed),
    checking: !begun || awaited.size > 0 || [newest, ...lists].some(({ isPending }) => isPending),
    rechecking: lists.some(({ isFetching }) => isFetching),
    newestError: newest.error,
    unread: [...lists, ...runs].filter(({ error }) => error),
  };
}
