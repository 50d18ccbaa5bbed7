import { deleteSecrets, readSecret, saveSecret } from '@/src/device/secrets';
import { apiBaseUrl } from '@/src/domain/address';
import { sameAccess, secretKindOf } from '@/src/domain/connection';
import { getConnection, patchConnection, useConnections } from './connections';
import { noteResult } from './lastResults';
import { endSession } from './sessions';

function startAfresh(connectionId) {
  endSession(connectionId);
  noteResult(connectionId, undefined);
}

const unlist = (id) =>
  useConnections.save(({ connections }) => ({
    connections: connections.filter((each) => each.id !== id),
  }));

/** The secret comes last, so that a kill leaves none that the user cannot see and delete. */
async function add({ connection, tokenSecret }) {
  await useConnections.save(({ connections }) => ({ connections: [...connections, connection] }));
  try {
    if (tokenSecret) await saveSecret(connection.id, 'tokenSecret', tokenSecret);
  } catch (error) {
    await unlist(connection.id);
    throw error;
  }
}

/** Deletes a connection's secret, and gives the function that puts it back. */
async function withdrawSecret(connection) {
  const place = [connection.id, secretKindOf(connection)];
  // A secret that can no longer be read must still be replaceable.
  const secret = await readSecret(...place).catch(() => null);
  await deleteSecrets(connection.id);
  return () => secret && saveSecret(...place, secret);
}

/** In this order, a kill between any two steps leaves no secret beside another server's address. */
async function replace(before, { connection, tokenSecret }) {
  const { id } = connection;
  const samePlace =
    apiBaseUrl(before) === apiBaseUrl(connection) && before.authMethod === connection.authMethod;
  const secretOutdated = tokenSecret ? !samePlace : !connection.hasSecret;

  if (tokenSecret || !sameAccess(before, connection)) startAfresh(id);
  const putSecretBack = before.hasSecret && secretOutdated ? await withdrawSecret(before) : null;
  try {
    await patchConnection(id, connection);
    if (tokenSecret) await saveSecret(id, 'tokenSecret', tokenSecret);
  } catch (error) {
    if (getConnection(id) !== before) await patchConnection(id, before);
    await putSecretBack?.();
    throw error;
  }
}

export function saveConnection(draft) {
  const before = getConnection(draft.connection.id);
  return before ? replace(before, draft) : add(draft);
}

/** The secret goes first: if that fails, a connection that has one is still there to try again. */
export async function deleteConnection(id) {
  await deleteSecrets(id).catch((error) => {
    if (getConnection(id)?.hasSecret) throw error;
  });
  startAfresh(id);
  await unlist(id);
}
