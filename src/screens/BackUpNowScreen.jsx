import ServerScreen from '@/src/components/server/ServerScreen';

export default function BackUpNowScreen() {
  return <ServerScreen title="BackUpNow" />;
}
