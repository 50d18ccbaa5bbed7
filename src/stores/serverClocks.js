import { create } from 'zustand';

// The Date header counts whole seconds, and a reply takes time to arrive.
const PRECISION_MS = 5000;

/** By connection id: how many milliseconds the server's clock is ahead of the phone's. */
export const useServerClocks = create(() => ({}));

export const selectClockOffset = (connectionId) => (offsets) => offsets[connectionId] ?? 0;

const offsetOf = (connectionId) => selectClockOffset(connectionId)(useServerClocks.getState());

export const serverNow = (connectionId) => Date.now() + offsetOf(connectionId);

export function noteServerTime(connectionId, time) {
  const offset = time - Date.now();
  if (Math.abs(offset - offsetOf(connectionId)) > PRECISION_MS)
    useServerClocks.setState({ [connectionId]: offset });
}

export const forgetServerClock = (connectionId) =>
  useServerClocks.setState(({ [connectionId]: offset, ...others }) => others, true);
