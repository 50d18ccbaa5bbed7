import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/src/components/kit';
import ServerScreen from '@/src/components/server/ServerScreen';
import TaskList from '@/src/components/tasks/TaskList';
import { isRunning, TASK_FILTERS } from '@/src/domain/taskList';
import { useRefresh } from '@/src/hooks/server/useRefresh';
import { useNodeTasks } from '@/src/hooks/tasks/useNodeTasks';

export default function NodeTasksScreen({ route }) {
  const { t } = useTranslation();
  const { node } = route.params;
  const [filter, setFilter] = useState('all');
  const list = useNodeTasks(node, filter);
  const refresh = useRefresh();
  const running = list.tasks.filter(isRunning).length;

  return (
    <ServerScreen
      title={node}
      subtitle={running > 0 ? t('tasks.list.running', { count: running }) : t('tasks.list.history')}
      updatedAt={list.query.dataUpdatedAt}
      onRefresh={refresh}
      pinned={
        <Segments
          label={t('tasks.list.filter')}
          options={TASK_FILTERS.map((value) => ({ value, label: t(`tasks.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <TaskList key={filter} node={node} list={list} filter={filter} onRefresh={refresh} />
    </ServerScreen>
  );
}
