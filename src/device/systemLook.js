import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/**
 * Themes what the phone draws: keyboard, text menus, and the background that shows while rotating.
 */
export function setSystemLook({ followsPhone, dark, background }) {
  const ownScheme = dark ? 'dark' : 'light';
  Appearance.setColorScheme(followsPhone ? 'unspecified' : ownScheme);
  setBackgroundColorAsync(background);
}
