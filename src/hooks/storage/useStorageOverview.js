import { lvmQuery } from '@/src/actions/storage/storageQueries';
import { useStorageHealth } from '@/src/hooks/health/useStorageHealth';
import { SLOW_POLL } from '@/src/hooks/server/pollRates';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { useDiskReports, useDisks } from './useDisks';
import { useNodeStorages } from './useNodeStorages';
import { usePoolReports, usePools } from './usePools';

/** The Storage tab's `queries`, each of which loads or fails alone, and what they add up to. */
export function useStorageOverview(node) {
  const queries = {
    storages: useNodeStorages(node),
    disks: useDisks(node),
    zfs: usePools(node),
    lvm: useServerQuery({
      ...lvmQuery(node),
      ...SLOW_POLL,
    }),
  };
  const disks = useDiskReports(node, queries.disks.data ?? []);
  const pools = usePoolReports(node, queries.zfs.data?.pools ?? []);
  const report = useStorageHealth(node, { queries, disks, pools });
  return { queries, disks, pools, report };
}
