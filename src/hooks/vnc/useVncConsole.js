import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { openConsoleLink } from '@/src/actions/console/consoleLink';
import { createVncConsole } from '@/src/console/vnc/vncConsole';
import { watchForeground } from '@/src/device/connectivity';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { openVnc } from '@/src/proxmox/vnc';
import { useTheme } from '@/src/theme';

/** Keeps a VNC page connected to its target. `handlers` take the messages that are not the link's. */
export function useVncConsole(page, { node, type, vmid }, handlers) {
  const connectionId = useConnectionId();
  const { terminal: ground, accent, outline } = useTheme().colors;
  const session = useRef(null);
  const [pageReady, setPageReady] = useState(false);
  const [state, setState] = useState({ status: 'connecting' });

  useEffect(() => {
    if (pageReady) page.current.send({ type: 'look', ground, accent, outline });
  }, [page, pageReady, ground, accent, outline]);

  useEffect(() => {
    if (!pageReady) return undefined;
    const current = createVncConsole({
      openLink: () => openConsoleLink(connectionId, { node, type, vmid }, openVnc),
      outlivesLink: Boolean(vmid),
      toPage: (message) => page.current?.send(message),
      onChange: setState,
    });
    session.current = current;
    current.connect();
    const undo = [
      onlineManager.subscribe((online) => (online ? current.check() : current.stall())),
      watchForeground((inFront) => inFront && current.check()),
      current.close,
    ];
    return () => undo.forEach((step) => step());
  }, [page, pageReady, connectionId, node, type, vmid]);

  return {
    ...state,
    reconnect: () => session.current?.connect(),
    onMessage(message) {
      if (['ready', 'lost'].includes(message.type)) setPageReady(message.type === 'ready');
      if (message.id) session.current.onMessage(message);
      else handlers[message.type]?.(message);
    },
  };
}
