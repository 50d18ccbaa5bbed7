import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import { useTranslation } from 'react-i18next';
import { Row } from '@/src/components/kit';
import { useResources } from '@/src/hooks/cluster/useResources';
import { useNow } from '@/src/hooks/server/useNow';
import { useOnline } from '@/src/hooks/server/useOnline';

// The longest refresh interval plus a timeout.
const CURRENT_FOR_MS = 75_000;

/** Speaks in the present only while the figures are current. */
export default function CalmRow() {
  const { t } = useTranslation();
  const online = useOnline();
  const now = useNow();
  const { isError, dataUpdatedAt } = useResources();
  const current = online && !isError && now - dataUpdatedAt < CURRENT_FOR_MS;
  return (
    <Row
      icon={CheckmarkCircle02Icon}
      tone={current ? 'good' : 'muted'}
      title={t(current ? 'cluster.attention.calm' : 'cluster.attention.calmEarlier')}
      subtitle={t('cluster.attention.calmScope')}
    />
  );
}
