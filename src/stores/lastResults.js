import { create } from 'zustand';
import { getConnection, patchConnection } from './connections';
import { queryClient } from './queryClient';
import { useSessions } from './sessions';

const SAVE_EVERY_MS = 60_000;
// Other failures, and those of any query but the cluster's list, concern one node or feature.
const LINK_FAILURES = ['unreachable', 'timeout', 'gateway', 'blocked', 'redirected', 'notProxmox'];

/** By connection id, since launch: 'ok', or the kind of error that the last contact met. */
export const useLastResults = create(() => ({}));

export function noteResult(connectionId, result) {
  if (useLastResults.getState()[connectionId] !== result)
    useLastResults.setState({ [connectionId]: result });
}

export function noteSeen(connectionId, facts) {
  noteResult(connectionId, 'ok');
  const lastSeenAt = new Date().toISOString();
  // A phone that cannot save this must still be able to work.
  patchConnection(connectionId, { lastSeenAt, ...facts }).catch(() => {});
}

queryClient.getQueryCache().subscribe(({ action, query }) => {
  const [connectionId, subject] = query.queryKey;
  if (!action || !useSessions.getState().sessions[connectionId]) return;
  if (
    action.type === 'error' &&
    subject === 'resources' &&
    LINK_FAILURES.includes(action.error.kind)
  )
    noteResult(connectionId, action.error.kind);
  if (action.type !== 'success' || action.manual) return;
  const savedAgo = Date.now() - Date.parse(getConnection(connectionId)?.lastSeenAt);
  if (savedAgo < SAVE_EVERY_MS) noteResult(connectionId, 'ok');
  else noteSeen(connectionId);
});

useSessions.subscribe(({ endings }, before) => {
  for (const [connectionId, ending] of Object.entries(endings)) {
    if (ending && ending !== before.endings[connectionId])
      noteResult(connectionId, ending.signedOut ? undefined : ending.kind);
  }
});
