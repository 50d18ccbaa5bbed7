import { useMemo } from 'react';
import { distinctStorages } from '@/src/domain/clusterTotals';
import { fetchUnmarkedSharedStorages } from '@/src/proxmox/resources';
import { useServerQuery } from './useServerQuery';

/** The resources, with each shared storage listed once. */
export function useDistinctStorages(resources) {
  const { data: alsoShared } = useServerQuery({
    key: ['unmarkedSharedStorages'],
    read: fetchUnmarkedSharedStorages,
    staleTime: Infinity,
  });
  return useMemo(
    () => ({ ...resources, storages: distinctStorages(resources.storages, alsoShared) }),
    [resources, alsoShared],
  );
}
