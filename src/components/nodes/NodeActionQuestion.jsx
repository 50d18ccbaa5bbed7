import { useTranslation } from 'react-i18next';
import { Skeleton } from '@/src/components/kit';
import QueryFallback from '@/src/components/server/QueryFallback';
import { useNodeSnapshot } from '@/src/hooks/nodes/useNodeSnapshot';
import BulkPowerSheet from './BulkPowerSheet';
import { nodeActionLooks } from './nodeActionLooks';
import NodePowerSheet from './NodePowerSheet';

/** The confirmation of a node action. Each new `opening` reads the node afresh. */
export default function NodeActionQuestion({ node, action, opening, onRun, ...sheet }) {
  const { t } = useTranslation();
  const forOutage = action === 'reboot' || action === 'shutdown';
  const query = useNodeSnapshot(node.name, { opening, forOutage });
  const Question = forOutage ? NodePowerSheet : BulkPowerSheet;
  return (
    <Question
      node={node}
      action={action}
      snapshot={query.data}
      fallback={<QueryFallback query={query} skeleton={<Skeleton rows={2} />} />}
      title={t(`nodeActions.${action}.question`, { name: node.name })}
      onRun={(facts) => onRun({ ...facts, action })}
      {...nodeActionLooks[action]}
      {...sheet}
    />
  );
}
