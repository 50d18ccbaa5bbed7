import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '@/src/components/kit';
import { formatDuration, formatTime, joinFacts } from '@/src/domain/format';
import { outcomeLooks } from './outcomeLooks';
import { taskTitle } from './taskTitle';

export default function TaskRow({ task, subject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = outcomeLooks[task.outcome];
  return (
    <Row
      icon={icon}
      tone={tone}
      title={taskTitle(task, subject)}
      subtitle={joinFacts(
        formatTime(task.starttime),
        task.endtime && formatDuration(task.endtime - task.starttime),
      )}
      trailing={
        <Text variant="detailStrong" tone={tone}>
          {t(`tasks.outcomes.${task.outcome}`)}
        </Text>
      }
      onPress={() => navigation.navigate('Task', { upid: task.upid })}
    />
  );
}
