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

const stillRuns = ({ state }) => Boolean(state.data) && isRunning(state.data.task);

/** Data is `{ task, tail }`: a task and the end of its log, followed for as long as it runs. */
export const useTask = (upid) =>
  useServerQuery({
    key: ['task', upid],
    read,
    refetchInterval: (query) => stillRuns(query) && POLL_MS,
    staleTime: (query) => (stillRuns(query) ? 0 : Infinity),
  });

export const useTaskEndTime = (task) =>
  useServerQuery({
    key: ['task', task.upid, 'endTime'],
    read: (client) => fetchTaskEndTime(client, task),
    enabled: !isRunning(task),
  }).data;
