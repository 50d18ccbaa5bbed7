import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteAllData } from '@/src/actions/lifecycle';
import ShellsLeftNotice from '@/src/components/connections/ShellsLeftNotice';
import { ConfirmSheet, Notice, Row, Text, useSheet } from '@/src/components/kit';
import { usePro } from '@/src/stores/pro';
import { useResumableShells } from '@/src/stores/resumableShells';
import { isLive, useShells } from '@/src/stores/shells';

const countEnding = ({ shells }) => shells.filter((each) => isLive(each) && !each.resumeId).length;

export default function DeleteAllRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const question = useSheet();
  const bought = usePro(({ entitlement }) => entitlement.pro);
  const ending = useShells(countEnding);
  const { sessions } = useResumableShells();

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
        {ending > 0 && (
          <Notice tone="warning" message={t('settings.deleteAll.open', { count: ending })} />
        )}
        <ShellsLeftNotice shells={sessions} />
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
