import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import { useTranslation } from 'react-i18next';
import DashboardList from '@/src/components/cluster/DashboardList';
import NoPrivileges from '@/src/components/cluster/NoPrivileges';
import UpdatedAge from '@/src/components/cluster/UpdatedAge';
import { IconButton, ScrollBody, Skeleton } from '@/src/components/kit';
import QueryView from '@/src/components/server/QueryView';
import ServerScreen from '@/src/components/server/ServerScreen';
import { showsNothing } from '@/src/domain/clusterTotals';
import { useClusterStatus, useLearnFingerprints } from '@/src/hooks/cluster/useClusterStatus';
import { useResources } from '@/src/hooks/cluster/useResources';
import { useConnection } from '@/src/hooks/connections/useConnection';
import { useRefreshWithTemperatures } from '@/src/hooks/nodes/useCpuTemperature';

const skeleton = (
  <>
    <Skeleton height={150} />
    <Skeleton rows={2} />
    <Skeleton rows={3} />
  </>
);

export default function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const connection = useConnection();
  const resources = useResources();
  const status = useClusterStatus();
  useLearnFingerprints();
  const refresh = useRefreshWithTemperatures(resources.data?.nodes);
  const unprivileged = resources.data && showsNothing(resources.data);

  return (
    <ServerScreen
      title={connection?.name}
      subtitle={resources.data && <UpdatedAge at={resources.dataUpdatedAt} />}
      updatedAt={resources.dataUpdatedAt}
      onRefresh={refresh}
      actions={
        <>
          <IconButton
            icon={Search01Icon}
            label={t('cluster.searchGuests')}
            onPress={() => navigation.navigate('Guests', { search: true })}
          />
          <IconButton
            icon={Settings01Icon}
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {resources.data && !unprivileged ? (
        <DashboardList resources={resources} status={status} onRefresh={refresh} />
      ) : (
        <ScrollBody onRefresh={refresh}>
          <QueryView query={resources} skeleton={skeleton}>
            {() => <NoPrivileges onCheck={refresh} />}
          </QueryView>
        </ScrollBody>
      )}
    </ServerScreen>
  );
}
