import { useTranslation } from 'react-i18next';
import { Notice, ScrollBody } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import ServerScreen from '@/src/components/server/ServerScreen';
import StorageOverview from '@/src/components/storage/StorageOverview';
import { joinFacts } from '@/src/domain/format';
import { useRefresh } from '@/src/hooks/useRefresh';
import { useResources } from '@/src/hooks/useResources';
import { useStorageOverview } from '@/src/hooks/useStorageOverview';

export default function NodeStorageScreen({ route }) {
  const { t } = useTranslation();
  const { node } = route.params;
  const refresh = useRefresh();
  const isDown = useResources(({ nodes }) =>
    nodes.some(({ name, status }) => name === node && status === 'offline'),
  );
  const overview = useStorageOverview(node, { enabled: isDown.data === false });
  const counted = (key, { length }) => length > 0 && t(key, { count: length });
  const counts = joinFacts(
    counted('storage.diskCount', overview.disks),
    counted('storage.poolCount', overview.pools),
  );

  return (
    <ServerScreen
      title={node}
      subtitle={counts || t('common.tabs.storage')}
      updatedAt={overview.queries.storages.dataUpdatedAt}
      onRefresh={refresh}
    >
      <ScrollBody onRefresh={refresh}>
        <QueryView query={isDown}>
          {(down) =>
            down ? (
              <Notice
                tone="danger"
                title={t('cluster.node.silent.offline.title', { name: node })}
                message={t('cluster.node.silent.offline.message')}
              />
            ) : (
              <StorageOverview node={node} {...overview} />
            )
          }
        </QueryView>
      </ScrollBody>
    </ServerScreen>
  );
}
