import { consoleRefusal } from '@/src/proxmox/consoleRefusal';
import { getConnection } from './connections';
import { clientFor } from './sessions';

/** Opens a console with `open(client, target)`. A failure carries its `refusal`, if it is one. */
export async function openConsoleLink(connectionId, target, open) {
  const client = clientFor(connectionId);
  const connection = getConnection(connectionId);
  try {
    return await open(client, target);
  } catch (error) {
    throw Object.assign(error, { refusal: consoleRefusal(client, connection, target, error) });
  }
}
