import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync } from 'expo-secure-store';
import { billing } from '@/dev/app/billing';
import { noteSeen } from '@/src/actions/connections/lastSeen';
import { deleteAllData, openSavedData } from '@/src/actions/lifecycle';
import { askStore } from '@/src/actions/pro/purchases';
import { openShell } from '@/src/actions/terminal/shells';
import { saveSecret } from '@/src/device/secrets';
import { queryClient } from '@/src/proxmox/queryClient';
import { useConnectionStatuses } from '@/src/stores/connectionStatuses';
import { hasPro } from '@/src/stores/pro';
import { chooseResumable, rememberResumable } from '@/src/stores/resumableShells';
import { useSavedData } from '@/src/stores/savedData';
import { useSessions } from '@/src/stores/sessions';
import { useSettings } from '@/src/stores/settings';
import { useShells } from '@/src/stores/shells';
import { saveSnippet } from '@/src/stores/snippets';
import { connection, setUpDevice } from '../../support/device';
import { keychain } from '../../support/secureStore';

// The local store's record of the purchase, and the mark that tells an install from a reinstall.
const NOT_THE_USERS = [
  ['localBilling.owned', '1'],
  ['quorate.installed', '1'],
];

// Found by looking, so that a store added later cannot be left out.
const savedStores = readdirSync('src/stores')
  .flatMap((file) => Object.values(require(`@/src/stores/${file}`)))
  .filter((exported) => exported.erase);

const settle = () => new Promise((resolve) => setTimeout(resolve));
const storage = async () => AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).sort());

beforeEach(async () => {
  await setUpDevice({ billing, connections: [connection, { ...connection, id: 'office' }] });
  await AsyncStorage.setItem('quorate.snippets', '{"secret snippet');
  await openSavedData();
  await askStore('buy');
  await saveSecret('lab', 'password', 'a password');
  await saveSecret('office', 'tokenSecret', 'a token');
  await useSettings.save({ theme: 'dark', tempUnit: 'F' });
  await saveSnippet({ name: 'Disks', command: 'lsblk' });
  await chooseResumable('lab', true);
  rememberResumable({ id: '0a1b2c3d', connectionId: 'lab', node: 'pve1' });
  openShell('lab', { node: 'pve1' });
  queryClient.setQueryData(['lab', 'resources'], { nodes: [] });
  await Promise.all(savedStores.map((store) => store.save({})));
});

test("neither store holds anything of the user's afterwards", async () => {
  expect([...keychain.values()]).toEqual(expect.arrayContaining(['a password', 'a token']));
  expect((await storage()).join()).toMatch(/pve\.test.*lsblk.*secret snippet/);

  await deleteAllData();
  await settle();

  expect([...keychain]).toEqual([]);
  expect(await storage()).toEqual(NOT_THE_USERS);
});

test('nothing stays in memory either', async () => {
  noteSeen('lab');
  expect(useShells.getState().shells).toHaveLength(1);
  expect(useSavedData.getState().unreadable).toBe(true);

  await deleteAllData();

  for (const store of [...savedStores, useSessions, useShells, useConnectionStatuses])
    expect(store.getState()).toEqual(store.getInitialState());
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(useSavedData.getState().unreadable).toBe(false);
});

test('Pro goes, and Restore brings it back', async () => {
  await deleteAllData();
  expect(hasPro()).toBe(false);
  expect([await askStore('restore'), hasPro()]).toEqual(['restored', true]);
});

test('a failing secure store is reported, the rest still goes, and a second try finishes', async () => {
  deleteItemAsync.mockRejectedValueOnce(new Error('locked'));
  await expect(deleteAllData()).rejects.toThrow('locked');
  expect(await storage()).toEqual(NOT_THE_USERS);

  await deleteAllData();
  expect([...keychain]).toEqual([]);
});
