import { hashKey } from '@tanstack/react-query';
import { fullKey } from '@/src/proxmox/queryClient';

// A little longer than a node waits for a Backup Server.
const LONG_SILENCE_MS = 130_000;

const awaitedKeys = new Set();

/** Until the app is closed, this query is allowed a long silence. */
export const keepWaitingFor = (connectionId, key) =>
  awaitedKeys.add(hashKey(fullKey(connectionId, key)));

export const timeoutOf = (queryKey) =>
  awaitedKeys.has(hashKey(queryKey)) ? LONG_SILENCE_MS : undefined;
