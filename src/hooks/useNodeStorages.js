import { fetchNodeStorages } from '@/src/proxmox/nodeStorages';
import { SLOW_POLL } from './pollRates';
import { useServerQuery } from './useServerQuery';

/** `[{ name, type, content, shared, active, size, used, free }]`. An inactive one has no figures. */
export const useNodeStorages = (node) =>
  useServerQuery({
    key: ['nodeStorages', node],
    read: (client) => fetchNodeStorages(client, node),
    ...SLOW_POLL,
  });
