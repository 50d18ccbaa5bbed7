import { apiPath } from './apiPath';
import { ProxmoxError } from './errors';
import { asNumber, expectRows } from './fields';

/** When the certificate that a node presents `expires`, and whether it is a `custom` one. */
export async function fetchCertificate(client, node) {
  if (!client.since('5.2')) throw new ProxmoxError('unsupported');
  const rows = expectRows(await client.get(apiPath`/nodes/${node}/certificates/info`));
  const named = (wanted) => rows.find(({ filename }) => filename === wanted);
  const custom = named('pveproxy-ssl.pem');
  const expires = asNumber((custom ?? named('pve-ssl.pem'))?.notafter);
  if (!expires) throw new ProxmoxError('notProxmox');
  return { node, expires, custom: Boolean(custom) };
}
