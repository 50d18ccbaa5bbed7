import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useSheet } from '@/src/components/kit';

/** A node's shell through VNC ends with its screen, so leaving asks first while it is `live`. */
export default function ShellGuard({ live }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const question = useSheet();
  usePreventRemove(live, ({ data }) => question.show(data.action));

  return (
    <ConfirmSheet
      icon={Cancel01Icon}
      title={t('console.endShell.title')}
      message={t('terminal.leaving.plain')}
      confirmLabel={t('console.endShell.confirm')}
      onConfirm={() => navigation.dispatch(question.subject)}
      {...question.props}
    />
  );
}
