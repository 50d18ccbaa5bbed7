import { untilUnlocked } from '@/src/actions/lock/appLock';
import { deleteSecret, readSecret, saveSecret } from '@/src/device/secrets';
import { addressOf } from '@/src/domain/address';
import { certificateFacts, sameAccess, secretKindOf, usesToken } from '@/src/domain/connection';
import { offerPassword, signInFailure, tokenCredentials } from '@/src/proxmox/access';
import { ProxmoxError } from '@/src/proxmox/errors';
import { checkCredentials } from '@/src/proxmox/probe';
import { getConnection, patchConnection } from '@/src/stores/connections';
import { startSession } from '@/src/stores/sessions';
import { noteSeen } from './lastSeen';

export async function readSavedSecret(connection) {
  await untilUnlocked();
  const secret = await readSecret(connection.id, secretKindOf(connection)).catch(() => null);
  if (!secret) throw signInFailure(usesToken(connection) ? 'tokenLost' : 'passwordLost');
  return secret;
}

// The mark is set first and cleared last, so that "Forget password" is offered for any that is kept.
const markSecret = (connectionId, hasSecret, rememberPassword = hasSecret) =>
  patchConnection(connectionId, { hasSecret, rememberPassword });

export async function forgetPassword(connectionId) {
  await deleteSecret(connectionId, 'password');
  await markSecret(connectionId, false);
}

/** A typed password that worked replaces the saved one, or leaves none. */
export async function settlePassword({ id, hasSecret }, { password, remember }) {
  if (remember) {
    await markSecret(id, true);
    await saveSecret(id, 'password', password);
  } else if (hasSecret) await forgetPassword(id);
}

/** An answer no longer counts if its connection was edited or deleted while it was on its way. */
function dropIfEdited(connection) {
  if (!sameAccess(connection, getConnection(connection.id))) throw new ProxmoxError('cancelled');
}

/** Gives what offerPassword gives. A refused password is forgotten, lest it lock the account. */
export async function offerSavedSecret(connection) {
  const secret = await readSavedSecret(connection);
  if (usesToken(connection)) return { credentials: tokenCredentials(connection, secret) };
  try {
    return await offerPassword(connection, secret);
  } catch (error) {
    if (error.signInCause !== 'password') throw error;
    dropIfEdited(connection);
    // Either is enough to keep it from being sent again.
    await Promise.allSettled([
      deleteSecret(connection.id, 'password'),
      markSecret(connection.id, false, true),
    ]);
    throw signInFailure('savedPassword');
  }
}

export async function openSession(connection, credentials) {
  const serverVersion = await checkCredentials(connection, credentials);
  dropIfEdited(connection);
  noteSeen(connection.id, { serverVersion, ...certificateFacts(connection) });
  startSession(connection.id, { ...credentials, serverVersion, address: addressOf(connection) });
}
