import pLimit from 'p-limit';
import { getGuestAction } from '@/src/stores/guestActions';
import { addGuestBatch, getGuestBatch, updateGuestBatch } from '@/src/stores/guestBatches';
import { runGuestAction } from './runGuestAction';

export const GUESTS_AT_ONCE = 4;

// Longer than any action takes. After such a pause, as on a locked phone, the rest is not sent.
const LONGEST_PAUSE_MS = 5 * 60_000;

let lastId = 0;

/**
 * Runs one action on each guest, a few at a time, and keeps the results in the guestBatches store.
 * Gives the batch's `id`, and `finished`, which resolves with the batch unless it was forgotten.
 */
export function runGuestBatch(connectionId, action, guests) {
  const id = (lastId += 1);
  let lastSentAt = Date.now();
  const note = (vmid, result) =>
    updateGuestBatch(id, { results: { ...getGuestBatch(id)?.results, [vmid]: result } });

  async function runOn(guest) {
    const { vmid } = guest;
    const stopped =
      getGuestBatch(id)?.cancelled !== false || Date.now() - lastSentAt > LONGEST_PAUSE_MS;
    if (stopped || getGuestAction(connectionId, vmid)?.phase)
      return note(vmid, { ending: 'notSent' });
    lastSentAt = Date.now();
    note(vmid, {});
    const ending = (await runGuestAction(connectionId, guest, action, {})) ?? 'unknown';
    const { words, error } = getGuestAction(connectionId, vmid) ?? {};
    return note(vmid, { ending, words, error });
  }

  addGuestBatch({ id, connectionId, action, guests, results: {}, cancelled: false });
  const inTurn = pLimit(GUESTS_AT_ONCE);
  const runs = guests.map((guest) => inTurn(runOn, guest));
  return { id, finished: Promise.all(runs).then(() => getGuestBatch(id)) };
}

/** The guests that still wait are left alone. Actions already sent continue. */
export const cancelGuestBatch = (id) => updateGuestBatch(id, { cancelled: true });
