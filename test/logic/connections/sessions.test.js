import { AppState } from 'react-native';
import { clientFor } from '@/src/actions/server/clientFor';
import { signOut, useSessions } from '@/src/stores/sessions';
import { setUpDevice, signIn } from '../../support/device';

const RENEWAL = 'POST /access/ticket';
const session = () => useSessions.getState().sessions.lab;
const skipMinutes = (minutes) => jest.setSystemTime(Date.now() + minutes * 60_000);
const settle = () => jest.advanceTimersByTimeAsync(0);
const request = () => clientFor('lab').get('/version').finally(settle);
const renewals = () => standIn.requests.filter(({ line }) => line === RENEWAL);
let standIn;

beforeEach(async () => {
  jest.useFakeTimers();
  standIn = await setUpDevice({
    replies: { [RENEWAL]: { ticket: 'new', CSRFPreventionToken: 'new csrf' } },
  });
});
afterEach(() => jest.useRealTimers());

test('requests renew the ticket once, from 90 minutes', async () => {
  skipMinutes(89);
  await request();
  expect(renewals()).toEqual([]);
  skipMinutes(1);
  await Promise.all([request(), request()]);
  expect(renewals()).toMatchObject([{ params: { username: 'root@pam', password: 'ticket' } }]);
  expect(session()).toMatchObject({ ticket: 'new', csrfToken: 'new csrf' });
});

test('the timer renews, and so does a return from the background', async () => {
  await jest.advanceTimersByTimeAsync(91 * 60_000);
  expect(renewals()).toHaveLength(1);
  skipMinutes(100);
  AppState.addEventListener.mock.lastCall[1]('active');
  await settle();
  expect(renewals()).toHaveLength(2);
});

test('a passing failure keeps the ticket, and a refusal ends the session', async () => {
  skipMinutes(95);
  standIn.replies[RENEWAL] = () => Promise.reject({ status: 502 });
  await request();
  expect(session().ticket).toBe('ticket');
  standIn.replies[RENEWAL] = () => Promise.reject({ status: 401 });
  await request();
  expect(session()).toBeUndefined();
});

test('an expired ticket is not sent, while a token never expires', async () => {
  skipMinutes(121);
  await expect(request()).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(useSessions.getState().endings.lab).toEqual({ reason: 'expired' });
  signIn('lab', { token: 'a@pve!b=c' });
  skipMinutes(1000);
  await request();
  expect(standIn.requests).toMatchObject([{ headers: { Authorization: 'PVEAPIToken=a@pve!b=c' } }]);
});

test('a late 401 does not end a newer session', async () => {
  standIn.replies['GET /version'] = () => {
    signIn('lab', { ticket: 'second', csrfToken: 'csrf' });
    throw { status: 401 };
  };
  await expect(request()).rejects.toMatchObject({ status: 401 });
  expect(session().ticket).toBe('second');
});

test('a late renewal does not undo signing out', async () => {
  skipMinutes(95);
  standIn.replies[RENEWAL] = () => {
    signOut('lab');
    return { ticket: 'new', CSRFPreventionToken: 'csrf' };
  };
  await request();
  expect(session()).toBeUndefined();
});
