import ServerScreen from '@/src/components/server/ServerScreen';

export default function TerminalScreen() {
  return <ServerScreen title="Terminal" />;
}
