import { create } from 'zustand';

/**
 * Power actions on several guests, in memory only. Each batch is
 * `{ id, connectionId, action, guests, results }`, with `results` by vmid.
 * A guest has no result while it waits, and one without an `ending` while its action runs.
 */
export const useGuestBatches = create(() => ({ batches: [] }));

const change = (revise) =>
  useGuestBatches.setState(({ batches }) => ({ batches: revise(batches) }));

export const getGuestBatch = (id) =>
  useGuestBatches.getState().batches.find((each) => each.id === id);

export const addGuestBatch = (batch) => change((batches) => [batch, ...batches]);

const withResults = (batch, results) => ({ ...batch, results: { ...batch.results, ...results } });

export const addBatchResults = (id, results) =>
  change((batches) => batches.map((each) => (each.id === id ? withResults(each, results) : each)));

export const waitingGuests = ({ guests, results }) => guests.filter(({ vmid }) => !results[vmid]);

/** A batch leaves its waiting guests alone, or `only` those in that set of vmids. */
export function skipWaitingGuests(batch, only) {
  const skipped = waitingGuests(batch)
    .filter(({ vmid }) => !only || only.has(vmid))
    .map(({ vmid }) => [vmid, { ending: 'notSent' }]);
  if (skipped.length > 0) addBatchResults(batch.id, Object.fromEntries(skipped));
}

export const selectBatches = (connectionId) => (state) =>
  state.batches.filter((batch) => batch.connectionId === connectionId);

/** For a newer action on these guests. It replaces one that still waits, or they would get both. */
export function takeOutOfBatches(connectionId, guests) {
  const vmids = new Set(guests.map(({ vmid }) => vmid));
  for (const batch of selectBatches(connectionId)(useGuestBatches.getState()))
    skipWaitingGuests(batch, vmids);
}

export const forgetGuestBatch = (id) =>
  change((batches) => batches.filter((each) => each.id !== id));

export const forgetGuestBatches = (connectionId) =>
  change((batches) => batches.filter((each) => each.connectionId !== connectionId));
