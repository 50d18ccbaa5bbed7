import { useTranslation } from 'react-i18next';
import { Card, RowGroup, Section, Text } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import OnlyOwnTasks from '@/src/components/tasks/OnlyOwnTasks';
import TaskRow from '@/src/components/tasks/TaskRow';
import { useSeesOnlyOwnTasks } from '@/src/hooks/tasks/useSeesOnlyOwnTasks';

const SHOWN = 5;

export default function GuestTasks({ guest, query }) {
  const { t } = useTranslation();
  const onlyOwn = useSeesOnlyOwnTasks(guest.node);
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
      {onlyOwn && <OnlyOwnTasks node={guest.node} />}
    </Section>
  );
}
