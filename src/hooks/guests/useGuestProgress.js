import { useEffect } from 'react';
import { isOutdatedEnding } from '@/src/domain/guestPower';
import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { forgetGuestAction, selectGuestAction, useGuestActions } from '@/src/stores/guestActions';

/** A guest's pending action, or the last one if it did not end in plain success. */
export function useGuestProgress({ vmid, status }) {
  const connectionId = useConnectionId();
  const progress = useGuestActions(selectGuestAction(connectionId, vmid));
  const outdated = Boolean(progress) && isOutdatedEnding(progress, status);
  useEffect(() => {
    if (outdated) forgetGuestAction(connectionId, vmid);
  }, [outdated, connectionId, vmid]);
  return outdated ? undefined : progress;
}
