import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Section, Skeleton, Text } from '@/src/components/kit';
import QueryView, { ErrorShownAbove } from '@/src/components/server/QueryView';
import { ageOf, creationTime, isBackupOf, isUsable, newestFirst } from '@/src/domain/backups';
import { formatBytes, joinFacts } from '@/src/domain/format';
import { useBackups } from '@/src/hooks/backups/useBackups';
import { useBackupsElsewhere } from '@/src/hooks/backups/useBackupsElsewhere';
import { useRunningBackups } from '@/src/hooks/backups/useRunningBackups';
import { useFormatTime, useToday } from '@/src/hooks/server/useFormatTime';
import { t } from '@/src/strings';
import { space } from '@/src/theme';
import BackUpNowButton from './BackUpNowButton';
import { absenceOf, backupTime, conditionTones } from './backupWords';
import SomeHidden from './SomeHidden';
import UnreadStorages from './UnreadStorages';

const StatusRow = (props) => <Row icon={FolderLibraryIcon} lines={0} {...props} />;

const Remark = (props) => <Text variant="detail" tone="muted" style={styles.remark} {...props} />;

/** A template does not change, so its backup does not grow old. */
function FoundRow({ guest, file, count }) {
  const time = backupTime(file, useFormatTime());
  const { days, isOld } = ageOf(file, useToday());
  const warns = isOld && !guest.isTemplate;
  const place =
    file.node === guest.node
      ? file.storage
      : t('backups.guest.onNode', { storage: file.storage, node: file.node });
  const title = days > 1 ? t('backups.guest.age', { count: days }) : time;
  return (
    <StatusRow
      tone={warns ? 'warning' : undefined}
      title={
        <Text variant="label" tone={warns ? 'warning' : undefined}>
          {title}
        </Text>
      }
      subtitle={`${days > 1 ? `${time}\n` : ''}${joinFacts(place, t('backups.guest.kept', { count }))}`}
      figures={<Text variant="label">{formatBytes(file.size)}</Text>}
    />
  );
}

function NoneRow({ reason }) {
  const words = (part) => t(`backups.absence.${reason}.${part}`, { context: 'guest' });
  return <StatusRow tone="warning" title={words('title')} subtitle={words('message')} />;
}

function whyNone(files, backups, elsewhere) {
  if (files.length > 0) return 'noneUsable';
  const absence = absenceOf(backups);
  return absence === 'none' && !elsewhere.complete ? 'unread' : absence;
}

/** A guest's newest usable backup, on any node. Its `config` and `tasks` tell when it was made. */
export default function LastBackup({ guest, config, tasks = [] }) {
  const { node, vmid, lock } = guest;
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const backups = useBackups(node, { vmid });
  const elsewhere = useBackupsElsewhere(node);
  // A job of several guests names none, but locks the one that it has reached.
  const underWay = useRunningBackups(node).data?.some((task) =>
    task.vmid ? task.vmid === vmid : lock === 'backup',
  );
  const errorShown = useContext(ErrorShownAbove) || backups.storagesQuery.isError;

  const withSameId = [...backups.files, ...elsewhere.files].filter((file) => file.vmid === vmid);
  const owner = { ...guest, createdAt: creationTime(config, tasks) };
  const files = newestFirst(withSameId.filter((file) => isBackupOf(owner, file)));
  const usable = files.filter(isUsable);
  const [last] = usable;
  const unusable = files[0] !== last && files[0];
  const ofEarlierGuest = withSameId.length - files.length;
  const waiting = backups.loading || (elsewhere.loading && !last);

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
              {waiting && (
                <StatusRow
                  tone="muted"
                  title={t(backups.paused ? 'common.offline.title' : 'backups.guest.looking')}
                />
              )}
              {!waiting && last && <FoundRow guest={guest} file={last} count={usable.length} />}
              {!waiting && !last && <NoneRow reason={whyNone(files, backups, elsewhere)} />}
              {unusable && (
                <Remark tone={conditionTones[unusable.condition]}>
                  {t(`backups.conditions.${unusable.condition}.newest`, {
                    time: formatTime(unusable.ctime),
                  })}
                </Remark>
              )}
              {ofEarlierGuest > 0 && (
                <Remark>
                  {t('backups.guest.ofEarlierGuest', { count: ofEarlierGuest, vmid })}
                </Remark>
              )}
              {!waiting && elsewhere.loading && (
                <Remark>{t('backups.guest.lookingElsewhere')}</Remark>
              )}
              {!elsewhere.complete && (
                <Remark>
                  {t('backups.guest.unreadNodes', {
                    count: elsewhere.unreadNodes.length,
                    nodes: elsewhere.unreadNodes.join(', '),
                  })}
                </Remark>
              )}
              {backups.storages.length > 0 && (
                <BackUpNowButton
                  variant="secondary"
                  {...(underWay && { busy: true, label: t('backups.guest.underWay') })}
                  onPress={() =>
                    navigation.navigate('BackUpNow', { node, vmid, storage: last?.storage })
                  }
                />
              )}
            </Card>
            {!errorShown && <UnreadStorages unread={backups.unread} />}
            <SomeHidden backups={{ ...backups, files }} />
          </>
        )}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: space.xs },
  remark: { marginBottom: space.sm },
});
