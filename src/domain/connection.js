import { z } from 'zod';
import { apiBaseUrl } from './address';

/**
 * A connection as it is stored. `username` has no realm; `tokenId` is `user@realm!name`.
 * `trustedByPhone` is set once its certificate has passed without a pin.
 * `rememberPassword` is the user's choice, which outlives a password that had to be dropped.
 */
export const connectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  host: z.string(),
  port: z.int(),
  pathPrefix: z.string(),
  https: z.boolean(),
  acceptSelfSigned: z.boolean(),
  certFingerprint: z.string().nullable(),
  trustedByPhone: z.boolean(),
  headerNames: z.array(z.string()),
  authMethod: z.enum(['password', 'token']),
  username: z.string(),
  realm: z.string(),
  tokenId: z.string().nullable(),
  hasSecret: z.boolean(),
  rememberPassword: z.boolean(),
  lastSeenAt: z.iso.datetime().nullable(),
  serverVersion: z.string().nullable(),
});

export const usesToken = ({ authMethod }) => authMethod === 'token';

export const userIdOf = ({ username, realm }) => `${username}@${realm}`;

/** Who signs in: "user@realm" or "user@realm!tokenid". */
export const loginOf = (connection) =>
  usesToken(connection) ? connection.tokenId : userIdOf(connection);

export const secretKindOf = (connection) => (usesToken(connection) ? 'tokenSecret' : 'password');

/** What to store once a connection's own address has answered. */
export const certificateFacts = ({ https, certFingerprint }) => ({
  trustedByPhone: https && !certFingerprint,
});

/** Whether a session opened for one connection is valid for the other. */
export const sameAccess = (one, other) =>
  Boolean(one && other) &&
  apiBaseUrl(one) === apiBaseUrl(other) &&
  loginOf(one) === loginOf(other) &&
  one.trustedByPhone === other.trustedByPhone &&
  one.certFingerprint === other.certFingerprint;

/** What an edit or a deletion means for all that the app holds of a connection, if anything. */
export function changeOf(before, after) {
  if (before === after) return null;
  if (!after) return 'removal';
  if (apiBaseUrl(before) !== apiBaseUrl(after)) return 'serverChange';
  return loginOf(before) === loginOf(after) ? null : 'loginChange';
}
