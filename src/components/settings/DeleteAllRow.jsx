import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteAllData } from '@/src/actions/lifecycle';
import ShellsNotice from '@/src/components/connections/ShellsNotice';
import { ConfirmSheet, Notice, Row, Text, useSheet } from '@/src/components/kit';
import { usePro } from '@/src/stores/pro';

export default function DeleteAllRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const question = useSheet();
  const bought = usePro(({ entitlement }) => entitlement.pro);

  const erase = () =>
    deleteAllData().then(
      () => navigation.reset({ routes: [{ name: 'Connections' }] }),
      () => question.show('failed'),
    );

  return (
    <>
      <Row
        icon={Delete02Icon}
        tone="danger"
        title={
          <Text variant="label" tone="danger">
            {t('settings.deleteAll.label')}
          </Text>
        }
        onPress={() => question.show()}
      />
      <ConfirmSheet
        icon={Delete02Icon}
        title={t('settings.deleteAll.question')}
        message={t('settings.deleteAll.message')}
        confirmLabel={t('settings.deleteAll.label')}
        onConfirm={erase}
        {...question.props}
      >
        {bought && <Text tone="muted">{t('settings.deleteAll.pro')}</Text>}
        <ShellsNotice />
        {question.subject === 'failed' && (
          <Notice
            tone="danger"
            title={t('settings.deleteAll.failed.title')}
            message={t('settings.deleteAll.failed.message')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
