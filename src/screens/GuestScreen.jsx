import ServerScreen from '@/src/components/server/ServerScreen';

export default function GuestScreen() {
  return <ServerScreen title="Guest" />;
}
