import { clientFor } from '@/src/actions/server/clientFor';
import { stopTask } from '@/src/proxmox/tasks';
import { forgetGuestAction, getGuestAction, putGuestAction } from '@/src/stores/guestActions';
import { runGuestAction } from './runGuestAction';

/** Stops the task of a guest's pending action, if it still runs. */
export async function cancelGuestAction(connectionId, vmid) {
  const { phase, upid, cancelled: already } = getGuestAction(connectionId, vmid) ?? {};
  if (phase !== 'running' || already) return;
  function mark(cancelled) {
    const progress = getGuestAction(connectionId, vmid);
    if (progress?.upid === upid) putGuestAction(connectionId, vmid, { ...progress, cancelled });
  }

  // Marked first, because the task can be seen to end before this request is answered.
  mark(true);
  try {
    await stopTask(clientFor(connectionId), upid);
  } catch (error) {
    mark(false);
    throw error;
  }
}

/** Ends our own task and the `blocker` that holds the guest's lock, then stops the guest. */
export async function forceStopGuest(connectionId, guest, blocker) {
  const { action, phase, upid, cancelled } = getGuestAction(connectionId, guest.vmid) ?? {};
  if (phase && action === 'stop') return undefined;
  forgetGuestAction(connectionId, guest.vmid);
  const ours = phase === 'running' && !cancelled && upid;
  const supersedes = [...new Set([ours, blocker?.upid])].filter(Boolean);
  return runGuestAction(connectionId, guest, 'stop', { supersedes });
}
