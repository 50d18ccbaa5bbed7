import { useShallow } from 'zustand/react/shallow';
import { useResumableShells } from '@/src/stores/resumableShells';
import { useShells } from '@/src/stores/shells';

/** Without a connection's id, each of these hooks covers all connections. */
const ofConnection = (list, connectionId) =>
  list.filter((each) => connectionId === undefined || each.connectionId === connectionId);

/** The resumable shells, with or without a tab. */
export const useRunningShells = (connectionId) =>
  useResumableShells(useShallow(({ running }) => ofConnection(running, connectionId)));

/** How many shells could lose a command if their tabs closed. */
export const useFragileShellCount = (connectionId) =>
  useShells(({ shells }) => ofConnection(shells, connectionId).filter((tab) => tab.fragile).length);

/** The open `tabs`, and the resumable shells that are `leftRunning` without one. */
export function useShellsOf(connectionId) {
  const tabs = useShells(useShallow(({ shells }) => ofConnection(shells, connectionId)));
  const leftRunning = useRunningShells(connectionId).filter(
    ({ id }) => !tabs.some(({ resumeId }) => resumeId === id),
  );
  return { tabs, leftRunning };
}
