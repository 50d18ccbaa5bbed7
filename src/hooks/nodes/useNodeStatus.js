import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchNodeStatus } from '@/src/proxmox/nodeStatus';
import { nodeStatusKey } from '@/src/proxmox/queryKeys';

const statusOf = ({ name }) => ({
  key: nodeStatusKey(name),
  read: (client) => fetchNodeStatus(client, name),
});

// A request for a dead node would only wait for its timeout.
export const useNodeStatus = (node) =>
  useServerQuery({ ...statusOf(node), enabled: node.status !== 'offline', poll: true });

/** What another query last read, unless its newest try failed. It sends nothing itself. */
export function useCachedNodeStatus(node) {
  const { data, isError } = useServerQuery({ ...statusOf(node), enabled: false });
  return isError ? undefined : data;
}
