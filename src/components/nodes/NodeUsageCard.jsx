import ComputerTerminal01Icon from '@hugeicons/core-free-icons/ComputerTerminal01Icon';
import { useTranslation } from 'react-i18next';
import { bytesGauge } from '@/src/components/cluster/bytesGauge';
import { Button, ButtonRow, Card, Gauges } from '@/src/components/kit';
import { NO_VALUE } from '@/src/domain/format';
import { useNodeShell } from '@/src/hooks/terminal/useNodeShell';
import NodeActionFailure from './NodeActionFailure';
import NodeActionsButton from './NodeActionsButton';
import { useNodeActions } from './useNodeActions';

export default function NodeUsageCard({ node }) {
  const { t } = useTranslation();
  const shell = useNodeShell(node);
  const actions = useNodeActions(node);
  const gauges = [
    {
      label: t('cluster.cpu'),
      fraction: node.cpu,
      detail: node.maxcpu ? t('cluster.node.cores', { count: node.maxcpu }) : NO_VALUE,
    },
    bytesGauge(t('cluster.ram'), node.mem, node.maxmem),
    bytesGauge(t('cluster.node.rootDisk'), node.disk, node.maxdisk),
  ];
  return (
    <Card>
      <Gauges items={gauges} />
      <ButtonRow>
        <Button icon={ComputerTerminal01Icon} label={t('common.terminal')} {...shell} />
        <NodeActionsButton node={node} actions={actions} />
      </ButtonRow>
      {actions.failure && <NodeActionFailure {...actions.failure} />}
    </Card>
  );
}
