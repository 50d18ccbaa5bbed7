import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'console';

/** A phone that sleeps drops its links. Where it refuses to stay awake, there is nothing to do. */
export function useStayAwake(wanted) {
  useEffect(() => {
    if (!wanted) return undefined;
    activateKeepAwakeAsync(TAG).catch(() => {});
    return () => void deactivateKeepAwake(TAG).catch(() => {});
  }, [wanted]);
}
