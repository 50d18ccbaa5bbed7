import { rereadIfGuestMissing } from '@/src/actions/cluster/resourcesQuery';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchGuestConfig } from '@/src/proxmox/guestConfig';
import { guestConfigKey } from '@/src/proxmox/queryKeys';
import { useGuest } from './useGuest';

export function useGuestConfig(guest, options) {
  const listed = useGuest(guest.vmid);
  const query = useServerQuery({
    key: guestConfigKey(guest),
    read: (client) => fetchGuestConfig(client, guest),
    onError: rereadIfGuestMissing,
    poll: true,
    ...options,
  });
  // The guest may only have moved or gone. The list says so before an error shows.
  const mayHaveMoved =
    query.error?.kind === 'server' && query.errorUpdateCount === 1 && listed.isFetching;
  return mayHaveMoved ? { ...query, error: null, isError: false } : query;
}
