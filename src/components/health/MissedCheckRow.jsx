import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '@/src/components/kit';
import { describeError } from '@/src/components/server/describeError';
import { useOnline } from '@/src/hooks/server/useOnline';
import { useRefresh } from '@/src/hooks/server/useRefresh';
import { hasServerReason, ProxmoxError } from '@/src/proxmox/errors';
import { listChecks, listNodes } from './listNames';

/**
 * The checks that could not run for one cause. There is no `error` if the server hides data
 * silently.
 */
export default function MissedCheckRow({ miss: { cause, checks, nodes, error, needs } }) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const online = useOnline();
  const names = { checks: listChecks(checks), nodes: listNodes(nodes) };
  const row = {
    icon: HelpCircleIcon,
    tone: 'warning',
    lines: 0,
    title:
      nodes.length > 0 ? t('health.missed.titleOnNodes', names) : t('health.missed.title', names),
  };
  if (cause === 'noQuorum') return <Row {...row} subtitle={t('health.missed.noQuorum')} />;

  const { title, message } = describeError(error ?? new ProxmoxError(cause), needs);
  if (cause === 'forbidden')
    return <Row {...row} icon={SquareLock02Icon} subtitle={`${title}. ${message}`} />;
  return (
    <Row
      {...row}
      lines={4}
      subtitle={hasServerReason(error) && error.detail ? message : title}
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
