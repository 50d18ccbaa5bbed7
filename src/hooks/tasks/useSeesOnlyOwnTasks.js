import { loginOf } from '@/src/domain/connection';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { seesAllTasksKey } from '@/src/proxmox/queryKeys';
import { fetchSeesAllTasks } from '@/src/proxmox/taskHistory';

export const useSeesOnlyOwnTasks = (node) =>
  useServerQuery({
    key: seesAllTasksKey(node),
    read: (client) => fetchSeesAllTasks(client, node),
    enabled: loginOf(useConnection()) !== 'root@pam',
    staleTime: 5 * 60_000,
  }).data === false;
