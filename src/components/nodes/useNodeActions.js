import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { runNodeAction } from '@/src/actions/nodes/runNodeAction';
import { showToast } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';
import { joinFacts } from '@/src/domain/format';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { isShown } from '@/src/proxmox/queryClient';
import { taskDetailKey } from '@/src/proxmox/queryKeys';
import { t } from '@/src/strings';
import { describeOutcome } from './describeOutcome';

/** Sends a node's actions, one at a time, and leads on to the task or the paywall. */
export function useNodeActions({ name, status }) {
  const connectionId = useConnectionId();
  const navigation = useNavigation();
  const reachable = !useActionBlock();
  const mutationKey = [connectionId, 'nodeAction', name];
  const busy = useIsMutating({ mutationKey }) > 0;

  const { mutate, error, variables, reset } = useMutation({
    mutationKey,
    mutationFn: (order) => runNodeAction(connectionId, { ...order, node: name }),
    onSuccess({ locked, task, checked }, { action }) {
      checked?.then((unchanged) => {
        const count = unchanged?.length;
        if (count > 0 && !isShown(connectionId, taskDetailKey(task.upid)))
          showToast(joinFacts(name, t(`nodeActions.${action}.unchanged`, { count })), 'danger');
      });
      if (!navigation.isFocused()) {
        if (!locked) showToast(joinFacts(name, describeOutcome(action)));
      } else if (locked) navigation.navigate('Paywall');
      else if (task) navigation.navigate('Task', { upid: task.upid });
    },
    onError(failure, { action }) {
      if (navigation.isFocused()) return;
      const outcome = describeOutcome(action, failure);
      showToast(joinFacts(name, outcome, describeError(failure).title), 'danger');
    },
  });

  return {
    run: mutate,
    busy,
    possible: reachable && status !== 'offline',
    failure: error && { error, order: variables, onDismiss: reset },
  };
}
