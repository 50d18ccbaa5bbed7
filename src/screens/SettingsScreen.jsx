import ServerScreen from '@/src/components/server/ServerScreen';

export default function SettingsScreen() {
  return <ServerScreen title="Settings" />;
}
