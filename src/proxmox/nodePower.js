import { apiPath } from './apiPath';
import { ProxmoxError } from './errors';
import { sendOnce } from './sendOnce';

const BULK_TASKS = { startAll: 'startall', stopAll: 'stopall' };

/** Resolves with the task. The guests are named, so none is touched that the user was not shown. */
export async function sendBulkPower(client, { node, action, vmids }) {
  // An empty list must never be taken for "every guest".
  if (vmids.length === 0) throw new ProxmoxError('badRequest');
  const type = BULK_TASKS[action];
  const task = await sendOnce(client, {
    path: apiPath`/nodes/${node}/${type}`,
    // Without `force`, only guests set to start at boot are started.
    params: { vms: vmids.join(), force: action === 'startAll' || undefined },
    expected: { node, types: [type] },
  });
  if (!task) throw new ProxmoxError('unconfirmed');
  return task;
}

/** Sends 'reboot' or 'shutdown', and resolves with whether the node's answer came back. */
export async function sendNodePower(client, { node, action }) {
  try {
    await sendOnce(client, {
      path: apiPath`/nodes/${node}/status`,
      params: { command: action },
      expected: { node, types: [] },
      // These commands start no task, so a lost answer cannot be checked.
      search: () => null,
    });
    return true;
  } catch (error) {
    if (error.kind === 'unconfirmed') return false;
    throw error;
  }
}
