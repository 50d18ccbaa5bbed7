import { namesToRemember } from '@/src/domain/guestNames';
import { isConnectionLost, isSilence } from '@/src/proxmox/errors';
import { cachedData, fullKey, invalidate, queryClient } from '@/src/proxmox/queryClient';
import { resourcesKey, resourcesPartKey } from '@/src/proxmox/queryKeys';
import { fetchResources } from '@/src/proxmox/resources';
import { fetchResourcesPart } from '@/src/proxmox/resourcesPart';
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

function onReading(connectionId, { nodes, guests }, before) {
  dropOldGuestStates(connectionId);
  noteGuestCounters(connectionId, guests);
  advanceOutages(connectionId, nodes);
  // The server answers again, so slower polls must not keep showing their errors.
  if (before?.error) retryFailedQueries(connectionId);
}

function onError(connectionId, error) {
  if (isConnectionLost(error)) setConnectionStatus(connectionId, error.kind);
  if (isSilence(error)) noteClusterSilent(connectionId);
}

/** The query for the cluster's list, with the updates that each reply triggers. */
export const resourcesQuery = {
  key: resourcesKey(),
  read: (client) => fetchResources(client),
  onError,
  onData(connectionId, resources, before) {
    onReading(connectionId, resources, before);
    rememberNames(connectionId, resources);
    if (before?.data && membersOf(before.data) !== membersOf(resources))
      rereadMembers(connectionId);
  },
};

const outlineOf = (part) => `${membersOf(part)} ${part.guests.map(({ vmid }) => vmid)}`;

/** A part of that list. The whole is read again when a node or a guest has come or gone. */
export const resourcesPartQuery = (part) => ({
  key: resourcesPartKey(part),
  read: (client) => fetchResourcesPart(client, part),
  onError,
  onData(connectionId, reply, before) {
    onReading(connectionId, reply, before);
    const listed = cachedData(connectionId, resourcesKey());
    const changed = before?.data
      ? outlineOf(before.data) !== outlineOf(reply)
      : part.vmid && reply.guests.length === 0;
    if (changed || (listed && membersOf(listed) !== membersOf(reply))) {
      queryClient.invalidateQueries(
        { queryKey: fullKey(connectionId, resourcesKey()), exact: true },
        { cancelRefetch: false },
      );
    }
  },
});

/** A request for a guest that has moved or gone fails in this way, and the list says which. */
export function rereadIfGuestMissing(connectionId, error) {
  if (error.kind === 'server') invalidate(connectionId, resourcesKey(), { cancelRefetch: false });
}
