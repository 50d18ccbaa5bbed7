export const TASK_FILTERS = ['all', 'running', 'failed'];

export const isRunning = ({ outcome }) => outcome === 'running';

/** Each task that passes the filter, once: the running ones, however old, and then the newest. */
export const arrangeTasks = (tasks, filter) =>
  [...new Map(tasks.map((task) => [task.upid, task])).values()]
    .filter(({ outcome }) => filter === 'all' || outcome === filter)
    .sort((a, b) => isRunning(b) - isRunning(a) || b.starttime - a.starttime);
