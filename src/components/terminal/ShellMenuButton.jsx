import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Key01Icon from '@hugeicons/core-free-icons/Key01Icon';
import Link04Icon from '@hugeicons/core-free-icons/Link04Icon';
import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { useTranslation } from 'react-i18next';
import { forgetLinuxLogin, readLinuxLogin } from '@/src/actions/terminal/linuxLogins';
import { closeShell, endIfIdle, tellShell } from '@/src/actions/terminal/shells';
import { useRotateItem } from '@/src/components/console/useRotateItem';
import { IconButton, MenuSheet, reportSave, useSheet } from '@/src/components/kit';
import { chooseResumable, selectResumable, useResumableShells } from '@/src/stores/resumableShells';
import { isLive, useShells } from '@/src/stores/shells';
import LeaveShellSheet from './LeaveShellSheet';

export default function ShellMenuButton({ shell, menuItems }) {
  const { t } = useTranslation();
  const { id, connectionId, target } = shell;
  const menu = useSheet();
  const question = useSheet();
  const asked = useShells(({ shells }) => shells.find((each) => each.id === question.subject?.id));
  const resumableOn = useResumableShells(selectResumable(connectionId));

  async function showMenu() {
    const login = !target.vmid && (await readLinuxLogin(connectionId, target.node));
    menu.show({ savedUsername: login?.username });
  }

  async function close() {
    if (!isLive(shell) && !shell.resumeId) closeShell(id);
    else if (!(await endIfIdle(id))) question.show({ id });
  }

  const items = [
    ...menuItems,
    useRotateItem(),
    !target.vmid && {
      icon: Link04Icon,
      label: t(resumableOn ? 'shells.resumable.turnOff' : 'shells.resumable.turnOn'),
      subtitle: t('shells.resumable.scope'),
      onPress: () => reportSave(chooseResumable(connectionId, !resumableOn)),
    },
    menu.subject?.savedUsername && {
      icon: Key01Icon,
      label: t('shells.linuxLogin.forget'),
      subtitle: `${menu.subject.savedUsername}@${target.node}`,
      onPress: () => reportSave(forgetLinuxLogin(connectionId, target.node)),
    },
    {
      icon: RefreshIcon,
      label: t('shells.reconnect'),
      onPress: () =>
        shell.fragile ? question.show({ id, reconnects: true }) : tellShell(id, 'connect'),
    },
    { icon: Cancel01Icon, tone: 'danger', label: t('shells.close'), onPress: close },
  ];

  return (
    <>
      <IconButton icon={MoreHorizontalIcon} label={t('common.more')} onPress={showMenu} />
      <MenuSheet title={target.name ?? target.node} items={items} {...menu.props} />
      {asked && (
        <LeaveShellSheet
          shell={asked}
          reconnects={question.subject.reconnects}
          {...question.props}
        />
      )}
    </>
  );
}
