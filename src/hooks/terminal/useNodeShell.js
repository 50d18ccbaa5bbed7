import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { useOpenShell } from './useOpenShell';

/** The props of a button that opens a node's terminal. */
export function useNodeShell({ name, status }) {
  const canSend = !useActionBlock();
  const openShell = useOpenShell();
  return { disabled: !canSend || status === 'offline', onPress: () => openShell({ node: name }) };
}
