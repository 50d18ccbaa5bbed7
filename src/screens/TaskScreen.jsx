import { useTranslation } from 'react-i18next';
import { guestLabel } from '@/src/components/guests/guestWords';
import { ScrollBody, Skeleton } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';
import ServerScreen from '@/src/components/server/ServerScreen';
import TaskDetail from '@/src/components/tasks/TaskDetail';
import { taskSubject, taskTitle } from '@/src/components/tasks/taskTitle';
import { useGuest } from '@/src/hooks/guests/useGuest';
import { useGuestNames } from '@/src/hooks/guests/useGuestNames';
import { useTask } from '@/src/hooks/tasks/useTask';
import { parseUpid } from '@/src/proxmox/tasks';

export default function TaskScreen({ route }) {
  const { t } = useTranslation();
  const named = parseUpid(route.params.upid);
  const { upid, node, vmid } = named;
  const guestNames = useGuestNames();
  const query = useTask(upid);
  const { template, guest = template } = useGuest(vmid).data ?? {};
  const label = guestLabel(guest ?? { type: 'unknown', vmid });
  const title = taskTitle(named, taskSubject(named, guestNames));

  return (
    <ServerScreen
      title={title}
      subtitle={t(vmid ? 'guests.detail.place' : 'tasks.detail.place', { guest: label, node })}
      updatedAt={query.dataUpdatedAt}
    >
      {query.data ? (
        <TaskDetail key={upid} query={query} title={title} guestNames={guestNames} />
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
