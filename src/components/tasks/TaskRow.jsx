import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Row, Text, useShouldStack } from '@/src/components/kit';
import { joinFacts } from '@/src/domain/format';
import { useBulkPowerCheck } from '@/src/hooks/nodes/useBulkPowerCheck';
import { useFormatTime } from '@/src/hooks/server/useFormatTime';
import { useExplainedTask } from '@/src/hooks/tasks/useExplainedTask';
import { space } from '@/src/theme';
import { describeOutcome } from './outcomeLooks';
import TaskDuration from './TaskDuration';
import { describeTaskFailure, taskTitle } from './taskTitle';

/** Without a `subject`, the screen around the row already says which guest it is about. */
export default function TaskRow({ task: listed, subject }) {
  const task = useExplainedTask(listed);
  const formatTime = useFormatTime();
  const navigation = useNavigation();
  const stacked = useShouldStack();
  const incomplete = useBulkPowerCheck(task)?.unchanged?.length > 0 && task.outcome === 'ok';
  const { icon, tone, label } = describeOutcome(
    incomplete ? { ...task, outcome: 'warning' } : task,
  );
  const reason = tone === 'danger' && describeTaskFailure(task);
  return (
    <Row
      icon={icon}
      tone={tone}
      lines={5}
      title={taskTitle(task, subject)}
      subtitle={
        <>
          {reason ? <Text variant="detail">{`${reason}\n`}</Text> : null}
          {joinFacts(subject && task.vmid, formatTime(task.starttime), task.user)}
        </>
      }
      figures={
        <View style={stacked ? styles.inLine : styles.stacked}>
          <TaskDuration task={task} unitCount={1} variant="detail" tone="muted" />
          <Text variant="detailStrong" tone={tone}>
            {label}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('Task', { upid: task.upid })}
    />
  );
}

// The outcome is seen first and spoken last.
const styles = StyleSheet.create({
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  inLine: {
    flexShrink: 1,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
});
