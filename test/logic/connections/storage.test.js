import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteAllSecrets, readSecret, saveSecret } from '@/src/device/secrets';
import { getConnection, patchConnection, useConnections } from '@/src/stores/connections';
import { deleteConnection, saveConnection } from '@/src/stores/editConnections';
import { clientFor, useSessions } from '@/src/stores/sessions';
import { forgetPassword, offerSavedSecret, openSession } from '@/src/stores/signIn';
import { connection, setUpDevice } from '../../support/device';
import { deleteItemAsync, keychain, setItemAsync } from '../../support/secureStore';

const withToken = { ...connection, authMethod: 'token', tokenId: 'root@pam!a', hasSecret: true };
const failOnce = (mock) => mock.mockRejectedValueOnce(new Error('full'));

beforeEach(async () => {
  await setUpDevice({
    connections: [withToken],
    replies: { 'GET /version': { version: '6.4-14' } },
  });
  await saveSecret('lab', 'tokenSecret', 'old');
});

test('saves made together all count, and a failed one changes nothing', async () => {
  failOnce(AsyncStorage.setItem);
  await Promise.allSettled(
    [{ host: 'lost' }, { name: 'A' }, { port: 1 }].map((change) => patchConnection('lab', change)),
  );
  await useConnections.load();
  expect(getConnection('lab')).toEqual({ ...withToken, name: 'A', port: 1 });
});

test.each(['{"format":1,', '{"format":99,"data":{"connections":[]}}'])(
  '%s is kept aside',
  async (text) => {
    await AsyncStorage.setItem('quorate.connections', text);
    expect(await useConnections.load()).toEqual({ keptAside: true });
    await useConnections.save({ connections: [] });
    expect((await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat()).toContain(text);
  },
);

test('no secret survives deleting them all', async () => {
  await saveSecret('other', 'password', 'word');
  await deleteAllSecrets();
  expect(keychain.size).toBe(0);
});

test('no secret survives a reinstall', async () => {
  await AsyncStorage.clear();
  expect(await readSecret('lab', 'tokenSecret')).toBeNull();
});

test.each([
  ['secure store', setItemAsync],
  ['storage', AsyncStorage.setItem],
])('a failing %s leaves nothing of a new connection', async (_, write) => {
  failOnce(write);
  await expect(
    saveConnection({ connection: { ...withToken, id: 'new' }, tokenSecret: 'new' }),
  ).rejects.toThrow();
  expect(getConnection('new')).toBeUndefined();
  expect(await readSecret('new', 'tokenSecret')).toBeNull();
});

describe.each([
  ['secure store', setItemAsync],
  ['storage', AsyncStorage.setItem],
])('a failing %s leaves an edited connection as it was', (_, write) => {
  test.each([{ tokenId: 'root@pam!b' }, { host: 'other.test' }])('%j', async (change) => {
    failOnce(write);
    await expect(
      saveConnection({ connection: { ...withToken, ...change }, tokenSecret: 'new' }),
    ).rejects.toThrow();
    await useConnections.load();
    expect(getConnection('lab')).toEqual(withToken);
    expect(await readSecret('lab', 'tokenSecret')).toBe('old');
  });
});

test('renaming keeps the session and the secret', async () => {
  await saveConnection({ connection: { ...withToken, name: 'Renamed' }, tokenSecret: null });
  expect(await readSecret('lab', 'tokenSecret')).toBe('old');
  expect(useSessions.getState().sessions.lab).toBeDefined();
});

test('a connection stays until its secret is really gone', async () => {
  failOnce(deleteItemAsync);
  await expect(deleteConnection('lab')).rejects.toThrow();
  expect(getConnection('lab')).toBeDefined();
  await deleteConnection('lab');
  expect([getConnection('lab'), keychain.size]).toEqual([undefined, 0]);
});

test('a connection without a secret is deleted even if the secure store fails', async () => {
  await setUpDevice();
  failOnce(deleteItemAsync);
  await deleteConnection('lab');
  expect(getConnection('lab')).toBeUndefined();
});

test('a password that could not be removed is not called forgotten, nor sent twice', async () => {
  await setUpDevice({ connections: [{ ...connection, hasSecret: true }] });
  await saveSecret('lab', 'password', 'outdated');
  failOnce(deleteItemAsync);
  await expect(forgetPassword('lab')).rejects.toThrow();
  expect(getConnection('lab').hasSecret).toBe(true);

  failOnce(deleteItemAsync);
  await expect(offerSavedSecret(connection)).rejects.toMatchObject({ refused: 'savedPassword' });
  expect(getConnection('lab').hasSecret).toBe(false);
});

test('a late refusal of the old password leaves a newer secret alone', async () => {
  await setUpDevice({
    connections: [{ ...connection, hasSecret: true }],
    replies: {
      async 'POST /access/ticket'() {
        await saveConnection({ connection: withToken, tokenSecret: 'new' });
        throw { status: 401 };
      },
    },
  });
  await saveSecret('lab', 'password', 'outdated');
  await expect(offerSavedSecret(connection)).rejects.toMatchObject({ kind: 'cancelled' });
  expect([await readSecret('lab', 'tokenSecret'), getConnection('lab')]).toEqual([
    'new',
    withToken,
  ]);
});

test('a session knows its server version even when storage fails', async () => {
  failOnce(AsyncStorage.setItem);
  await openSession(withToken, { token: 'token' });
  expect(clientFor('lab').since('7')).toBe(false);
});

test('a sign-in that outlasts an edit opens no session', async () => {
  await saveConnection({ connection: { ...withToken, host: 'other.test' } });
  await expect(openSession(withToken, { token: 'token' })).rejects.toMatchObject({
    kind: 'cancelled',
  });
});
