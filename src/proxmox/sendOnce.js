import { pause } from '@/src/domain/pause';
import { isFromNode, mayHaveRun, ProxmoxError } from './errors';
import { fetchLatestTasks } from './latestTasks';
import { parseUpid } from './tasks';
import { TIMEOUT_MS } from './transport';

// A busy server can start the task some seconds after the answer was lost.
const LOOK_AFTER_MS = [0, 2000, 4000];

// 501: a proxy does not take this kind of request. 595: a forwarding node could not connect.
const NEVER_DELIVERED = [501, 595];

/** Statuses above 501 come from a proxy or a forwarding node. */
const answerWasLost = (error) =>
  !NEVER_DELIVERED.includes(error.status) && (mayHaveRun(error) || error.status > 501);

/**
 * A node that refuses to list its tasks may still accept the write. A silent one is sent nothing.
 */
function tolerateRefusal(error) {
  if (!isFromNode(error)) throw error;
  return null;
}

async function searchBriefly(findTask, client) {
  for (const ms of LOOK_AFTER_MS) {
    await pause(ms);
    const task = await findTask(client).catch(() => null);
    if (task) return task;
  }
  return null;
}

/**
 * Posts a write that starts a task, and resolves with that task, or null if the server began none.
 *
 * If the answer is lost, it looks for a task like `expected` (`{ node, vmid, types }`) that was not
 * there before the write. If it finds none, it rejects as `unconfirmed`: the write may still run.
 * Any other rejection means that no task was begun.
 * To look for longer, pass `search(findTask)`, which repeats `findTask(client)` and gives its result.
 * `askedAt` is when the user confirmed, if that was before this call.
 */
export async function sendOnce(
  client,
  { path, params, expected, askedAt = Date.now(), search = searchBriefly },
) {
  const listTasks = (reader) => fetchLatestTasks(reader, expected);
  const earlier = await listTasks(client).catch(tolerateRefusal);
  // A phone can suspend the app here, and a write must not be sent long after the user's tap.
  if (Date.now() - askedAt > TIMEOUT_MS) throw new ProxmoxError('timeout');
  const isOurs = ({ upid, type }) =>
    expected.types.includes(type) && !earlier.some((task) => task.upid === upid);

  try {
    return parseUpid(await client.post(path, params));
  } catch (error) {
    if (!answerWasLost(error)) throw error;
    const findTask = async (reader) => (await listTasks(reader)).find(isOurs) ?? null;
    const task = earlier && (await search(findTask, client));
    if (!task) throw new ProxmoxError('unconfirmed');
    return task;
  }
}
