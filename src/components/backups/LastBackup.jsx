import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, Section, Skeleton, Text } from '@/src/components/kit';
import QueryView, { ErrorShownAbove } from '@/src/components/server/QueryView';
import { formatBytes, formatTime, joinFacts } from '@/src/domain/format';
import { useBackups } from '@/src/hooks/backups/useBackups';
import { useRunningBackups } from '@/src/hooks/backups/useRunningBackups';
import { space } from '@/src/theme';
import BackUpNowButton from './BackUpNowButton';
import { absenceOf } from './backupWords';
import SomeHidden from './SomeHidden';
import UnreadStorages from './UnreadStorages';

export default function LastBackup({ guest: { node, vmid, lock } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backups = useBackups(node, { vmid });
  // A job of several guests names none, but locks the one that it has reached.
  const underWay = useRunningBackups(node).data?.some((task) =>
    task.vmid ? task.vmid === vmid : lock === 'backup',
  );
  const { files, storages, unread, loading, paused } = backups;
  const errorShown = useContext(ErrorShownAbove) || backups.storagesQuery.isError;
  const [last] = files;
  const waiting = t(paused ? 'common.offline.title' : 'backups.guest.looking');
  const absence = (part) =>
    t(`backups.absence.${absenceOf(backups)}.${part}`, { context: 'guest' });

  const row = last
    ? {
        title: formatTime(last.ctime),
        subtitle: joinFacts(last.storage, t('backups.guest.kept', { count: files.length })),
        figures: <Text variant="label">{formatBytes(last.size)}</Text>,
      }
    : { tone: 'warning', title: absence('title'), subtitle: absence('message') };

  return (
    <Section title={t('backups.guest.title')}>
      <QueryView
        query={backups.storagesQuery}
        needs="Datastore.Audit"
        skeleton={<Skeleton height={96} />}
      >
        {() => (
          <>
            <Card style={styles.card}>
              <Row
                icon={FolderLibraryIcon}
                lines={0}
                {...(loading ? { tone: 'muted', title: waiting } : row)}
              />
              {storages.length > 0 && (
                <BackUpNowButton
                  variant="secondary"
                  {...(underWay && { busy: true, label: t('backups.guest.underWay') })}
                  onPress={() =>
                    navigation.navigate('BackUpNow', { node, vmid, storage: last?.storage })
                  }
                />
              )}
            </Card>
            {!errorShown && <UnreadStorages unread={unread} />}
            <SomeHidden backups={backups} />
          </>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.xs, gap: space.xs } });
