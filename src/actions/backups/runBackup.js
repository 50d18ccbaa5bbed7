import { clientFor } from '@/src/actions/server/clientFor';
import { followTask, refreshAfterTask } from '@/src/actions/tasks/followTask';
import { startBackup } from '@/src/proxmox/vzdump';

/** Resolves like startBackup, as soon as the task has begun. */
export async function runBackup(connectionId, plan) {
  try {
    const task = await startBackup(clientFor(connectionId), plan);
    if (task) followTask(connectionId, task);
    return task;
  } finally {
    // The guest is locked now, or has moved.
    refreshAfterTask(connectionId, { vmid: plan.guest.vmid });
  }
}
