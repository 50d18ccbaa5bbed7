import { Greyed } from '@/src/components/kit';
import StaleNotice from '@/src/components/server/StaleNotice';
import { useWholeLog } from '@/src/hooks/tasks/useWholeLog';
import TaskLog from './TaskLog';
import TaskPanes from './TaskPanes';
import TaskSummary from './TaskSummary';

/** `query` is useTask's, once it has data. */
export default function TaskDetail({ query, title, guestNames }) {
  const { task, tail } = query.data;
  const { log, earlier } = useWholeLog(task.upid, tail);
  return (
    <TaskPanes
      summary={
        <>
          {query.isError && <StaleNotice query={query} />}
          <Greyed when={query.isError}>
            <TaskSummary task={task} log={log} title={title} guestNames={guestNames} />
          </Greyed>
        </>
      }
    >
      <TaskLog task={task} log={log} earlier={earlier} />
    </TaskPanes>
  );
}
