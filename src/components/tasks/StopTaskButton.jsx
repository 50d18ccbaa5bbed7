import StopIcon from '@hugeicons/core-free-icons/StopIcon';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, showToast, useSheet } from '@/src/components/kit';
import { useActionBlock } from '@/src/hooks/server/useActionBlock';

export default function StopTaskButton({ title, stopping }) {
  const { t } = useTranslation();
  const canSend = !useActionBlock();
  const confirmation = useSheet();
  return (
    <>
      <Button
        label={t('tasks.stop.label')}
        variant="danger"
        busy={stopping.isPending}
        disabled={!canSend}
        onPress={() => confirmation.show()}
      />
      <ConfirmSheet
        {...confirmation.props}
        icon={StopIcon}
        title={t('tasks.stop.question')}
        message={t('tasks.stop.effect', { title })}
        confirmLabel={t('tasks.stop.label')}
        cancelLabel={t('tasks.stop.keep')}
        confirmDisabled={!canSend}
        onConfirm={() =>
          stopping.mutate(null, { onSuccess: () => showToast(t('tasks.stop.asked')) })
        }
      />
    </>
  );
}
