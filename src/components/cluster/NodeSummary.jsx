import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useTranslation } from 'react-i18next';
import HistoryCard from '@/src/components/charts/HistoryCard';
import { EmptyState, Notice } from '@/src/components/kit';
import { useClusterStatus } from '@/src/hooks/useClusterStatus';
import { useNodeOutage } from '@/src/hooks/useNodeOutage';
import NodeFacts from './NodeFacts';
import NodeUsageCard from './NodeUsageCard';
import SilentNodeNotice from './SilentNodeNotice';

/** `node` is missing when the cluster no longer lists that `name`. */
export default function NodeSummary({ name, node }) {
  const { t } = useTranslation();
  const outage = useNodeOutage(name);
  const quorate = useClusterStatus().data?.quorate;
  if (!node) {
    return (
      <EmptyState
        icon={ServerStack01Icon}
        tone="muted"
        title={t('cluster.node.gone.title', { name })}
        message={t('cluster.node.gone.message')}
      />
    );
  }

  const { status } = node;
  return (
    <>
      {!outage && status !== 'online' && <SilentNodeNotice name={name} status={status} />}
      {quorate === false && status !== 'offline' && (
        <Notice
          tone="danger"
          title={t('cluster.attention.noQuorum')}
          message={t('cluster.node.noQuorum')}
        />
      )}
      <NodeUsageCard node={node} />
      {status !== 'offline' && (
        <>
          <HistoryCard node={node} />
          <NodeFacts node={node} />
        </>
      )}
    </>
  );
}
