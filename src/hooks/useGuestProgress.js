import { selectGuestAction, useGuestActions } from '@/src/stores/guestActions';
import { useConnectionId } from './useConnection';

/** A guest's pending action, or the last one if it did not end in plain success. */
export const useGuestProgress = (vmid) =>
  useGuestActions(selectGuestAction(useConnectionId(), vmid));
