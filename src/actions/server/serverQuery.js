import { QueryObserver } from '@tanstack/react-query';
import { noteAnswer } from '@/src/actions/connections/lastSeen';
import { ProxmoxError } from '@/src/proxmox/errors';
import { fullKey, queryClient } from '@/src/proxmox/queryClient';
import { clientFor } from './clientFor';
import { timeoutOf } from './patience';

/**
 * TanStack options from a `key` of queryKeys.js and `read(client, context)`, which only fetches.
 * `onData(connectionId, data, stateBefore)` and `onError(connectionId, error)` run once per reply.
 */
export const serverQuery = (connectionId, { key, read, onData, onError, ...more }) => ({
  queryKey: fullKey(connectionId, key),
  queryFn: (context) =>
    read(clientFor(connectionId, undefined, timeoutOf(context.queryKey)), context),
  meta: {
    onError,
    onData(...reply) {
      noteAnswer(connectionId);
      onData?.(...reply);
    },
  },
  ...more,
});

/**
 * Polls a query, whichever screen is open, and resolves with the first new reply that `isDone`.
 * It outlasts failures, time offline or in the background, and a lapsed session. Never for writes.
 * `onTrouble` gets each failure, and null after a success.
 */
export function pollUntil(connectionId, description, { isDone = () => true, signal, onTrouble }) {
  const observer = new QueryObserver(queryClient, serverQuery(connectionId, description));
  let cancel;
  return new Promise((resolve, reject) => {
    cancel = () => reject(new ProxmoxError('cancelled'));
    if (signal.aborted) return cancel();
    signal.addEventListener('abort', cancel);
    return observer.subscribe(({ data, error, fetchStatus, isFetchedAfterMount }) => {
      if (fetchStatus !== 'idle' || !isFetchedAfterMount) return;
      onTrouble?.(error);
      if (!error && isDone(data)) resolve(data);
    });
  }).finally(() => {
    signal.removeEventListener('abort', cancel);
    observer.destroy();
  });
}
