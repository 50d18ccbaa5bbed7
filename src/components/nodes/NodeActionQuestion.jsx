import { useTranslation } from 'react-i18next';
import { useClusterStatus } from '@/src/hooks/cluster/useClusterStatus';
import { useResources } from '@/src/hooks/cluster/useResources';
import BulkPowerSheet from './BulkPowerSheet';
import { nodeActionLooks } from './nodeActionLooks';
import NodePowerSheet from './NodePowerSheet';

const sheets = {
  startAll: BulkPowerSheet,
  stopAll: BulkPowerSheet,
  reboot: NodePowerSheet,
  shutdown: NodePowerSheet,
};

/** Mounted before an `action` is chosen, so that the cluster's status is read in good time. */
export default function NodeActionQuestion({ node, action, onRun, ...sheet }) {
  const { t } = useTranslation();
  const resources = useResources().data;
  const cluster = useClusterStatus().data;
  if (!action || !resources) return null;

  const Question = sheets[action];
  return (
    <Question
      node={node}
      action={action}
      resources={resources}
      cluster={cluster}
      title={t(`nodeActions.${action}.question`, { name: node.name })}
      onRun={(facts) => onRun({ ...facts, action })}
      {...nodeActionLooks[action]}
      {...sheet}
    />
  );
}
