import { deleteSecret, deleteSecretsOf, readSecret, saveSecret } from '@/src/device/secrets';
import { apiBaseUrl } from '@/src/domain/address';
import { sameAccess, secretKindOf } from '@/src/domain/connection';
import { getConnection, patchConnection, useConnections } from '@/src/stores/connections';
import { endSession } from '@/src/stores/sessions';

const without = (connections, id) => connections.filter((each) => each.id !== id);

/** The secret comes last, so that a kill leaves none that the user cannot see and delete. */
async function add({ connection, tokenSecret }) {
  await useConnections.save(({ connections }) => ({ connections: [...connections, connection] }));
  try {
    if (tokenSecret) await saveSecret(connection.id, 'tokenSecret', tokenSecret);
  } catch (error) {
    await useConnections.save(({ connections }) => ({
      connections: without(connections, connection.id),
    }));
    throw error;
  }
}

/** Deletes a connection's secret, and gives the function that puts it back. */
async function withdrawSecret(connection) {
  const place = [connection.id, secretKindOf(connection)];
  // A secret that can no longer be read must still be replaceable.
  const secret = await readSecret(...place).catch(() => null);
  await deleteSecret(...place);
  return () => secret && saveSecret(...place, secret);
}

/** In this order, a kill between any two steps leaves no secret beside another server's address. */
async function replace(before, { connection, tokenSecret }) {
  const { id } = connection;
  const samePlace =
    apiBaseUrl(before) === apiBaseUrl(connection) && before.authMethod === connection.authMethod;
  const secretOutdated = tokenSecret ? !samePlace : !connection.hasSecret;

  if (tokenSecret || !sameAccess(before, connection)) endSession(id, 'edited');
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

/** Removes the secrets of deleted connections. Resolves with whether none is left. */
export async function finishDeletions() {
  const removals = useConnections.getState().deleted.map(async (id) => {
    await deleteSecretsOf(id);
    await useConnections.save(({ deleted }) => ({
      deleted: deleted.filter((each) => each !== id),
    }));
  });
  return (await Promise.allSettled(removals)).every(({ status }) => status === 'fulfilled');
}

/**
 * Rejects with nothing changed, or resolves like finishDeletions. One write both deletes the
 * connection and notes that its secrets must go, so the next launch finishes what a kill cut short.
 */
export async function deleteConnection(id) {
  await useConnections.save(({ connections, deleted }) => ({
    connections: without(connections, id),
    deleted: [...deleted, id],
  }));
  return finishDeletions();
}
