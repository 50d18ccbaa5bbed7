import { learnNodes } from '@/src/actions/failover/addresses';
import { fetchClusterStatus, fetchNodeFingerprints } from '@/src/proxmox/clusterStatus';
import { invalidate } from '@/src/proxmox/queryClient';
import { clusterStatusKey, nodeFingerprintsKey } from '@/src/proxmox/queryKeys';

export const clusterStatusQuery = {
  key: clusterStatusKey(),
  read: fetchClusterStatus,
  onData: (connectionId, { nodes }) => learnNodes(connectionId, nodes),
};

export const nodeFingerprintsQuery = {
  key: nodeFingerprintsKey(),
  read: fetchNodeFingerprints,
  onData: learnNodes,
};

/** Call when a node goes offline or returns, or the app connects through another one. */
export function rereadMembers(connectionId) {
  invalidate(connectionId, clusterStatusKey());
  invalidate(connectionId, nodeFingerprintsKey());
}
