import { explainBackupFailure } from '@/src/domain/backupFailures';
import { isBackupJob } from '@/src/domain/failedTasks';
import { explainFailure } from '@/src/domain/taskFailure';
import { fetchLogBefore, fetchLogTail } from './taskLog';

const MOST_JOB_LINES = 20_000;

/** A failed task's `reason`, and whether a user `interrupted` it, from the lines of its log. */
export const readTaskFailure = (task, lines) =>
  task.type === 'vzdump' ? explainBackupFailure(task, lines) : explainFailure(task, lines);

/** Fetches as much of the log as readTaskFailure needs. */
export async function fetchTaskFailure(client, task) {
  let { skipped, lines } = await fetchLogTail(client, task.upid);
  // A job goes on after a guest fails, so the reason can be anywhere.
  while (isBackupJob(task) && skipped > 0 && lines.length < MOST_JOB_LINES) {
    const earlier = await fetchLogBefore(client, task.upid, skipped);
    skipped = earlier.skipped;
    lines = earlier.lines.concat(lines);
  }
  return readTaskFailure(task, lines);
}
