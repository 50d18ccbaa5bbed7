import { fetchClusterStatus } from '@/src/proxmox/clusterStatus';
import { SLOW_POLL } from './pollRates';
import { useServerQuery } from './useServerQuery';

/** The query for `{ name, standalone, quorate, localNode }`. It needs Sys.Audit on `/`. */
export const useClusterStatus = () =>
  useServerQuery({ key: ['clusterStatus'], read: fetchClusterStatus, ...SLOW_POLL });
