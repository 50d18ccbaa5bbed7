import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Gives a function that leaves every open screen for another connection's cluster. */
export function useSwitchConnection() {
  const navigation = useNavigation();
  return useCallback(
    (connectionId) =>
      navigation.reset({
        index: 1,
        routes: [{ name: 'Connections' }, { name: 'Cluster', params: { connectionId } }],
      }),
    [navigation],
  );
}
