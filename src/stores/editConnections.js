import { deleteSecrets, saveSecret } from '@/src/device/secrets';
import { originOf } from '@/src/domain/address';
import { sameAccess } from '@/src/domain/connection';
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

/** In this order, a kill between any two steps leaves no secret beside another server's address. */
async function replace(before, { connection, tokenSecret }) {
  const { id } = connection;
  const samePlace =
    originOf(before) === originOf(connection) && before.authMethod === connection.authMethod;
  const secretOutdated = tokenSecret ? !samePlace : !connection.hasSecret;

  if (tokenSecret || !sameAccess(before, connection)) startAfresh(id);
  if (before.hasSecret && secretOutdated) await deleteSecrets(id);
  await patchConnection(id, connection);
  if (tokenSecret) await saveSecret(id, 'tokenSecret', tokenSecret);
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
