import { apiPath } from './apiPath';
import { ProxmoxError } from './errors';
import { asNumber, asText, expectRecord } from './fields';

const basePath = ({ node, type, vmid }) =>
  vmid ? apiPath`/nodes/${node}/${type}/${vmid}` : apiPath`/nodes/${node}`;

/**
 * Starts a console on a `{ node }` or `{ node, type, vmid }` and connects to it.
 * A port serves one connection and a second can crash the server's worker, so there is no reuse.
 */
export async function openConsoleSocket(client, target, endpoint, params) {
  const grant = expectRecord(await client.post(`${basePath(target)}/${endpoint}`, params));
  const port = asNumber(grant.port);
  if (!port || !asText(grant.ticket)) throw new ProxmoxError('notProxmox');
  const socket = await client.openSocket(`${basePath(target)}/vncwebsocket`, {
    port,
    vncticket: grant.ticket,
  });
  return { socket, grant };
}
