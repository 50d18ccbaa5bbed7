import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { useTranslation } from 'react-i18next';
import { IconButton, Mark, Row, RowGroup, Screen, ScrollBody } from '@/src/components/kit';
import { useConnections } from '@/src/stores/connections';

export default function ConnectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const { connections } = useConnections();
  return (
    <Screen
      title={t('common.appName')}
      leading={<Mark size={32} />}
      actions={
        <IconButton
          icon={Settings01Icon}
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScrollBody>
        <RowGroup>
          {connections.map(({ id, name, host }) => (
            <Row
              key={id}
              title={name}
              subtitle={host}
              onPress={() => navigation.navigate('Cluster', { connectionId: id })}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
