import { useConnectionId } from '@/src/hooks/connections/useConnection';
import { selectGuestAction, useGuestActions } from '@/src/stores/guestActions';

/** A guest's pending action, or the last one if it did not end in plain success. */
export const useGuestProgress = (vmid) =>
  useGuestActions(selectGuestAction(useConnectionId(), vmid));
