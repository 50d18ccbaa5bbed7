import SourceCodeIcon from '@hugeicons/core-free-icons/SourceCodeIcon';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OpenUrlSheet, ListBody, Notice, Screen, useSheet } from '@/src/components/kit';
import packages from '@/src/components/settings/licences.json';
import PackageRow from '@/src/components/settings/PackageRow';

const NOVNC_SOURCE = 'https://github.com/novnc/noVNC';

const keyOf = ({ name, version }) => `${name}@${version}`;

export default function LicencesScreen({ navigation }) {
  const { t } = useTranslation();
  const { subject: url, show, props: sheet } = useSheet();
  const renderRow = useCallback((facts) => <PackageRow {...facts} onOpen={show} />, [show]);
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
