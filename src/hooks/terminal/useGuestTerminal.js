import { useMemo } from 'react';
import { clientFor } from '@/src/actions/server/clientFor';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { hasTermproxy } from '@/src/proxmox/termproxy';
import { useOpenShell } from './useOpenShell';

/** The function that opens a guest's console in the terminal, if it has a text console right now. */
export function useGuestTerminal({ node, type, vmid, name, status }, config) {
  const connectionId = useConnectionId();
  const openShell = useOpenShell();
  const served = useMemo(() => hasTermproxy(clientFor(connectionId)), [connectionId]);
  const serial = config?.serialDisplay;
  if (!served || status === 'stopped' || (type === 'qemu' && !serial)) return null;
  return () => openShell({ node, type, vmid, name, serial });
}
