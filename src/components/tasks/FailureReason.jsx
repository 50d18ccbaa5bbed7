import { useTranslation } from 'react-i18next';
import { Text } from '@/src/components/kit';
import { wasCancelled } from '@/src/domain/failedTasks';
import { knownCauseOf } from '@/src/domain/taskFailure';
import { useMissedGuests } from '@/src/hooks/tasks/useMissedGuests';
import MissedGuests from './MissedGuests';
import { describeTaskFailure } from './taskTitle';

/** Why a task failed, what to do next, and which guests a backup job left out. */
export default function FailureReason({ task, log, guestNames }) {
  const { t } = useTranslation();
  const missed = useMissedGuests(task, log);
  // After "job errors", each guest's row has its own reason.
  const saidElsewhere = wasCancelled(task) || (missed.length > 0 && task.status === 'job errors');
  const cause = task.type === 'vzdump' && knownCauseOf(task.reason);
  return (
    <>
      {!saidElsewhere && <Text selectable>{describeTaskFailure(task)}</Text>}
      {cause && (
        <Text variant="detail" tone="muted">
          {t(`tasks.advice.${cause}`)}
        </Text>
      )}
      {missed.length > 0 && <MissedGuests missed={missed} guestNames={guestNames} />}
      {wasCancelled(task) && missed.length === 0 && <Text>{t('tasks.detail.interrupted')}</Text>}
    </>
  );
}
