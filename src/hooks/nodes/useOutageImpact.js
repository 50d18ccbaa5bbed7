import { useShallow } from 'zustand/react/shallow';
import { outageImpact } from '@/src/domain/nodeOutage';
import { useResources } from '@/src/hooks/cluster/useResources';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { useCephHealth } from '@/src/hooks/health/useCephHealth';
import { useRunningShells, useShellsOf } from '@/src/hooks/terminal/useShellsOf';
import { useNodeOutages } from '@/src/stores/nodeOutages';
import { isLive } from '@/src/stores/shells';

/** This app's shells on a node: the resumable ones, with or without a tab, and the plain tabs. */
function useShellsOn(connectionId, name) {
  const resumable = useRunningShells(connectionId).filter(({ node }) => node === name);
  const plain = useShellsOf(connectionId).tabs.filter(
    (tab) =>
      isLive(tab) && tab.target.node === name && !resumable.some(({ id }) => id === tab.resumeId),
  );
  return [...resumable, ...plain];
}

/** outageImpact for a snapshot from useNodeSnapshot, with what only this app knows. */
export function useOutageImpact(name, snapshot) {
  const connectionId = useConnectionId();
  const outages = useNodeOutages(
    useShallow((state) => state.outages.filter((each) => each.connectionId === connectionId)),
  );
  const shells = useShellsOn(connectionId, name);
  const ceph = useCephHealth(useResources().data);
  if (!snapshot) return null;
  return {
    ...outageImpact(
      name,
      snapshot,
      outages.map(({ node }) => node),
    ),
    sent: outages.find(({ node }) => node === name),
    tasks: snapshot.tasks,
    guestNames: Object.fromEntries(
      snapshot.resources.guests.map((guest) => [guest.vmid, guest.name]),
    ),
    shells,
    ceph,
  };
}
