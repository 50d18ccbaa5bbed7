import { NetworkError } from '@/src/device/network';
import { clientWith, offerPassword } from '@/src/proxmox/access';
import { causeBeforeSession, probeServer } from '@/src/proxmox/probe';
import { connection, setUpDevice } from '../../support/device';

const client = clientWith(connection, { ticket: 'PVE:a+b', csrfToken: 'csrf' });
let standIn;
const answerAll = (status, body = '') => {
  standIn.network.request = async () => ({ status, reason: '', headers: {}, body });
};

beforeEach(async () => {
  standIn = await setUpDevice({ replies: { 'POST /write': null } });
});
afterEach(() => jest.useRealTimers());

test('writes are form-encoded, and only they carry the CSRF token', async () => {
  await client.get('/version');
  await client.post('/write', { on: true, off: false, text: 'a&b=+ é', absent: undefined });
  const [read, write] = standIn.requests;
  expect(read.headers.Cookie).toBe('PVEAuthCookie=PVE%3Aa%2Bb');
  expect([read, write].map(({ headers }) => headers.CSRFPreventionToken)).toEqual([
    undefined,
    'csrf',
  ]);
  expect(write.params).toEqual({ on: '1', off: '0', text: 'a&b=+ é' });
});

test.each([
  [200, 'notProxmox', undefined],
  [302, 'redirected', undefined],
  [401, 'unauthorized', 'gateway'],
  [403, 'blocked', 'gateway'],
  [404, 'unsupported', 'prefix'],
  [500, 'gateway', undefined],
  [502, 'gateway', undefined],
])('an HTML %d is %s, and Test blames %s', async (status, kind, cause) => {
  answerAll(status, '<html>');
  await expect(client.get('/version')).rejects.toMatchObject({ kind, message: kind });
  expect(await probeServer(connection).catch(causeBeforeSession)).toBe(cause);
});

test('a request is given up after 15 seconds', async () => {
  jest.useFakeTimers();
  standIn.network.request = ({ signal }) =>
    new Promise((_, reject) =>
      signal.addEventListener('abort', () => reject(new NetworkError('cancelled'))),
    );
  const outcome = client.get('/version').catch(({ kind }) => kind);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBe('timeout');
});

test('a realm that does not exist is not called a wrong password', async () => {
  const mistyped = { ...connection, realm: 'pan' };
  await expect(offerPassword(mistyped, 'any')).rejects.toMatchObject({ signInCause: 'realm' });
});

test.each([
  [{ totp: true, recovery: [0, 4] }, ['code', 'recoveryKey']],
  [{ totp: true, recovery: [] }, ['code']],
  [{ webauthn: {}, recovery: [1] }, ['recoveryKey']],
  [{ webauthn: {} }, []],
])('the challenge %j offers %j', async (offered, factors) => {
  const ticket = `PVE:!tfa!${encodeURIComponent(JSON.stringify(offered))}:6B3FD775::half`;
  standIn.replies['POST /access/ticket'] = { ticket, CSRFPreventionToken: 'csrf', NeedTFA: 1 };
  expect((await offerPassword(connection, 'any')).challenge.factors).toEqual(factors);
});

test.each([null, {}, { ticket: 'PVE:!tfa!%', CSRFPreventionToken: 'csrf' }])(
  'the sign-in reply %j is refused',
  async (reply) => {
    standIn.replies['POST /access/ticket'] = reply;
    await expect(offerPassword(connection, 'any')).rejects.toMatchObject({ kind: 'notProxmox' });
  },
);
