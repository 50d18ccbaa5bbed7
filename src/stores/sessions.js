import { create } from 'zustand';
import { createClient } from '@/src/proxmox/client';
import { ProxmoxError } from '@/src/proxmox/errors';
import { getConnection } from './connections';
import { queryClient } from './queryClient';

const ENDS_SESSION = ['unauthorized', 'certificateChanged', 'certificateUntrusted'];

/** By connection id, in memory only. `endings` holds the error that ended the last session. */
export const useSessions = create(() => ({ sessions: {}, endings: {} }));

function putSession(connectionId, session, ending) {
  useSessions.setState(({ sessions, endings }) => ({
    sessions: { ...sessions, [connectionId]: session },
    endings: { ...endings, [connectionId]: ending },
  }));
}

/** `credentials` is `{ token }` or `{ ticket, csrfToken }`. */
export const startSession = (connectionId, credentials) =>
  putSession(connectionId, { ...credentials, issuedAt: Date.now() });

export function endSession(connectionId, error) {
  putSession(connectionId, undefined, error);
  queryClient.removeQueries({ queryKey: [connectionId] });
}

/** The signed-in API of a connection. A 401 or a changed certificate ends its session. */
export const clientFor = (connectionId, signal) =>
  createClient({
    connection: getConnection(connectionId),
    signal,
    getCredentials() {
      const session = useSessions.getState().sessions[connectionId];
      if (!session) throw new ProxmoxError('unauthorized');
      return session;
    },
    onError(error) {
      const signedIn = useSessions.getState().sessions[connectionId];
      if (signedIn && ENDS_SESSION.includes(error.kind)) endSession(connectionId, error);
    },
  });
