import { useTranslation } from 'react-i18next';
import { Card, RowGroup, Section, Text } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import TaskRow from '@/src/components/tasks/TaskRow';

const SHOWN = 5;

export default function GuestTasks({ guest, query }) {
  const { t } = useTranslation();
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
    </Section>
  );
}
