import ServerScreen from '@/src/components/server/ServerScreen';

export default function PaywallScreen() {
  return <ServerScreen title="Paywall" />;
}
