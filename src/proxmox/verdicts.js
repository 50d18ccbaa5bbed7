import { endedOverADayAgo, isVerdict } from '@/src/domain/failedTasks';
import { asRows, asText } from './fields';
import { fetchClusterTasks, fetchNodeTasks, taskPath } from './tasks';

const PAGE = 100;
const MOST_TASKS = 3000;

/** The cluster's list holds only the newest few, so it is added to what earlier reads gave. */
export async function fetchNewestVerdicts(client, earlier = []) {
  const tasks = [...earlier, ...(await fetchClusterTasks(client))];
  const distinct = new Map(tasks.map((task) => [task.upid, task]));
  return [...distinct.values()].filter((task) => isVerdict(task, Date.now() / 1000));
}

/** A node's successes and failures of the last day. `filter` is fetchNodeTasks's. */
export async function fetchNodeVerdicts(client, node, filter) {
  const now = Date.now() / 1000;
  const verdicts = [];
  for (let start = 0; start < MOST_TASKS; start += PAGE) {
    const page = await fetchNodeTasks(client, node, { ...filter, start, limit: PAGE });
    verdicts.push(...page.filter((task) => isVerdict(task, now)));
    if (page.length < PAGE || page.some((task) => endedOverADayAgo(task, now))) break;
  }
  return verdicts;
}

/** Text that is equal for two runs of one backup job, or null. Runs print its options in any order. */
export async function fetchBackupJobIdentity(client, upid) {
  const [first] = asRows(await client.get(`${taskPath(upid)}/log`, { limit: 1 }));
  const command = /starting new backup job: (.+)/.exec(asText(first?.t))?.[1];
  return command?.split(' --').sort().join(' --') ?? null;
}
