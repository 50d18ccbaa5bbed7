import { SLOW_POLL_MS } from '@/src/hooks/server/pollRates';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchNodeStatus } from '@/src/proxmox/nodeStatus';
import { nodeStatusKey } from '@/src/proxmox/queryKeys';

// A request for a dead node would only wait for its timeout.
const statusOf = ({ name, status }, wanted = true) => ({
  key: nodeStatusKey(name),
  read: (client) => fetchNodeStatus(client, name),
  enabled: wanted && status !== 'offline',
});

export const useNodeStatus = (node) => useServerQuery({ ...statusOf(node), poll: true });

const hasSensor = ({ state }) => Number.isFinite(state.data?.cpuTempC);

/** °C or null. A node is asked when it comes into view, and again only if it gave a reading. */
export function useCpuTemperature(node, inView) {
  const { data, isError } = useServerQuery({
    ...statusOf(node, inView && node.cpu !== null),
    select: ({ cpuTempC }) => cpuTempC,
    refetchInterval: (query) => hasSensor(query) && SLOW_POLL_MS,
    staleTime: (query) => (hasSensor(query) ? SLOW_POLL_MS : Infinity),
  });
  return isError ? null : (data ?? null);
}
