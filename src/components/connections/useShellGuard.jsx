import ComputerTerminal01Icon from '@hugeicons/core-free-icons/ComputerTerminal01Icon';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useSheet } from '@/src/components/kit';
import { useFragileShellCount } from '@/src/hooks/terminal/useShellsOf';

/**
 * For an action that closes a connection's tabs: `askFirst(label, action)` runs it at once unless
 * it could end a command. Render `sheet` beside it.
 */
export function useShellGuard(connectionId) {
  const { t } = useTranslation();
  const count = useFragileShellCount(connectionId);
  const question = useSheet();
  return {
    askFirst: (label, action) => (count > 0 ? question.show({ label, action, count }) : action()),
    sheet: question.subject && (
      <ConfirmSheet
        icon={ComputerTerminal01Icon}
        title={t('shells.endQuestion', { count: question.subject.count })}
        message={t('shells.willEnd', { count: question.subject.count })}
        confirmLabel={question.subject.label}
        onConfirm={question.subject.action}
        {...question.props}
      />
    ),
  };
}
