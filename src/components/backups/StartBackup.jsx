import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isLocked } from '@/src/components/guests/guestWords';
import { ConfirmSheet, Notice, showToast, Text, useSheet } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';
import ErrorNotice from '@/src/components/server/ErrorNotice';
import { backupInterrupts } from '@/src/domain/backupPlan';
import { useStartBackup } from '@/src/hooks/backups/useStartBackup';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';
import { wordFor } from '@/src/strings';
import BackUpNowButton from './BackUpNowButton';
import StorageWarning from './StorageWarning';

/** Sends the `plan` and opens its task. Asks first if it interrupts the guest or may not fit. */
export default function StartBackup({ plan, shortage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSend = !useActionBlock();
  const confirmation = useSheet();
  const { guest, storage, mode } = plan;
  const { name, type } = guest;
  const words = (key) => t(`backups.${key}`, { name, storage: storage.name, context: type });
  const question = backupInterrupts(plan) ? `mode.${mode}` : shortage && 'noRoom';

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
        disabled={!storage.active}
        onPress={() => (question ? confirmation.show(question) : start(plan))}
      />
      <Text variant="detail" tone="onBackdrop" centered>
        {words('form.keepsOlder')}
      </Text>
      {confirmation.subject && (
        <ConfirmSheet
          {...confirmation.props}
          icon={Alert02Icon}
          title={words(`${confirmation.subject}.question`)}
          message={words(`${confirmation.subject}.meaning`)}
          confirmLabel={words(`${confirmation.subject}.confirm`)}
          confirmDisabled={!storage.active || !canSend}
          onConfirm={() => start(plan)}
        >
          <Text variant="label">{words('form.destination')}</Text>
          <StorageWarning plan={plan} shortage={shortage} />
        </ConfirmSheet>
      )}
    </>
  );
}
