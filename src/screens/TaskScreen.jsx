import { useTranslation } from 'react-i18next';
import { Greyed, ScrollBody, Skeleton } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';
import ServerScreen from '@/src/components/server/ServerScreen';
import StaleNotice from '@/src/components/server/StaleNotice';
import TaskLog from '@/src/components/tasks/TaskLog';
import TaskPanes from '@/src/components/tasks/TaskPanes';
import TaskSummary from '@/src/components/tasks/TaskSummary';
import { taskSubject, taskTitle } from '@/src/components/tasks/taskTitle';
import { useGuestNames } from '@/src/hooks/useGuestNames';
import { useTask } from '@/src/hooks/useTask';
import { parseUpid } from '@/src/proxmox/tasks';

export default function TaskScreen({ route }) {
  const { t } = useTranslation();
  const named = parseUpid(route.params.upid);
  const { upid, node, vmid } = named;
  const guestNames = useGuestNames();
  const query = useTask(upid);
  const { task, tail } = query.data ?? {};
  const title = taskTitle(named, taskSubject(named, guestNames));

  return (
    <ServerScreen
      title={title}
      subtitle={t(vmid ? 'tasks.detail.guestPlace' : 'tasks.detail.place', { vmid, node })}
      updatedAt={query.dataUpdatedAt}
    >
      {task ? (
        <TaskPanes
          key={upid}
          summary={
            <>
              {query.isError && <StaleNotice query={query} />}
              <Greyed when={query.isError}>
                <TaskSummary task={task} title={title} hasGuest={vmid in guestNames} />
              </Greyed>
            </>
          }
        >
          <TaskLog task={task} tail={tail} />
        </TaskPanes>
      ) : (
        <ScrollBody>
          <QueryFallback
            query={query}
            needs="Sys.Audit"
            skeleton={
              <>
                <Skeleton rows={1} />
                <Skeleton height={160} />
              </>
            }
          />
        </ScrollBody>
      )}
    </ServerScreen>
  );
}
