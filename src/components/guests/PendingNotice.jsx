import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Notice } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';
import { needsCooperation } from '@/src/domain/guestPower';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import ForceStopButton from './ForceStopButton';

// These can last minutes, and no task can be cancelled to end them.
const LONG_PHASES = ['searching', 'awaitingHa', 'restarting'];

export default function PendingNotice({ power }) {
  const { t } = useTranslation();
  const reachable = !useActionBlock();
  const { action, phase, trouble, cancelled } = power.progress;
  const waitsForGuest = phase === 'running' && needsCooperation(action);
  const stage = waitsForGuest ? 'awaitingGuest' : phase;
  const facts = { action: t(`guests.actions.${action}.label`) };
  const stopWaiting = (
    <Button label={t('guests.pending.stopWaiting')} variant="secondary" onPress={power.dismiss} />
  );
  const message =
    phase === 'awaitingHa' && action === 'shutdown'
      ? t('guests.haShutdown', { context: power.guest.type })
      : t(`guests.pending.${stage}.message`);

  if (trouble) {
    return (
      <Notice
        busy
        tone="warning"
        title={t('guests.pending.trouble.title', facts)}
        message={t('guests.pending.trouble.message', { reason: describeError(trouble).title })}
      >
        {stopWaiting}
      </Notice>
    );
  }
  return (
    <Notice busy title={t(`guests.pending.${stage}.title`, facts)} message={message}>
      {LONG_PHASES.includes(phase) && stopWaiting}
      {waitsForGuest && (
        <ButtonRow>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            busy={cancelled}
            disabled={!reachable}
            onPress={power.cancel}
          />
          <ForceStopButton power={power} />
        </ButtonRow>
      )}
    </Notice>
  );
}
