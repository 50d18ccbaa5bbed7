import { z } from 'zod';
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
