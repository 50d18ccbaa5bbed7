import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice, RowGroup } from '@/src/components/kit';
import StaleNotice from '@/src/components/server/StaleNotice';
import TaskRow from '@/src/components/tasks/TaskRow';
import { taskSubject } from '@/src/components/tasks/taskTitle';
import { useRunningBackups } from '@/src/hooks/useRunningBackups';
import BackUpNowButton from './BackUpNowButton';
import UnreadStorages from './UnreadStorages';

export default function BackupListHeader({ node, backups, guestNames }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const running = useRunningBackups(node);
  const { storagesQuery, storages, files, unread, seesAll } = backups;

  return (
    <>
      {storages.length > 0 && (
        <BackUpNowButton onPress={() => navigation.navigate('BackUpNow', { node })} />
      )}
      {running.length > 0 && (
        <RowGroup>
          {running.map((task) => (
            <TaskRow key={task.upid} task={task} subject={taskSubject(task, guestNames)} />
          ))}
        </RowGroup>
      )}
      {storagesQuery.isRefetchError ? (
        <StaleNotice query={storagesQuery} />
      ) : (
        <UnreadStorages unread={unread} />
      )}
      {seesAll === false && files.length > 0 && (
        <Notice
          tone="warning"
          icon={SquareLock02Icon}
          title={t('backups.list.someHidden')}
          message={t('backups.absence.hidden.message')}
        />
      )}
    </>
  );
}
