import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody } from '@/src/components/kit';
import SnippetManager from '@/src/components/terminal/SnippetManager';

export default function SnippetsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('terminal.snippets.title')}
      subtitle={t('terminal.snippets.neverRun')}
      onBack={() => navigation.goBack()}
    >
      <ScrollBody>
        <SnippetManager />
      </ScrollBody>
    </Screen>
  );
}
