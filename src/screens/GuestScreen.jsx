import GuestDetail from '@/src/components/guests/GuestDetail';

export default function GuestScreen({ route }) {
  return <GuestDetail vmid={route.params.vmid} />;
}
