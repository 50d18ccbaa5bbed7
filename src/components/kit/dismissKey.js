import { BackHandler } from 'react-native';

/** Android's back button closes the topmost sheet and leaves the screen where it is. */
export function watchDismissKey(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
