import { useShallow } from 'zustand/react/shallow';
import { useResumableShells } from '@/src/stores/resumableShells';
import { useShells } from '@/src/stores/shells';

const ofConnection = (list, connectionId) =>
  list.filter((each) => each.connectionId === connectionId);

/** A connection's resumable shells, with or without a tab. */
export const useShellsLeftRunning = (connectionId) =>
  useResumableShells(useShallow(({ sessions }) => ofConnection(sessions, connectionId)));

/** A connection's open `tabs`, and the resumable shells that are `tabless`. */
export function useShellsOf(connectionId) {
  const tabs = useShells(useShallow(({ shells }) => ofConnection(shells, connectionId)));
  const tabless = useShellsLeftRunning(connectionId).filter(
    ({ id }) => !tabs.some(({ resumeId }) => resumeId === id),
  );
  return { tabs, tabless };
}
