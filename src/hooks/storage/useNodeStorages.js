import { SLOW_POLL } from '@/src/hooks/server/pollRates';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';
import { fetchNodeStorages } from '@/src/proxmox/nodeStorages';
import { nodeStoragesKey } from '@/src/proxmox/queryKeys';

/** `[{ name, type, content, shared, active, size, used, free }]`. An inactive one has no figures. */
export const useNodeStorages = (node) =>
  useServerQuery({
    key: nodeStoragesKey(node),
    read: (client) => fetchNodeStorages(client, node),
    ...SLOW_POLL,
  });
