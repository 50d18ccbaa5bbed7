import ServerScreen from '@/src/components/server/ServerScreen';

export default function DashboardScreen() {
  return <ServerScreen title="Dashboard" />;
}
