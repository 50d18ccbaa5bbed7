import { onlineManager } from '@tanstack/react-query';
import { routeOf } from '@/src/actions/failover/route';
import { renewTicket } from '@/src/proxmox/access';
import { endsSession } from '@/src/proxmox/errors';
import { getConnection } from '@/src/stores/connections';
import {
  endSession,
  getSession,
  isCurrentSession,
  patchSession,
  useSessions,
} from '@/src/stores/sessions';

const MINUTE = 60_000;
const RENEW_AT = 90 * MINUTE;
// A minute less than the server's two hours, so that no ticket expires during a request.
const EXPIRE_AT = 119 * MINUTE;

const renewing = new Set();

export const hasExpired = ({ issuedAt }) => Date.now() - issuedAt >= EXPIRE_AT;

export function endIfRefused(connectionId, session, error) {
  if (isCurrentSession(connectionId, session) && endsSession(error))
    endSession(connectionId, 'refused', error);
}

async function renew(connectionId, session) {
  renewing.add(session.serial);
  try {
    const issuedAt = Date.now();
    const target = { ...getConnection(connectionId), ...session.address };
    const credentials = await renewTicket({ ...target, route: routeOf(target) }, session.ticket);
    if (isCurrentSession(connectionId, session))
      patchSession(connectionId, { ...credentials, issuedAt });
  } catch (error) {
    // After any other failure the old ticket still works, and the next check tries again.
    endIfRefused(connectionId, session, error);
  } finally {
    renewing.delete(session.serial);
  }
}

/** Nothing waits for a renewal, since the old ticket stays valid beside the new one. */
export function checkTicket(connectionId) {
  const session = getSession(connectionId);
  // Offline, the Sign-in screen could not work and would only hide the last data.
  if (!session?.ticket || !onlineManager.isOnline()) return;
  const age = Date.now() - session.issuedAt;
  if (hasExpired(session)) endSession(connectionId, 'expired');
  else if (age >= RENEW_AT && !renewing.has(session.serial)) renew(connectionId, session);
}

export const checkTickets = () => Object.keys(useSessions.getState().sessions).forEach(checkTicket);
