import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '@/src/components/kit';
import { nameNodes } from '@/src/components/nodes/nodeLooks';
import { describeError } from '@/src/components/server/describeError';
import { useOnline } from '@/src/hooks/server/useOnline';
import { useRefresh } from '@/src/hooks/server/useRefresh';
import { ProxmoxError } from '@/src/proxmox/errors';

const WITHHELD = new ProxmoxError('forbidden');

/** Without an `error`, the server silently withheld what the check `needs`. */
export default function MissedCheckRow({ check, nodes = [], error = WITHHELD, needs }) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const online = useOnline();
  const { title, message } = describeError(error, needs);
  const row = {
    tone: 'warning',
    lines: 0,
    title: t(`cluster.attention.unchecked.${check}`, { nodes: nameNodes(nodes) }),
  };

  if (error.kind === 'forbidden') {
    return <Row {...row} icon={SquareLock02Icon} subtitle={`${title}. ${message}`} />;
  }
  return (
    <Row
      {...row}
      icon={HelpCircleIcon}
      subtitle={title}
      figures={
        <Text variant="detailStrong" tone="accent">
          {t('common.retry')}
        </Text>
      }
      disabled={!online}
      onPress={refresh}
    />
  );
}
