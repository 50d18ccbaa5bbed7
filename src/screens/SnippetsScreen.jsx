import ServerScreen from '@/src/components/server/ServerScreen';

export default function SnippetsScreen() {
  return <ServerScreen title="Snippets" />;
}
