import { getConnection, patchConnection } from '@/src/stores/connections';
import { setConnectionStatus } from '@/src/stores/connectionStatuses';
import { getSession } from '@/src/stores/sessions';

const SAVE_EVERY_MS = 60_000;

export function noteSeen(connectionId, facts) {
  setConnectionStatus(connectionId, 'ok');
  const lastSeenAt = new Date().toISOString();
  // A phone that cannot save this must still be able to work.
  patchConnection(connectionId, { lastSeenAt, ...facts }).catch(() => {});
}

/** Like noteSeen for every reply of a session, but it writes to the phone once a minute. */
export function noteAnswer(connectionId) {
  if (!getSession(connectionId)) return;
  const savedAgo = Date.now() - Date.parse(getConnection(connectionId)?.lastSeenAt);
  if (savedAgo < SAVE_EVERY_MS) setConnectionStatus(connectionId, 'ok');
  else noteSeen(connectionId);
}
