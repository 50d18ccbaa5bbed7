import { create } from 'zustand';

/**
 * Power actions on several guests, in memory only. Each batch is
 * `{ id, connectionId, action, guests, results, cancelled }`, with `results` by vmid.
 * A guest has no result while it waits, and one without an `ending` while its action runs.
 */
export const useGuestBatches = create(() => ({ batches: [] }));

const change = (revise) =>
  useGuestBatches.setState(({ batches }) => ({ batches: revise(batches) }));

export const getGuestBatch = (id) =>
  useGuestBatches.getState().batches.find((each) => each.id === id);

export const addGuestBatch = (batch) => change((batches) => [batch, ...batches]);

export const updateGuestBatch = (id, facts) =>
  change((batches) => batches.map((each) => (each.id === id ? { ...each, ...facts } : each)));

export const forgetGuestBatch = (id) =>
  change((batches) => batches.filter((each) => each.id !== id));

export const forgetGuestBatches = (connectionId) =>
  change((batches) => batches.filter((each) => each.connectionId !== connectionId));
