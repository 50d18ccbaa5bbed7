import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { fullKey, queryClient } from '@/src/proxmox/queryClient';

/** Reads again all that the visible screen shows, without stacking on requests under way. */
export function useRefresh() {
  const connectionId = useConnectionId();
  return useCallback(async () => {
    if (!onlineManager.isOnline()) return;
    await queryClient.refetchQueries(
      { queryKey: fullKey(connectionId), type: 'active' },
      { cancelRefetch: false },
    );
  }, [connectionId]);
}
