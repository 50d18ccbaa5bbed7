import { useNavigation } from '@react-navigation/native';
import { hasPro } from '@/src/stores/pro';

/** Gives `withPro(proceed)`. Without Pro it shows the paywall, and proceeds after a purchase. */
export function useProGate() {
  const navigation = useNavigation();
  return function withPro(proceed) {
    if (hasPro()) {
      proceed();
      return;
    }
    const stop = navigation.addListener('focus', () => {
      stop();
      if (hasPro()) proceed();
    });
    navigation.navigate('Paywall', { returnWithPro: true });
  };
}
