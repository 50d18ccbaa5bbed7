import { managedByHa } from '@/src/domain/guestPower';
import { guestPath } from './guests';
import { sendOnce } from './sendOnce';
import { versionAtLeast } from './version';

const HA_TASKS = { start: ['hastart'], shutdown: ['hastop', 'hashutdown'], stop: ['hastop'] };

export const canRebootGuests = ({ serverVersion }) => versionAtLeast(serverVersion, '6.1');

/**
 * What is still to happen once this task has succeeded, if anything.
 * An HA task only queues the request. A VM's reboot ends when the VM is off; another task starts it.
 */
export function nextStepAfter({ type }) {
  if (Object.values(HA_TASKS).flat().includes(type)) return 'ha';
  return type === 'qmreboot' ? 'restart' : null;
}

/** Whether a task failed because another one held the guest's lock. */
export const metHeldLock = ({ status }) => status.startsWith("can't lock file");

/** Resolves with the action's task. `recovery` is sendOnce's `askedAt` and `search`. */
export function sendGuestAction(client, guest, action, recovery) {
  const { node, vmid, type } = guest;
  // A shutdown that hangs holds the guest's lock, and would make Stop fail.
  const overrule = action === 'stop' && !managedByHa(guest) && client.since('8.2');
  const types = [`${type === 'qemu' ? 'qm' : 'vz'}${action}`, ...(HA_TASKS[action] ?? [])];
  return sendOnce(client, {
    path: `${guestPath(guest)}/status/${action}`,
    params: { 'overrule-shutdown': overrule || undefined },
    expected: { node, vmid, types },
    ...recovery,
  });
}
