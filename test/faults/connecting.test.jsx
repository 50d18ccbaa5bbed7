import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addAddress } from '@/src/actions/failover/addresses';
import { NetworkError } from '@/src/device/network';
import { readSecret, saveSecret } from '@/src/device/secrets';
import { useConnections } from '@/src/stores/connections';
import { connection, setUpDevice } from '../support/device';
import { CODE, PASSWORD } from '../support/standIn';
import { launch, press, settle, shown, type } from './screens';

const FINGERPRINT = 'AB:CD:EF';
const REALMS = [
  { realm: 'pam', type: 'pam' },
  { realm: 'corp.local', type: 'ad', comment: 'Office directory' },
  { realm: 'sso', type: 'openid' },
];

let standIn;
const saved = () => useConnections.getState().connections[0];
const login = () => ['Username', 'Realm'].map((name) => screen.getByLabelText(name).props.value);
const hasButton = (name) => screen.queryAllByRole('button', { name }).length > 0;

async function start(facts) {
  jest.useFakeTimers();
  standIn = await setUpDevice({
    connections: [{ ...connection, serverVersion: null, ...facts }],
    signedIn: false,
    replies: { 'GET /access/domains': REALMS },
  });
  await launch();
}

async function edit(facts) {
  await start(facts);
  await press('Options for Lab');
  await press('Edit');
}

