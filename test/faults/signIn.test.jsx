import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readSecret } from '@/src/device/secrets';
import { connection, setUpDevice } from '../support/device';
import { CODE, PASSWORD } from '../support/standIn';
import { launch, press, settle, shown, type } from './screens';

const TICKET = 'POST /access/ticket';

let standIn;
const offers = () => standIn.requests.filter(({ line }) => line === TICKET);

/** Holds back the server's answers, and gives the function that lets them go. */
function holdAnswers() {
  const signIn = standIn.replies[TICKET];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  standIn.replies[TICKET] = (params) => held.then(() => signIn(params));
  return release;
}

async function typePassword(login) {
  jest.useFakeTimers();
  standIn = await setUpDevice({ connections: [{ ...connection, ...login }], signedIn: false });
  await launch();
  await press(/^Lab/);
  await type('Password', PASSWORD);
}

test('the password remembered is the one that worked, whatever is typed meanwhile', async () => {
  await typePassword();
  const release = holdAnswers();
  await press('Remember password', 'switch');
  await press('Sign in');
  await type('Password', 'second guess');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  release();
  await settle(1000);
  expect(await readSecret('lab', 'password')).toBe(PASSWORD);
});

test('a password that times out is kept in its field, and sent again only on a tap', async () => {
  await typePassword();
  const release = holdAnswers();
  await press('Sign in');
  await settle(60_000);
  expect(shown()).toContain('no reply within 15 seconds');
  expect(offers()).toHaveLength(1);

  release();
  await press('Retry');
  expect(shown()).toContain('Quorum OK');
});

test('a code that times out is not called wrong, nor sent again', async () => {
  await typePassword({ username: 'oncall', realm: 'pve' });
  await press('Sign in');
  holdAnswers();
  await type(/^Code/, CODE);
  await press('Sign in');
  await settle(60_000);
  expect(shown()).toContain('no reply within 15 seconds');
  expect(shown()).toContain('Wait for the next one');
  expect(shown()).not.toContain('Wrong code');
  expect(offers()).toHaveLength(2);
});

test('a code is not sent to a challenge that has expired', async () => {
  await typePassword({ username: 'oncall', realm: 'pve' });
  await press('Sign in');
  jest.setSystemTime(Date.now() + 3 * 3_600_000);
  await type(/^Code/, CODE);
  await press('Sign in');
  expect(shown()).toMatch(/has expired[^]*Enter your password/);
  expect(offers()).toHaveLength(1);
});

test('a password is sent neither while offline nor when the network returns', async () => {
  await typePassword();
  act(() => onlineManager.setOnline(false));
  await press('Sign in');
  expect(shown()).toContain('You are offline');

  act(() => onlineManager.setOnline(true));
  await settle(60_000);
  expect(offers()).toEqual([]);
  await press('Sign in');
  expect(shown()).toContain('Quorum OK');
});
