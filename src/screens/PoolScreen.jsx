import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import ServerScreen from '@/src/components/server/ServerScreen';
import PoolDetail from '@/src/components/storage/PoolDetail';
import { useRefresh } from '@/src/hooks/server/useRefresh';
import { usePoolStatus } from '@/src/hooks/storage/usePools';

export default function PoolScreen({ route }) {
  const { t } = useTranslation();
  const { node, name } = route.params;
  const refresh = useRefresh();
  const query = usePoolStatus(node, name);
  return (
    <ServerScreen
      title={name}
      subtitle={t('storage.zfs.subtitle', { node })}
      updatedAt={query.dataUpdatedAt}
      onRefresh={refresh}
    >
      <ScrollBody onRefresh={refresh}>
        <QueryView query={query} needs="Sys.Audit">
          {(status) => <PoolDetail node={node} name={name} status={status} />}
        </QueryView>
      </ScrollBody>
    </ServerScreen>
  );
}
