import GuestDetail from '@/src/components/guests/GuestDetail';
import { useGuest } from '@/src/hooks/guests/useGuest';
import GuestConsole from './GuestConsole';

/** Follows the guest to whichever node has it. If it is gone, its detail screen says why. */
export default function GuestConsoleById({ vmid }) {
  const guest = useGuest(vmid).data?.guest;
  return guest ? <GuestConsole key={guest.node} guest={guest} /> : <GuestDetail vmid={vmid} />;
}
