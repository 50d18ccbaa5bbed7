import { z } from 'zod';

/** A connection as it is stored. `username` has no realm; `tokenId` is `user@realm!name`. */
export const connectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  host: z.string(),
  port: z.int(),
  pathPrefix: z.string(),
  https: z.boolean(),
  acceptSelfSigned: z.boolean(),
  certFingerprint: z.string().nullable(),
  authMethod: z.enum(['password', 'token']),
  username: z.string(),
  realm: z.string(),
  tokenId: z.string().nullable(),
  hasSecret: z.boolean(),
  lastSeenAt: z.iso.datetime().nullable(),
  serverVersion: z.string().nullable(),
});
