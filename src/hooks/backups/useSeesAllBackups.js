import { loginOf } from '@/src/domain/connection';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { untilAnswered } from '@/src/hooks/server/pollRates';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchSeesAllBackups } from '@/src/proxmox/backupPrivileges';
import { backupPrivilegesKey } from '@/src/proxmox/queryKeys';

/** Data is true, false, or null if unknown. Seeing a backup takes the same privileges as making one. */
export function useSeesAllBackups(storages, vmid) {
  const user = loginOf(useConnection());
  return useServerQuery({
    key: backupPrivilegesKey(storages, vmid),
    read: (client) => fetchSeesAllBackups(client, { user, storages, vmid }),
    enabled: storages.length > 0,
    refetchInterval: untilAnswered,
  });
}
