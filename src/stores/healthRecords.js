import { z } from 'zod';
import { createSavedStore } from '@/src/device/savedStore';
import { SEVERITIES } from '@/src/domain/health/report';

const listOf = (fields) => z.array(z.object({ connectionId: z.string(), ...fields }));

const severity = z.enum(SEVERITIES);

const disk = z.object({
  devpath: z.string(),
  serial: z.string().nullable(),
  type: z.string().nullable(),
  hasSmart: z.boolean(),
  concerns: z.array(z.looseObject({ kind: z.string(), tone: z.enum(['danger', 'warning']) })),
  readAt: z.number().nullable(),
});

/**
 * What the health checks keep across launches: the problems that the user has acknowledged, each
 * node's disks with their last verdicts, and each connection's last known health.
 */
export const useHealthRecords = createSavedStore({
  name: 'healthRecords',
  schema: z.object({
    acknowledgements: listOf({
      id: z.string(),
      check: z.string(),
      node: z.string().optional(),
      severity,
      measures: z.array(z.tuple([z.string(), z.number()])),
    }),
    nodeDisks: listOf({ node: z.string(), listedAt: z.number(), disks: z.array(disk) }),
    summaries: listOf({
      at: z.number(),
      problems: z.int(),
      severity: severity.optional(),
      acknowledged: z.int(),
      complete: z.boolean(),
    }),
  }),
  initial: { acknowledgements: [], nodeDisks: [], summaries: [] },
});

export const selectRecords = (list, connectionId) => (state) =>
  state[list].filter((record) => record.connectionId === connectionId);

/** In one of the lists, puts `added` in place of the connection's records that are `outdated`. */
export const replaceRecords = (list, connectionId, outdated, added = []) =>
  useHealthRecords.save((state) => ({
    [list]: [
      ...state[list].filter((record) => record.connectionId !== connectionId || !outdated(record)),
      ...added.map((record) => ({ connectionId, ...record })),
    ],
  }));

export function forgetHealthRecords(connectionId) {
  const ofOthers = (records) => records.filter((record) => record.connectionId !== connectionId);
  const held = Object.values(useHealthRecords.getState()).flat();
  if (ofOthers(held).length === held.length) return;
  useHealthRecords
    .save((state) =>
      Object.fromEntries(Object.entries(state).map(([list, records]) => [list, ofOthers(records)])),
    )
    .catch(() => {});
}
