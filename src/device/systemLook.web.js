import { setBackgroundColorAsync } from 'expo-system-ui';

export function setSystemLook({ background }) {
  setBackgroundColorAsync(background);
}
