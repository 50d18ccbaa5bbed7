import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { useTranslation } from 'react-i18next';
import { dismissUnreadable } from '@/src/actions/settings/savedData';
import ConnectionCard from '@/src/components/connections/ConnectionCard';
import ConnectionMenu from '@/src/components/connections/ConnectionMenu';
import Wordmark from '@/src/components/connections/Wordmark';
import {
  Button,
  EmptyState,
  IconButton,
  Mark,
  Notice,
  Screen,
  ScrollBody,
  Section,
  useSheet,
} from '@/src/components/kit';
import OfflineBanner from '@/src/components/server/OfflineBanner';
import { useOnline } from '@/src/hooks/server/useOnline';
import { useConnections } from '@/src/stores/connections';
import { useSavedData } from '@/src/stores/savedData';

export default function ConnectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const { connections } = useConnections();
  const { unreadable, newer } = useSavedData();
  const online = useOnline();
  const menu = useSheet();
  const add = {
    icon: Add01Icon,
    label: t('connections.add'),
    onPress: () => navigation.navigate('ConnectionForm'),
  };

  return (
    <Screen
      title={t('common.appName')}
      leading={<Mark size={32} />}
      pinned={!online && <OfflineBanner />}
      actions={
        <>
          {connections.length > 0 && <IconButton {...add} />}
          <IconButton
            icon={Settings01Icon}
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScrollBody>
        {unreadable && (
          <Notice
            tone="warning"
            title={t('common.unreadableData.title')}
            message={t('common.unreadableData.message')}
          >
            <Button label={t('common.dismiss')} variant="secondary" onPress={dismissUnreadable} />
          </Notice>
        )}
        {newer.length > 0 && (
          <Notice
            tone="warning"
            title={t('common.newerData.title')}
            message={t('common.newerData.message')}
          />
        )}
        {connections.length === 0 && !newer.includes('connections') && (
          <>
            <Wordmark />
            <EmptyState
              icon={ServerStack01Icon}
              title={t('connections.empty.title')}
              message={t('connections.empty.message')}
            >
              <Button {...add} />
            </EmptyState>
          </>
        )}
        {connections.length > 0 && (
          <Section title={t('connections.servers')}>
            {connections.map((connection) => (
              <ConnectionCard
                key={connection.id}
                connection={connection}
                onOpen={() => navigation.navigate('Cluster', { connectionId: connection.id })}
                onMenu={() => menu.show(connection)}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
      {menu.subject && <ConnectionMenu connection={menu.subject} {...menu.props} />}
    </Screen>
  );
}
