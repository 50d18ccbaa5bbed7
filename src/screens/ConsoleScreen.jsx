import GuestConsoleById from '@/src/components/vnc/GuestConsoleById';
import VncConsole from '@/src/components/vnc/VncConsole';

/** Takes a guest's `vmid`, or the `node` whose shell an old server can show only through VNC. */
export default function ConsoleScreen({ route }) {
  const { node, vmid } = route.params;
  return vmid ? <GuestConsoleById vmid={vmid} /> : <VncConsole target={{ node, name: node }} />;
}
