import { apiPath } from './apiPath';
import { ProxmoxError } from './errors';
import { asNumber, asRecord, asText, expectRecord, expectRows } from './fields';
import { guestPath } from './guests';
import { readGuest, readNodes } from './resources';

/** What a guest's own node knows as well as the cluster's list does. */
function readState(row) {
  const status = row.qmpstatus ?? row.status;
  const { node, type, name, unnamed, maxcpu, pool, tags, haState, ...state } = readGuest(
    { ...row, status },
    true,
  );
  return state;
}

async function fetchOneGuest(client, guest) {
  try {
    const row = expectRecord(await client.get(`${guestPath(guest)}/status/current`));
    return [{ ...readState(row), vmid: guest.vmid, haState: asText(asRecord(row.ha).state) }];
  } catch (error) {
    // It has moved or gone.
    if (error.kind === 'server') return [];
    throw error;
  }
}

async function fetchAllGuests(client, node) {
  // Without `full`, a paused VM is listed as running.
  const vms = expectRows(await client.get(apiPath`/nodes/${node}/qemu`, { full: true }));
  const containers = expectRows(await client.get(apiPath`/nodes/${node}/lxc`));
  return [...vms, ...containers]
    .filter((row) => asNumber(row.vmid))
    .map(readState)
    .sort((a, b) => a.vmid - b.vmid);
}

/**
 * A small part of fetchResources: all `nodes`, and the states of the `guests` on one `node`, or of
 * just one there if `vmid` and `type` are given. Its requests go in turn, to share a connection.
 */
export async function fetchResourcesPart(client, part) {
  const nodes = readNodes(expectRows(await client.get('/cluster/resources', { type: 'node' })));
  if (!nodes.some(({ name, status }) => name === part.node && status !== 'offline'))
    return { nodes, guests: [] };
  try {
    const guests = part.vmid ? fetchOneGuest(client, part) : fetchAllGuests(client, part.node);
    return { nodes, guests: await guests };
  } catch (error) {
    // The cluster has just answered, so it is this node that hangs. Its shell may still work.
    throw error.kind === 'timeout' ? new ProxmoxError('nodeUnreachable') : error;
  }
}
