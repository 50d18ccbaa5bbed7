import { onlineManager } from '@tanstack/react-query';
import { useCallback } from 'react';
import { queryClient } from '@/src/stores/queryClient';
import { useConnectionId } from './useConnection';

/** Reads again all that the visible screen shows, without stacking on requests under way. */
export function useRefresh() {
  const connectionId = useConnectionId();
  return useCallback(async () => {
    if (!onlineManager.isOnline()) return;
    await queryClient.refetchQueries(
      { queryKey: [connectionId], type: 'active' },
      { cancelRefetch: false },
    );
  }, [connectionId]);
}
