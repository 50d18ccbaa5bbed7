import LinkSquare02Icon from '@hugeicons/core-free-icons/LinkSquare02Icon';
import { useTranslation } from 'react-i18next';
import { Button, OpenUrlSheet, Screen, ScrollBody, useSheet } from '@/src/components/kit';
import Paragraphs from '@/src/components/settings/Paragraphs';
import { joinFacts } from '@/src/domain/format';

export default function LicenceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { name, version, licence, homePage, texts } = route.params;
  const sheet = useSheet();
  return (
    <Screen title={name} subtitle={joinFacts(version, licence)} onBack={() => navigation.goBack()}>
      <ScrollBody>
        {texts.map((text, index) => (
          <Paragraphs key={index} paragraphs={text.split('\n')} variant="detail" />
        ))}
        <Button
          icon={LinkSquare02Icon}
          label={t('settings.licences.homePage')}
          variant="secondary"
          onPress={() => sheet.show()}
        />
      </ScrollBody>
      <OpenUrlSheet url={homePage} {...sheet.props} />
    </Screen>
  );
}
