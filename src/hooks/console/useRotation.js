import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

/**
 * Lets a console turn on request, even under the phone's rotation lock, until it is left.
 * `rotate` resolves with false where the device refuses, as tablets and browsers do.
 */
export function useRotation() {
  const { width, height } = useWindowDimensions();
  useEffect(() => () => void unlockAsync().catch(() => {}), []);

  // An iPad refuses without saying so.
  return async () =>
    !Platform.isPad &&
    lockAsync(width > height ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE).then(
      () => true,
      () => false,
    );
}
