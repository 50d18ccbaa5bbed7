import KeyboardIcon from '@hugeicons/core-free-icons/KeyboardIcon';
import { useTranslation } from 'react-i18next';
import KeyBar from '@/src/components/console/KeyBar';
import { readClipboard } from '@/src/components/console/usePaste';
import { ConfirmSheet, useSheet } from '@/src/components/kit';
import { ON_A_VM, ON_A_VNC_SHELL } from '@/src/console/shared/keyLayouts';

export default function VncKeys({ name, graphical, connected, keyboard, paste }) {
  const { t } = useTranslation();
  const question = useSheet();
  return (
    <>
      <KeyBar
        substitutes={graphical ? ON_A_VM : ON_A_VNC_SHELL}
        disabled={!connected}
        keyboard={keyboard}
        actions={{
          paste: async () => paste.offer(await readClipboard()),
          ctrlAltDel: question.show,
        }}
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
