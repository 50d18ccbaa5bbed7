import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { selectLocked, useAppLock } from '@/src/stores/appLock';

/** A phone that sleeps suspends the app. Where it refuses to stay awake, there is nothing to do. */
export function useStayAwake(wanted) {
  const tag = useId();
  const locked = useAppLock(selectLocked);
  useEffect(() => {
    if (!wanted || locked) return undefined;
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  }, [wanted, locked, tag]);
}
