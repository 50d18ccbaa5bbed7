import { create } from 'zustand';
import { LIST_LAG_SECONDS } from '@/src/domain/freshGuestStates';

/** What guests' own nodes last said, by connection id and then vmid: `{ state, readAt }`. */
export const useFreshGuestStates = create(() => ({}));

const stillAhead = ([, { readAt }]) => Math.abs(Date.now() - readAt) < LIST_LAG_SECONDS * 1000;

const isSameRun = (before, after) =>
  before.status === after.status && before.uptime <= after.uptime;

/**
 * Shows a guest's state on every screen at once, until the cluster's list has caught up.
 * That time counts from the first reading of a state, so a later change in the list is believed.
 */
export const noteGuestState = (connectionId, vmid, state) =>
  useFreshGuestStates.setState((all) => {
    const last = all[connectionId]?.[vmid];
    const readAt = last && isSameRun(last.state, state) ? last.readAt : Date.now();
    return { [connectionId]: { ...all[connectionId], [vmid]: { state, readAt } } };
  });

/** For when a new list has arrived. */
export function dropOldGuestStates(connectionId) {
  const readings = Object.entries(useFreshGuestStates.getState()[connectionId] ?? {});
  if (readings.every(stillAhead)) return;
  useFreshGuestStates.setState({ [connectionId]: Object.fromEntries(readings.filter(stillAhead)) });
}

export const forgetGuestStates = (connectionId) =>
  useFreshGuestStates.setState(({ [connectionId]: readings, ...others }) => others, true);
