import { z } from 'zod';
import { createSavedPerConnection } from '@/src/device/savedPerConnection';

/** What a cluster has said of its `nodes`, the addresses that the user `added`, and the hosts `removed`. */
export const useAddresses = createSavedPerConnection({
  name: 'addresses',
  fields: {
    nodes: z.array(
      z.object({ name: z.string(), ip: z.string().nullable(), fingerprint: z.string().nullable() }),
    ),
    added: z.array(z.object({ host: z.string(), port: z.int() })),
    removed: z.array(z.string()),
  },
  empty: { nodes: [], added: [], removed: [] },
});
