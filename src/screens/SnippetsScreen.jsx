import { useTranslation } from 'react-i18next';
import SnippetManager from '@/src/components/console/SnippetManager';
import { Screen, ScrollBody } from '@/src/components/kit';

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
