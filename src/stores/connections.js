import { z } from 'zod';
import { createSavedStore } from '@/src/device/savedStore';
import { connectionSchema } from '@/src/domain/connection';

const toFormat2 = (old) => ({
  trustedByPhone: Boolean(old?.https && old.lastSeenAt && !old.certFingerprint),
  headerNames: [],
  rememberPassword: old?.authMethod === 'password' && old.hasSecret,
  ...old,
});

/** `deleted` has the ids of deleted connections whose secrets are still to be removed. */
export const useConnections = createSavedStore({
  name: 'connections',
  schema: z.object({ connections: z.array(connectionSchema), deleted: z.array(z.string()) }),
  initial: { connections: [], deleted: [] },
  migrations: [({ connections }) => ({ connections: connections.map(toFormat2) })],
});

export const selectConnection = (id) => (state) => state.connections.find((each) => each.id === id);

export const getConnection = (id) => selectConnection(id)(useConnections.getState());

export const patchConnection = (id, change) =>
  useConnections.save(({ connections }) => ({
    connections: connections.map((each) => (each.id === id ? { ...each, ...change } : each)),
  }));
