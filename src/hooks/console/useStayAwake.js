import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { selectLocked, useAppLock } from '@/src/stores/appLock';

const TAG = 'console';

/** A phone that sleeps drops its links. Where it refuses to stay awake, there is nothing to do. */
export function useStayAwake(wanted) {
  const locked = useAppLock(selectLocked);
  useEffect(() => {
    if (!wanted || locked) return undefined;
    activateKeepAwakeAsync(TAG).catch(() => {});
    return () => void deactivateKeepAwake(TAG).catch(() => {});
  }, [wanted, locked]);
}
