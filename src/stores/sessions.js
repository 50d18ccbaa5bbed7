import { create } from 'zustand';

/**
 * By connection id, in memory only.
 *
 * A session is one sign-in: its credentials, the connection's own `address`, `serverVersion`,
 * `issuedAt`, and a `serial` that outlives renewals.
 * `endings` says how the last one ended: a `reason` (signedOut, edited, expired or refused),
 * and for the last the `error`.
 */
export const useSessions = create(() => ({ sessions: {}, endings: {} }));

export const getSession = (connectionId) => useSessions.getState().sessions[connectionId];

export const isCurrentSession = (connectionId, session) =>
  Boolean(session) && getSession(connectionId)?.serial === session.serial;

function put(connectionId, session, ending) {
  useSessions.setState(({ sessions, endings }) => ({
    sessions: { ...sessions, [connectionId]: session },
    endings: { ...endings, [connectionId]: ending },
  }));
}

let lastSerial = 0;

/** `facts` has the `address`, the `serverVersion`, and `token` or `ticket` and `csrfToken`. */
export function startSession(connectionId, facts) {
  lastSerial += 1;
  put(connectionId, { ...facts, serial: lastSerial, issuedAt: Date.now() });
}

export const patchSession = (connectionId, change) =>
  put(connectionId, { ...getSession(connectionId), ...change });

export const endSession = (connectionId, reason, error) =>
  put(connectionId, undefined, { reason, error });

/** Keeps a saved password or token, but Sign-in then waits for a tap. */
export const signOut = (connectionId) => endSession(connectionId, 'signedOut');

export const forgetSession = (connectionId) =>
  useSessions.setState(
    ({
      sessions: { [connectionId]: session, ...sessions },
      endings: { [connectionId]: ending, ...endings },
    }) => ({ sessions, endings }),
  );
