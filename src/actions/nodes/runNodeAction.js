import { clientFor } from '@/src/actions/server/clientFor';
import { changeOf } from '@/src/domain/connection';
import { sendBulkPower, sendNodePower } from '@/src/proxmox/nodePower';
import { getConnection } from '@/src/stores/connections';
import { beginOutage } from '@/src/stores/nodeOutages';
import { hasPro } from '@/src/stores/pro';
import { checkBulkPower } from './checkBulkPower';

/**
 * Every node action runs through here, so this is the only place that checks for Pro. `order` is `{
 * node, action }`, with `vmids` for startAll and stopAll, or with the node's `uptime` and
 * `isEntryNode` for reboot and shutdown. Resolves with `{ locked: true }`, with `{}`, or with the
 * `task` and `checked`, which is checkBulkPower's promise.
 */
export async function runNodeAction(connectionId, order) {
  if (!hasPro()) return { locked: true };
  const client = clientFor(connectionId);
  if (order.vmids) {
    const task = await sendBulkPower(client, order);
    return { task, checked: checkBulkPower(connectionId, task, order) };
  }
  const connection = getConnection(connectionId);
  const answered = await sendNodePower(client, order);
  if (!changeOf(connection, getConnection(connectionId)))
    beginOutage({ ...order, connectionId, answered });
  return {};
}
