import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { nameTask } from '@/src/components/health/describeProblem';
import { usePagedRows } from '@/src/components/health/usePagedRows';
import { Row, RowGroup, Section } from '@/src/components/kit';
import Elapsed from '@/src/components/tasks/Elapsed';
import { describeOutcome } from '@/src/components/tasks/outcomeLooks';
import { joinFacts } from '@/src/domain/format';
import { longRunningTasks } from '@/src/domain/runningTasks';

export default function RunningTasks({ facts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows, buttons } = usePagedRows(longRunningTasks(facts));
  if (rows.length === 0) return null;
  return (
    <Section title={t('cluster.runningTasks')}>
      <RowGroup>
        {rows.map((task) => (
          <Row
            key={task.upid}
            icon={describeOutcome(task).icon}
            title={nameTask(task, facts.guestsById.get(task.vmid))}
            subtitle={
              <>
                {`${joinFacts(task.vmid && task.node, task.user)} · `}
                <Elapsed since={task.starttime} />
              </>
            }
            onPress={() => navigation.navigate('Task', { upid: task.upid })}
          />
        ))}
        {buttons}
      </RowGroup>
    </Section>
  );
}
