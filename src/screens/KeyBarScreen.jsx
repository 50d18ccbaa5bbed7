import { useTranslation } from 'react-i18next';
import KeyBarEditor from '@/src/components/console/KeyBarEditor';
import { Screen, ScrollBody } from '@/src/components/kit';

export default function KeyBarScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('settings.keyBar.label')}
      subtitle={t('terminal.keyBar.scope')}
      onBack={() => navigation.goBack()}
    >
      <ScrollBody narrow>
        <KeyBarEditor />
      </ScrollBody>
    </Screen>
  );
}
