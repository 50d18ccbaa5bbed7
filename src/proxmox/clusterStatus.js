import { ProxmoxError } from './errors';
import { asFlag, asText, expectRows } from './fields';

const SHA_256 = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

/** `localNode` is the one that the app talks to. A standalone server has no name and no quorum. */
export async function fetchClusterStatus(client) {
  const rows = expectRows(await client.get('/cluster/status'));
  const cluster = rows.find(({ type }) => type === 'cluster');
  const nodes = rows.filter(({ type }) => type === 'node');
  if (!cluster && nodes.length !== 1) throw new ProxmoxError('notProxmox');
  return {
    name: asText(cluster?.name),
    nodes: nodes
      .map((row) => ({ name: asText(row.name), ip: asText(row.ip) }))
      .filter(({ name }) => name),
    standalone: !cluster,
    quorate: cluster ? asFlag(cluster.quorate) : null,
    localNode: asText(nodes.find(({ local }) => asFlag(local))?.name),
  };
}

/** Each node's `name` and the `fingerprint` of its certificate, which is null before 5.2. */
export async function fetchNodeFingerprints(client) {
  return expectRows(await client.get('/nodes'))
    .map((row) => {
      const listed = asText(row.ssl_fingerprint)?.toUpperCase();
      return { name: asText(row.node), fingerprint: SHA_256.test(listed) ? listed : null };
    })
    .filter(({ name }) => name);
}
