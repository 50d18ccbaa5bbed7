import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Greyed, ListBody, RowGroup, Skeleton, SwitchRow } from '@/src/components/kit';
import ErrorNotice from '@/src/components/server/ErrorNotice';
import StaleNotice from '@/src/components/server/StaleNotice';
import { useGuestNames } from '@/src/hooks/guests/useGuestNames';
import { useSeesOnlyOwnTasks } from '@/src/hooks/tasks/useSeesOnlyOwnTasks';
import NoTasks from './NoTasks';
import OnlyOwnTasks from './OnlyOwnTasks';
import TaskRow from './TaskRow';
import { taskSubject } from './taskTitle';

const keyOf = ({ upid }) => upid;

function OlderTasks({ query }) {
  const { t } = useTranslation();
  const load = () => query.fetchNextPage();
  if (query.isFetchNextPageError)
    return <ErrorNotice error={query.error} retrying={query.isFetching} onRetry={load} />;
  if (query.isFetchingNextPage) return <Skeleton rows={2} />;
  return <Button label={t('tasks.list.older')} variant="secondary" onPress={load} />;
}

/** `list` is what useNodeTasks gives. */
export default function TaskList({ node, list, filter, onRefresh }) {
  const { t } = useTranslation();
  const guestNames = useGuestNames();
  const { query, tasks, consoleCount } = list;
  const stale = query.isRefetchError;

  const renderRow = useCallback(
    (task) => (
      <Greyed when={stale}>
        <TaskRow task={task} subject={taskSubject(task, guestNames)} />
      </Greyed>
    ),
    [stale, guestNames],
  );

  const onlyOwn = useSeesOnlyOwnTasks(node);
  const header = (stale || onlyOwn || consoleCount > 0) && (
    <>
      {stale && <StaleNotice query={query} />}
      {onlyOwn && <OnlyOwnTasks node={node} />}
      {consoleCount > 0 && (
        <RowGroup>
          <SwitchRow
            label={t('tasks.list.showConsoles', { count: consoleCount })}
            value={list.showConsoles}
            onChange={list.setShowConsoles}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <ListBody
      data={tasks}
      keyExtractor={keyOf}
      renderRow={renderRow}
      onRefresh={onRefresh}
      onEndReached={list.loadOlder}
      onEndReachedThreshold={2}
      header={header}
      empty={
        query.hasNextPage ? null : (
          <NoTasks query={query} filter={filter} hasConsoles={consoleCount > 0} />
        )
      }
      footer={query.hasNextPage && <OlderTasks query={query} />}
    />
  );
}
