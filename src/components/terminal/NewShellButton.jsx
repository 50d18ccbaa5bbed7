import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useTranslation } from 'react-i18next';
import { addShell, knownNodes, resumeShell } from '@/src/actions/terminal/shells';
import { IconButton, MenuSheet, useSheet } from '@/src/components/kit';
import { joinFacts } from '@/src/domain/format';
import { useShellsOf } from '@/src/hooks/terminal/useShellsOf';
import { leftRunningRow } from './leftRunningRow';

export default function NewShellButton({ shell: { connectionId, target } }) {
  const { t } = useTranslation();
  const menu = useSheet();
  const { leftRunning } = useShellsOf(connectionId);

  const items = [
    ...leftRunning.map((shell) => {
      const row = leftRunningRow(shell);
      return {
        ...row,
        label: joinFacts(row.title, row.subtitle),
        onPress: () => resumeShell(shell),
      };
    }),
    ...(menu.subject ?? []).map(({ name, status }) => ({
      icon: ServerStack01Icon,
      label: name,
      ...(status === 'offline' && { tone: 'danger', subtitle: t('shells.lastSeenOffline') }),
      onPress: () => addShell(connectionId, { node: name }),
    })),
  ];

  return (
    <>
      <IconButton
        icon={PlusSignIcon}
        label={t('shells.newShell')}
        onPress={() => menu.show(knownNodes(connectionId) ?? [{ name: target.node }])}
      />
      <MenuSheet title={t('shells.newShell')} items={items} {...menu.props} />
    </>
  );
}
