import { apiPath } from './apiPath';
import { errorFromReply } from './errorFromReply';
import { ProxmoxError } from './errors';
import { asNumber, asText, expectRecord } from './fields';

const basePath = ({ node, type, vmid }) =>
  vmid ? apiPath`/nodes/${node}/${type}/${vmid}` : apiPath`/nodes/${node}`;

/** A refused upgrade is blamed on a proxy only when its status has no meaning of its own. */
async function throwCause(client, error) {
  if (error.kind !== 'upgradeRefused') throw error;
  if (error.status >= 502) throw errorFromReply({ status: error.status, config: {} });
  if (error.status !== 401) throw error;
  // This fails if the sign-in has expired. Otherwise only the console's own ticket has expired.
  await client.get('/version');
  throw new ProxmoxError('consoleRefused');
}

/**
 * Starts a console on a `{ node }` or `{ node, type, vmid }` and connects to it.
 * A port serves one connection and a second can crash the server's worker, so there is no reuse.
 */
export async function openConsoleSocket(client, target, endpoint, params) {
  const grant = expectRecord(await client.post(`${basePath(target)}/${endpoint}`, params));
  const port = asNumber(grant.port);
  if (!port || !asText(grant.ticket)) throw new ProxmoxError('notProxmox');
  const socket = await client
    .openSocket(`${basePath(target)}/vncwebsocket`, {
      port,
      vncticket: grant.ticket,
    })
    .catch((error) => throwCause(client, error));
  return { socket, grant };
}
