import { z } from 'zod';
import { createSavedStore } from '@/src/device/savedStore';
import { connectionSchema } from '@/src/domain/connection';

/** `deleted` has the ids of deleted connections whose secrets are still to be removed. */
export const useConnections = createSavedStore({
  name: 'connections',
  schema: z.object({ connections: z.array(connectionSchema), deleted: z.array(z.string()) }),
  initial: { connections: [], deleted: [] },
});

export const selectConnection = (id) => (state) => state.connections.find((each) => each.id === id);

export const getConnection = (id) => selectConnection(id)(useConnections.getState());

export const patchConnection = (id, change) =>
  useConnections.save(({ connections }) => ({
    connections: connections.map((each) => (each.id === id ? { ...each, ...change } : each)),
  }));
