import ServerScreen from '@/src/components/server/ServerScreen';

export default function DiskScreen() {
  return <ServerScreen title="Disk" />;
}
