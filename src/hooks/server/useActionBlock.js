import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { isConnectionLost } from '@/src/proxmox/errors';
import { useConnectionStatuses } from '@/src/stores/connectionStatuses';
import { useOnline } from './useOnline';

/** Why no action can be sent to the cluster now: 'offline' or 'unreachable'. Null when one can. */
export function useActionBlock() {
  const connectionId = useConnectionId();
  const online = useOnline();
  const lost = useConnectionStatuses((all) => isConnectionLost({ kind: all[connectionId] }));
  if (!online) return 'offline';
  return lost ? 'unreachable' : null;
}
