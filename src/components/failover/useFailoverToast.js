import { useEffect } from 'react';
import { showToast } from '@/src/components/kit';
import { useFallbacks } from '@/src/stores/fallbacks';
import { getSession } from '@/src/stores/sessions';
import { t } from '@/src/strings';

/** Tells of each change of address during a session, on whichever screen is open. */
export function useFailoverToast(connectionId) {
  useEffect(
    () =>
      useFallbacks.subscribe(({ [connectionId]: fallback }, before) => {
        const session = getSession(connectionId);
        if (session && fallback !== before[connectionId])
          showToast(t('failover.moved', { name: fallback?.node ?? session.address.host }));
      }),
    [connectionId],
  );
}
