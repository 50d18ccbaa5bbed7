import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function watchOnline(listener) {
  // NetInfo would otherwise probe an outside address. Wi-Fi without internet still reaches a cluster.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

/** iOS reports no change that happens in the background. The answer reaches watchOnline. */
export const recheckOnline = () => NetInfo.refresh();

export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state !== 'background'),
  );
  return () => subscription.remove();
}
