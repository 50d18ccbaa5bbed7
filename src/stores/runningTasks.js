import { isRunning } from '@/src/domain/taskList';
import { queryClient } from './queryClient';

const seenRunning = new Set();

/** A task's result may also add a line to Needs attention, or clear one. */
export function renewWhatChanged(connectionId, { type, vmid }) {
  const keys = [['resources'], ['guest', vmid]];
  if (type === 'vzdump') keys.push(['backups']);
  for (const key of keys) queryClient.invalidateQueries({ queryKey: [connectionId, ...key] });
  queryClient.invalidateQueries({ queryKey: [connectionId, 'verdicts'], exact: true });
}

/** When a task that was seen running has ended, what it may have changed is read again. */
export function noteTask(connectionId, task) {
  const key = `${connectionId} ${task.upid}`;
  if (isRunning(task)) seenRunning.add(key);
  else if (seenRunning.delete(key)) renewWhatChanged(connectionId, task);
}
