import { apiPath } from './apiPath';
import { ProxmoxError } from './errors';
import { asNumber, asRecord, asText, expectRecord } from './fields';
import { fetchResources } from './resources';

export const guestPath = ({ node, type, vmid }) => apiPath`/nodes/${node}/${type}/${vmid}`;

async function askNode(client, guest) {
  const reply = expectRecord(await client.get(`${guestPath(guest)}/status/current`));
  // A paused VM is "running" here; only qmpstatus tells.
  const status = asText(reply.qmpstatus) ?? asText(reply.status);
  if (!status) throw new ProxmoxError('notProxmox');
  const figure = (name) => (status === 'stopped' ? null : asNumber(reply[name]));
  return {
    status,
    lock: asText(reply.lock),
    haState: asText(asRecord(reply.ha).state) ?? guest.haState,
    // Each server worker's first reading is 0, whatever the load.
    cpu: null,
    mem: figure('mem'),
    disk: figure('disk') || null,
    uptime: figure('uptime'),
    netin: figure('netin'),
    netout: figure('netout'),
    diskread: figure('diskread'),
    diskwrite: figure('diskwrite'),
  };
}

/** A guest's state at this moment, from whichever node has it now. Null once it is gone. */
export async function fetchGuestState(client, guest) {
  try {
    return await askNode(client, guest);
  } catch (error) {
    if (error.kind !== 'server') throw error;
    const listed = (await fetchResources(client)).guests.find(({ vmid }) => vmid === guest.vmid);
    return listed ? askNode(client, listed) : null;
  }
}
