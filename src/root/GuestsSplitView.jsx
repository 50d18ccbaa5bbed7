import ServerScreen from '@/src/components/server/ServerScreen';

export default function GuestsSplitView() {
  return <ServerScreen title="Guests" />;
}
