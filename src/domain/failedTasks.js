const DAY = 24 * 3600;

// These end with an error when they are merely closed.
const CONSOLES = ['vncproxy', 'vncshell', 'termproxy', 'spiceproxy', 'spiceshell'];

export const isConsole = ({ type }) => CONSOLES.includes(type);

export const wasCancelled = ({ status }) => /received interrupt|interrupted by signal/.test(status);

const failed = ({ outcome }) => outcome === 'failed';

export const endedOverADayAgo = ({ endtime }, now) => endtime !== null && endtime < now - DAY;

/** Whether a task of the last day tells if its work got done. Warnings count as success. */
export const hasRecentResult = (task, now) =>
  !isConsole(task) &&
  !endedOverADayAgo(task, now) &&
  (failed(task) ? !wasCancelled(task) : ['ok', 'warning'].includes(task.outcome));

/** A backup of several guests names none of them, and only its log tells which job it was. */
export const isBackupJob = ({ type, subject }) => type === 'vzdump' && !subject;

function workOf(task, jobs) {
  const { type, vmid, node, subject, upid } = task;
  if (vmid) return `${type}:${vmid}`;
  return `${type}:${node}:${isBackupJob(task) ? (jobs[upid] ?? upid) : subject}`;
}

const endOf = ({ endtime, starttime }) => endtime ?? starttime;

/**
 * Of these results, the failures that nothing has since put right, newest first.
 * `jobs` says by task id what each backup job was asked to do.
 */
export function openFailures(results, jobs = {}) {
  const latest = new Map();
  const newestFirst = [...results].sort((a, b) => endOf(b) - endOf(a) || b.starttime - a.starttime);
  for (const task of newestFirst) {
    const work = workOf(task, jobs);
    if (!latest.has(work)) latest.set(work, task);
  }
  return [...latest.values()].filter(failed);
}

/** The backup jobs that must be told apart: a failed one and any that followed it on its node. */
export function jobsToCompare(results) {
  const jobs = [...new Map(results.filter(isBackupJob).map((job) => [job.upid, job])).values()];
  const follows = (later, earlier) =>
    failed(earlier) && later.node === earlier.node && endOf(later) > endOf(earlier);
  return jobs.filter((job) => jobs.some((other) => follows(job, other) || follows(other, job)));
}
