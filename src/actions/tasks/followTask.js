import { pollUntil } from '@/src/actions/server/serverQuery';
import { isRunning } from '@/src/domain/taskList';
import { fullKey, invalidate, queryClient } from '@/src/proxmox/queryClient';
import {
  allBackupsKey,
  allGuestsKey,
  clusterTaskResultsKey,
  guestKey,
  resourcesKey,
  taskStatusKey,
} from '@/src/proxmox/queryKeys';
import { fetchTask } from '@/src/proxmox/tasks';
import { selectClockOffset, useServerClocks } from '@/src/stores/serverClocks';

const SLOW_LISTING_MS = 15_000;

// Most tasks take a second or two, and a backup can take hours.
const POLLS = [
  { upTo: 1, everyMs: 500 },
  { upTo: 4, everyMs: 1000 },
  { upTo: 90, everyMs: 2000 },
  { upTo: Infinity, everyMs: 10_000 },
];

/**
 * By connection id: the ids of the tasks `running` when last seen and of the `endedBackups`, and a
 * `controller` that stops all following.
 */
const followers = new Map();

function followerOf(connectionId) {
  if (!followers.has(connectionId))
    followers.set(connectionId, {
      running: new Set(),
      endedBackups: new Set(),
      controller: new AbortController(),
    });
  return followers.get(connectionId);
}

/** Aborts when nothing more may be followed for this connection, as after a sign-out. */
export const followingSignal = (connectionId) => followerOf(connectionId).controller.signal;

export function forgetTasks(connectionId) {
  followers.get(connectionId)?.controller.abort();
  followers.delete(connectionId);
}

/** Reads again what a task may have changed. One that names no guest may have changed any. */
export function refreshAfterTask(connectionId, { type, vmid }) {
  const keys = [resourcesKey(), vmid ? guestKey(vmid) : allGuestsKey(), clusterTaskResultsKey()];
  if (type === 'vzdump') keys.push(allBackupsKey());
  keys.forEach((key) => invalidate(connectionId, key));
}

/** Marks as outdated the lists of backups that were read before a backup ended at `endtime`. */
function refreshBackupsReadBefore(connectionId, endtime) {
  const endedAt = endtime * 1000 - selectClockOffset(connectionId)(useServerClocks.getState());
  queryClient.invalidateQueries({
    queryKey: fullKey(connectionId, allBackupsKey()),
    predicate: ({ state }) => state.data && state.dataUpdatedAt < endedAt + SLOW_LISTING_MS,
  });
}

/** Takes the tasks of any reply, so that a task's end is noticed wherever it first appears. */
export function noteTasks(connectionId, tasks) {
  const { running, endedBackups } = followerOf(connectionId);
  const backups = tasks.filter((task) => task.type === 'vzdump' && !isRunning(task));
  // A short backup can start and end between two polls.
  const unseenEnds = backups
    .filter(({ upid, endtime }) => endtime && !endedBackups.has(upid) && !running.has(upid))
    .map(({ endtime }) => endtime);
  if (unseenEnds.length > 0) refreshBackupsReadBefore(connectionId, Math.max(...unseenEnds));
  for (const { upid, endtime } of backups) if (endtime || running.has(upid)) endedBackups.add(upid);

  for (const task of tasks) {
    if (isRunning(task)) running.add(task.upid);
    else if (running.delete(task.upid)) refreshAfterTask(connectionId, task);
  }
}

/**
 * Follows a task that has just begun to its end, refreshes what it changed, and resolves with it.
 * Takes pollUntil's `signal` and `onTrouble`, and resolves with null if it is told to stop.
 */
export function followTask(connectionId, task, options) {
  const begun = { ...task, outcome: 'running' };
  noteTasks(connectionId, [begun]);
  if (task.vmid) invalidate(connectionId, guestKey(task.vmid));
  return pollUntil(
    connectionId,
    {
      key: taskStatusKey(task.upid),
      read: (client) => fetchTask(client, task.upid),
      onData: (_, latest) => noteTasks(connectionId, [latest]),
      initialData: begun,
      staleTime: Infinity,
      refetchInterval: ({ state }) =>
        POLLS.find(({ upTo }) => state.dataUpdateCount + state.errorUpdateCount < upTo).everyMs,
    },
    {
      isDone: (latest) => !isRunning(latest),
      signal: followingSignal(connectionId),
      ...options,
    },
  ).catch(() => null);
}
