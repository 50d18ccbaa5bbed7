import ServerScreen from '@/src/components/server/ServerScreen';

export default function NodeBackupsScreen() {
  return <ServerScreen title="NodeBackups" />;
}
