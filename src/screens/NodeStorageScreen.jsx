import ServerScreen from '@/src/components/server/ServerScreen';

export default function NodeStorageScreen() {
  return <ServerScreen title="NodeStorage" />;
}
