import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

/** Asks before something that is hard to undo. Confirming closes it, and counts once per opening. */
export default function ConfirmSheet({
  open,
  onClose,
  onConfirm,
  message,
  confirmLabel,
  cancelLabel,
  confirmDisabled = false,
  tone = 'danger',
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const armed = useRef(false);
  useEffect(() => {
    armed.current = open;
  }, [open]);

  function confirm() {
    if (!armed.current) return;
    armed.current = false;
    notificationAsync(NotificationFeedbackType.Warning);
    onClose();
    onConfirm();
  }

  return (
    <Sheet open={open} onClose={onClose} tone={tone} {...sheet}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
        disabled={confirmDisabled}
        onPress={confirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
