import ServerScreen from '@/src/components/server/ServerScreen';

export default function NodeTasksScreen() {
  return <ServerScreen title="NodeTasks" />;
}
