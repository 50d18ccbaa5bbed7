import { useTranslation } from 'react-i18next';
import { Card, Notice, RowGroup, Section, Text } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import TaskRow from '@/src/components/tasks/TaskRow';
import { wasLastStarted } from '@/src/domain/guestPower';
import { useGuestTasks } from '@/src/hooks/guests/useGuestTasks';

const SHOWN = 5;

export default function GuestTasks({ guest }) {
  const { t } = useTranslation();
  const query = useGuestTasks(guest);
  return (
    <Section title={t('guests.detail.recentTasks')}>
      <QueryView query={query} needs="Sys.Audit">
        {(tasks) =>
          tasks.length === 0 ? (
            <Card>
              <Text tone="muted">{t('guests.detail.noTasks', { node: guest.node })}</Text>
            </Card>
          ) : (
            <RowGroup>
              {tasks.slice(0, SHOWN).map((task) => (
                <TaskRow key={task.upid} task={task} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {guest.status === 'stopped' && query.data && wasLastStarted(query.data) && (
        <Notice tone="muted" message={t('guests.detail.noStopTask', { node: guest.node })} />
      )}
    </Section>
  );
}
