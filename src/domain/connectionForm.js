import { z } from 'zod';
import { t } from '@/src/strings';
import { apiBaseUrl, isHost, isPathPrefix, originOf } from './address';
import { userIdOf, usesToken } from './connection';
import { plainText } from './plainText';

const NAME_LIMIT = 40;
const REALM = /^[a-z][\w.-]+$/i;
const TOKEN_ID = /^([^:/]+)@([a-z][\w.-]+)![a-z][\w.-]*$/i;
// A token travels in a header, which takes nothing else.
const VISIBLE_ASCII = /^[!-~]+$/;

const NEW_CONNECTION = {
  name: '',
  host: '',
  port: 8006,
  pathPrefix: '',
  https: true,
  acceptSelfSigned: true,
  certFingerprint: null,
  authMethod: 'password',
  username: 'root',
  realm: 'pam',
};

/** `pinOrigin` and `secretAddress` say where the pin and the saved secret may be used. */
export function formValuesOf(saved = NEW_CONNECTION) {
  const { id, hasSecret, lastSeenAt, serverVersion, ...fields } = saved;
  return {
    ...fields,
    port: String(saved.port),
    tokenId: saved.tokenId ?? '',
    tokenSecret: '',
    pinOrigin: originOf(saved),
    secretAddress: apiBaseUrl(saved),
  };
}

/** The start of a second connection to the same server, which signs in with a password. */
export function passwordTwinOf(connection) {
  const suffix = t('connections.twinSuffix');
  const name = [...connection.name].slice(0, NAME_LIMIT - suffix.length).join('') + suffix;
  return { ...connection, name, authMethod: 'password', tokenId: null };
}

export const pinOf = (values) =>
  values.acceptSelfSigned && values.pinOrigin === originOf(values) ? values.certFingerprint : null;

export const keepsSecret = (values, saved) =>
  Boolean(saved?.hasSecret) &&
  values.authMethod === saved.authMethod &&
  [apiBaseUrl(saved), values.secretAddress].includes(apiBaseUrl(values)) &&
  (usesToken(values) || userIdOf(values) === userIdOf(saved));

/** `others` are the connections whose names are taken. */
export function formSchema({ saved, others }) {
  const problem = (key) => t(`connections.problems.${key}`, { limit: NAME_LIMIT });
  const isFree = (name) => others.every((other) => other.name.toLowerCase() !== name.toLowerCase());
  const isPort = (text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= 65535;

  const server = z.looseObject({
    name: z
      .string()
      .trim()
      .refine(plainText, problem('nameMissing'))
      .refine((name) => [...name].length <= NAME_LIMIT, problem('nameLong'))
      .refine(isFree, problem('nameTaken')),
    host: z.string().min(1, problem('hostMissing')).refine(isHost, problem('host')),
    port: z.string().refine(isPort, problem('port')),
    pathPrefix: z
      .string()
      .regex(/^(\/|$)/, problem('prefixStart'))
      .refine(isPathPrefix, problem('prefix')),
  });

  return z.discriminatedUnion('authMethod', [
    server.extend({
      authMethod: z.literal('password'),
      username: z
        .string()
        .min(1, problem('usernameMissing'))
        .regex(/^[^\s:/]+$/, problem('username')),
      realm: z.string().regex(REALM, problem('realm')),
    }),
    server
      .extend({
        authMethod: z.literal('token'),
        tokenId: z
          .string()
          .regex(TOKEN_ID, problem('tokenId'))
          .regex(VISIBLE_ASCII, problem('tokenIdCharacters')),
        tokenSecret: z.string().regex(/^[\w-]*$/, problem('tokenSecret')),
      })
      .refine((values) => values.tokenSecret || keepsSecret(values, saved), {
        path: ['tokenSecret'],
        error: problem('tokenSecretMissing'),
      }),
  ]);
}

/** From valid form values, the `connection` to store and any new `tokenSecret`. */
export function draftOf(values, { id, saved }) {
  const tokenId = usesToken(values) ? values.tokenId : null;
  const tokenSecret = (tokenId && values.tokenSecret) || null;
  const [, username = values.username, realm = values.realm] = TOKEN_ID.exec(tokenId) ?? [];
  const known = saved && apiBaseUrl(saved) === apiBaseUrl(values) ? saved : {};
  const connection = {
    id,
    name: values.name,
    host: values.host,
    port: Number(values.port),
    pathPrefix: values.pathPrefix,
    https: values.https,
    acceptSelfSigned: values.acceptSelfSigned,
    certFingerprint: pinOf(values),
    authMethod: values.authMethod,
    username,
    realm,
    tokenId,
    hasSecret: Boolean(tokenSecret) || keepsSecret(values, saved),
    lastSeenAt: known.lastSeenAt ?? null,
    serverVersion: known.serverVersion ?? null,
  };
  return { connection, tokenSecret };
}
