import { focusManager, QueryCache, QueryClient } from '@tanstack/react-query';

const settledStates = new WeakMap();

/** Query functions only read. Side effects belong in the query's `onData` or `onError`. */
function onSettled(data, error, query) {
  const [connectionId] = query.queryKey;
  const before = settledStates.get(query);
  settledStates.set(query, query.state);
  if (error) query.meta?.onError?.(connectionId, error);
  else query.meta?.onData?.(connectionId, data, before);
}

/** Server data. Every key starts with its connection's id. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onSettled }),
  defaultOptions: {
    queries: {
      // A failure shows at once, with Retry; the next poll is the automatic second try.
      retry: false,
      // Not in the background or behind the app lock. Returning to the app reads them again.
      refetchOnReconnect: () => focusManager.isFocused(),
    },
    // The default would hold a write while offline and send it later, unasked.
    mutations: { networkMode: 'always' },
  },
});

/** A key of queryKeys.js as the cache holds it. Without one, all of the connection's. */
export const fullKey = (connectionId, key = []) => [connectionId, ...key];

export const cachedData = (connectionId, key) =>
  queryClient.getQueryData(fullKey(connectionId, key));

/** Reads again now what a screen shows, and the rest when it is next shown. */
export const invalidate = (connectionId, key, options) =>
  queryClient.invalidateQueries({ queryKey: fullKey(connectionId, key) }, options);

export const dropServerData = (connectionId) =>
  queryClient.removeQueries({ queryKey: fullKey(connectionId) });

/** Whether a visible screen is reading this key, or one built on it. */
export const isShown = (connectionId, key) =>
  queryClient.getQueryCache().findAll({ queryKey: fullKey(connectionId, key), type: 'active' })
    .length > 0;
