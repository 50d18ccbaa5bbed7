import { fetchGuestState } from '@/src/proxmox/guests';
import { publishGuestState } from '@/src/stores/freshGuestStates';
import { useServerQuery } from './useServerQuery';

const POLL_MS = 2000;

/** Asks a guest's own node whether it has stopped or started, which the cluster's list says late. */
export function useGuestStatusWatch(guest, enabled) {
  useServerQuery({
    key: ['guest', guest.vmid, 'status', guest.node],
    poll: POLL_MS,
    staleTime: 0,
    enabled,
    async read(client, { queryKey: [connectionId] }) {
      const state = await fetchGuestState(client, guest);
      if (state && state.status !== guest.status)
        publishGuestState(connectionId, guest.vmid, state);
      return state;
    },
  });
}
