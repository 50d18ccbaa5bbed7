import { z } from 'zod';
import { apiBaseUrl } from '@/src/domain/address';
import { connectionSchema } from '@/src/domain/connection';
import { createSavedStore } from './savedStore';

export const useConnections = createSavedStore({
  name: 'connections',
  schema: z.object({ connections: z.array(connectionSchema) }),
  initial: { connections: [] },
});

export const selectConnection = (id) => (state) => state.connections.find((each) => each.id === id);

export const getConnection = (id) => selectConnection(id)(useConnections.getState());

export const patchConnection = (id, change) =>
  useConnections.save(({ connections }) => ({
    connections: connections.map((each) => (each.id === id ? { ...each, ...change } : each)),
  }));

/** Whether a connection, as it once was, has since been deleted or given another address. */
export function hasLeftServer(connection) {
  const now = getConnection(connection.id);
  return !now || apiBaseUrl(now) !== apiBaseUrl(connection);
}

/** Calls `listener(id)` when that happens, so that nothing of one server passes for another's. */
export const onServerLeft = (listener) =>
  useConnections.subscribe((_, before) =>
    before.connections.filter(hasLeftServer).forEach(({ id }) => listener(id)),
  );
