import { fetchResources } from '@/src/proxmox/resources';
import { useServerQuery } from './useServerQuery';

/** The cluster's `{ nodes, guests, templates, storages }`: one poll, shared by every screen. */
export const useResources = (select) =>
  useServerQuery({ key: ['resources'], read: fetchResources, poll: true, select });
