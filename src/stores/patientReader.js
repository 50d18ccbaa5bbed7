import { focusManager, onlineManager } from '@tanstack/react-query';
import { pause } from '@/src/domain/pause';
import { ProxmoxError } from '@/src/proxmox/errors';
import { clientFor, useSessions } from './sessions';

const RETRY_MS = 2000;

const canRead = (connectionId) =>
  onlineManager.isOnline() &&
  focusManager.isFocused() &&
  Boolean(useSessions.getState().sessions[connectionId]);

/**
 * Gives a function that runs `read(client)` until it succeeds or `signal` aborts. Never for writes.
 * It sends nothing while offline, in the background or signed out.
 * `onTrouble` gets each failure, and null after a success.
 */
export const createPatientReader =
  (connectionId, { signal, onTrouble }) =>
  async (read) => {
    while (!signal.aborted) {
      if (canRead(connectionId)) {
        try {
          const result = await read(clientFor(connectionId, signal));
          onTrouble(null);
          return result;
        } catch (error) {
          onTrouble(error);
        }
      }
      await pause(RETRY_MS);
    }
    throw new ProxmoxError('cancelled');
  };
