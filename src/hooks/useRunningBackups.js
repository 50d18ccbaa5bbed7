import { isRunning } from '@/src/domain/taskList';
import { fetchLatestTasks } from '@/src/proxmox/latestTasks';
import { noteTask } from '@/src/stores/runningTasks';
import { useServerQuery } from './useServerQuery';

/** Data is the backups under way on a node. Watching them end keeps the lists of files true. */
export const useRunningBackups = (node) =>
  useServerQuery({
    key: ['runningBackups', node],
    async read(client, { queryKey: [connectionId] }) {
      const tasks = await fetchLatestTasks(client, { node });
      const backups = tasks.filter(({ type }) => type === 'vzdump');
      backups.forEach((task) => noteTask(connectionId, task));
      return backups.filter(isRunning);
    },
    poll: true,
    staleTime: 0,
  });
