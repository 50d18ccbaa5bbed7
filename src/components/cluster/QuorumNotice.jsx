import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/kit';
import { useClusterStatus } from '@/src/hooks/cluster/useClusterStatus';

/** Shows only while the cluster is known to have lost quorum. */
export default function QuorumNotice() {
  const { t } = useTranslation();
  if (useClusterStatus().data?.quorate !== false) return null;
  return (
    <Notice tone="danger" title={t('health.noQuorum.title')} message={t('cluster.node.noQuorum')} />
  );
}
