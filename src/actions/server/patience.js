import { hashKey } from '@tanstack/react-query';
import { queryClient } from '@/src/proxmox/queryClient';

// A little longer than a node waits for a Backup Server.
const LONG_SILENCE_MS = 130_000;

const slowQueries = new Set();

/** Gives the query that failed with this error a longer timeout, until the app is closed. */
export function keepWaitingAfter(error) {
  const failed = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.error === error });
  failed.forEach(({ queryHash }) => slowQueries.add(queryHash));
}

export const timeoutOf = (queryKey) =>
  slowQueries.has(hashKey(queryKey)) ? LONG_SILENCE_MS : undefined;
