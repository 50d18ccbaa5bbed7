import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useTranslation } from 'react-i18next';
import HistoryCard from '@/src/components/charts/HistoryCard';
import QuorumNotice from '@/src/components/cluster/QuorumNotice';
import NodeProblems from '@/src/components/health/NodeProblems';
import { EmptyState } from '@/src/components/kit';
import { useHealth } from '@/src/hooks/health/useHealth';
import { useNodeOutage } from '@/src/hooks/nodes/useNodeOutage';
import NodeFacts from './NodeFacts';
import NodeUsageCard from './NodeUsageCard';
import SilentNodeNotice from './SilentNodeNotice';

function Problems({ resources, name }) {
  return <NodeProblems report={useHealth(resources, name)} node={name} screen="NodeSummary" />;
}

/** `resources` is the query for the cluster's list. `node` is missing when it no longer has that `name`. */
export default function NodeSummary({ resources, name, node }) {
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
      {!outage && status !== 'online' && <SilentNodeNotice name={name} status={status} />}
      {status !== 'offline' && <QuorumNotice />}
      <NodeUsageCard node={node} />
      <Problems resources={resources} name={name} />
      {status !== 'offline' && (
        <>
          <HistoryCard node={node} />
          <NodeFacts node={node} />
        </>
      )}
    </>
  );
}
