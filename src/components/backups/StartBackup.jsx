import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isLocked } from '@/src/components/guests/guestWords';
import { ConfirmSheet, Notice, showToast, Text, useSheet } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';
import ErrorNotice from '@/src/components/server/ErrorNotice';
import { backupInterrupts } from '@/src/domain/backups';
import { useStartBackup } from '@/src/hooks/backups/useStartBackup';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { wordFor } from '@/src/strings';
import BackUpNowButton from './BackUpNowButton';

/** Sends the `plan`, after asking if it interrupts the guest, and goes on to its task. */
export default function StartBackup({ plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSend = !useActionBlock();
  const confirmation = useSheet();
  const { guest, mode } = plan;
  const { name, type } = guest;
  const words = (key) => t(`backups.${key}`, { name, context: type });

  const { start, isPending, error, moved } = useStartBackup(guest.vmid, (task, failure) => {
    if (!task) showToast(failure ? describeError(failure).title : words('moved.title'), 'danger');
    else if (navigation.isFocused()) navigation.replace('Task', { upid: task.upid });
    else showToast(words('form.started'));
  });

  return (
    <>
      {isLocked(guest) && (
        <Notice
          tone="warning"
          title={t('backups.locked.title', { name, lock: wordFor('guests.locks', guest.lock) })}
          message={words('locked.message')}
        />
      )}
      {error && <ErrorNotice error={error} needs={words('form.privileges')} />}
      {moved && (
        <Notice tone="danger" title={words('moved.title')} message={words('moved.message')} />
      )}
      <BackUpNowButton
        busy={isPending}
        onPress={() => (backupInterrupts(plan) ? confirmation.show(mode) : start(plan))}
      />
      <Text variant="detail" tone="onBackdrop" centered>
        {words('form.keepsOlder')}
      </Text>
      {confirmation.subject && (
        <ConfirmSheet
          {...confirmation.props}
          icon={Alert02Icon}
          title={words(`mode.${confirmation.subject}.question`)}
          message={words(`mode.${confirmation.subject}.meaning`)}
          confirmLabel={words(`mode.${confirmation.subject}.confirm`)}
          confirmDisabled={!canSend}
          onConfirm={() => start(plan)}
        />
      )}
    </>
  );
}
