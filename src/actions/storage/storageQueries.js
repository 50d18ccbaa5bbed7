import { fetchDisks } from '@/src/proxmox/disks';
import { fetchLvm } from '@/src/proxmox/lvm';
import { disksKey, lvmKey, poolsKey, poolStatusKey, smartKey } from '@/src/proxmox/queryKeys';
import { fetchSmart } from '@/src/proxmox/smart';
import { fetchPools, fetchPoolStatus } from '@/src/proxmox/zfs';

// The Storage tab and the health checks share these, so neither contradicts the other.

export const disksQuery = (node) => ({
  key: disksKey(node),
  read: (client) => fetchDisks(client, node),
});

export const smartQuery = (node, devpath) => ({
  key: smartKey(node, devpath),
  read: (client) => fetchSmart(client, node, devpath),
});

export const lvmQuery = (node) => ({ key: lvmKey(node), read: (client) => fetchLvm(client, node) });

export const poolsQuery = (node) => ({
  key: poolsKey(node),
  read: (client) => fetchPools(client, node),
});

export const poolStatusQuery = (node, name) => ({
  key: poolStatusKey(node, name),
  read: (client) => fetchPoolStatus(client, node, name),
});
