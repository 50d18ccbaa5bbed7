import KeyboardIcon from '@hugeicons/core-free-icons/KeyboardIcon';
import { useTranslation } from 'react-i18next';
import KeyBar from '@/src/components/console/KeyBar';
import { ConfirmSheet, useSheet } from '@/src/components/kit';
import { VM_KEYS, VNC_SHELL_KEYS } from '@/src/console/shared/keyLayouts';

export default function VncKeys({ name, graphical, keyboard, paste }) {
  const { t } = useTranslation();
  const question = useSheet();
  return (
    <>
      <KeyBar
        layout={graphical ? VM_KEYS : VNC_SHELL_KEYS}
        keyboard={keyboard}
        actions={{ paste: paste.fromClipboard, ctrlAltDel: question.show }}
      />
      <ConfirmSheet
        icon={KeyboardIcon}
        tone="warning"
        title={t('console.ctrlAltDel.title', { name })}
        message={t('console.ctrlAltDel.message')}
        confirmLabel={t('console.ctrlAltDel.send')}
        onConfirm={() => keyboard.pressKey({ key: 'Delete', ctrl: true, alt: true })}
        {...question.props}
      />
    </>
  );
}
