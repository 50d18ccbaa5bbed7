import { noteTasks } from '@/src/actions/tasks/followTask';
import { isRunning } from '@/src/domain/taskList';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchLatestTasks } from '@/src/proxmox/latestTasks';
import { runningBackupsKey } from '@/src/proxmox/queryKeys';

const runningBackups = (tasks) => tasks.filter((task) => task.type === 'vzdump' && isRunning(task));

/** Data is the backups under way on a node. Watching them end keeps the lists of files true. */
export const useRunningBackups = (node) =>
  useServerQuery({
    key: runningBackupsKey(node),
    read: (client) => fetchLatestTasks(client, { node }),
    onData: noteTasks,
    select: runningBackups,
    poll: true,
    staleTime: 0,
  });
