import { namesToRemember } from '@/src/domain/guestNames';
import { isConnectionLost, isSilence } from '@/src/proxmox/errors';
import { fullKey, invalidate, queryClient } from '@/src/proxmox/queryClient';
import { resourcesKey } from '@/src/proxmox/queryKeys';
import { fetchResources } from '@/src/proxmox/resources';
import { setConnectionStatus } from '@/src/stores/connectionStatuses';
import { dropOldGuestStates } from '@/src/stores/freshGuestStates';
import { useRememberedNames } from '@/src/stores/guestNames';
import { noteGuestCounters } from '@/src/stores/guestRates';
import { advanceOutages, noteClusterSilent } from '@/src/stores/nodeOutages';
import { rereadMembers } from './clusterQueries';

const membersOf = ({ nodes }) => nodes.map(({ name, status }) => `${name} ${status}`).join();

// If the phone cannot save them now, the next reply tries again.
const rememberNames = (connectionId, resources) =>
  useRememberedNames
    .change(connectionId, ({ entries }) => ({ entries: namesToRemember(resources, entries) }))
    .catch(() => {});

export const retryFailedQueries = (connectionId) =>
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
    rememberNames(connectionId, resources);
    advanceOutages(connectionId, resources.nodes);
    // Slower polls must not go on saying what this reply has outdated.
    if (before?.error) retryFailedQueries(connectionId);
    if (before?.data && membersOf(before.data) !== membersOf(resources))
      rereadMembers(connectionId);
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
