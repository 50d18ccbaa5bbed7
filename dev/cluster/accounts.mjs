import { randomBytes, randomUUID } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { ApiFailure } from './ApiFailure.mjs';
import { hex8, HOUR, nowSeconds } from './units.mjs';

const AUDITOR = ['Sys.Audit', 'VM.Audit', 'Datastore.Audit'];
const ADMINISTRATOR = [
  ...AUDITOR,
  'Sys.Console',
  'Sys.Modify',
  'Sys.PowerMgmt',
  'VM.Console',
  'VM.Monitor',
  'VM.GuestAgent.Audit',
  'VM.PowerMgmt',
  'VM.Backup',
  'Datastore.Allocate',
  'Datastore.AllocateSpace',
];

const groupsOfHex = (count) =>
  Array.from({ length: count }, () => randomBytes(2).toString('hex')).join('-');

/** Users, tokens and tickets. Every secret is made afresh, because a login here opens a real shell. */
export function createAccounts() {
  const user = (id, privileges, more) => ({
    id,
    password: groupsOfHex(4),
    privileges: [...privileges],
    ...more,
  });
  const token = (id, privileges) => ({ id, secret: randomUUID(), privileges: [...privileges] });
  const logins = {
    root: user('root@pam', ADMINISTRATOR),
    totp: user('oncall@pve', ADMINISTRATOR, {
      totp: new TOTP({ secret: new Secret() }),
      recoveryKeys: [groupsOfHex(4), groupsOfHex(4)],
      wrongCodes: 0,
    }),
    auditor: user('auditor@pam', AUDITOR),
    token: token('root@pam!phone', ADMINISTRATOR),
    emptyToken: token('root@pam!unprivileged', []),
  };
  const tickets = new Map();

  function findTicket(ticket) {
    const grant = tickets.get(ticket);
    return grant && nowSeconds() - grant.issuedAt < 2 * HOUR ? grant : undefined;
  }

  return {
    logins,
    findTicket,
    findUser: (id) => Object.values(logins).find((login) => login.id === id && login.password),
    expireTickets: () => tickets.clear(),

    /** With a `challenge` the ticket is a half one, good only for the second factor. */
    issueTicket(
      account,
      { challenge, csrf = `${hex8(nowSeconds())}:${randomBytes(20).toString('base64')}` } = {},
    ) {
      const ticket = `PVE:${challenge ?? account.id}:${hex8(nowSeconds())}::${randomBytes(256).toString('base64')}`;
      tickets.set(ticket, { account, csrf, half: Boolean(challenge), issuedAt: nowSeconds() });
      return {
        username: account.id,
        ticket,
        CSRFPreventionToken: csrf,
        ...(challenge && { NeedTFA: 1 }),
      };
    },

    /** Any cookie overrides a token, even a stale one. */
    authenticate({ method, headers }, { halfTicket = false }) {
      const cookie = /PVEAuthCookie=([^;]*)/.exec(headers.cookie ?? '')?.[1];
      if (cookie === undefined) {
        const account = Object.values(logins).find(
          ({ id, secret }) => secret && headers.authorization === `PVEAPIToken=${id}=${secret}`,
        );
        if (!account)
          throw new ApiFailure(401, headers.authorization ? 'Authentication failed!' : 'No ticket');
        return { account };
      }
      const grant = findTicket(decodeURIComponent(cookie));
      if (!grant || grant.half !== halfTicket)
        throw new ApiFailure(401, 'permission denied - invalid PVE ticket');
      if (method !== 'GET' && headers.csrfpreventiontoken !== grant.csrf) {
        throw new ApiFailure(401, 'Permission denied - invalid csrf token');
      }
      return grant;
    },
  };
}

export const can = (account, privilege) => account.privileges.includes(privilege);
