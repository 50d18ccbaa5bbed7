import { z } from 'zod';
import { t } from '@/src/strings';
import { apiBaseUrl, isHost, isPathPrefix, originOf } from './address';
import { userIdOf, usesToken } from './connection';
import { clashesWithToken } from './extraHeaders';
import { plainText } from './plainText';

const NAME_LIMIT = 40;
// Proxmox takes user IDs of 64 characters, and realms of 32.
const LIMITS = {
  host: 253,
  pathPrefix: 200,
  username: 64,
  realm: 32,
  tokenId: 200,
  tokenSecret: 200,
};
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
  trustedByPhone: false,
  headerNames: [],
  authMethod: 'password',
  username: 'root',
  realm: 'pam',
};

/**
 * `pinOrigin`, `secretAddress` and `headersAddress` say where the known certificate, the saved
 * secret and the saved headers may be used. A saved header has no `value` here.
 */
export function formValuesOf(saved = NEW_CONNECTION) {
  const { id, hasSecret, rememberPassword, headerNames, lastSeenAt, serverVersion, ...fields } =
    saved;
  return {
    ...fields,
    port: String(saved.port),
    tokenId: saved.tokenId ?? '',
    tokenSecret: '',
    headers: headerNames.map((name) => ({ name })),
    pinOrigin: originOf(saved),
    secretAddress: apiBaseUrl(saved),
    headersAddress: apiBaseUrl(saved),
  };
}

/** The start of a second connection to the same server, which signs in with a password. */
export function passwordTwinOf(connection) {
  const suffix = t('connections.twinSuffix');
  const name = [...connection.name].slice(0, NAME_LIMIT - suffix.length).join('') + suffix;
  return { ...connection, name, authMethod: 'password', tokenId: null };
}

const sameOrigin = (values) => values.pinOrigin === originOf(values);

export const pinOf = (values) =>
  values.acceptSelfSigned && sameOrigin(values) ? values.certFingerprint : null;

export const wasTrustedByPhone = (values) => values.trustedByPhone && sameOrigin(values);

export const keepsSecret = (values, saved) =>
  Boolean(saved?.hasSecret) &&
  values.authMethod === saved.authMethod &&
  [apiBaseUrl(saved), values.secretAddress].includes(apiBaseUrl(values)) &&
  (usesToken(values) || userIdOf(values) === userIdOf(saved));

export const keepsHeaders = (values) => values.headersAddress === apiBaseUrl(values);

export const headersOf = (values) =>
  values.headers.filter(({ value }) => value || keepsHeaders(values));

/** What saving would remove from a connection without the user having asked for that. */
export function droppedByEdit(values, saved, addedAddresses) {
  const dropped = {
    password: saved?.hasSecret && !usesToken(saved) && !keepsSecret(values, saved),
    certificate: saved?.certFingerprint && values.certFingerprint && !pinOf(values),
    headers: headersOf(values).length < values.headers.length,
    addresses: addedAddresses.length > 0 && apiBaseUrl(values) !== apiBaseUrl(saved),
  };
  return Object.keys(dropped).filter((name) => dropped[name]);
}

/** `others` are the connections whose names are taken. */
export function formSchema({ saved, others }) {
  const problem = (key, limit) => t(`connections.problems.${key}`, { limit });
  const limited = (name) =>
    z.string().max(LIMITS[name], { error: problem('tooLong', LIMITS[name]), abort: true });
  const isFree = (name) => others.every((other) => other.name.toLowerCase() !== name.toLowerCase());
  const isPort = (text) => /^\d{1,5}$/.test(text) && Number(text) >= 1 && Number(text) <= 65535;

  const server = z.looseObject({
    name: z
      .string()
      .trim()
      .refine(plainText, problem('nameMissing'))
      .refine((name) => [...name].length <= NAME_LIMIT, problem('tooLong', NAME_LIMIT))
      .refine(isFree, problem('nameTaken')),
    host: limited('host').min(1, problem('hostMissing')).refine(isHost, problem('host')),
    port: z.string().refine(isPort, problem('port')),
    pathPrefix: limited('pathPrefix')
      .regex(/^(\/|$)/, problem('prefixStart'))
      .refine(isPathPrefix, problem('prefix')),
  });

  return z.discriminatedUnion('authMethod', [
    server.extend({
      authMethod: z.literal('password'),
      username: limited('username')
        .min(1, problem('usernameMissing'))
        .regex(/^[^\s:/]+$/, problem('username')),
      realm: limited('realm').regex(REALM, problem('realm')),
    }),
    server
      .extend({
        authMethod: z.literal('token'),
        tokenId: limited('tokenId')
          .regex(TOKEN_ID, problem('tokenId'))
          .regex(VISIBLE_ASCII, problem('tokenIdCharacters')),
        tokenSecret: limited('tokenSecret').regex(/^[\w-]*$/, problem('tokenSecret')),
      })
      .refine((values) => values.tokenSecret || keepsSecret(values, saved), {
        path: ['tokenSecret'],
        error: problem('tokenSecretMissing'),
      })
      .refine((values) => !headersOf(values).some(clashesWithToken), {
        path: ['tokenId'],
        error: t('gateway.problems.token'),
      }),
  ]);
}

/** From valid form values, the `connection` to store, any new `tokenSecret`, and its `headers`. */
export function draftOf(values, { id, saved }) {
  const tokenId = usesToken(values) ? values.tokenId : null;
  const tokenSecret = (tokenId && values.tokenSecret) || null;
  const [, username = values.username, realm = values.realm] = TOKEN_ID.exec(tokenId) ?? [];
  const known = saved && apiBaseUrl(saved) === apiBaseUrl(values) ? saved : {};
  const headers = headersOf(values);
  const connection = {
    id,
    name: values.name,
    host: values.host,
    port: Number(values.port),
    pathPrefix: values.pathPrefix,
    https: values.https,
    acceptSelfSigned: values.acceptSelfSigned,
    certFingerprint: pinOf(values),
    trustedByPhone: wasTrustedByPhone(values),
    headerNames: headers.map(({ name }) => name),
    authMethod: values.authMethod,
    username,
    realm,
    tokenId,
    hasSecret: Boolean(tokenSecret) || keepsSecret(values, saved),
    rememberPassword: saved?.rememberPassword ?? false,
    lastSeenAt: known.lastSeenAt ?? null,
    serverVersion: known.serverVersion ?? null,
  };
  return { connection, tokenSecret, headers };
}
