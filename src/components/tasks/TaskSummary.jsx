import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  IconTile,
  Text,
  useAnnouncement,
  useShouldStack,
} from '@/src/components/kit';
import { useBulkPowerResult } from '@/src/components/nodes/useBulkPowerResult';
import ErrorNotice from '@/src/components/server/ErrorNotice';
import { joinFacts } from '@/src/domain/format';
import { isRunning } from '@/src/domain/taskList';
import { useOpenGuest } from '@/src/hooks/guests/useOpenGuest';
import { useFormatTime } from '@/src/hooks/server/useFormatTime';
import { useStopTask } from '@/src/hooks/tasks/useStopTask';
import { useTaskEndTime } from '@/src/hooks/tasks/useTask';
import { space } from '@/src/theme';
import FailureReason from './FailureReason';
import { describeOutcome } from './outcomeLooks';
import StopTaskButton from './StopTaskButton';
import TaskDuration from './TaskDuration';

export default function TaskSummary({ task, log, title, guestNames }) {
  const { t } = useTranslation();
  const openGuest = useOpenGuest();
  const formatTime = useFormatTime();
  const stacked = useShouldStack();
  const endtime = useTaskEndTime(task);
  const stopping = useStopTask(task.upid);
  const running = isRunning(task);
  const hasGuest = task.vmid in guestNames;
  const bulkPower = useBulkPowerResult(task);
  const { icon, tone, label } = bulkPower.outcome ?? describeOutcome(task);
  useAnnouncement(label);

  return (
    <>
      <Card role="group" aria-label={t('tasks.detail.result')}>
        <View style={styles.headline}>
          {!stacked && <IconTile icon={icon} tone={tone} />}
          <View style={styles.words}>
            <View style={styles.outcome}>
              <Text role="status" variant="heading" tone={tone}>
                {label}
              </Text>
              <TaskDuration task={{ ...task, endtime }} variant="label" />
            </View>
            <Text variant="detail" tone="muted">
              {joinFacts(formatTime(task.starttime), task.user)}
            </Text>
          </View>
        </View>
        {task.outcome === 'failed' && (
          <FailureReason task={task} log={log} guestNames={guestNames} />
        )}
        {task.outcome === 'warning' && <Text>{t('tasks.detail.warned')}</Text>}
        {bulkPower.details}
        {(running || hasGuest) && (
          <ButtonRow>
            {hasGuest && (
              <Button
                label={t('tasks.detail.openGuest')}
                variant="secondary"
                onPress={() => openGuest(task.vmid)}
              />
            )}
            {running && <StopTaskButton title={title} stopping={stopping} />}
          </ButtonRow>
        )}
      </Card>
      {running && stopping.error && <ErrorNotice error={stopping.error} needs="Sys.Modify" />}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
