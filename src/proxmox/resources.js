import { naturalKey } from '@/src/domain/naturalKey';
import { asFlag, asNumber, asText, expectRows } from './fields';

const readUsage = (row, live) => ({
  cpu: live ? asNumber(row.cpu) : null,
  maxcpu: asNumber(row.maxcpu),
  mem: live ? asNumber(row.mem) : null,
  maxmem: asNumber(row.maxmem),
  // A VM always reports 0, which means "not known".
  disk: (live && asNumber(row.disk)) || null,
  maxdisk: asNumber(row.maxdisk),
  uptime: live ? asNumber(row.uptime) : null,
});

function readNode(row) {
  // Version 4 sends no status, but only an online node has an uptime.
  const reported = asText(row.status) ?? (asNumber(row.uptime) ? 'online' : 'offline');
  const status = ['online', 'offline'].includes(reported) ? reported : 'unknown';
  return { name: asText(row.node), status, ...readUsage(row, status === 'online') };
}

export const readNodes = (rows) =>
  rows
    .filter((row) => row.type === 'node' && asText(row.node))
    .map(readNode)
    .sort((a, b) => (naturalKey(a.name) < naturalKey(b.name) ? -1 : 1));

export function readGuest(row, nodeOnline) {
  const vmid = asNumber(row.vmid);
  const status = (nodeOnline && asText(row.status)) || 'unknown';
  const live = status !== 'unknown' && status !== 'stopped';
  return {
    vmid,
    node: asText(row.node),
    type: row.type,
    name: asText(row.name) ?? `${row.type === 'qemu' ? 'VM' : 'CT'} ${vmid}`,
    ...(!asText(row.name) && { unnamed: true }),
    status,
    ...readUsage(row, live),
    netin: live ? asNumber(row.netin) : null,
    netout: live ? asNumber(row.netout) : null,
    diskread: live ? asNumber(row.diskread) : null,
    diskwrite: live ? asNumber(row.diskwrite) : null,
    lock: asText(row.lock),
    haState: asText(row.hastate),
    pool: asText(row.pool),
    tags:
      asText(row.tags)
        ?.split(/[;, ]+/)
        .filter(Boolean) ?? [],
  };
}

function readStorage(row, nodeOnline) {
  const size = asNumber(row.maxdisk);
  const available = nodeOnline && (asText(row.status) ?? (size > 0 && 'available')) === 'available';
  return {
    name: asText(row.storage),
    node: asText(row.node),
    type: asText(row.plugintype),
    shared: asFlag(row.shared),
    available,
    size,
    used: available ? asNumber(row.disk) : null,
  };
}

/**
 * Everything that the user may see, as `{ nodes, guests, templates, storages }`.
 * The server keeps calling a dead node's guests "running" for five minutes; here they are unknown.
 */
export async function fetchResources(client) {
  const rows = expectRows(await client.get('/cluster/resources')).filter((row) => asText(row.node));

  const nodes = readNodes(rows);
  const silent = new Set(nodes.filter(({ status }) => status !== 'online').map(({ name }) => name));

  const resources = { nodes, guests: [], templates: [], storages: [] };
  for (const row of rows) {
    const nodeOnline = !silent.has(row.node);
    if (row.type === 'storage' && asText(row.storage)) {
      resources.storages.push(readStorage(row, nodeOnline));
    } else if ((row.type === 'qemu' || row.type === 'lxc') && asNumber(row.vmid)) {
      resources[asFlag(row.template) ? 'templates' : 'guests'].push(readGuest(row, nodeOnline));
    }
  }
  for (const list of [resources.guests, resources.templates]) list.sort((a, b) => a.vmid - b.vmid);
  return resources;
}

/** Only the `storages` of fetchResources. Those of a dead node keep their last figures. */
export const fetchListedStorages = async (client) =>
  expectRows(await client.get('/cluster/resources', { type: 'storage' }))
    .filter((row) => asText(row.storage) && asText(row.node))
    .map((row) => readStorage(row, true));
