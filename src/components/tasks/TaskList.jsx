import { useCallback } from 'react';
import { Greyed, ListBody, Skeleton } from '@/src/components/kit';
import ErrorNotice from '@/src/components/server/ErrorNotice';
import StaleNotice from '@/src/components/server/StaleNotice';
import { useGuestNames } from '@/src/hooks/useGuestNames';
import NoTasks from './NoTasks';
import TaskRow from './TaskRow';
import { taskSubject } from './taskTitle';

const keyOf = ({ upid }) => upid;

export default function TaskList({ query, tasks, filter, onLoadOlder, onRefresh }) {
  const guestNames = useGuestNames();
  const olderFailed = query.isFetchNextPageError;
  const stale = query.isRefetchError;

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
      header={stale && <StaleNotice query={query} />}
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
