import { ApiFailure } from '../ApiFailure.mjs';

const LOCKOUT_AFTER = 8;

// Every sign-in failure has the same text, a lockout included.
const refusal = () => new ApiFailure(401, 'authentication failure');

function checkCode(world, account, code) {
  const locked = world.pve >= 8 && account.wrongCodes >= LOCKOUT_AFTER;
  const reused = world.pve >= 8 && code === account.lastCode;
  if (locked || reused || account.totp.validate({ token: code ?? '', window: 1 }) === null) {
    account.wrongCodes += 1;
    throw refusal();
  }
  // The code's use cannot be saved.
  if (world.pve >= 8 && !world.quorate()) throw refusal();
  Object.assign(account, { wrongCodes: 0, lastCode: code });
}

function spendRecoveryKey(account, key) {
  if (!account.recoveryKeys.includes(key)) throw refusal();
  Object.assign(account, {
    wrongCodes: 0,
    recoveryKeys: account.recoveryKeys.filter((each) => each !== key),
  });
}

function answerChallenge({ world, accounts, params }, account) {
  const grant = accounts.findTicket(params['tfa-challenge']);
  const [, factor, response] = /^(totp|recovery):(.*)$/.exec(params.password) ?? [];
  if (!grant?.half || grant.account !== account || !factor) throw refusal();
  if (factor === 'totp') checkCode(world, account, response);
  else spendRecoveryKey(account, response);
  return accounts.issueTicket(account);
}

function signIn(call) {
  const { world, accounts, params } = call;
  const account = accounts.findUser(
    params.realm ? `${params.username}@${params.realm}` : params.username,
  );
  if (!account) throw refusal();
  if (params['tfa-challenge']) return answerChallenge(call, account);

  const renewed = accounts.findTicket(params.password);
  if (renewed?.account === account && !renewed.half) return accounts.issueTicket(account);
  if (params.password !== account.password) throw refusal();
  if (!account.totp) return accounts.issueTicket(account);

  if (world.pve === 4 && !params.otp) throw refusal();
  if (params.otp) {
    checkCode(world, account, params.otp);
    return accounts.issueTicket(account);
  }
  if (world.pve < 8 && params['new-format'] !== '1')
    return accounts.issueTicket(account, { challenge: `tfa!${account.id}!` });
  const factors = account.offeredFactors ?? {
    totp: true,
    recovery: account.recoveryKeys.map((_, index) => index),
  };
  return accounts.issueTicket(account, {
    challenge: `!tfa!${encodeURIComponent(JSON.stringify(factors))}`,
  });
}

export const accessRoutes = [
  { on: 'GET /version', answer: ({ world }) => ({ ...world.release, repoid: '5c8a1f0e' }) },
  {
    on: 'GET /access/domains',
    open: true,
    answer: ({ world }) => [
      { realm: 'pam', type: 'pam', comment: 'Linux PAM standard authentication' },
      {
        realm: 'pve',
        type: 'pve',
        comment: 'Proxmox VE authentication server',
        ...(world.pve === 4 && { tfa: 'oath' }),
      },
    ],
  },
  {
    on: 'POST /access/ticket',
    open: true,
    params: {
      username: { required: true },
      password: { required: true },
      realm: {},
      otp: {},
      'new-format': { since: 7 },
      'tfa-challenge': { since: 7 },
    },
    answer: signIn,
  },
  {
    on: 'POST /access/tfa',
    since: 5,
    until: 7,
    halfTicket: true,
    params: { response: { required: true } },
    answer({ world, accounts, grant, params }) {
      checkCode(world, grant.account, params.response);
      return { ticket: accounts.issueTicket(grant.account, { csrf: grant.csrf }).ticket, cap: {} };
    },
  },
  {
    on: 'GET /access/permissions',
    since: 6,
    params: { path: {} },
    answer({ user, params }) {
      const granted = Object.fromEntries(user.privileges.map((privilege) => [privilege, 1]));
      if (params.path) return { [params.path]: granted };
      const paths =
        user.privileges.length > 0 ? ['/', '/access', '/nodes', '/storage', '/vms'] : [];
      return Object.fromEntries(paths.map((path) => [path, granted]));
    },
  },
];
