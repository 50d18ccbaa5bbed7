import { useNavigation } from '@react-navigation/native';
import { apiBaseUrl } from '@/src/domain/address';
import { loginOf, userIdOf } from '@/src/domain/connection';
import { getConnection, useConnections } from '@/src/stores/connections';
import { useSwitchConnection } from './useSwitchConnection';

/**
 * Gives a function that goes from a token's connection to its user's password connection, or to
 * the form that adds one. The token stays, since Proxmox never shows its secret again.
 */
export function usePasswordInstead(connectionId) {
  const navigation = useNavigation();
  const switchConnection = useSwitchConnection();
  return () => {
    const token = getConnection(connectionId);
    const twin = useConnections
      .getState()
      .connections.find(
        (each) => apiBaseUrl(each) === apiBaseUrl(token) && loginOf(each) === userIdOf(token),
      );
    if (twin) switchConnection(twin.id);
    else navigation.navigate('ConnectionForm', { twinOf: connectionId });
  };
}
