import { useMutation } from '@tanstack/react-query';
import { clientFor } from '@/src/actions/server/clientFor';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { invalidate } from '@/src/proxmox/queryClient';
import { taskDetailKey } from '@/src/proxmox/queryKeys';
import { stopTask } from '@/src/proxmox/tasks';

export function useStopTask(upid) {
  const connectionId = useConnectionId();
  return useMutation({
    mutationFn: () => stopTask(clientFor(connectionId), upid),
    onSuccess: () => invalidate(connectionId, taskDetailKey(upid)),
  });
}
