import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { useTranslation } from 'react-i18next';
import { closeShell, tellShell } from '@/src/actions/terminal/shells';
import { Button, ConfirmSheet } from '@/src/components/kit';

/** Asks before a tab is closed or, with `reconnects`, before a plain shell is replaced. */
export default function LeaveShellSheet({ shell, reconnects, ...sheet }) {
  const { t } = useTranslation();
  const { id, target, resumeId, command } = shell;
  const closing = { icon: Cancel01Icon, title: t('shells.leaving.close'), ...sheet };

  if (resumeId) {
    return (
      <ConfirmSheet
        message={t(command ? 'shells.leaving.busy' : 'shells.leaving.maybeBusy', { command })}
        confirmLabel={t('shells.leaving.end')}
        onConfirm={() => tellShell(id, 'end')}
        {...closing}
      >
        <Button
          label={t('shells.leaving.leave')}
          onPress={() => {
            sheet.onClose();
            closeShell(id);
          }}
        />
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      tone={target.vmid ? 'accent' : 'danger'}
      message={t(target.vmid ? 'shells.leaving.guest' : 'shells.leaving.plain')}
      confirmLabel={t(reconnects ? 'shells.reconnect' : 'shells.close')}
      onConfirm={() => (reconnects ? tellShell(id, 'connect') : closeShell(id))}
      {...closing}
      {...(reconnects && { icon: RefreshIcon, title: t('shells.leaving.reconnect') })}
    />
  );
}
