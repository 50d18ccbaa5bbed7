import { useCallback, useMemo } from 'react';
import { missedGuests } from '@/src/domain/backupFailures';
import { guestsAndTemplates } from '@/src/domain/backups';
import { isBackupJob } from '@/src/domain/failedTasks';
import { useResources } from '@/src/hooks/cluster/useResources';
import { readBackupRequest } from '@/src/proxmox/taskResults';

const guestsOn = (name, resources) =>
  guestsAndTemplates(resources)
    .filter(({ node }) => node === name)
    .map(({ vmid, node, pool }) => ({ vmid, node, pool }));

/** The guests that a failed job did not back up. Empty for other tasks, and until `log` is whole. */
export function useMissedGuests(task, log) {
  const { node } = task;
  const { data: guests } = useResources(useCallback((all) => guestsOn(node, all), [node]));
  const applies = isBackupJob(task) && log?.missing === 0;
  return useMemo(() => {
    if (!applies) return [];
    const lines = log.lines();
    return missedGuests(lines, readBackupRequest(lines).selection, guests ?? []);
  }, [applies, log, guests]);
}
