import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenGuest() {
  const navigation = useNavigation();
  return useCallback((vmid) => navigation.navigate('Guest', { vmid }), [navigation]);
}
