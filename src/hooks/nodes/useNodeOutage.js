import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { selectOutage, useNodeOutages } from '@/src/stores/nodeOutages';

export const useNodeOutage = (name) => useNodeOutages(selectOutage(useConnectionId(), name));

/** The outage of a node that the app is, or may be, connected through, once it stops answering. */
export function useEntryNodeOutage() {
  const connectionId = useConnectionId();
  return useNodeOutages(({ outages }) =>
    outages.find((each) => each.connectionId === connectionId && each.phase === 'silent'),
  );
}
