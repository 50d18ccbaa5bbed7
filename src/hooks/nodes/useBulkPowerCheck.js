import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useBulkPowerChecks } from '@/src/stores/bulkPowerChecks';

/** The result of this task, if it is a Start all or Stop all sent from here. */
export function useBulkPowerCheck({ upid }) {
  const connectionId = useConnectionId();
  return useBulkPowerChecks((all) => all[connectionId]?.[upid]);
}
