import { z } from 'zod';
import { createSavedPerConnection } from '@/src/device/savedPerConnection';

/** The `entries` of namesToRemember. */
export const useRememberedNames = createSavedPerConnection({
  name: 'guestNames',
  fields: { entries: z.array(z.tuple([z.string(), z.string(), z.boolean()])) },
  empty: { entries: [] },
});
