import { sendBulkPower, sendNodePower } from '@/src/proxmox/nodePower';
import { getConnection, hasLeftServer } from './connections';
import { beginOutage } from './nodeOutages';
import { hasPro } from './pro';
import { clientFor } from './sessions';

/**
 * The one way to a node action, and so the one place that asks for Pro.
 *
 * `order` is `{ node, action }`, with `vmids` for startAll and stopAll, or with the node's `uptime`
 * and `carriesLink` for reboot and shutdown. Resolves with `{ locked: true }`, `{ task }` or `{}`.
 */
export async function runNodeAction(connectionId, order) {
  if (!hasPro()) return { locked: true };
  const client = clientFor(connectionId);
  if (order.vmids) return { task: await sendBulkPower(client, order) };
  const connection = getConnection(connectionId);
  const answered = await sendNodePower(client, order);
  if (!hasLeftServer(connection)) beginOutage({ ...order, connectionId, answered });
  return {};
}
