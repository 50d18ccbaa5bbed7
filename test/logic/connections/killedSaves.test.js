import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteConnection, saveConnection } from '@/src/actions/connections/editConnections';
import { forgetPassword, settlePassword } from '@/src/actions/connections/signIn';
import { deleteAllData, openSavedData } from '@/src/actions/lifecycle';
import { deleteAllSecrets, saveSecret } from '@/src/device/secrets';
import { secretKindOf } from '@/src/domain/connection';
import { getConnection } from '@/src/stores/connections';
import { useSavedData } from '@/src/stores/savedData';
import { connection, setUpDevice } from '../../support/device';
import { deleteItemAsync, keychain, setItemAsync } from '../../support/secureStore';

const remembered = { ...connection, hasSecret: true };
const withToken = { ...remembered, authMethod: 'token', tokenId: 'root@pam!a' };

// Each secret is the name of the only host that may be sent it.
const saveToken = (facts) =>
  saveConnection({ connection: { ...withToken, ...facts }, tokenSecret: facts.host });

/** What the phone held before each write of a job, and at its end: all that a kill could leave. */
async function statesDuring(job) {
  const states = [];
  const note = () =>
    states.push([Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__), [...keychain]]);
  const writes = [AsyncStorage.multiSet, AsyncStorage.multiRemove, setItemAsync, deleteItemAsync];
  const undo = writes.map((write) => {
    const plain = write.getMockImplementation();
    write.mockImplementation((...given) => note() && plain(...given));
    return () => write.mockImplementation(plain);
  });
  await job();
  note();
  undo.forEach((step) => step());
  return states;
}

test.each([
  ['adding a token', connection, () => saveToken({ id: 'new', host: 'new.test' })],
  ['moving a token', withToken, () => saveToken({ host: 'other.test' })],
  [
    'undoing a move that the secure store refused',
    withToken,
    () => {
      setItemAsync.mockRejectedValueOnce(new Error('locked'));
      return expect(saveToken({ host: 'other.test' })).rejects.toThrow('locked');
    },
  ],
  ['changing to a token', remembered, () => saveToken({ host: 'other.test' })],
  [
    'moving a password',
    remembered,
    () => saveConnection({ connection: { ...connection, host: 'other.test' } }),
  ],
  [
    'remembering a password',
    connection,
    () => settlePassword(connection, { password: connection.host, remember: true }),
  ],
  ['forgetting a password', remembered, () => forgetPassword('lab')],
  ['deleting a connection', withToken, () => deleteConnection('lab')],
  ['deleting all data', withToken, deleteAllData],
])('killed at any step of %s, no secret is hidden or misplaced', async (_, saved, job) => {
  await setUpDevice({ connections: [saved] });
  if (saved.hasSecret) await saveSecret('lab', secretKindOf(saved), saved.host);
  const states = await statesDuring(job);
  expect(states.length).toBeGreaterThan(2);

  for (const [records, secrets] of states) {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(records);
    keychain.clear();
    secrets.forEach((entry) => keychain.set(...entry));
    await openSavedData();
    expect(useSavedData.getState().unreadable).toBe(false);

    await new Promise(setImmediate);
    for (const [key, host] of [...keychain].filter(([name]) => name !== 'secret.index'))
      expect(getConnection(key.split('.')[1])).toMatchObject({ host, hasSecret: true });
    await deleteAllSecrets();
    expect(keychain.size).toBe(0);
  }
});
