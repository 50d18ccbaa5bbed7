import { fetchResources } from '@/src/proxmox/resources';
import { withFreshGuestStates } from '@/src/stores/freshGuestStates';
import { queryClient } from '@/src/stores/queryClient';
import { useServerQuery } from './useServerQuery';

const offlineNodes = ({ nodes }) =>
  nodes
    .filter(({ status }) => status === 'offline')
    .map(({ name }) => name)
    .join();

/** Slower polls must not go on saying what this reply has outdated. */
function rereadOutdated(connectionId, resources) {
  const before = queryClient.getQueryState([connectionId, 'resources']);
  if (before?.errorUpdatedAt > before?.dataUpdatedAt) {
    const predicate = ({ queryKey, state }) => queryKey[1] !== 'resources' && state.error !== null;
    queryClient.invalidateQueries(
      { queryKey: [connectionId], predicate },
      { cancelRefetch: false },
    );
  }
  if (before?.data && offlineNodes(before.data) !== offlineNodes(resources))
    queryClient.invalidateQueries({ queryKey: [connectionId, 'clusterStatus'] });
}

async function read(client, { queryKey: [connectionId] }) {
  const resources = await fetchResources(client);
  rereadOutdated(connectionId, resources);
  return withFreshGuestStates(connectionId, resources);
}

/** The cluster's `{ nodes, guests, templates, storages }`: one poll, shared by every screen. */
export const useResources = (select) =>
  useServerQuery({ key: ['resources'], read, poll: true, select });
