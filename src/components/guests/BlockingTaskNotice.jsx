import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice } from '@/src/components/kit';
import { actionOfTask, canForceStop } from '@/src/domain/guestPower';
import { useFormatTime } from '@/src/hooks/server/useFormatTime';
import ForceStopButton from './ForceStopButton';

/** A shutdown or reboot that holds the guest's lock, whoever began it. */
export default function BlockingTaskNotice({ guest, task, power }) {
  const { t } = useTranslation();
  const formatTime = useFormatTime();
  const navigation = useNavigation();
  const forcible = canForceStop(guest, task);
  const sentences = [
    t('guests.blocking.origin', { user: task.user, time: formatTime(task.starttime) }),
    t(forcible ? 'guests.blocking.effect' : 'guests.haShutdown', { context: guest.type }),
  ];
  return (
    <Notice
      tone="warning"
      title={t(`guests.blocking.${actionOfTask(task)}`)}
      message={sentences.join(' ')}
    >
      <ButtonRow>
        <Button
          label={t('guests.blocking.viewTask')}
          variant="secondary"
          onPress={() => navigation.navigate('Task', { upid: task.upid })}
        />
        {forcible && <ForceStopButton power={power} />}
      </ButtonRow>
    </Notice>
  );
}
