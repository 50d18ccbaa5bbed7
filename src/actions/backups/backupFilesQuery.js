import { fetchBackupFiles } from '@/src/proxmox/backupFiles';
import { backupsKey } from '@/src/proxmox/queryKeys';

/** The backups on a node's storage, or only those of a `vmid`. Never polled: listing wakes disks. */
export const backupFilesQuery = ({ node, storage, vmid }) => ({
  key: backupsKey({ node, storage, vmid }),
  read: (client) => fetchBackupFiles(client, { node, storage, vmid }),
  staleTime: 5 * 60_000,
});
