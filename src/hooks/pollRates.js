export const SLOW_POLL_MS = 30_000;

/** For what changes rarely. A refusal would only be repeated, so it ends the polling. */
export const SLOW_POLL = {
  staleTime: SLOW_POLL_MS,
  refetchInterval: ({ state }) =>
    ['forbidden', 'unsupported'].includes(state.error?.kind) ? false : SLOW_POLL_MS,
};
