import SourceCodeIcon from '@hugeicons/core-free-icons/SourceCodeIcon';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  OpenUrlSheet,
  ListBody,
  Notice,
  Row,
  Screen,
  useSheet,
} from '@/src/components/kit';
import { joinFacts } from '@/src/domain/format';

const NOVNC_SOURCE = 'https://github.com/novnc/noVNC';

const keyOf = ({ name, version }) => `${name}@${version}`;

export default function LicencesScreen({ navigation }) {
  const { t } = useTranslation();
  const { subject: url, show, props: sheet } = useSheet();
  // The texts are large, so they are not loaded at launch.
  const packages = require('@/src/components/settings/licences.json');
  const renderRow = useCallback(
    (item) => (
      <Row
        title={item.name}
        subtitle={joinFacts(item.version, item.licence)}
        lines={0}
        onPress={() => navigation.navigate('Licence', item)}
      />
    ),
    [navigation],
  );
  return (
    <Screen
      title={t('settings.licences.label')}
      subtitle={t('settings.licences.count', { count: packages.length })}
      onBack={() => navigation.goBack()}
    >
      <ListBody
        data={packages}
        keyExtractor={keyOf}
        renderRow={renderRow}
        header={
          <Notice
            icon={SourceCodeIcon}
            title={t('settings.licences.noVnc.title')}
            message={t('settings.licences.noVnc.message', { url: NOVNC_SOURCE })}
          >
            <Button
              label={t('settings.licences.noVnc.open')}
              variant="secondary"
              onPress={() => show(NOVNC_SOURCE)}
            />
          </Notice>
        }
      />
      <OpenUrlSheet url={url} {...sheet} />
    </Screen>
  );
}
