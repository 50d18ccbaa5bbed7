import { Text } from '@/src/components/kit';
import { formatDuration } from '@/src/domain/format';
import { isRunning } from '@/src/domain/taskList';
import Elapsed from './Elapsed';

/** How long a task took, or has taken so far. Other props go to the Text. */
export default function TaskDuration({ task, unitCount, ...text }) {
  const { starttime, endtime } = task;
  if (!endtime && !isRunning(task)) return null;
  return (
    <Text live {...text}>
      {endtime ? (
        formatDuration(endtime - starttime, unitCount)
      ) : (
        <Elapsed since={starttime} unitCount={unitCount} />
      )}
    </Text>
  );
}
