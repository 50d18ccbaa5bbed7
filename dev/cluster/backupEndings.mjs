const TAR_COMMAND = [
  'set -o pipefail && tar cpf - --totals --one-file-system -p --sparse --numeric-owner --acls',
  "--xattrs '--xattrs-include=user.*' '--warning=no-file-ignored' '--directory=/mnt/vzsnap0'",
  "--no-anchored '--exclude=lost+found' --anchored '--exclude=./tmp/?*' '--exclude=./var/tmp/?*'",
  "./ | zstd '--threads=1' >/mnt/pve/backup-nfs/dump/vzdump-lxc.tar.dat",
].join(' ');

/** The last lines of a container's failed backup. The `reason` follows the whole command line. */
export const tarFailure = (vmid, reason) => [
  `ERROR: Backup of VM ${vmid} failed - command '${TAR_COMMAND}' failed: ${reason}`,
  'INFO: Backup job finished with errors',
];

/** How a backup ends when a user stops it. A container's looks like any other failure. */
export const stoppedBackup = ({ vmid, type }) =>
  type === 'lxc'
    ? { lines: tarFailure(vmid, 'interrupted by signal'), status: 'job errors' }
    : {
        lines: [
          'INFO: aborting backup job',
          `ERROR: Backup of VM ${vmid} failed - interrupted by signal`,
          'ERROR: Backup job failed - interrupted by signal',
        ],
        status: 'interrupted by signal',
      };
