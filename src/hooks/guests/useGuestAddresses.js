import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { isPermanent } from '@/src/proxmox/errors';
import { fetchGuestAddresses } from '@/src/proxmox/guestAddresses';
import { guestAddressesKey } from '@/src/proxmox/queryKeys';

// Each read runs a command in the guest.
const POLL_MS = 60_000;

export const useGuestAddresses = (guest, enabled) =>
  useServerQuery({
    key: guestAddressesKey(guest),
    read: (client) => fetchGuestAddresses(client, guest),
    staleTime: POLL_MS,
    refetchInterval: ({ state }) => !isPermanent(state.error) && POLL_MS,
    enabled,
  });
