import ServerScreen from '@/src/components/server/ServerScreen';

export default function LicencesScreen() {
  return <ServerScreen title="Licences" />;
}
