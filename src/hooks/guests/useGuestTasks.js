import { noteTasks } from '@/src/actions/tasks/followTask';
import { isConsole } from '@/src/domain/failedTasks';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchLatestTasks } from '@/src/proxmox/latestTasks';
import { guestTasksKey } from '@/src/proxmox/queryKeys';

// Opening a console is a task too, and a few of those would hide the important ones.
const withoutConsoles = (tasks) => tasks.filter((task) => !isConsole(task));

export const useGuestTasks = ({ node, vmid }, options) =>
  useServerQuery({
    key: guestTasksKey({ node, vmid }),
    read: (client) => fetchLatestTasks(client, { node, vmid, limit: 25 }).then(withoutConsoles),
    onData: noteTasks,
    poll: true,
    ...options,
  });
