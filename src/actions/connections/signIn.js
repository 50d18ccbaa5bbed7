import { openSpareConnections, startFirstReads } from '@/src/actions/cluster/firstReads';
import { guessQuorum } from '@/src/actions/failover/quorumGuess';
import { routeOf } from '@/src/actions/failover/route';
import { untilUnlocked } from '@/src/actions/lock/appLock';
import { deleteSecret, readSecret, saveSecret } from '@/src/device/secrets';
import { addressOf } from '@/src/domain/address';
import { certificateFacts, sameAccess, secretKindOf, usesToken } from '@/src/domain/connection';
import {
  answerChallenge,
  offerPassword,
  signInFailure,
  tokenCredentials,
} from '@/src/proxmox/access';
import { ProxmoxError } from '@/src/proxmox/errors';
import { checkCredentials } from '@/src/proxmox/probe';
import { versionAtLeast } from '@/src/proxmox/version';
import { getConnection, patchConnection } from '@/src/stores/connections';
import { getFallback, returnToOwnAddress } from '@/src/stores/fallbacks';
import { startSession } from '@/src/stores/sessions';
import { noteSeen } from './lastSeen';

const refusedBefore = new WeakSet();

export async function readSavedSecret(connection) {
  await untilUnlocked();
  const secret = await readSecret(connection.id, secretKindOf(connection)).catch(() => null);
  if (!secret) throw signInFailure(usesToken(connection) ? 'tokenLost' : 'passwordLost');
  return secret;
}

// The flag is set first and cleared last, so that a saved password always has "Forget password".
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

const routed = (connection) => ({ ...connection, route: routeOf(connection) });

/** Gives what offerPassword gives, from the connection's own address if that answers. */
export async function offerToCluster(connection, password) {
  returnToOwnAddress(connection.id);
  openSpareConnections(connection);
  try {
    return await offerPassword(routed(connection), password);
  } catch (error) {
    // Each node has its own Linux passwords.
    const mayBeRight = getFallback(connection.id) && connection.realm === 'pam';
    throw mayBeRight && error.signInCause === 'password' ? signInFailure('otherNode') : error;
  }
}

/** answerChallenge, which also tells a wrong answer from one that is refused for lack of quorum. */
export async function offerSecondFactor(connection, challenge, answer) {
  try {
    return await answerChallenge(routed(connection), challenge, answer);
  } catch (error) {
    const needsQuorum =
      error.signInCause === 'recoveryKey' ||
      (error.signInCause === 'code' && versionAtLeast(connection.serverVersion, '8'));
    if (!needsQuorum) throw error;
    const again = refusedBefore.has(challenge);
    refusedBefore.add(challenge);
    const quorate = await guessQuorum(connection);
    if (quorate === false) throw signInFailure('noQuorum');
    throw quorate === null && again && answer.factor === 'code'
      ? signInFailure('codeAgain')
      : error;
  }
}

/**
 * Returns offerPassword's result. A refused password is forgotten, so it cannot lock the account.
 */
export async function offerSavedSecret(connection) {
  const secret = await readSavedSecret(connection);
  if (usesToken(connection)) return { credentials: tokenCredentials(connection, secret) };
  try {
    return await offerToCluster(connection, secret);
  } catch (error) {
    if (error.signInCause !== 'password') throw error;
    dropIfEdited(connection);
    // Either step is enough to stop the password from being sent again.
    await Promise.allSettled([
      deleteSecret(connection.id, 'password'),
      markSecret(connection.id, false, true),
    ]);
    throw signInFailure('savedPassword');
  }
}

export async function openSession(connection, credentials) {
  const { id } = connection;
  const checked = checkCredentials(routed(connection), credentials);
  const adoptFirstReads = startFirstReads(routed(connection), credentials);
  const serverVersion = await checked;
  dropIfEdited(connection);
  const facts = getFallback(id) ? {} : certificateFacts(connection);
  noteSeen(id, { serverVersion, ...facts });
  startSession(id, {
    ...credentials,
    serverVersion,
    address: addressOf({ ...connection, ...facts }),
  });
  adoptFirstReads();
}
