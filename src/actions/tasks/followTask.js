import { pollUntil } from '@/src/actions/server/serverQuery';
import { isRunning } from '@/src/domain/taskList';
import { invalidate } from '@/src/proxmox/queryClient';
import {
  allBackupsKey,
  allGuestsKey,
  clusterTaskResultsKey,
  guestKey,
  resourcesKey,
  taskStatusKey,
} from '@/src/proxmox/queryKeys';
import { fetchTask } from '@/src/proxmox/tasks';

// Most tasks take a second or two, and a backup can take hours.
const POLLS = [
  { upTo: 1, everyMs: 500 },
  { upTo: 4, everyMs: 1000 },
  { upTo: 90, everyMs: 2000 },
  { upTo: Infinity, everyMs: 10_000 },
];

/** By connection id: the ids of the tasks `running` when last seen, and what stops following them. */
const followers = new Map();

function followerOf(connectionId) {
  if (!followers.has(connectionId))
    followers.set(connectionId, { running: new Set(), controller: new AbortController() });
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

/** Takes the tasks of any reply, so that an end counts wherever it is first seen. */
export function noteTasks(connectionId, tasks) {
  const { running } = followerOf(connectionId);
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
