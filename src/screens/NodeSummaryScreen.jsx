import ServerScreen from '@/src/components/server/ServerScreen';

export default function NodeSummaryScreen() {
  return <ServerScreen title="NodeSummary" />;
}
