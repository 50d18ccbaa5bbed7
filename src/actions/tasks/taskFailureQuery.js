import { needsLogToExplain } from '@/src/domain/taskFailure';
import { taskFailureKey } from '@/src/proxmox/queryKeys';
import { fetchTaskFailure } from '@/src/proxmox/taskFailure';

/**
 * Data is `{ reason, interrupted }`, read once, and only if the task's status does not say why it
 * failed. Spread it over the task, and describeTaskFailure and wasCancelled use it.
 */
export const taskFailureQuery = (task) => ({
  key: taskFailureKey(task.upid),
  read: (client) => fetchTaskFailure(client, task),
  enabled: needsLogToExplain(task),
  staleTime: Infinity,
});
