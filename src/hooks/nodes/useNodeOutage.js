import { useShallow } from 'zustand/react/shallow';
import { outageImpact } from '@/src/domain/nodeOutage';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { selectOutage, useNodeOutages } from '@/src/stores/nodeOutages';

export const useNodeOutage = (name) => useNodeOutages(selectOutage(useConnectionId(), name));

/** The outage of a node that the app is, or may be, connected through, once the link has failed. */
export function useEntryNodeOutage() {
  const connectionId = useConnectionId();
  return useNodeOutages(({ outages }) =>
    outages.find((each) => each.connectionId === connectionId && each.phase === 'silent'),
  );
}

/** outageImpact, counting as gone the nodes that were told to go down and still look online. */
export function useOutageImpact(name, resources, cluster) {
  const connectionId = useConnectionId();
  const leaving = useNodeOutages(
    useShallow(({ outages }) =>
      outages.filter((each) => each.connectionId === connectionId).map(({ node }) => node),
    ),
  );
  return outageImpact(name, resources, cluster, leaving);
}
