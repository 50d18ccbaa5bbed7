import { isPermanent } from '@/src/proxmox/errors';

export const SLOW_POLL_MS = 30_000;

/** For what changes rarely. What has been refused from the start would only be refused again. */
export const SLOW_POLL = {
  staleTime: SLOW_POLL_MS,
  refetchInterval: ({ state }) =>
    state.data === undefined && isPermanent(state.error) ? false : SLOW_POLL_MS,
};

/** A `refetchInterval` for a query that is read once, and tried again if that fails. */
export const untilAnswered = (query) =>
  query.state.data === undefined && SLOW_POLL.refetchInterval(query);
