import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Themes what the phone draws: keyboard, text menus, and the ground that shows while rotating. */
export function setSystemLook({ dark, background }) {
  Appearance.setColorScheme(dark ? 'dark' : 'light');
  setBackgroundColorAsync(background);
}
