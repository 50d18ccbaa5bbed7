import { SLOW_POLL } from '@/src/hooks/server/pollRates';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchClusterStatus } from '@/src/proxmox/clusterStatus';
import { clusterStatusKey } from '@/src/proxmox/queryKeys';

/** The query for `{ name, standalone, quorate, localNode }`. It needs Sys.Audit on `/`. */
export const useClusterStatus = () =>
  useServerQuery({ key: clusterStatusKey(), read: fetchClusterStatus, ...SLOW_POLL });
