import { noteTasks } from '@/src/actions/tasks/followTask';
import { isRunning } from '@/src/domain/taskList';
import { markProblems } from '@/src/domain/taskLog';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { isFromNode, isTemporary } from '@/src/proxmox/errors';
import { taskDetailKey, taskEndTimeKey } from '@/src/proxmox/queryKeys';
import { fetchTaskEndTime } from '@/src/proxmox/taskHistory';
import { fetchLogTail } from '@/src/proxmox/taskLog';
import { fetchTask } from '@/src/proxmox/tasks';

const POLL_MS = 2000;

async function readOn(client, upid, earlier) {
  // In this order, the log of a task that has ended is whole.
  const task = await fetchTask(client, upid);
  try {
    return { task, tail: markProblems(await fetchLogTail(client, upid, earlier?.tail)) };
  } catch (logError) {
    return { task, tail: earlier?.tail, logError };
  }
}

const gotNoAnswer = (error) => isTemporary(error) && !isFromNode(error);

const mayChange = ({ state: { data, error } }) =>
  data ? isRunning(data.task) || gotNoAnswer(data.logError) : gotNoAnswer(error);

/**
 * Data is `{ task, tail, logError }`: a task and the end of its log, followed while it runs.
 * After a `logError`, the tail is the one read before, if any.
 */
export const useTask = (upid) =>
  useServerQuery({
    key: taskDetailKey(upid),
    read: (client, { client: cache, queryKey }) =>
      readOn(client, upid, cache.getQueryData(queryKey)),
    onData: (connectionId, { task }) => noteTasks(connectionId, [task]),
    refetchInterval: (query) => mayChange(query) && POLL_MS,
    staleTime: (query) => (mayChange(query) || query.state.data?.logError ? 0 : Infinity),
  });

export const useTaskEndTime = (task) =>
  useServerQuery({
    key: taskEndTimeKey(task.upid),
    read: (client) => fetchTaskEndTime(client, task),
    enabled: !isRunning(task),
  }).data;
