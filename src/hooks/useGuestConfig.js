import { fetchGuestConfig } from '@/src/proxmox/guestConfig';
import { queryClient } from '@/src/stores/queryClient';
import { useServerQuery } from './useServerQuery';

export const useGuestConfig = (guest, options) =>
  useServerQuery({
    key: ['guest', guest.vmid, 'config', guest.node],
    poll: true,
    async read(client, { queryKey: [connectionId] }) {
      try {
        return await fetchGuestConfig(client, guest);
      } catch (error) {
        // A guest that has moved or gone fails in this way. The list says so before an error shows.
        if (error.kind === 'server') {
          const queryKey = [connectionId, 'resources'];
          await queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
        }
        throw error;
      }
    },
    ...options,
  });
