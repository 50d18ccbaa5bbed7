import { apiPath } from './apiPath';
import { asFlag, asNumber, asText, expectRows } from './fields';

async function fetchOfType(client, node, type) {
  // Without `full`, a paused VM is listed as running.
  const params = type === 'qemu' ? { full: true } : undefined;
  return expectRows(await client.get(apiPath`/nodes/${node}/${type}`, params))
    .filter((row) => asNumber(row.vmid))
    .map((row) => ({
      node,
      type,
      vmid: asNumber(row.vmid),
      name: asText(row.name),
      status: asText(row.qmpstatus) ?? asText(row.status) ?? 'unknown',
      lock: asText(row.lock),
      template: asFlag(row.template),
    }));
}

/** A node's guests and templates at this moment. The cluster's list is up to 20 seconds older. */
export async function fetchNodeGuests(client, node) {
  const lists = await Promise.all(['qemu', 'lxc'].map((type) => fetchOfType(client, node, type)));
  return lists.flat().sort((a, b) => a.vmid - b.vmid);
}
