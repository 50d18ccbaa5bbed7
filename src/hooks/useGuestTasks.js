import { isConsole } from '@/src/domain/failedTasks';
import { fetchLatestTasks } from '@/src/proxmox/latestTasks';
import { useServerQuery } from './useServerQuery';

// Each look at a console is a task, and a few would crowd out those that tell what happened.
const telling = (tasks) => tasks.filter((task) => !isConsole(task));

export const useGuestTasks = ({ node, vmid }) =>
  useServerQuery({
    key: ['guest', vmid, 'tasks', node],
    read: (client) => fetchLatestTasks(client, { node, vmid, limit: 25 }).then(telling),
    poll: true,
  });
