import { fetchLatestTasks } from '@/src/proxmox/latestTasks';
import { useServerQuery } from './useServerQuery';

export const useGuestTasks = ({ node, vmid }) =>
  useServerQuery({
    key: ['guest', vmid, 'tasks', node],
    read: (client) => fetchLatestTasks(client, { node, vmid, limit: 5 }),
    poll: true,
  });
