import { isSilence } from '@/src/domain/nodeOutage';
import { isRunning } from '@/src/domain/taskList';
import { markProblems } from '@/src/domain/taskLog';
import { fetchTaskEndTime } from '@/src/proxmox/taskHistory';
import { fetchLogTail } from '@/src/proxmox/taskLog';
import { fetchTask } from '@/src/proxmox/tasks';
import { queryClient } from '@/src/stores/queryClient';
import { noteTask } from '@/src/stores/runningTasks';
import { useServerQuery } from './useServerQuery';

const POLL_MS = 2000;

async function read(client, { queryKey }) {
  const [connectionId, , upid] = queryKey;
  // In this order, the log of a task that has ended is whole.
  const task = await fetchTask(client, upid);
  const tail = await fetchLogTail(client, upid, queryClient.getQueryData(queryKey)?.tail);
  noteTask(connectionId, task);
  return { task, tail: markProblems(tail) };
}

// A first read that the link lost tells nothing, so it is tried again.
const mayStillRun = ({ state: { data, error } }) =>
  data
    ? isRunning(data.task)
    : Boolean(error) && (isSilence(error) || error.kind === 'nodeUnreachable');

/** Data is `{ task, tail }`: a task and the end of its log, followed for as long as it runs. */
export const useTask = (upid) =>
  useServerQuery({
    key: ['task', upid],
    read,
    refetchInterval: (query) => mayStillRun(query) && POLL_MS,
    staleTime: (query) => (mayStillRun(query) ? 0 : Infinity),
  });

export const useTaskEndTime = (task) =>
  useServerQuery({
    key: ['task', task.upid, 'endTime'],
    read: (client) => fetchTaskEndTime(client, task),
    enabled: !isRunning(task),
  }).data;
