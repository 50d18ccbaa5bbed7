import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { readSavedSecret } from '@/src/actions/connections/signIn';
import { deleteAllData, openSavedData } from '@/src/actions/lifecycle';
import { storedRecord } from '@/src/device/storedRecord';
import { useConnections } from '@/src/stores/connections';
import { useCachedEntitlement } from '@/src/stores/pro';
import { useResumableShells } from '@/src/stores/resumableShells';
import { useSavedData } from '@/src/stores/savedData';
import { useSettings } from '@/src/stores/settings';
import { useSnippets } from '@/src/stores/snippets';
import { useTerminalOptions } from '@/src/stores/terminalOptions';
import release from '../../fixtures/stored-1.0.0.json';
import { setUpDevice } from '../../support/device';
import { keychain } from '../../support/secureStore';

// Phones in use hold what the fixture holds. Never edit it: add a migration to the store.
const records = Object.entries(release.storage).map(([key, value]) => [key, JSON.stringify(value)]);

const stores = {
  'quorate.connections': useConnections,
  'quorate.entitlement': useCachedEntitlement,
  'quorate.resumableShells': useResumableShells,
  'quorate.settings': useSettings,
  'quorate.snippets': useSnippets,
  'quorate.terminal': useTerminalOptions,
};

beforeEach(async () => {
  await setUpDevice({ connections: [] });
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(records);
  Object.entries(release.secureStore).forEach((entry) => keychain.set(...entry));
});

test('what version 1.0.0 stored opens whole', async () => {
  await openSavedData();
  expect(useSavedData.getState().unreadable).toBe(false);
  for (const [key, store] of Object.entries(stores)) {
    const { sessions: running, ...data } = release.storage[key].data;
    expect(store.getState()).toMatchObject({ ...data, ...(running && { running }) });
  }
  expect(await Promise.all(useConnections.getState().connections.map(readSavedSecret))).toEqual([
    'not a real password',
    'not-a-real-secret',
  ]);
});

test('what version 1.0.0 stored can all be deleted', async () => {
  await openSavedData();
  await deleteAllData();
  expect([await AsyncStorage.getAllKeys(), keychain.size]).toEqual([['quorate.installed'], 0]);
});

test.each([
  [1, 'stored, 2, 3'],
  [2, 'stored, 3'],
  [3, 'stored'],
])('a record of format %d takes only the migrations that it lacks', async (format, expected) => {
  const migrations = [2, 3].map((next) => ({ text }) => ({ text: `${text}, ${next}` }));
  await AsyncStorage.setItem(
    'quorate.example',
    JSON.stringify({ format, data: { text: 'stored' } }),
  );
  const { data } = await storedRecord({
    name: 'example',
    schema: z.object({ text: z.string() }),
    migrations,
  }).load();
  expect(data.text).toBe(expected);
});

test('a record that a full phone cannot move aside is not overwritten', async () => {
  await AsyncStorage.setItem('quorate.snippets', 'damaged');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  await openSavedData();
  expect(useSavedData.getState().unreadable).toBe(true);

  await useSnippets.save({ snippets: [] });
  expect((await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat()).toContain(
    'damaged',
  );
});
