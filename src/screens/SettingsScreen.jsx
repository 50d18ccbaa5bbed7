import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody } from '@/src/components/kit';
import ProCard from '@/src/components/pro/ProCard';
import PreferenceGroup from '@/src/components/settings/PreferenceGroup';
import { usePreferenceGroups } from '@/src/components/settings/usePreferenceGroups';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const groups = usePreferenceGroups();
  return (
    <Screen title={t('common.settings')} onBack={() => navigation.goBack()}>
      <ScrollBody>
        <ProCard />
        {Object.entries(groups).map(([name, rows]) => (
          <PreferenceGroup key={name} title={t(`settings.groups.${name}`)} rows={rows} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
