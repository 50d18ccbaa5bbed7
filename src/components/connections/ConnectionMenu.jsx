import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Edit02Icon from '@hugeicons/core-free-icons/Edit02Icon';
import Key01Icon from '@hugeicons/core-free-icons/Key01Icon';
import Logout01Icon from '@hugeicons/core-free-icons/Logout01Icon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteConnection } from '@/src/actions/connections/editConnections';
import { forgetPassword } from '@/src/actions/connections/signIn';
import { ConfirmSheet, MenuSheet, reportSave, showToast, useSheet } from '@/src/components/kit';
import { usesToken } from '@/src/domain/connection';
import { useShellsOf } from '@/src/hooks/terminal/useShellsOf';
import { signOut, useSessions } from '@/src/stores/sessions';
import { isLive } from '@/src/stores/shells';
import ShellsNotice from './ShellsNotice';
import { useShellGuard } from './useShellGuard';

export default function ConnectionMenu({ connection, ...sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name } = connection;
  const signedIn = useSessions(({ sessions }) => Boolean(sessions[id]));
  const guard = useShellGuard(id);
  const hasLiveShell = useShellsOf(id).tabs.some(isLive);
  const deletion = useSheet();

  const items = [
    {
      icon: Edit02Icon,
      label: t('connections.edit'),
      onPress: () => navigation.navigate('ConnectionForm', { connectionId: id }),
    },
    {
      icon: ServerStack01Icon,
      label: t('failover.addresses.title'),
      onPress: () => navigation.navigate('Addresses', { connectionId: id }),
    },
    (signedIn || hasLiveShell) && {
      icon: Logout01Icon,
      label: t('connections.signOut'),
      onPress: () => guard.askFirst(t('connections.signOut'), () => signOut(id)),
    },
    connection.hasSecret &&
      !usesToken(connection) && {
        icon: Key01Icon,
        label: t('connections.forgetPassword'),
        onPress: () => reportSave(forgetPassword(id)),
      },
    {
      icon: Delete02Icon,
      tone: 'danger',
      label: t('connections.delete.confirm'),
      onPress: deletion.show,
    },
  ];

  return (
    <>
      <MenuSheet title={name} items={items} {...sheet} />
      {guard.sheet}
      <ConfirmSheet
        icon={Delete02Icon}
        title={t('connections.delete.title', { name })}
        message={t('connections.delete.message')}
        confirmLabel={t('connections.delete.confirm')}
        onConfirm={() =>
          deleteConnection(id).then(
            (complete) => complete || showToast(t('connections.delete.secretLeft'), 'warning'),
            () => showToast(t('connections.delete.failed'), 'danger'),
          )
        }
        {...deletion.props}
      >
        <ShellsNotice connectionId={id} />
      </ConfirmSheet>
    </>
  );
}
