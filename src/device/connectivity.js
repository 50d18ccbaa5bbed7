import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would otherwise probe an outside address. Wi-Fi without internet still reaches a cluster.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchOnline = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state !== 'background'),
  );
  return () => subscription.remove();
}
