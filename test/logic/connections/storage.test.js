import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteConnection, saveConnection } from '@/src/actions/connections/editConnections';
import { forgetPassword, offerSavedSecret, openSession } from '@/src/actions/connections/signIn';
import { openSavedData } from '@/src/actions/lifecycle';
import { clientFor } from '@/src/actions/server/clientFor';
import { deleteAllSecrets, readSecret, saveSecret } from '@/src/device/secrets';
import { getConnection, patchConnection, useConnections } from '@/src/stores/connections';
import { useSavedData } from '@/src/stores/savedData';
import { useSessions } from '@/src/stores/sessions';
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

const store = (format, data) =>
  AsyncStorage.setItem('quorate.connections', JSON.stringify({ format, data }));
const allStored = async () => (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat();

test('a record that is not JSON is kept aside', async () => {
  await AsyncStorage.setItem('quorate.connections', '{"format":1,');
  expect(await useConnections.load()).toMatchObject({ keptAside: true });
  await useConnections.save({ connections: [] });
  expect(await allStored()).toContain('{"format":1,');
});

test('one bad entry among 200 costs only itself', async () => {
  const sound = Array.from({ length: 199 }, (_, index) => ({ ...withToken, id: `id-${index}` }));
  await store(1, { connections: sound.toSpliced(70, 0, { ...withToken, port: 'eighty' }) });
  const original = await AsyncStorage.getItem('quorate.connections');
  await openSavedData();
  expect(useConnections.getState().connections).toEqual(sound);
  expect(useSavedData.getState().unreadable).toBe(true);
  expect(await allStored()).toContain(original);
});

test('a record of a newer format is reported, and never replaced', async () => {
  await store(99, { clusters: [] });
  const before = await allStored();
  await openSavedData();
  expect(useSavedData.getState()).toMatchObject({ unreadable: false, newer: ['connections'] });
  await expect(saveConnection({ connection })).rejects.toMatchObject({ savedByNewer: true });
  expect(await allStored()).toEqual(before);
  expect(await readSecret('lab', 'tokenSecret')).toBe('old');
});

test('forgetting a password leaves secrets of other kinds', async () => {
  await saveSecret('lab', 'password', 'word');
  await forgetPassword('lab');
  expect([await readSecret('lab', 'password'), await readSecret('lab', 'tokenSecret')]).toEqual([
    null,
    'old',
  ]);
});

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

test('a Delete that fails leaves the connection and its token', async () => {
  failOnce(AsyncStorage.setItem);
  await expect(deleteConnection('lab')).rejects.toThrow();
  expect([getConnection('lab'), await readSecret('lab', 'tokenSecret')]).toEqual([
    withToken,
    'old',
  ]);
});

test('a secret that Delete could not remove is reported, and goes at the next launch', async () => {
  deleteItemAsync.mockResolvedValueOnce().mockRejectedValueOnce(new Error('locked'));
  expect(await deleteConnection('lab')).toBe(false);
  expect([getConnection('lab'), await readSecret('lab', 'tokenSecret')]).toEqual([
    undefined,
    'old',
  ]);
  await openSavedData();
  await new Promise(setImmediate);
  expect([keychain.size, useConnections.getState().deleted]).toEqual([0, []]);
});

test('a password that could not be removed is not called forgotten, nor sent twice', async () => {
  await setUpDevice({ connections: [{ ...connection, hasSecret: true }] });
  await saveSecret('lab', 'password', 'outdated');
  failOnce(deleteItemAsync);
  await expect(forgetPassword('lab')).rejects.toThrow();
  expect(getConnection('lab').hasSecret).toBe(true);

  failOnce(deleteItemAsync);
  await expect(offerSavedSecret(connection)).rejects.toMatchObject({
    signInCause: 'savedPassword',
  });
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
