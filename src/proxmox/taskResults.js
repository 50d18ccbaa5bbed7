import { endedOverADayAgo, hasRecentResult, isConsole } from '@/src/domain/failedTasks';
import { readGuestIds } from './backupJobs';
import { asText, expectRows } from './fields';
import { fetchClusterTasks, fetchNodeTasks, taskPath } from './tasks';

const PAGE = 100;
const MOST_TASKS = 3000;
const OPENING_LINES = 10;

/**
 * The cluster's running tasks and its results of the last day. Its list holds only the newest few
 * results, so they are added to those of `earlier` reads.
 */
export async function fetchNewestTasks(client, earlier = []) {
  const listed = await fetchClusterTasks(client);
  const now = client.now() / 1000;
  const distinct = new Map([...earlier, ...listed].map((task) => [task.upid, task]));
  return [
    ...listed.filter((task) => task.outcome === 'running' && !isConsole(task)),
    ...[...distinct.values()].filter((task) => hasRecentResult(task, now)),
  ];
}

/** A node's successes and failures of the last day. `filter` is fetchNodeTasks's. */
export async function fetchNodeTaskResults(client, node, filter) {
  const results = [];
  for (let start = 0; start < MOST_TASKS; start += PAGE) {
    const page = await fetchNodeTasks(client, node, { ...filter, start, limit: PAGE });
    const now = client.now() / 1000;
    results.push(...page.filter((task) => hasRecentResult(task, now)));
    if (page.length < PAGE || page.some((task) => endedOverADayAgo(task, now))) break;
  }
  return results;
}

/**
 * What a backup was asked to do: its `storage` ("" for the default) and its `selection` of guests.
 * One that failed before it began, as on an offline storage, logs no command. What is not known is null.
 */
export function readBackupRequest(lines) {
  const opening = lines.slice(0, OPENING_LINES).join('\n');
  const [, vmids, options] = /starting new backup job: vzdump([\d ]*)(.*)/.exec(opening) ?? [];
  if (options === undefined)
    return {
      storage: /storage (?:information for )?'([^']+)'/.exec(opening)?.[1] ?? null,
      selection: null,
    };

  const option = (name) => new RegExp(`--${name} (\\S+)`).exec(options)?.[1] ?? null;
  return {
    storage: option('storage') ?? option('dumpdir') ?? '',
    selection: {
      pool: option('pool'),
      vmids: readGuestIds(vmids).sort((a, b) => a - b),
      all: option('all') === '1',
      excluded: readGuestIds(option('exclude')),
    },
  };
}

export async function fetchBackupRequest(client, upid) {
  const log = expectRows(await client.get(`${taskPath(upid)}/log`, { limit: OPENING_LINES }));
  return readBackupRequest(log.map(({ t }) => asText(t)));
}
