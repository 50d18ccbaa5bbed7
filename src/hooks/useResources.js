import { fetchResources } from '@/src/proxmox/resources';
import { withFreshGuestStates } from '@/src/stores/freshGuestStates';
import { useServerQuery } from './useServerQuery';

const read = async (client, { queryKey: [connectionId] }) =>
  withFreshGuestStates(connectionId, await fetchResources(client));

/** The cluster's `{ nodes, guests, templates, storages }`: one poll, shared by every screen. */
export const useResources = (select) =>
  useServerQuery({ key: ['resources'], read, poll: true, select });
