import { fetchGuestState } from '@/src/proxmox/guests';
import { guestStateKey } from '@/src/proxmox/queryKeys';
import { noteGuestState } from '@/src/stores/freshGuestStates';

export const STATE_POLL_MS = 2000;

/** A guest's state from its own node, which is ahead of the cluster's list. Null once it is gone. */
export const guestStateQuery = (guest) => ({
  key: guestStateKey(guest),
  read: (client) => fetchGuestState(client, guest),
  onData: (connectionId, state) => state && noteGuestState(connectionId, guest.vmid, state),
  refetchInterval: STATE_POLL_MS,
  staleTime: 0,
});
