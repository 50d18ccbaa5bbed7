import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True behind the app lock, where nothing may be spoken. */
export const BehindLock = createContext(false);

// Screens beneath the visible one stay mounted, and would each say the same thing.
const onShow = [];

/** Has a screen reader say `words` when they appear. Phones, unlike browsers, ignore role="alert". */
export function useAnnouncement(words) {
  const locked = useContext(BehindLock);
  useEffect(() => {
    if (!words || locked) return undefined;
    if (!onShow.includes(words)) AccessibilityInfo.announceForAccessibility(words);
    onShow.push(words);
    return () => void onShow.splice(onShow.indexOf(words), 1);
  }, [words, locked]);
}
