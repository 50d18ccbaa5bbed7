import { ProxmoxError } from './errors';
import { asFlag, asText, expectRows } from './fields';

/** `localNode` is the one that the app talks to. A standalone server has no name and no quorum. */
export async function fetchClusterStatus(client) {
  const rows = expectRows(await client.get('/cluster/status'));
  const cluster = rows.find(({ type }) => type === 'cluster');
  const nodes = rows.filter(({ type }) => type === 'node');
  if (!cluster && nodes.length !== 1) throw new ProxmoxError('notProxmox');
  return {
    name: asText(cluster?.name),
    standalone: !cluster,
    quorate: cluster ? asFlag(cluster.quorate) : null,
    localNode: asText(nodes.find(({ local }) => asFlag(local))?.name),
  };
}
