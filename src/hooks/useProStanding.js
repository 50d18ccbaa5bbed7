import { useEffect } from 'react';
import { recheckPro, selectStanding, usePro } from '@/src/stores/pro';
import { useNow } from './useNow';
import { useOnline } from './useOnline';

/** 'free', 'active', 'lapsed' or 'unavailable'. A status that runs out is taken to the store. */
export function useProStanding() {
  useNow(60_000);
  const standing = usePro((state) => selectStanding(state));
  const online = useOnline();
  useEffect(() => {
    if (standing === 'lapsed') recheckPro();
  }, [standing, online]);
  return standing;
}
