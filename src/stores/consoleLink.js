import { consoleRefusal } from '@/src/proxmox/consoleRefusal';
import { ProxmoxError } from '@/src/proxmox/errors';
import { fetchGuestState } from '@/src/proxmox/guests';
import { fetchResources } from '@/src/proxmox/resources';
import { getConnection } from './connections';
import { publishGuestState } from './freshGuestStates';
import { queryClient } from './queryClient';
import { clientFor } from './sessions';

/** Opens a console with `open(client, target)`. A failure carries its `refusal`, if it is one. */
export async function openConsoleLink(connectionId, target, open) {
  const client = clientFor(connectionId);
  const connection = getConnection(connectionId);
  try {
    return await open(client, target);
  } catch (error) {
    // A guest that has moved or gone fails in this way, and its screen follows the cluster's list.
    if (target.vmid && error.kind === 'server')
      queryClient.invalidateQueries(
        { queryKey: [connectionId, 'resources'] },
        { cancelRefetch: false },
      );
    throw Object.assign(error, { refusal: consoleRefusal(client, connection, target, error) });
  }
}

/** A guest's target, on whichever node has it now. One that has stopped or gone is a refusal. */
export async function locateGuest(connectionId, target) {
  const client = clientFor(connectionId);
  const { guests } = await fetchResources(client);
  const listed = guests.find(({ vmid, type }) => vmid === target.vmid && type === target.type);
  const state = listed && (await fetchGuestState(client, listed));
  if (!state) throw new ProxmoxError('server', { refusal: 'guestGone' });
  if (state.status !== 'stopped') return { ...target, node: listed.node };
  publishGuestState(connectionId, target.vmid, state);
  throw new ProxmoxError('server', { refusal: 'guestStopped' });
}
