import { userIdOf } from '@/src/domain/connection';
import { realmProblem } from '@/src/domain/realms';
import { createClient } from './client';
import { ProxmoxError } from './errors';
import { asFlag, asText, expectRecord, expectRows } from './fields';

const CHALLENGE_MARK = 'PVE:!tfa!';
// Unlike a code or a recovery key, a password may be offered again to another node.
const SPENDS_NOTHING = { repeatable: true };

/** The API of a connection that has no session yet. With a `route`, it can reach other nodes. */
export const clientWith = (connection, credentials) =>
  createClient({ address: connection, route: connection.route, getCredentials: () => credentials });

export const tokenCredentials = ({ tokenId }, secret) => ({ token: `${tokenId}=${secret}` });

/** Every 401 reads the same, so `signInCause` records what it was that the server turned down. */
export const signInFailure = (signInCause) => new ProxmoxError('unauthorized', { signInCause });

const blame = (signInCause) => (error) => {
  throw error.kind === 'unauthorized' && !error.signInCause ? signInFailure(signInCause) : error;
};

/** Proxmox lists its realms to anyone, so a 401 here comes from something in front of it. */
export async function fetchRealms(connection) {
  const rows = expectRows(
    await clientWith(connection).get('/access/domains').catch(blame('gateway')),
  );
  return rows
    .map((row) => ({
      name: asText(row.realm),
      comment: asText(row.comment),
      openId: row.type === 'openid',
      needsCode: row.tfa === 'oath',
    }))
    .filter(({ name }) => name)
    .sort((a, b) => a.name.localeCompare(b.name));
}

const requestTicket = async (connection, params, options) =>
  expectRecord(
    await clientWith(connection).post(
      '/access/ticket',
      {
        username: userIdOf(connection),
        ...params,
      },
      options,
    ),
  );

function credentialsOf(reply) {
  const ticket = asText(reply.ticket);
  const csrfToken = asText(reply.CSRFPreventionToken);
  if (!ticket || !csrfToken) throw new ProxmoxError('notProxmox');
  return { ticket, csrfToken };
}

function factorsIn(ticket) {
  try {
    const [encoded] = ticket.slice(CHALLENGE_MARK.length).split(':');
    const { totp, recovery } = JSON.parse(decodeURIComponent(encoded));
    const keysLeft = Boolean(recovery) && recovery.length !== 0 && recovery !== 'unavailable';
    return [totp && 'code', keysLeft && 'recoveryKey'].filter(Boolean);
  } catch {
    throw new ProxmoxError('notProxmox');
  }
}

function outcomeOf(reply) {
  const credentials = credentialsOf(reply);
  if (credentials.ticket.startsWith(CHALLENGE_MARK))
    return { challenge: { flow: 'ticket', credentials, factors: factorsIn(credentials.ticket) } };
  if (asFlag(reply.NeedTFA) || reply.U2FChallenge)
    return { challenge: { flow: 'tfa', credentials, factors: reply.U2FChallenge ? [] : ['code'] } };
  return { credentials };
}

async function afterRefusal(connection, password, { oldServer }) {
  const realms = await fetchRealms(connection).catch((error) => {
    if (error.signInCause) throw error;
    return [];
  });
  const realm = realms.find(({ name }) => name === connection.realm);
  // Before 5.4 a missing code is a plain 401, and only the realm hints that one is wanted.
  if (oldServer && realm?.needsCode)
    return { challenge: { flow: 'otp', password, factors: ['code'] } };
  throw signInFailure(realmProblem(connection, realms) ?? 'password');
}

/**
 * Gives `{ credentials }`, or a `{ challenge }` for answerChallenge. Its `factors` are those of
 * 'code' and 'recoveryKey' that the user has: none, if there is only a security key.
 */
export async function offerPassword(connection, password, { oldServer = false } = {}) {
  try {
    const format = oldServer ? {} : { 'new-format': true };
    return outcomeOf(await requestTicket(connection, { password, ...format }, SPENDS_NOTHING));
  } catch (error) {
    if (error.kind === 'unauthorized') return afterRefusal(connection, password, { oldServer });
    // Before 7.1 the parameter is refused without a look at the password.
    if (!oldServer && error.parameters?.includes('new-format'))
      return offerPassword(connection, password, { oldServer: true });
    throw error;
  }
}

const flows = {
  // 4 to 5.3
  otp: (connection, { password }, { value }) =>
    requestTicket(connection, { password, otp: value }).catch(blame('passwordOrCode')),

  // 5.4 to 7.0. The reply has no CSRF token: the first one stays good.
  async tfa(connection, { credentials }, { value }) {
    const client = clientWith(connection, credentials);
    const { ticket } = expectRecord(await client.post('/access/tfa', { response: value }));
    return { ticket, CSRFPreventionToken: credentials.csrfToken };
  },

  // 7.1 and later
  ticket: (connection, { credentials }, { factor, value }) =>
    requestTicket(connection, {
      password: `${factor === 'code' ? 'totp' : 'recovery'}:${value}`,
      'tfa-challenge': credentials.ticket,
      'new-format': true,
    }),
};

/** `answer` is `{ factor, value }`. A wrong one leaves the challenge usable. */
export const answerChallenge = (connection, challenge, answer) =>
  flows[challenge.flow](connection, challenge, answer).then(credentialsOf, blame(answer.factor));

export const renewTicket = async (connection, ticket) =>
  credentialsOf(await requestTicket(connection, { password: ticket }, SPENDS_NOTHING));
