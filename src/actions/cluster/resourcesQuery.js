import { isConnectionLost, isSilence } from '@/src/proxmox/errors';
import { fullKey, invalidate, queryClient } from '@/src/proxmox/queryClient';
import { clusterStatusKey, resourcesKey } from '@/src/proxmox/queryKeys';
import { fetchResources } from '@/src/proxmox/resources';
import { setConnectionStatus } from '@/src/stores/connectionStatuses';
import { dropOldGuestStates } from '@/src/stores/freshGuestStates';
import { noteGuestCounters } from '@/src/stores/guestRates';
import { advanceOutages, noteClusterSilent } from '@/src/stores/nodeOutages';

const offlineNodes = ({ nodes }) =>
  nodes
    .filter(({ status }) => status === 'offline')
    .map(({ name }) => name)
    .join();

const retryFailedQueries = (connectionId) =>
  queryClient.invalidateQueries(
    { queryKey: fullKey(connectionId), predicate: ({ state }) => state.error !== null },
    { cancelRefetch: false },
  );

/** The cluster's list, and all that follows from a reply to it. */
export const resourcesQuery = {
  key: resourcesKey(),
  read: (client) => fetchResources(client),

  onData(connectionId, resources, before) {
    dropOldGuestStates(connectionId);
    noteGuestCounters(connectionId, resources.guests);
    advanceOutages(connectionId, resources.nodes);
    // Slower polls must not go on saying what this reply has outdated.
    if (before?.error) retryFailedQueries(connectionId);
    if (before?.data && offlineNodes(before.data) !== offlineNodes(resources))
      invalidate(connectionId, clusterStatusKey());
  },

  onError(connectionId, error) {
    if (isConnectionLost(error)) setConnectionStatus(connectionId, error.kind);
    if (isSilence(error)) noteClusterSilent(connectionId);
  },
};

/** A request for a guest that has moved or gone fails in this way, and the list says which. */
export function rereadIfGuestMissing(connectionId, error) {
  if (error.kind === 'server') invalidate(connectionId, resourcesKey(), { cancelRefetch: false });
}
