import { loginOf } from '@/src/domain/connection';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { fetchHeldPrivileges } from '@/src/proxmox/privileges';
import { privilegesKey } from '@/src/proxmox/queryKeys';
import { useServerQuery } from './useServerQuery';

/**
 * Gives `lacks(privilege)`, true only when this login is known to hold it nowhere.
 * Every finer case is left to the server, so that nobody is kept from what they may do.
 */
export function useLacksPrivilege() {
  const { data: held } = useServerQuery({
    key: privilegesKey(),
    read: fetchHeldPrivileges,
    enabled: loginOf(useConnection()) !== 'root@pam',
    staleTime: 5 * 60_000,
  });
  return (privilege) => Boolean(held) && !held.includes(privilege);
}
