import { z } from 'zod';
import { RESUME_ID } from '@/src/console/terminal/nodeProtocol';
import { createSavedStore } from '@/src/device/savedStore';

/**
 * `choices` is false for a connection that has resumable shells turned off. `running` lists the
 * shells on the nodes, and `introduced` whether the user has been told that they keep running.
 */
export const useResumableShells = createSavedStore({
  name: 'resumableShells',
  schema: z.object({
    choices: z.record(z.string(), z.boolean()),
    introduced: z.boolean(),
    running: z.array(
      z.object({
        id: z.string().regex(RESUME_ID),
        connectionId: z.string(),
        node: z.string(),
        startedAt: z.int(),
        /** The name of the program last seen in it. Arguments could hold a secret. */
        command: z.string().optional(),
      }),
    ),
  }),
  initial: { choices: {}, introduced: false, running: [] },
  migrations: [({ sessions = [], ...rest }) => ({ ...rest, running: sessions })],
});

export const selectResumable =
  (connectionId) =>
  ({ choices }) =>
    choices[connectionId] !== false;

export const chooseResumable = (connectionId, wanted) =>
  useResumableShells.save(({ choices }) => ({ choices: { ...choices, [connectionId]: wanted } }));

// A shell works without its record, so a failed save is ignored.
const saveQuietly = (change) => useResumableShells.save(change).catch(() => {});

export const markIntroduced = () => saveQuietly({ introduced: true });

export const rememberResumable = (shell) =>
  saveQuietly(({ running }) => ({
    running: [...running, { ...shell, startedAt: Math.floor(Date.now() / 1000) }],
  }));

export const noteCommand = (id, command) =>
  saveQuietly(({ running }) => ({
    running: running.map((each) => (each.id === id ? { ...each, command } : each)),
  }));

export const forgetResumable = (id) =>
  saveQuietly(({ running }) => ({ running: running.filter((each) => each.id !== id) }));

export const forgetResumablesOf = (connectionId) =>
  saveQuietly(({ choices: { [connectionId]: dropped, ...choices }, running }) => ({
    choices,
    running: running.filter((each) => each.connectionId !== connectionId),
  }));
