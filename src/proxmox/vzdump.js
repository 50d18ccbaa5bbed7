import { apiPath } from './apiPath';
import { sendOnce } from './sendOnce';
import { versionAtLeast } from './version';

/** Best first. A Backup Server compresses in its own way, so it offers no choice. */
export function offeredCompressions({ serverVersion }, storage) {
  if (storage.type === 'pbs') return [];
  return [...(versionAtLeast(serverVersion, '6.2') ? ['zstd'] : []), 'lzo', 'gzip', 'none'];
}

/** Resolves with the task, or with null if the guest has left its node: that answers a bare "OK". */
export function startBackup(client, { guest: { node, vmid }, storage, mode, compression }) {
  return sendOnce(client, {
    path: apiPath`/nodes/${node}/vzdump`,
    params: {
      vmid,
      storage: storage.name,
      mode,
      compress: compression === 'none' ? 0 : compression,
      // The server's default deletes older backups.
      remove: false,
    },
    // Until late in 5.3, a backup's task names no guest.
    expected: { node, vmid: client.since('5.4') ? vmid : undefined, types: ['vzdump'] },
  });
}
