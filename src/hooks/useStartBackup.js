import { useMutation } from '@tanstack/react-query';
import { startBackup } from '@/src/proxmox/vzdump';
import { queryClient } from '@/src/stores/queryClient';
import { noteTask } from '@/src/stores/runningTasks';
import { clientFor } from '@/src/stores/sessions';
import { useConnectionId } from './useConnection';

/** `onSettled(task, error)` is called even if the screen has been left. No task: the guest moved. */
export function useStartBackup(vmid, onSettled) {
  const connectionId = useConnectionId();
  const mutationKey = [connectionId, 'backUp', vmid];
  const { mutate, isPending, error, data } = useMutation({
    mutationKey,
    mutationFn: (plan) => startBackup(clientFor(connectionId), plan),
    onSettled(task, failure) {
      if (task) noteTask(connectionId, { ...task, outcome: 'running' });
      queryClient.invalidateQueries({ queryKey: [connectionId, 'resources'] });
      queryClient.invalidateQueries({ queryKey: [connectionId, 'guest', vmid] });
      onSettled(task, failure);
    },
  });

  function start(plan) {
    if (queryClient.isMutating({ mutationKey }) === 0) mutate(plan);
  }
  return { start, isPending, error, moved: data === null };
}
