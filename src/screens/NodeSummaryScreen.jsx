import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/src/components/kit';
import NodeSummary from '@/src/components/nodes/NodeSummary';
import OutageNotice from '@/src/components/nodes/OutageNotice';
import QueryView from '@/src/components/server/QueryView';
import ServerScreen from '@/src/components/server/ServerScreen';
import { formatDuration } from '@/src/domain/format';
import { useResources } from '@/src/hooks/cluster/useResources';
import { useRefreshWithTemperatures } from '@/src/hooks/nodes/useCpuTemperature';
import { useNodeOutage } from '@/src/hooks/nodes/useNodeOutage';

export default function NodeSummaryScreen({ route }) {
  const { t } = useTranslation();
  const name = route.params.node;
  const resources = useResources();
  const outage = useNodeOutage(name);
  const refresh = useRefreshWithTemperatures(
    resources.data?.nodes.filter((each) => each.name === name),
  );
  const node = resources.data?.nodes.find((each) => each.name === name);
  const subtitle = node?.uptime
    ? t('cluster.node.onlineFor', { duration: formatDuration(node.uptime) })
    : node && t(`cluster.node.statuses.${node.status}`);

  return (
    <ServerScreen
      title={name}
      subtitle={subtitle}
      updatedAt={resources.dataUpdatedAt}
      onRefresh={refresh}
    >
      <ScrollBody topNotice={outage?.sentAt} onRefresh={refresh}>
        {outage && <OutageNotice outage={outage} />}
        <QueryView query={resources}>
          {() => <NodeSummary resources={resources} name={name} node={node} />}
        </QueryView>
      </ScrollBody>
    </ServerScreen>
  );
}
