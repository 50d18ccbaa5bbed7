import HardDriveIcon from '@hugeicons/core-free-icons/HardDriveIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice, RowGroup } from '@/src/components/kit';
import StaleNotice from '@/src/components/server/StaleNotice';
import TaskRow from '@/src/components/tasks/TaskRow';
import { taskSubject } from '@/src/components/tasks/taskTitle';
import { useRunningBackups } from '@/src/hooks/backups/useRunningBackups';
import { useResources } from '@/src/hooks/cluster/useResources';
import { useGuestNames } from '@/src/hooks/guests/useGuestNames';
import { isSilence } from '@/src/proxmox/errors';
import BackUpNowButton from './BackUpNowButton';
import MissedRead from './MissedRead';
import SomeHidden from './SomeHidden';
import UnreadStorages from './UnreadStorages';

// Unlike `isError`, this holds during the next try, so a notice does not blink with each poll.
const lastFailed = ({ errorUpdatedAt, dataUpdatedAt }) => errorUpdatedAt > dataUpdatedAt;

export default function BackupListHeader({ node, storage, backups }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guestNames = useGuestNames();
  const sideReads = { running: useRunningBackups(node), names: useResources() };
  const running = sideReads.running.data ?? [];
  const { storagesQuery, storages, unread } = backups;
  // When the server is silent every read fails, and one notice is enough.
  const serverSilent = sideReads.names.isRefetchError && isSilence(sideReads.names.error);
  const stale = serverSilent ? sideReads.names : storagesQuery.isRefetchError && storagesQuery;
  const errorShown = stale || !storagesQuery.isSuccess || unread.some(({ error }) => error);
  const missed = !errorShown && Object.keys(sideReads).find((name) => lastFailed(sideReads[name]));

  return (
    <>
      {storage ? (
        <Notice
          icon={HardDriveIcon}
          title={t('backups.oneStorage.title', { storage })}
          message={t('backups.oneStorage.message')}
        >
          <Button
            label={t('backups.oneStorage.showAll')}
            variant="secondary"
            onPress={() => navigation.setParams({ storage: undefined })}
          />
        </Notice>
      ) : (
        storages.length > 0 && (
          <BackUpNowButton onPress={() => navigation.navigate('BackUpNow', { node })} />
        )
      )}
      {running.length > 0 && (
        <RowGroup>
          {running.map((task) => (
            <TaskRow key={task.upid} task={task} subject={taskSubject(task, guestNames)} />
          ))}
        </RowGroup>
      )}
      {stale && storagesQuery.data ? (
        <StaleNotice query={stale} />
      ) : (
        <UnreadStorages unread={unread} />
      )}
      {missed && (
        <MissedRead
          read={sideReads[missed]}
          title={t(`backups.missed.${missed}.title`)}
          message={t(`backups.missed.${missed}.message`)}
        />
      )}
      <SomeHidden backups={backups} />
    </>
  );
}
