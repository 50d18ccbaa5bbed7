import { fetchLatestTasks } from './latestTasks';
import { fetchNodeStatus } from './nodeStatus';
import { fetchNodeTasks } from './tasks';

const PAGE = 100;

/**
 * `next` is the following page's `start`, or null.
 * With `failedOnly`, the server still lists running tasks and those with warnings.
 */
export async function fetchTaskPage(client, { node, failedOnly, start }) {
  const tasks = await (start === 0 && !failedOnly
    ? fetchLatestTasks(client, { node, limit: PAGE })
    : fetchNodeTasks(client, node, { failedOnly, start, limit: PAGE }));
  // Old servers count no running tasks. On the others the pages overlap, which loses nothing.
  const counted = tasks.filter(({ outcome }) => outcome !== 'running').length || PAGE;
  return { tasks, next: tasks.length < PAGE ? null : start + counted };
}

/** Only lists say when a task ended. Null if it is not among the last few of its kind. */
export async function fetchTaskEndTime(client, { upid, node, vmid, type }) {
  const alike = await fetchNodeTasks(client, node, { vmid, type, limit: PAGE });
  return alike.find((task) => task.upid === upid)?.endtime ?? null;
}

/**
 * Without Sys.Audit on a node, its list silently leaves out other users' tasks.
 * The node's status needs the same privilege on every version, and refuses openly.
 */
export const fetchSeesAllTasks = (client, node) =>
  fetchNodeStatus(client, node).then(
    () => true,
    (error) => (error.kind === 'forbidden' ? false : Promise.reject(error)),
  );
