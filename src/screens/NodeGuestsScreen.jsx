import ServerScreen from '@/src/components/server/ServerScreen';

export default function NodeGuestsScreen() {
  return <ServerScreen title="NodeGuests" />;
}
