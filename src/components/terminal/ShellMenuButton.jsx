import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Edit02Icon from '@hugeicons/core-free-icons/Edit02Icon';
import Link04Icon from '@hugeicons/core-free-icons/Link04Icon';
import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useTranslation } from 'react-i18next';
import { chooseResumable, closeShell, pageBridge } from '@/src/actions/terminal/shells';
import { useRotateItem } from '@/src/components/console/useRotateItem';
import { ConfirmSheet, IconButton, MenuSheet, reportSave, useSheet } from '@/src/components/kit';
import { useResumableShells } from '@/src/stores/resumableShells';
import { isLive } from '@/src/stores/shells';

function kindOf({ target, resumeId }) {
  if (target.vmid) return 'guest';
  return resumeId ? 'resumable' : 'plain';
}

export default function ShellMenuButton({ shell, onOpenBar }) {
  const { t } = useTranslation();
  const menu = useSheet();
  const question = useSheet();
  const resumableOn = useResumableShells(({ choices }) => choices[shell.connectionId] === true);
  const kind = kindOf(shell);

  const steps = {
    close: () => closeShell(shell.id),
    reconnect: () => pageBridge.shell(shell.id).connect(),
  };
  const take = (step, harmless) =>
    harmless || !isLive(shell) ? steps[step]() : question.show({ step, kind });

  const items = [
    { icon: Search01Icon, label: t('terminal.find.label'), onPress: () => onOpenBar('find') },
    {
      icon: Edit02Icon,
      label: t('terminal.keys.compose'),
      subtitle: t('terminal.compose.purpose'),
      onPress: () => onOpenBar('compose'),
    },
    useRotateItem(),
    kind !== 'guest' && {
      icon: Link04Icon,
      label: t(resumableOn ? 'shells.resumable.turnOff' : 'shells.resumable.turnOn'),
      subtitle: t(resumableOn ? 'shells.resumable.offScope' : 'shells.resumable.onScope'),
      onPress: () => reportSave(chooseResumable(shell.connectionId, !resumableOn)),
    },
    {
      icon: RefreshIcon,
      label: t('shells.reconnect'),
      onPress: () => take('reconnect', kind !== 'plain'),
    },
    {
      icon: Cancel01Icon,
      tone: 'danger',
      label: t('shells.close'),
      onPress: () => take('close'),
    },
  ];

  return (
    <>
      <IconButton icon={MoreHorizontalIcon} label={t('common.more')} onPress={() => menu.show()} />
      <MenuSheet title={shell.target.name ?? shell.target.node} items={items} {...menu.props} />
      {question.subject && (
        <ConfirmSheet
          icon={question.subject.step === 'close' ? Cancel01Icon : RefreshIcon}
          tone={question.subject.kind === 'plain' ? 'danger' : 'accent'}
          title={t(`shells.leaving.${question.subject.step}`)}
          message={t(`shells.leaving.${question.subject.kind}`)}
          confirmLabel={t(`shells.${question.subject.step}`)}
          onConfirm={steps[question.subject.step]}
          {...question.props}
        />
      )}
    </>
  );
}
