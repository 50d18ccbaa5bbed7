import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import MissedRead from '@/src/components/backups/MissedRead';
import { Greyed, ScrollBody } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';
import StaleNotice from '@/src/components/server/StaleNotice';
import { useWholeLog } from '@/src/hooks/tasks/useWholeLog';
import { readTaskFailure } from '@/src/proxmox/taskFailure';
import TaskLog from './TaskLog';
import TaskPanes from './TaskPanes';
import TaskSummary from './TaskSummary';

/** `query` is useTask's, once it has data. */
export default function TaskDetail({ query, title, guestNames }) {
  const { t } = useTranslation();
  const { task, tail, logError } = query.data;
  const { log, earlier } = useWholeLog(task.upid, tail);
  const failure = useMemo(
    () => log && task.outcome === 'failed' && readTaskFailure(task, log.lines()),
    [task, log],
  );

  const summary = (
    <>
      {query.isError && <StaleNotice query={query} />}
      <Greyed when={query.isError}>
        <TaskSummary
          task={{ ...task, ...failure }}
          log={log}
          title={title}
          guestNames={guestNames}
        />
      </Greyed>
      {logError && !query.isError && (
        <MissedRead
          read={query}
          title={t(log ? 'tasks.log.behind' : 'tasks.log.unread')}
          message={t('tasks.log.failure', describeError(logError))}
        />
      )}
    </>
  );
  if (!log) return <ScrollBody>{summary}</ScrollBody>;
  return (
    <TaskPanes summary={summary}>
      <TaskLog task={task} log={log} earlier={earlier} />
    </TaskPanes>
  );
}
