import { checkTicket, endIfRefused } from '@/src/actions/connections/tickets';
import { routeOf } from '@/src/actions/failover/route';
import { createClient } from '@/src/proxmox/client';
import { ProxmoxError } from '@/src/proxmox/errors';
import { getConnection } from '@/src/stores/connections';
import { noteServerTime } from '@/src/stores/serverClocks';
import { getSession, isCurrentSession } from '@/src/stores/sessions';

/**
 * The API of a connection's present session, which a 401 or a changed certificate ends.
 * It does not carry over to a later session, whose server or user may be another.
 */
export function clientFor(connectionId, signal, timeout) {
  const session = getSession(connectionId);
  return createClient({
    route: routeOf({ ...getConnection(connectionId), ...session?.address }),
    serverVersion: session?.serverVersion ?? getConnection(connectionId).serverVersion,
    signal,
    timeout,
    onServerTime: (time) => noteServerTime(connectionId, time),
    getCredentials() {
      checkTicket(connectionId);
      if (!isCurrentSession(connectionId, session)) throw new ProxmoxError('unauthorized');
      return getSession(connectionId);
    },
    onError: (error) => endIfRefused(connectionId, session, error),
  });
}
