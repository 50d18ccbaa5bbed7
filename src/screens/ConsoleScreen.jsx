import ServerScreen from '@/src/components/server/ServerScreen';

export default function ConsoleScreen() {
  return <ServerScreen title="Console" />;
}
