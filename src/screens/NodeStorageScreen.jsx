import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import ServerScreen from '@/src/components/server/ServerScreen';
import StorageOverview from '@/src/components/storage/StorageOverview';
import { joinFacts } from '@/src/domain/format';
import { useResources } from '@/src/hooks/cluster/useResources';
import { useRefresh } from '@/src/hooks/server/useRefresh';
import { useStorageOverview } from '@/src/hooks/storage/useStorageOverview';

export default function NodeStorageScreen({ route }) {
  const { t } = useTranslation();
  const { node } = route.params;
  const refresh = useRefresh();
  const overview = useStorageOverview(node);
  // Only its state is used: a network failure then shows once, above all the sections.
  const link = useResources(Boolean);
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
        <QueryView query={link}>{() => <StorageOverview node={node} {...overview} />}</QueryView>
      </ScrollBody>
    </ServerScreen>
  );
}
