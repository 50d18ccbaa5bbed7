import { rereadIfGuestMissing } from '@/src/actions/cluster/resourcesQuery';
import { clientFor } from '@/src/actions/server/clientFor';
import { consoleBlockerOf } from '@/src/proxmox/consoleBlocker';
import { ProxmoxError } from '@/src/proxmox/errors';
import { fetchGuestState } from '@/src/proxmox/guests';
import { fetchResources } from '@/src/proxmox/resources';
import { getConnection } from '@/src/stores/connections';
import { noteGuestState } from '@/src/stores/freshGuestStates';

/** Opens a console with `open(client, target)`. A permanent failure has a `consoleBlocker`. */
export async function openConsoleLink(connectionId, target, open) {
  const client = clientFor(connectionId);
  const connection = getConnection(connectionId);
  try {
    return await open(client, target);
  } catch (error) {
    if (target.vmid) rereadIfGuestMissing(connectionId, error);
    throw Object.assign(error, {
      consoleBlocker: consoleBlockerOf(client, connection, target, error),
    });
  }
}

/** A guest's target, on whichever node has it now. Rejects if it has stopped or gone. */
export async function locateGuest(connectionId, target) {
  const client = clientFor(connectionId);
  const { guests } = await fetchResources(client);
  const listed = guests.find(({ vmid, type }) => vmid === target.vmid && type === target.type);
  const state = listed && (await fetchGuestState(client, listed));
  if (!state) throw new ProxmoxError('server', { consoleBlocker: 'guestGone' });
  if (state.status !== 'stopped') return { ...target, node: listed.node };
  noteGuestState(connectionId, target.vmid, state);
  throw new ProxmoxError('server', { consoleBlocker: 'guestStopped' });
}
