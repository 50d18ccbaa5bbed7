import ServerScreen from '@/src/components/server/ServerScreen';

export default function ConnectionFormScreen() {
  return <ServerScreen title="ConnectionForm" />;
}
