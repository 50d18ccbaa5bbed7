import { useMutation } from '@tanstack/react-query';
import { runBackup } from '@/src/actions/backups/runBackup';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { queryClient } from '@/src/proxmox/queryClient';

/** `onSettled(task, error)` is called even if the screen has been left. No task: the guest moved. */
export function useStartBackup(vmid, onSettled) {
  const connectionId = useConnectionId();
  const mutationKey = [connectionId, 'backUp', vmid];
  const { mutate, isPending, error, data } = useMutation({
    mutationKey,
    mutationFn: (plan) => runBackup(connectionId, plan),
    onSettled,
  });

  function start(plan) {
    if (queryClient.isMutating({ mutationKey }) === 0) mutate(plan);
  }
  return { start, isPending, error, moved: data === null };
}
