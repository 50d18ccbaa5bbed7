import pLimit from 'p-limit';
import { getGuestAction } from '@/src/stores/guestActions';
import {
  addBatchResults,
  addGuestBatch,
  getGuestBatch,
  skipWaitingGuests,
  takeOutOfBatches,
} from '@/src/stores/guestBatches';
import { runGuestAction } from './runGuestAction';

export const GUESTS_AT_ONCE = 4;

// Longer than any action takes. After such a pause, as on a locked phone, the rest is not sent.
const LONGEST_PAUSE_MS = 5 * 60_000;

let lastId = 0;

/** The guests that still wait are left alone. Actions already sent continue. */
export function cancelGuestBatch(id) {
  const batch = getGuestBatch(id);
  if (batch) skipWaitingGuests(batch);
}

/**
 * Runs one action on each guest, a few at a time, and keeps the results in the guestBatches store.
 * Gives the batch's `id`, and `finished`, which resolves with the batch unless it was forgotten.
 */
export function runGuestBatch(connectionId, action, guests) {
  const id = (lastId += 1);
  let lastSentAt = Date.now();
  let pauseLimit;
  const note = (vmid, result) => addBatchResults(id, { [vmid]: result });

  async function runOn(guest) {
    const { vmid } = guest;
    const batch = getGuestBatch(id);
    if (!batch || batch.results[vmid]) return undefined;
    // The timer does not run while the phone sleeps.
    if (Date.now() - lastSentAt > LONGEST_PAUSE_MS) return cancelGuestBatch(id);
    if (getGuestAction(connectionId, vmid)?.phase) return note(vmid, { ending: 'notSent' });
    lastSentAt = Date.now();
    clearTimeout(pauseLimit);
    pauseLimit = setTimeout(() => cancelGuestBatch(id), LONGEST_PAUSE_MS);
    note(vmid, {});
    const ending = (await runGuestAction(connectionId, guest, action, {})) ?? 'unknown';
    const { words, error } = getGuestAction(connectionId, vmid) ?? {};
    return note(vmid, { ending, words, error });
  }

  takeOutOfBatches(connectionId, guests);
  addGuestBatch({ id, connectionId, action, guests, results: {} });
  const finished = pLimit(GUESTS_AT_ONCE)
    .map(guests, runOn)
    .finally(() => clearTimeout(pauseLimit))
    .then(() => getGuestBatch(id));
  return { id, finished };
}
