import { useOnline } from '@/src/hooks/server/useOnline';
import { useOpenShell } from './useOpenShell';

/** The props of a button that opens a node's terminal. */
export function useNodeShell({ name, status }) {
  const online = useOnline();
  const openShell = useOpenShell();
  return { disabled: !online || status === 'offline', onPress: () => openShell({ node: name }) };
}
