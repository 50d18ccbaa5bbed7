import { loginOf } from '@/src/domain/connection';
import { fetchSeesAllBackups } from '@/src/proxmox/backupPrivileges';
import { untilAnswered } from './pollRates';
import { useConnection } from './useConnection';
import { useServerQuery } from './useServerQuery';

/** Data is true, false, or null if unknown. Seeing a backup takes the same privileges as making one. */
export function useSeesAllBackups(storages, vmid) {
  const user = loginOf(useConnection());
  return useServerQuery({
    key: ['backupPrivileges', storages, vmid],
    read: (client) => fetchSeesAllBackups(client, { user, storages, vmid }),
    enabled: storages.length > 0,
    refetchInterval: untilAnswered,
  });
}
