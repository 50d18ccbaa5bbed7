import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import ServerScreen from '@/src/components/server/ServerScreen';
import { useResources } from '@/src/hooks/cluster/useResources';
import { useNodeOutage } from '@/src/hooks/nodes/useNodeOutage';
import { useRefresh } from '@/src/hooks/server/useRefresh';
import OutageNotice from './OutageNotice';
import SilentNodeNotice from './SilentNodeNotice';

/** Takes the place of a screen while its node is offline, when each request could only time out. */
export default function WhileNodeAnswers({ name, children }) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const outage = useNodeOutage(name);
  const offline = useResources(({ nodes }) =>
    nodes.some((node) => node.name === name && node.status === 'offline'),
  );
  if (!offline.data) return children;

  return (
    <ServerScreen
      title={name}
      subtitle={t('cluster.node.statuses.offline')}
      updatedAt={offline.dataUpdatedAt}
      onRefresh={refresh}
    >
      <ScrollBody onRefresh={refresh}>
        {outage && <OutageNotice outage={outage} />}
        <QueryView query={offline}>
          {() => !outage && <SilentNodeNotice name={name} status="offline" />}
        </QueryView>
      </ScrollBody>
    </ServerScreen>
  );
}
