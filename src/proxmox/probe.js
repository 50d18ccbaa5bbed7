import { usesToken } from '@/src/domain/connection';
import { clientWith, fetchRealms, signInFailure, tokenCredentials } from './access';
import { ProxmoxError } from './errors';
import { expectRecord } from './fields';
import { privilegesIn } from './privileges';
import { fetchVersion } from './version';

/** The server's version, or a failure that tells a bad token from a gateway that wants a login. */
export async function checkCredentials(connection, credentials) {
  try {
    return await fetchVersion(clientWith(connection, credentials));
  } catch (error) {
    if (error.kind !== 'unauthorized') throw error;
    await fetchRealms(connection);
    throw signInFailure(credentials.token ? 'token' : 'ticket');
  }
}

async function probeWithToken(connection, secret) {
  const credentials = tokenCredentials(connection, secret);
  const version = await checkCredentials(connection, credentials);
  const grants = expectRecord(await clientWith(connection, credentials).get('/access/permissions'));
  const powerless = privilegesIn(grants).length === 0;
  return { finding: powerless ? 'powerlessToken' : 'tokenWorks', version };
}

async function probeSignedOut(connection) {
  // Before signing in, a 401 is the right answer.
  await fetchVersion(clientWith(connection)).catch((error) => {
    if (error.kind !== 'unauthorized') throw error;
  });
  const realms = (await fetchRealms(connection)).map(({ name }) => name);
  if (realms.length === 0) throw new ProxmoxError('notProxmox');
  return { finding: realms.includes(connection.realm) ? 'reachable' : 'unknownRealm', realms };
}

/** What the form's Test button finds out. It never sends a password. */
export const probeServer = (connection, tokenSecret) =>
  usesToken(connection) ? probeWithToken(connection, tokenSecret) : probeSignedOut(connection);

/**
 * Before a session exists only endpoints of every version are asked, none of which needs a
 * privilege. So "not found" and "forbidden" have other causes there than elsewhere.
 */
export function causeBeforeSession({ status, detail, signInCause }) {
  if (signInCause) return signInCause;
  // pveproxy takes a path outside its API for a file, and iPhones lose the words that say so.
  const noSuchFile = status === 500 && (!detail || detail.startsWith('no such file'));
  if (noSuchFile || [404, 405, 501].includes(status)) return 'prefix';
  return status === 403 ? 'gateway' : undefined;
}
