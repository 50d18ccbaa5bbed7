import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { RESUME_ID } from '@/src/console/terminal/dtach';
import { createSavedStore } from '@/src/device/savedStore';

/** `choices` holds each connection's answer to "Turn on?". `sessions` are the shells inside dtach. */
export const useResumableShells = createSavedStore({
  name: 'resumableShells',
  schema: z.object({
    choices: z.record(z.string(), z.boolean()),
    sessions: z.array(
      z.object({
        id: z.string().regex(RESUME_ID),
        connectionId: z.string(),
        node: z.string(),
        startedAt: z.int(),
      }),
    ),
  }),
  initial: { choices: {}, sessions: [] },
});

export const saveResumableChoice = (connectionId, wanted) =>
  useResumableShells.save(({ choices }) => ({ choices: { ...choices, [connectionId]: wanted } }));

// A shell works without its record, so a full phone must not stand in its way.
const saveQuietly = (change) => useResumableShells.save(change).catch(() => {});

export function beginResumable(connectionId, node) {
  const session = {
    id: randomUUID().slice(0, 8),
    connectionId,
    node,
    startedAt: Math.floor(Date.now() / 1000),
  };
  saveQuietly(({ sessions }) => ({ sessions: [...sessions, session] }));
  return session.id;
}

export const forgetResumable = (id) =>
  saveQuietly(({ sessions }) => ({ sessions: sessions.filter((each) => each.id !== id) }));

export const forgetResumablesOf = (connectionId) =>
  saveQuietly(({ choices: { [connectionId]: dropped, ...choices }, sessions }) => ({
    choices,
    sessions: sessions.filter((each) => each.connectionId !== connectionId),
  }));
