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
  const realms = await fetchRealms(connection);
  if (realms.length === 0) throw new ProxmoxError('notProxmox');
  return { finding: 'reachable', realms };
}

/** Whether Proxmox answers on this port with Use HTTPS set the other way. Nothing secret is sent. */
function answersOtherScheme({ https, host, port, pathPrefix }) {
  return fetchRealms({ https: !https, host, port, pathPrefix }).then(
    (realms) => realms.length > 0,
    ({ kind }) => kind === 'certificateUntrusted',
  );
}

/** What the form's Test button finds out. It never sends a password. */
export async function probeServer(connection, tokenSecret) {
  try {
    return await (usesToken(connection)
      ? probeWithToken(connection, tokenSecret)
      : probeSignedOut(connection));
  } catch (error) {
    // nginx answers plain HTTP on its HTTPS port with 400. Other servers hang up.
    const mayBeScheme = ['unreachable', 'badRequest'].includes(error.kind);
    if (mayBeScheme && (await answersOtherScheme(connection)))
      throw new ProxmoxError(error.kind, {
        signInCause: connection.https ? 'noHttps' : 'wantsHttps',
      });
    throw error;
  }
}

/**
 * Before a session exists only endpoints of every version are asked, none of which needs a
 * privilege. So "not found" and "forbidden" have other causes there than elsewhere.
 */
export function causeBeforeSession({ kind, status, detail, signInCause }) {
  if (signInCause) return signInCause;
  // pveproxy takes a path outside its API for a file, and iPhones lose the words that say so.
  const noSuchFile =
    kind === 'server' && status === 500 && (!detail || detail.startsWith('no such file'));
  if (noSuchFile || [404, 405, 501].includes(status)) return 'prefix';
  return status === 403 ? 'gateway' : undefined;
}
