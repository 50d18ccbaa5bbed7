import { useMemo } from 'react';
import { hasTermproxy } from '@/src/proxmox/termproxy';
import { clientFor } from '@/src/stores/sessions';
import { useConnectionId } from './useConnection';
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
