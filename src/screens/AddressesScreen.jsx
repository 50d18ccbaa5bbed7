import { useTranslation } from 'react-i18next';
import AddressList from '@/src/components/failover/AddressList';
import { Screen, ScrollBody } from '@/src/components/kit';
import { selectConnection, useConnections } from '@/src/stores/connections';

export default function AddressesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const connection = useConnections(selectConnection(route.params.connectionId));
  return (
    <Screen
      title={t('failover.addresses.title')}
      subtitle={connection?.name}
      onBack={() => navigation.goBack()}
    >
      <ScrollBody form narrow>
        {connection && <AddressList connection={connection} />}
      </ScrollBody>
    </Screen>
  );
}
