import { useMemo } from 'react';
import { distinctStorages } from '@/src/domain/clusterTotals';
import { untilAnswered } from '@/src/hooks/server/pollRates';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { unmarkedSharedStoragesKey } from '@/src/proxmox/queryKeys';
import { fetchUnmarkedSharedStorages } from '@/src/proxmox/resources';

/** The resources plus `distinctStorages`, which lists a shared storage once. */
export function useDistinctStorages(resources) {
  const node = resources.nodes.find(({ status }) => status === 'online')?.name;
  const { data: alsoShared } = useServerQuery({
    key: unmarkedSharedStoragesKey(),
    read: (client) => fetchUnmarkedSharedStorages(client, node),
    enabled: Boolean(node),
    staleTime: Infinity,
    // Until this is answered, a shared storage counts once for each node.
    refetchInterval: untilAnswered,
  });
  return useMemo(
    () => ({ ...resources, distinctStorages: distinctStorages(resources.storages, alsoShared) }),
    [resources, alsoShared],
  );
}
