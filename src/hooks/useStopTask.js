import { useMutation } from '@tanstack/react-query';
import { stopTask } from '@/src/proxmox/tasks';
import { queryClient } from '@/src/stores/queryClient';
import { clientFor } from '@/src/stores/sessions';
import { useConnectionId } from './useConnection';

export function useStopTask(upid) {
  const connectionId = useConnectionId();
  return useMutation({
    mutationFn: () => stopTask(clientFor(connectionId), upid),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: [connectionId, 'task', upid], exact: true }),
  });
}
