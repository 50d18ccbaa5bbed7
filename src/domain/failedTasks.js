import { selectionOf } from './backupSelection';
import { isInterruption } from './taskFailure';

const DAY = 24 * 3600;

// These end with an error when they are merely closed.
const CONSOLES = ['vncproxy', 'vncshell', 'termproxy', 'spiceproxy', 'spiceshell'];

export const isConsole = ({ type }) => CONSOLES.includes(type);

/** `interrupted` is there once the task's log has been read. */
export const wasCancelled = ({ status, interrupted }) => interrupted || isInterruption(status);

const failed = ({ outcome }) => outcome === 'failed';

export const endedOverADayAgo = ({ endtime }, now) => endtime !== null && endtime < now - DAY;

/** Whether a task of the last day tells if its work got done. Warnings count as success. */
export const hasRecentResult = (task, now) =>
  !isConsole(task) &&
  !endedOverADayAgo(task, now) &&
  (failed(task) ? !wasCancelled(task) : ['ok', 'warning'].includes(task.outcome));

/** A backup of several guests names none of them, and only its log tells which job it was. */
export const isBackupJob = ({ type, subject }) => type === 'vzdump' && !subject;

const isBackup = ({ type }) => type === 'vzdump';

const endOf = ({ endtime, starttime }) => endtime ?? starttime;

const workOf = ({ type, vmid, node, subject }) =>
  vmid ? `${type}:${vmid}` : `${type}:${node}:${subject}`;

/** Each failure among the results, with the `later` tasks that may have done its work again. */
function failuresWithRetries(results) {
  const ended = results.filter(({ outcome }) => outcome !== 'running');
  const tasks = [...new Map(ended.map((task) => [task.upid, task])).values()];
  tasks.sort((a, b) => endOf(b) - endOf(a) || b.starttime - a.starttime);
  const seen = new Map();
  const seenOf = (task) => seen.get(workOf(task)) ?? [];
  return tasks.flatMap((task) => {
    const goodJobs =
      isBackup(task) && task.vmid
        ? seenOf({ ...task, vmid: null, subject: null }).filter((job) => !failed(job))
        : [];
    const found = failed(task) ? [{ task, later: [...seenOf(task), ...goodJobs] }] : [];
    seen.set(workOf(task), [...seenOf(task), task]);
    return found;
  });
}

/** Whether a `later` backup did what a failed one was asked to do, as far as their logs tell. */
function repeatsBackup(failure, later, requests) {
  const [asked, done] = [failure, later].map(({ upid }) => requests.get(upid));
  if (!asked || !done || (asked.storage !== null && asked.storage !== done.storage)) return false;
  if (failure.vmid === later.vmid && (failure.vmid || !asked.selection)) return true;
  if (JSON.stringify(asked.selection) === JSON.stringify(done.selection))
    return Boolean(done.selection);
  return Boolean(failure.vmid && done.selection) && selectionOf(done.selection)(failure);
}

/**
 * Of these results, the failures whose work has not been done again since, newest first.
 * `requests` has, by task id, the `storage` and the `selection` of guests of each backup.
 */
export const openFailures = (results, requests = new Map()) =>
  failuresWithRetries(results)
    .filter(
      ({ task, later }) =>
        !later.some((retry) => !isBackup(task) || repeatsBackup(task, retry, requests)),
    )
    .map(({ task }) => task);

/** The backups whose requests openFailures needs. */
export function backupsToCompare(results) {
  const backups = failuresWithRetries(results.filter(isBackup))
    .filter(({ later }) => later.length > 0)
    .flatMap(({ task, later }) => [task, ...later]);
  return [...new Set(backups)];
}
