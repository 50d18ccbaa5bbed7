import ServerScreen from '@/src/components/server/ServerScreen';

export default function ConnectionsScreen() {
  return <ServerScreen title="Connections" />;
}
