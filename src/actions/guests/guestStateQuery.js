import { fetchGuestState } from '@/src/proxmox/guests';
import { guestStateKey } from '@/src/proxmox/queryKeys';
import { noteGuestState } from '@/src/stores/freshGuestStates';

const POLL_MS = 2000;

/** Asks a guest's own node what the cluster's list says late. Data is null once it is gone. */
export const guestStateQuery = (guest) => ({
  key: guestStateKey(guest),
  read: (client) => fetchGuestState(client, guest),
  onData: (connectionId, state) => state && noteGuestState(connectionId, guest.vmid, state),
  refetchInterval: POLL_MS,
  staleTime: 0,
});
