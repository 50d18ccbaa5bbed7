import { useStayAwake } from '@/src/hooks/console/useStayAwake';
import { useGuestBatches, waitingGuests } from '@/src/stores/guestBatches';

const anyWaiting = ({ batches }) => batches.some((batch) => waitingGuests(batch).length > 0);

/** Keeps the screen on until every guest of a batch has been sent its action. */
export const useAwakeForBatches = () => useStayAwake(useGuestBatches(anyWaiting));
