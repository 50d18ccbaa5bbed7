import { useDeferredValue } from 'react';
import { isVerdict, jobsToCompare, openFailures } from '@/src/domain/failedTasks';
import {
  fetchBackupJobIdentity,
  fetchNewestVerdicts,
  fetchNodeVerdicts,
} from '@/src/proxmox/verdicts';
import { SLOW_POLL } from './pollRates';
import { useBackgroundReads } from './useBackgroundReads';
import { useNow } from './useNow';
import { useServerQuery } from './useServerQuery';

const MINUTE_MS = 60_000;

const placeId = ({ node, type }) => `${node}:${type}`;
const byPlace = (items) => new Map(items.map((item) => [placeId(item), item]));

const newestInCluster = {
  key: ['verdicts'],
  read: (client, { client: cache, queryKey }) =>
    fetchNewestVerdicts(client, cache.getQueryData(queryKey)),
  ...SLOW_POLL,
};

const failuresOn = ({ node }) => ({
  key: ['verdicts', node],
  read: (client) => fetchNodeVerdicts(client, node, { failedOnly: true }),
  staleTime: MINUTE_MS,
});

const runsOf = ({ node, type }) => ({
  key: ['verdicts', node, type],
  read: (client) => fetchNodeVerdicts(client, node, { type }),
});

const identityOf = ({ upid }) => ({
  key: ['backupJob', upid],
  read: (client) => fetchBackupJobIdentity(client, upid),
  staleTime: Infinity,
});

/**
 * The last day's `failures` that have not since succeeded, and how far the search for them got.
 * A success is in no list of failures, so each is checked against the later runs of its kind.
 */
export function useFailedTasks(nodes, guestsById) {
  const now = useNow(MINUTE_MS) / 1000;
  const verdictsIn = (reads) =>
    reads.flatMap(({ data = [] }) => data).filter((task) => isVerdict(task, now));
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
  const reported = verdictsIn([newest, ...lists]);

  const places = openFailures(reported).flatMap(retryPlaces);
  const runs = useBackgroundReads([...byPlace(places).values()], runsOf);
  const verdicts = [...reported, ...verdictsIn(runs)];

  const jobs = useBackgroundReads(jobsToCompare(verdicts), identityOf);
  const identities = Object.fromEntries(jobs.map(({ upid, data }) => [upid, data]));

  const awaited = byPlace([...runs, ...jobs].filter(({ isPending }) => isPending));
  const isConfirmed = (task) => !retryPlaces(task).some((place) => awaited.has(placeId(place)));
  return {
    failures: openFailures(verdicts, identities).filter(isConfirmed),
    checking: !begun || awaited.size > 0 || [newest, ...lists].some(({ isPending }) => isPending),
    rechecking: lists.some(({ isFetching }) => isFetching),
    newestError: newest.error,
    unread: [...lists, ...runs].filter(({ error }) => error),
  };
}
