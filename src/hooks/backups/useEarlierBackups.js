import { useState } from 'react';
import { isBackupOf, newestFirst } from '@/src/domain/backups';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { fullKey, queryClient } from '@/src/proxmox/queryClient';
import { allBackupsKey } from '@/src/proxmox/queryKeys';

/** A guest's backups among those that the screen before had listed, newest first. Sends nothing. */
export function useEarlierBackups(guest) {
  const queryKey = fullKey(useConnectionId(), allBackupsKey());
  const [listed] = useState(() =>
    queryClient.getQueriesData({ queryKey }).flatMap(([, files]) => files ?? []),
  );
  return newestFirst(listed.filter((file) => isBackupOf(guest, file)));
}
