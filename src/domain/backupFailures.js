const STARTED = /^INFO: Starting Backup of VM /;
const FAILED = /^ERROR: Backup of VM (\d+) failed - (.+)/;
const NO_ROOM = /No space left on device|Disk quota exceeded/;

/**
 * The guests that a backup's log reports as failed, as `{ vmid, reason }`.
 * When the storage fills, the server's reason is a broken pipe: only the compressor tells the cause.
 */
export function backupFailures(lines) {
  const failures = [];
  let cause;
  for (const line of lines) {
    if (STARTED.test(line)) cause = undefined;
    cause ??= NO_ROOM.exec(line)?.[0];
    const [, vmid, reason] = FAILED.exec(line) ?? [];
    if (!vmid) continue;
    failures.push({ vmid: Number(vmid), reason: cause ?? reason });
    cause = undefined;
  }
  return failures;
}
