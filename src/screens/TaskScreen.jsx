import ServerScreen from '@/src/components/server/ServerScreen';

export default function TaskScreen() {
  return <ServerScreen title="Task" />;
}
