import Edit02Icon from '@hugeicons/core-free-icons/Edit02Icon';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';
import { useSheet } from './useSheet';

/** Asks before a screen is left, by any means, `when` work would be lost. Other props reword it. */
export default function DiscardGuard({ when, ...words }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const question = useSheet();
  usePreventRemove(when, ({ data }) => question.show(data.action));

  return (
    <ConfirmSheet
      icon={Edit02Icon}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(question.subject)}
      {...words}
      {...question.props}
    />
  );
}
