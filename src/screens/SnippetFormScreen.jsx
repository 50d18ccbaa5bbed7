import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody } from '@/src/components/kit';
import SnippetForm from '@/src/components/terminal/SnippetForm';

export default function SnippetFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { snippet } = route.params;
  return (
    <Screen
      title={t(snippet.id ? 'terminal.snippets.edit' : 'terminal.snippets.add')}
      onBack={() => navigation.goBack()}
    >
      <ScrollBody form>
        <SnippetForm snippet={snippet} onDone={navigation.goBack} />
      </ScrollBody>
    </Screen>
  );
}
