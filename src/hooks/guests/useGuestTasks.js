import { noteTasks } from '@/src/actions/tasks/followTask';
import { isConsole } from '@/src/domain/failedTasks';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchLatestTasks } from '@/src/proxmox/latestTasks';
import { guestTasksKey } from '@/src/proxmox/queryKeys';

// Each look at a console is a task, and a few would crowd out those that tell what happened.
const telling = (tasks) => tasks.filter((task) => !isConsole(task));

export const useGuestTasks = ({ node, vmid }) =>
  useServerQuery({
    key: guestTasksKey({ node, vmid }),
    read: (client) => fetchLatestTasks(client, { node, vmid, limit: 25 }).then(telling),
    onData: noteTasks,
    poll: true,
  });
