import { useNavigation } from '@react-navigation/native';

export function useOpenShell() {
  const navigation = useNavigation();
  return () => navigation.navigate('Terminal');
}
