import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { secureStore } from './secureStore';

// The secure store cannot list its keys, so it holds a list of the connections that have any.
const INDEX = 'secret.index';
const INSTALL_MARKER = 'quorate.installed';
const KINDS = ['password', 'tokenSecret', 'headers', 'linuxLogins'];

function keyOf(connectionId, kind) {
  // A kind that is not listed would outlive its connection.
  if (!KINDS.includes(kind)) throw new Error('Unknown kind of secret');
  return `secret.${connectionId}.${kind}`;
}

const readIndex = async () => (await secureStore.get(INDEX))?.split(' ') ?? [];
const writeIndex = (ids) =>
  ids.length > 0 ? secureStore.set(INDEX, ids.join(' ')) : secureStore.remove(INDEX);

async function remove(ids) {
  await Promise.all(ids.flatMap((id) => KINDS.map((kind) => secureStore.remove(keyOf(id, kind)))));
  await writeIndex((await readIndex()).filter((id) => !ids.includes(id)));
}

const removeAll = async () => remove(await readIndex());

/** On iOS the keychain outlives an uninstall, while the marker does not. */
async function purgeAfterReinstall() {
  if (await AsyncStorage.getItem(INSTALL_MARKER)) return;
  await removeAll();
  await AsyncStorage.setItem(INSTALL_MARKER, '1');
}

const inTurn = pLimit(1);
const access = (job) => inTurn(() => purgeAfterReinstall().then(job));

export const purgeSecretsOfEarlierInstall = () => inTurn(purgeAfterReinstall);

export const readSecret = (connectionId, kind) =>
  access(() => secureStore.get(keyOf(connectionId, kind)));

export const saveSecret = (connectionId, kind, value) =>
  access(async () => {
    // Listed first, so that a crash between the two writes leaves nothing that cannot be found.
    await writeIndex([...new Set([...(await readIndex()), connectionId])]);
    await secureStore.set(keyOf(connectionId, kind), value);
  });

export const deleteSecret = (connectionId, kind) =>
  access(() => secureStore.remove(keyOf(connectionId, kind)));

export const deleteSecretsOf = (connectionId) => access(() => remove([connectionId]));

export const deleteAllSecrets = () => access(removeAll);
