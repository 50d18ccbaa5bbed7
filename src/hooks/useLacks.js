import { loginOf } from '@/src/domain/connection';
import { fetchHeldPrivileges } from '@/src/proxmox/privileges';
import { useConnection } from './useConnection';
import { useServerQuery } from './useServerQuery';

/**
 * Gives `lacks(privilege)`, true only when this login is known to hold it nowhere.
 * Every finer case is left to the server, so that nobody is kept from what they may do.
 */
export function useLacks() {
  const { data: held } = useServerQuery({
    key: ['privileges'],
    read: fetchHeldPrivileges,
    enabled: loginOf(useConnection()) !== 'root@pam',
    staleTime: 5 * 60_000,
  });
  return (privilege) => Boolean(held) && !held.includes(privilege);
}
