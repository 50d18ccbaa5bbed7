import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Greyed, ListBody, Notice, Skeleton } from '@/src/components/kit';
import ErrorNotice from '@/src/components/server/ErrorNotice';
import StaleNotice from '@/src/components/server/StaleNotice';
import { useGuestNames } from '@/src/hooks/guests/useGuestNames';
import { useLacksPrivilege } from '@/src/hooks/server/useLacksPrivilege';
import NoTasks from './NoTasks';
import TaskRow from './TaskRow';
import { taskSubject } from './taskTitle';

const keyOf = ({ upid }) => upid;

export default function TaskList({ query, tasks, filter, onLoadOlder, onRefresh }) {
  const { t } = useTranslation();
  const guestNames = useGuestNames();
  const lacks = useLacksPrivilege();
  const olderFailed = query.isFetchNextPageError;
  const stale = query.isRefetchError;
  const partial = lacks('Sys.Audit') && tasks.length > 0 && (
    <Notice
      tone="warning"
      icon={SquareLock02Icon}
      title={t('tasks.list.onlyOwn.title')}
      message={t('tasks.list.onlyOwn.message')}
    />
  );

  const renderRow = useCallback(
    (task) => (
      <Greyed when={stale}>
        <TaskRow task={task} subject={taskSubject(task, guestNames)} />
      </Greyed>
    ),
    [stale, guestNames],
  );

  return (
    <ListBody
      data={tasks}
      keyExtractor={keyOf}
      renderRow={renderRow}
      onRefresh={onRefresh}
      onEndReached={onLoadOlder}
      onEndReachedThreshold={2}
      header={stale ? <StaleNotice query={query} /> : partial}
      empty={query.hasNextPage ? null : <NoTasks query={query} filter={filter} />}
      footer={
        olderFailed ? (
          <ErrorNotice
            error={query.error}
            retrying={query.isFetching}
            onRetry={query.fetchNextPage}
          />
        ) : (
          query.isFetchingNextPage && <Skeleton rows={2} />
        )
      }
    />
  );
}
