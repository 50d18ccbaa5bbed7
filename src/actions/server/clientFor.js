import { checkTicket, endIfRefused } from '@/src/actions/connections/tickets';
import { createClient } from '@/src/proxmox/client';
import { ProxmoxError } from '@/src/proxmox/errors';
import { getConnection } from '@/src/stores/connections';
import { noteServerTime } from '@/src/stores/serverClocks';
import { getSession, isCurrentSession } from '@/src/stores/sessions';

/** Where a connection's requests go: the session's address, else its own. */
export const addressInUse = (connectionId) =>
  getSession(connectionId)?.address ?? getConnection(connectionId);

/**
 * The API of a connection's present session, which a 401 or a changed certificate ends.
 * It does not carry over to a later session, whose server or user may be another.
 */
export function clientFor(connectionId, signal) {
  const session = getSession(connectionId);
  return createClient({
    address: addressInUse(connectionId),
    serverVersion: session?.serverVersion ?? getConnection(connectionId).serverVersion,
    signal,
    onServerTime: (time) => noteServerTime(connectionId, time),
    getCredentials() {
      checkTicket(connectionId);
      if (!isCurrentSession(connectionId, session)) throw new ProxmoxError('unauthorized');
      return getSession(connectionId);
    },
    onError: (error) => endIfRefused(connectionId, session, error),
  });
}
