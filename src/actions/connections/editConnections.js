import { forgetHeaders, headersSecret } from '@/src/device/extraHeaders';
import { deleteSecret, deleteSecretsOf, readSecret, saveSecret } from '@/src/device/secrets';
import { apiBaseUrl } from '@/src/domain/address';
import { changeOf, sameAccess, secretKindOf } from '@/src/domain/connection';
import { getConnection, patchConnection, useConnections } from '@/src/stores/connections';
import { endSession } from '@/src/stores/sessions';

async function saveSecrets(id, secrets) {
  for (const [kind, value] of Object.entries(secrets))
    await (value ? saveSecret(id, kind, value) : deleteSecret(id, kind));
}

/** Secrets are saved last, so that a crash leaves none that the user cannot see and delete. */
async function add(connection, secrets) {
  await useConnections.save(({ connections }) => ({ connections: [...connections, connection] }));
  try {
    await saveSecrets(connection.id, secrets);
  } catch (error) {
    await deleteConnection(connection.id);
    throw error;
  }
}

/** The kinds of secret that were right for a connection before an edit, and are not after it. */
function outdatedKinds(before, after, { tokenSecret }) {
  const samePlace =
    apiBaseUrl(before) === apiBaseUrl(after) && before.authMethod === after.authMethod;
  return [
    before.hasSecret && (tokenSecret ? !samePlace : !after.hasSecret) && secretKindOf(before),
    before.headerNames.length > 0 && after.headerNames.length === 0 && 'headers',
    changeOf(before, after) && 'linuxLogins',
  ].filter(Boolean);
}

/** In this order, a crash between any two steps leaves no secret beside another server's address. */
async function replace(before, connection, secrets) {
  const { id } = connection;
  const outdated = outdatedKinds(before, connection, secrets);
  const earlier = {};
  // A secret that can no longer be read must still be replaceable.
  for (const kind of [...outdated, ...Object.keys(secrets)])
    earlier[kind] = await readSecret(id, kind).catch(() => null);

  if (secrets.tokenSecret || !sameAccess(before, connection)) endSession(id, 'edited');
  try {
    for (const kind of outdated) await deleteSecret(id, kind);
    await patchConnection(id, connection);
    await saveSecrets(id, secrets);
  } catch (error) {
    if (getConnection(id) !== before) await patchConnection(id, before);
    await saveSecrets(id, earlier);
    throw error;
  } finally {
    forgetHeaders(id);
  }
}

/** Saves all of a draft or nothing. Its `headers` are by name. */
export function saveConnection({ connection, tokenSecret, headers }) {
  // The token is written last, so that undoing a failed save never has a new one to take back.
  const secrets = {
    ...(connection.headerNames.length > 0 && { headers: headersSecret(connection, headers) }),
    ...(tokenSecret && { tokenSecret }),
  };
  const before = getConnection(connection.id);
  return before ? replace(before, connection, secrets) : add(connection, secrets);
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
 * connection and notes that its secrets must go, so the next launch finishes an interrupted
 * deletion.
 */
export async function deleteConnection(id) {
  await useConnections.save(({ connections, deleted }) => ({
    connections: connections.filter((each) => each.id !== id),
    deleted: [...deleted, id],
  }));
  return finishDeletions();
}
