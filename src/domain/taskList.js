export const TASK_FILTERS = ['all', 'running', 'failed'];

export const isRunning = ({ outcome }) => outcome === 'running';

/** Each task once: the running ones, however old, and then the newest. */
export const arrangeTasks = (tasks) =>
  [...new Map(tasks.map((task) => [task.upid, task])).values()].sort(
    (a, b) => isRunning(b) - isRunning(a) || b.starttime - a.starttime,
  );
