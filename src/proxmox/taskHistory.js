import { fetchLatestTasks } from './latestTasks';
import { fetchNodeTasks } from './tasks';

const PAGE = 100;

/** `filter` is all, running or failed. `next` is the following page's `start`, or null. */
export async function fetchTaskPage(client, { node, filter, start }) {
  const failedOnly = filter === 'failed';
  const listed = await (start === 0 && !failedOnly
    ? fetchLatestTasks(client, { node, limit: PAGE })
    : fetchNodeTasks(client, node, { failedOnly, start, limit: PAGE }));
  // Old servers count no running tasks. On the others the pages overlap, which loses nothing.
  const counted = listed.filter(({ outcome }) => outcome !== 'running').length || PAGE;
  return {
    // The server's own filter also lets running tasks and warnings through.
    tasks: listed.filter(({ outcome }) => filter === 'all' || outcome === filter),
    next: filter === 'running' || listed.length < PAGE ? null : start + counted,
  };
}

/** Only lists say when a task ended. Null if it is not among the last few of its kind. */
export async function fetchTaskEndTime(client, { upid, node, vmid, type }) {
  const alike = await fetchNodeTasks(client, node, { vmid, type, limit: PAGE });
  return alike.find((task) => task.upid === upid)?.endtime ?? null;
}
