import GuestList from '@/src/components/guests/GuestList';
import { useOpenGuest } from '@/src/hooks/guests/useOpenGuest';

export default function NodeGuestsScreen({ route }) {
  return <GuestList node={route.params.node} onOpen={useOpenGuest()} />;
}
