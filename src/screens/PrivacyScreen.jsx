import Shield01Icon from '@hugeicons/core-free-icons/Shield01Icon';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, ScrollBody, Section } from '@/src/components/kit';
import Paragraphs from '@/src/components/settings/Paragraphs';

export default function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const crashReports = Constants.expoConfig?.extra?.crashReports
    ? 'crashReports'
    : 'noCrashReports';
  const sections = ['stored', 'servers', crashReports, 'purchases', 'phone', 'deleting'];
  return (
    <Screen title={t('settings.privacy.label')} onBack={() => navigation.goBack()}>
      {/* Nothing inside takes the focus, so a keyboard could not scroll it otherwise. */}
      <ScrollBody tabIndex={0}>
        <Notice
          icon={Shield01Icon}
          title={t('settings.privacy.summary.title')}
          message={t('settings.privacy.summary.message')}
        />
        {sections.map((name) => (
          <Section key={name} title={t(`settings.privacy.${name}.title`)}>
            <Paragraphs
              paragraphs={t(`settings.privacy.${name}.paragraphs`, { returnObjects: true })}
            />
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
