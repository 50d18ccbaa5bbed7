import { useNavigation } from '@react-navigation/native';
import { openShell } from '@/src/stores/shells';
import { useConnectionId } from './useConnection';

/** Gives a function that opens the terminal on a `{ node }` or a guest's text console. */
export function useOpenShell() {
  const navigation = useNavigation();
  const connectionId = useConnectionId();
  return (target) => {
    openShell(connectionId, target);
    navigation.navigate('Terminal');
  };
}
