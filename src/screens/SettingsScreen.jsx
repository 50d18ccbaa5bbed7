import { useTranslation } from 'react-i18next';
import { RowGroup, Screen, ScrollBody, Section } from '@/src/components/kit';
import ProCard from '@/src/components/pro/ProCard';
import { usePreferenceGroups } from '@/src/components/settings/usePreferenceGroups';

function PreferenceGroup({ title, rows }) {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {rows.map(({ id, Control, ...props }) => (
          <Control key={id} {...props} />
        ))}
      </RowGroup>
    </Section>
  );
}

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
