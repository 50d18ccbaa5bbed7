import GuestDetail from '@/src/components/guests/GuestDetail';
import GuestConsole from '@/src/components/vnc/GuestConsole';
import VncConsole from '@/src/components/vnc/VncConsole';
import { useGuest } from '@/src/hooks/guests/useGuest';

/** Follows the guest to whichever node has it. If it is gone, its detail screen says why. */
function GuestConsoleById({ vmid }) {
  const guest = useGuest(vmid).data?.guest;
  return guest ? <GuestConsole key={guest.node} guest={guest} /> : <GuestDetail vmid={vmid} />;
}

/** Takes a guest's `vmid`, or the `node` whose shell an old server can show only through VNC. */
export default function ConsoleScreen({ route }) {
  const { node, vmid } = route.params;
  return vmid ? <GuestConsoleById vmid={vmid} /> : <VncConsole target={{ node, name: node }} />;
}
