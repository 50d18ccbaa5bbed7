import ServerScreen from '@/src/components/server/ServerScreen';

export default function PoolScreen() {
  return <ServerScreen title="Pool" />;
}