async function fill(label, text) {
  await type(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await settle();
}

/** Puts `gate(request)` before the server. It answers or throws in its place, or gives nothing. */
function putInFront(gate) {
  const { request } = standIn.network;
  standIn.network.request = async (options) => gate(options) || request(options);
}

const showCertificate = (fingerprint) =>
  putInFront(({ pin }) => {
    if (pin !== fingerprint)
      throw new NetworkError(pin ? 'certificateChanged' : 'certificateUntrusted', { fingerprint });
  });

describe('realms', () => {
  test.each([
    ['jo@corp.local', ['jo', 'corp.local']],
    [' jo@CORP.local ', ['jo', 'corp.local']],
    ['jo@example.com', ['jo@example.com', 'pam']],
    ['jo@corp.local@corp.local', ['jo@corp.local', 'corp.local']],
  ])("Test splits %j by the server's realms", async (pasted, expected) => {
    await edit();
    await fill('Username', pasted);
    await press('Test');
    expect(login()).toEqual(expected);
    await press('Save');
    expect([saved().username, saved().realm]).toEqual(expected);
  });

  test('correcting Realm takes it out of the username', async () => {
    await edit({ username: 'jo@corp.local' });
    await fill('Realm', 'corp.local');
    expect(login()).toEqual(['jo', 'corp.local']);
  });

  test('a login that has worked is never split', async () => {
    await edit({ username: 'jo@corp.local', serverVersion: '9.1.9' });
    await press('Test');
    expect(login()).toEqual(['jo@corp.local', 'pam']);
  });

  test('Test names an unknown or OpenID realm, and offers the others', async () => {
    await edit({ realm: 'sso' });
    await press('Test');
    expect(shown()).toContain('This realm uses OpenID');
    await fill('Realm', 'corp');
    expect(shown()).toContain('Set Realm to one of these: corp.local, pam.');
    await press('Choose a realm');
    await press('corp.local', 'radio');
    expect(login()).toEqual(['root', 'corp.local']);
    expect(shown()).toContain('Save, then sign in');
  });

  test.each([
    [{ username: 'jo@corp.local' }, 'The username ends with a realm'],
    [{ realm: 'sso' }, 'This realm uses OpenID'],
  ])('without Test, %j is not called a wrong password', async (facts, cause) => {
    await start(facts);
    await press(/^Lab/);
    await type('Password', 'right for another login');
    await press('Sign in');
    expect(shown()).toContain(cause);
    expect(shown()).not.toContain('Wrong password');
  });
});

test.each([
  [true, 'https:', 'This port does not use HTTPS'],
  [false, 'http:', 'Turn on Use HTTPS'],
  [true, 'http', "Can't reach the server"],
])('with Use HTTPS %s and no answer to %s, Test says: %s', async (https, scheme, words) => {
  await edit({ https });
  putInFront(({ url }) => {
    if (url.startsWith(scheme)) throw new NetworkError('unreachable');
  });
  await press('Test');
  expect(shown()).toContain(words);
});

describe('certificates', () => {
  test.each([{ certFingerprint: '11:22:33' }, { trustedByPhone: true }])(
    'after %j, another certificate cannot be accepted until that one is forgotten',
    async (known) => {
      await start(known);
      showCertificate(FINGERPRINT);
      await press(/^Lab/);
      await type('Password', PASSWORD);
      await press('Sign in');
      expect(shown()).toMatch(/The certificate has changed[^]*AB:CD:EF/);
      expect(hasButton('Accept')).toBe(false);

      await press('Edit connection');
      await press('Test');
      expect(hasButton('Accept')).toBe(false);
      await press('Forget certificate');
      await press('Test');
      await press('Accept');
      await press('Save');
      expect(saved()).toMatchObject({ certFingerprint: FINGERPRINT, trustedByPhone: false });
      expect(shown()).not.toContain('The certificate has changed');
    },
  );

  test('signing in without a pin notes that the phone trusted the certificate', async () => {
    await start();
    await press(/^Lab/);
    await type('Password', PASSWORD);
    await press('Sign in');
    expect(saved().trustedByPhone).toBe(true);
  });

  async function reachCodeStep() {
    await start({ username: 'oncall', realm: 'pve' });
    showCertificate(FINGERPRINT);
    await press(/^Lab/);
    await type('Password', PASSWORD);
    await press('Sign in');
    await press('Accept');
    expect(shown()).toContain('Enter your code');
  }

  test('an accepted certificate leaves no message at the code step or on the card', async () => {
    await reachCodeStep();
    expect(shown()).not.toMatch(/certificate/i);
    await press('Back');
    expect(shown()).not.toMatch(/certificate/i);
  });

  test('a code that a changed certificate held back is not called used', async () => {
    await reachCodeStep();
    showCertificate('44:55:66');
    await type(/^Code/, CODE);
    await press('Sign in');
    expect(shown()).toContain('The certificate has changed');
    expect(shown()).not.toContain('may have used that code');
    expect(hasButton('Edit connection')).toBe(true);
  });
});

test('Remember password stays on after a saved password was refused', async () => {
  await start({ hasSecret: true, rememberPassword: true });
  await saveSecret('lab', 'password', 'outdated');
  await press(/^Lab/);
  expect(shown()).toContain('The saved password was refused');
  await type('Password', PASSWORD);
  await press('Sign in');
  expect(await readSecret('lab', 'password')).toBe(PASSWORD);
});

test('the form says what a new address would remove', async () => {
  await edit({ hasSecret: true, certFingerprint: FINGERPRINT });
  await act(() => addAddress('lab', { host: 'vpn.test', port: 8006 }));
  expect(shown()).not.toContain('Saving will remove');
  await fill('Host', 'other.test');
  expect(shown()).toMatch(
    /Saving will remove:\n• The saved password.*\n• The accepted certificate.*\n• The other addresses/,
  );
});

test('a header pasted as one line passes a gateway, and is stored only as a secret', async () => {
  await edit();
  putInFront(
    ({ headers }) =>
      headers['X-Gate'] !== 'open sesame' && { status: 403, headers: {}, body: '<html>' },
  );
  await press('Test');
  expect(shown()).toContain('A gateway blocks the request');

  await press('Add header');
  await type('Header name', "-H 'X-Gate: open sesame'\n");
  await press('Add');
  await press('Test');
  expect(shown()).toContain('The server is reachable');
  await press('Save');
  await press(/^Lab/);
  await type('Password', PASSWORD);
  await press('Sign in');
  expect(hasButton('Search guests')).toBe(true);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'sesame',
  );
});
