import { useEffect } from 'react';
import { recheckPro } from '@/src/actions/pro/purchases';
import { useNow } from '@/src/hooks/server/useNow';
import { useOnline } from '@/src/hooks/server/useOnline';
import { selectStanding, usePro } from '@/src/stores/pro';

/** 'free', 'pending', 'active', 'lapsed' or 'unavailable'. Asks the store again when Pro lapses. */
export function useProStanding() {
  useNow(60_000);
  const standing = usePro((state) => selectStanding(state));
  const online = useOnline();
  useEffect(() => {
    if (standing === 'lapsed') recheckPro();
  }, [standing, online]);
  return standing;
}
