import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { watchForeground } from '@/src/device/connectivity';
import { renewTicket } from '@/src/proxmox/access';
import { createClient } from '@/src/proxmox/client';
import { ProxmoxError } from '@/src/proxmox/errors';
import { getConnection, onServerLeft } from './connections';
import { queryClient } from './queryClient';

const ENDS_SESSION = ['unauthorized', 'certificateChanged', 'certificateUntrusted'];
const MINUTE = 60_000;
const RENEW_AT = 90 * MINUTE;
// A minute short of the server's two hours, so that no request sets out with a dying ticket.
const EXPIRE_AT = 119 * MINUTE;

/** By connection id, in memory only. `endings` holds the error that ended the last session. */
export const useSessions = create(() => ({ sessions: {}, endings: {} }));

// A serial outlives renewals, and tells a session from the one that replaced it.
let lastSerial = 0;
const renewing = new Set();

const sessionOf = (connectionId) => useSessions.getState().sessions[connectionId];

const isCurrent = (connectionId, session) =>
  Boolean(session) && sessionOf(connectionId)?.serial === session.serial;

function putSession(connectionId, session, ending) {
  useSessions.setState(({ sessions, endings }) => ({
    sessions: { ...sessions, [connectionId]: session },
    endings: { ...endings, [connectionId]: ending },
  }));
}

/** `credentials` is `{ token }` or `{ ticket, csrfToken }`. */
export function startSession(connectionId, credentials, serverVersion) {
  lastSerial += 1;
  const session = { ...credentials, serverVersion, serial: lastSerial, issuedAt: Date.now() };
  putSession(connectionId, session);
}

export function endSession(connectionId, error) {
  putSession(connectionId, undefined, error);
  queryClient.removeQueries({ queryKey: [connectionId] });
}

// Also catches a sign-in that finishes while the new address is being saved.
onServerLeft(endSession);

/** Keeps a saved password or token, but Sign-in then waits for a tap. */
export const signOut = (connectionId) =>
  endSession(connectionId, new ProxmoxError('unauthorized', { signedOut: true }));

function endIfRefused(connectionId, session, error) {
  if (isCurrent(connectionId, session) && ENDS_SESSION.includes(error.kind))
    endSession(connectionId, error);
}

async function renew(connectionId, session) {
  renewing.add(session.serial);
  try {
    const issuedAt = Date.now();
    const credentials = await renewTicket(getConnection(connectionId), session.ticket);
    if (isCurrent(connectionId, session))
      putSession(connectionId, { ...session, ...credentials, issuedAt });
  } catch (error) {
    // After any other failure the old ticket still works, and the next check tries again.
    endIfRefused(connectionId, session, error);
  } finally {
    renewing.delete(session.serial);
  }
}

export const hasExpired = ({ issuedAt }) => Date.now() - issuedAt >= EXPIRE_AT;

/** Nothing waits for a renewal, since the old ticket stays valid beside the new one. */
function checkTicket(connectionId) {
  const session = sessionOf(connectionId);
  // Offline, Sign-in could do nothing but take the last data off the screen.
  if (!session?.ticket || !onlineManager.isOnline()) return;
  const age = Date.now() - session.issuedAt;
  if (hasExpired(session))
    endSession(connectionId, new ProxmoxError('unauthorized', { expired: true }));
  else if (age >= RENEW_AT && !renewing.has(session.serial)) renew(connectionId, session);
}

/** Timers stop in the background, so tickets are also checked on return. Returns the undo. */
export function keepTicketsFresh() {
  const checkAll = () => Object.keys(useSessions.getState().sessions).forEach(checkTicket);
  const timer = setInterval(checkAll, MINUTE);
  const unwatch = watchForeground((active) => active && checkAll());
  return () => {
    clearInterval(timer);
    unwatch();
  };
}

/**
 * The API of a connection's present session, which a 401 or a changed certificate ends.
 * It does not carry over to a later session, whose server or user may be another.
 */
export function clientFor(connectionId, signal) {
  const connection = getConnection(connectionId);
  const session = sessionOf(connectionId);
  return createClient({
    connection: {
      ...connection,
      serverVersion: session?.serverVersion ?? connection.serverVersion,
    },
    signal,
    getCredentials() {
      checkTicket(connectionId);
      if (!isCurrent(connectionId, session)) throw new ProxmoxError('unauthorized');
      return sessionOf(connectionId);
    },
    onError: (error) => endIfRefused(connectionId, session, error),
  });
}
