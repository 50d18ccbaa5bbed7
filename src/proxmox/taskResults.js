import { endedOverADayAgo, hasRecentResult } from '@/src/domain/failedTasks';
import { asText, expectRows } from './fields';
import { fetchClusterTasks, fetchNodeTasks, taskPath } from './tasks';

const PAGE = 100;
const MOST_TASKS = 3000;
const OPENING_LINES = 10;

/** The cluster's list holds only the newest few, so it is added to what earlier reads gave. */
export async function fetchNewestTaskResults(client, earlier = []) {
  const tasks = [...earlier, ...(await fetchClusterTasks(client))];
  const distinct = new Map(tasks.map((task) => [task.upid, task]));
  return [...distinct.values()].filter((task) => hasRecentResult(task, Date.now() / 1000));
}

/** A node's successes and failures of the last day. `filter` is fetchNodeTasks's. */
export async function fetchNodeTaskResults(client, node, filter) {
  const now = Date.now() / 1000;
  const results = [];
  for (let start = 0; start < MOST_TASKS; start += PAGE) {
    const page = await fetchNodeTasks(client, node, { ...filter, start, limit: PAGE });
    results.push(...page.filter((task) => hasRecentResult(task, now)));
    if (page.length < PAGE || page.some((task) => endedOverADayAgo(task, now))) break;
  }
  return results;
}

// The rest differ between a scheduled run and "Run now", and each run prints them in a new order.
const WHAT_AND_WHERE = /^(vzdump|all 1|pool |exclude |storage |dumpdir )/;

/** Which guests a backup job saved and where to, as text that is equal for all its runs. Or null. */
export async function fetchBackupJobIdentity(client, upid) {
  const log = expectRows(await client.get(`${taskPath(upid)}/log`, { limit: OPENING_LINES }));
  const opening = log.map(({ t }) => asText(t)).join('\n');
  const words = /starting new backup job: (.+)/.exec(opening)?.[1].split(' --');
  return (
    words
      ?.filter((word) => WHAT_AND_WHERE.test(word))
      .sort()
      .join() ?? null
  );
}
