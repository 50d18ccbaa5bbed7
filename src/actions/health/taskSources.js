import { taskFailureQuery } from '@/src/actions/tasks/taskFailureQuery';
import { backupsToCompare, hasRecentResult, openFailures } from '@/src/domain/failedTasks';
import { MINUTE_MS } from '@/src/domain/health/readSchedule';
import { needsLogToExplain } from '@/src/domain/taskFailure';
import {
  backupRequestKey,
  clusterTaskResultsKey,
  nodeTaskResultsKey,
} from '@/src/proxmox/queryKeys';
import {
  fetchBackupRequest,
  fetchNewestTasks,
  fetchNodeTaskResults,
} from '@/src/proxmox/taskResults';

const POLL_MS = 30_000;
const MOST_LOGS = 30;

/** The cluster's list grows with the cluster, so a screen about `onlyNode` does without it. */
export const newestTasks = ({ onlyNode }, ask) =>
  ask({
    key: clusterTaskResultsKey(),
    read: (client, { client: cache, queryKey }) =>
      fetchNewestTasks(client, cache.getQueryData(queryKey)),
    enabled: !onlyNode,
    refetchInterval: POLL_MS,
    staleTime: POLL_MS / 6,
    everyMs: 2 * POLL_MS,
  }).data ?? [];

/**
 * The last day's failures that have not since succeeded.
 * A success is in no list of failures, so each is checked against the later runs of its kind.
 */
export function failedTasks(facts, ask) {
  const { nodes, resources, guestsById, serverTime, onlyNode } = facts;
  // An offline node is not asked, but its earlier reply still counts.
  const isLive = (node) =>
    resources.nodes.some(({ name, status }) => name === node && status !== 'offline');
  const isRecent = (task) => hasRecentResult(task, serverTime);

  const logs = new Map();
  function explained(task) {
    const { upid, node } = task;
    if (needsLogToExplain(task) && !logs.has(upid) && logs.size < MOST_LOGS)
      logs.set(upid, ask({ ...taskFailureQuery(task), node, enabled: isLive(node) }));
    return { ...task, ...logs.get(upid)?.data };
  }
  // The log may show that a user stopped the task, which is no failure.
  const recent = (tasks = []) => tasks.filter(isRecent).map(explained).filter(isRecent);

  const askNode = (node, type, more) =>
    ask({
      node,
      key: nodeTaskResultsKey(node, type),
      read: (client) => fetchNodeTaskResults(client, node, { type, failedOnly: !type }),
      enabled: isLive(node),
      staleTime: MINUTE_MS,
      ...(onlyNode && { everyMs: 2 * MINUTE_MS }),
      ...more,
    });

  const reported = recent([
    ...facts.newestTasks,
    ...nodes.flatMap(({ name }) => askNode(name).data ?? []),
  ]);

  const runs = new Map();
  // A guest that has moved is tried again on its new node.
  const runsAfter = ({ node, type, vmid }) =>
    [node, guestsById.get(vmid)?.node ?? node].map((place) => {
      const id = `${place}:${type}`;
      if (!runs.has(id)) runs.set(id, askNode(place, type, { staleTime: POLL_MS / 3 }));
      return runs.get(id);
    });
  openFailures(reported).forEach(runsAfter);
  const results = [...reported, ...[...runs.values()].flatMap(({ data }) => recent(data))];

  const requests = backupsToCompare(results).map(({ upid, node }) => ({
    upid,
    ...ask({
      node,
      key: backupRequestKey(upid),
      read: (client) => fetchBackupRequest(client, upid),
      enabled: isLive(node),
      staleTime: Infinity,
    }),
  }));
  const comparing = requests.some(({ isPending }) => isPending);

  return openFailures(results, new Map(requests.map(({ upid, data }) => [upid, data]))).filter(
    (task) =>
      !logs.get(task.upid)?.isPending &&
      !runsAfter(task).some(({ isPending }) => isPending) &&
      !(comparing && requests.some(({ upid }) => upid === task.upid)),
  );
}
