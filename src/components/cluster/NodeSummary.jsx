import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useTranslation } from 'react-i18next';
import HistoryCard from '@/src/components/charts/HistoryCard';
import { EmptyState, Notice } from '@/src/components/kit';
import { useNodeOutage } from '@/src/hooks/useNodeOutage';
import NodeFacts from './NodeFacts';
import { nodeTones } from './nodeLooks';
import NodeUsageCard from './NodeUsageCard';

/** `node` is missing when the cluster no longer lists that `name`. */
export default function NodeSummary({ name, node }) {
  const { t } = useTranslation();
  const outage = useNodeOutage(name);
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
      {!outage && status !== 'online' && (
        <Notice
          tone={nodeTones[status]}
          title={t(`cluster.node.silent.${status}.title`, { name })}
          message={t(`cluster.node.silent.${status}.message`)}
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
