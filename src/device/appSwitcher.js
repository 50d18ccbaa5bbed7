import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

const FULL_BLUR = 1;

const protection = Platform.select({
  // Android takes its picture before the app can draw a cover. This also blocks screenshots.
  android: { start: preventScreenCaptureAsync, stop: allowScreenCaptureAsync },
  // This blur appears even when JavaScript is too busy to draw the cover in time.
  ios: {
    start: () => enableAppSwitcherProtectionAsync(FULL_BLUR),
    stop: disableAppSwitcherProtectionAsync,
  },
});

/** Keeps the app's content out of the app switcher. Returns a clean-up function. */
export function hideFromAppSwitcher() {
  // Android rejects these only when the app has no window, and so nothing to hide.
  protection?.start().catch(() => {});
  return () => void protection?.stop().catch(() => {});
}

/** 'active', 'background' or, on iOS, 'inactive': in the app switcher or under a system dialog. */
export const getAppState = () => AppState.currentState;

export function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
