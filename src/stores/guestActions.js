import { create } from 'zustand';

/**
 * The latest power action of each guest, by connection id and then vmid, in memory only.
 *
 * Each has its `action`, and a `upid` once its task is known.
 * While pending it has a `phase` (sending, searching, running, awaitingHa or restarting), and
 * `trouble` while its progress cannot be read.
 * If it ends in anything but plain success, it stays with an `ending`.
 */
export const useGuestActions = create(() => ({}));

export const selectGuestAction = (connectionId, vmid) => (state) => state[connectionId]?.[vmid];

export const getGuestAction = (connectionId, vmid) =>
  selectGuestAction(connectionId, vmid)(useGuestActions.getState());

export const putGuestAction = (connectionId, vmid, progress) =>
  useGuestActions.setState((state) => ({
    [connectionId]: { ...state[connectionId], [vmid]: progress },
  }));

/** Stops following the action. The server carries on with it. */
export function forgetGuestAction(connectionId, vmid) {
  getGuestAction(connectionId, vmid)?.controller?.abort();
  putGuestAction(connectionId, vmid, undefined);
}

export function forgetGuestActions(connectionId) {
  const { [connectionId]: dropped = {}, ...kept } = useGuestActions.getState();
  Object.values(dropped).forEach((progress) => progress?.controller?.abort());
  useGuestActions.setState(kept, true);
}
