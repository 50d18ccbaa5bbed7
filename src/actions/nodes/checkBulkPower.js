import { pollUntil } from '@/src/actions/server/serverQuery';
import { followingSignal, followTask } from '@/src/actions/tasks/followTask';
import { unchangedGuests } from '@/src/domain/bulkPower';
import { fetchLatestTasks } from '@/src/proxmox/latestTasks';
import { fetchNodeGuests } from '@/src/proxmox/nodeGuests';
import { bulkPowerCheckKey } from '@/src/proxmox/queryKeys';
import { noteBulkPowerCheck } from '@/src/stores/bulkPowerChecks';

const RETRY_MS = 10_000;

async function fetchUnchanged(client, task, order) {
  const [guests, tasks] = await Promise.all([
    fetchNodeGuests(client, task.node),
    fetchLatestTasks(client, { node: task.node, limit: order.vmids.length + 50 }),
  ]);
  const since = tasks.filter(({ starttime }) => starttime >= task.starttime);
  return unchangedGuests(order, guests, since);
}

/**
 * Start all and Stop all end OK even when guests failed, so each guest is checked afterwards.
 * Resolves with those that did not change, or with null if the task is no longer followed.
 */
export async function checkBulkPower(connectionId, task, { action, vmids }) {
  const signal = followingSignal(connectionId);
  const note = (unchanged) =>
    noteBulkPowerCheck(connectionId, task.upid, { action, total: vmids.length, unchanged });
  note(null);
  await followTask(connectionId, task);
  const query = {
    key: bulkPowerCheckKey(task.upid),
    read: (client) => fetchUnchanged(client, task, { action, vmids }),
    refetchInterval: RETRY_MS,
  };
  const unchanged = await pollUntil(connectionId, query, { signal }).catch(() => null);
  if (unchanged) note(unchanged);
  return unchanged;
}
