import { useNavigation } from '@react-navigation/native';
import { clientFor } from '@/src/actions/server/clientFor';
import { openShell } from '@/src/actions/terminal/shells';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { hasTermproxy } from '@/src/proxmox/termproxy';

/**
 * Gives a function that opens the terminal on a `{ node }` or a guest's text console. With `{
 * insert: text }`, a node's new shell gets that text at its prompt, and does not run it. A server
 * that has no text consoles shows the shell through VNC.
 */
export function useOpenShell() {
  const navigation = useNavigation();
  const connectionId = useConnectionId();
  return (target, options) => {
    if (!hasTermproxy(clientFor(connectionId))) return navigation.navigate('Console', target);
    openShell(connectionId, target, options);
    // The request leaves first, and travels while the screen is drawn.
    return setTimeout(() => navigation.navigate('Terminal'));
  };
}
