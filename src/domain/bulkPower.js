import { actionOfTask, managedByHa, suitsStatus } from './guestPower';

// Hibernation is a lock too, and the server's Start all clears backup locks that a crash has left.
const LIFTED_BY_STARTING = ['suspended', 'backup'];

// What the user would least expect comes first.
const SKIP_REASONS = [
  'ha',
  'busy',
  'locked',
  'unknown',
  'paused',
  'running',
  'stopped',
  'template',
];

function statusReason(action, { status }) {
  if (suitsStatus(action, status)) return null;
  return ['unknown', 'running', 'stopped'].includes(status) ? status : 'paused';
}

/** The guests `touched`, and the rest as `skipped` groups of `{ reason, guests }`. */
function planOf(guests, skipReason) {
  const withReason = (reason) => guests.filter((guest) => skipReason(guest) === reason);
  const skipped = SKIP_REASONS.map((reason) => ({ reason, guests: withReason(reason) }));
  return { touched: withReason(null), skipped: skipped.filter((group) => group.guests.length > 0) };
}

/** What 'startAll' or 'stopAll' will do on a node. */
export function planBulkPower(action, node, { guests, templates }) {
  const starting = action === 'startAll';
  function obstacle(guest) {
    if (managedByHa(guest)) return 'ha';
    return guest.lock && !(starting && LIFTED_BY_STARTING.includes(guest.lock)) ? 'locked' : null;
  }
  return planOf(
    [...guests, ...templates].filter((guest) => guest.node === node),
    (guest) =>
      templates.includes(guest)
        ? 'template'
        : (statusReason(starting ? 'start' : 'stop', guest) ?? obstacle(guest)),
  );
}

/** What a guest action will do to a selection. A guest that `isBusy` has an action pending. */
export const planSelection = (action, guests, isBusy) =>
  planOf(guests, (guest) => {
    if (isBusy(guest)) return 'busy';
    return (
      statusReason(action, guest) ?? (guest.lock && guest.lock !== 'suspended' ? 'locked' : null)
    );
  });

/** The guests that a finished Start all or Stop all left as they were, with their own task's error. */
export const unchangedGuests = ({ action, vmids }, guests, tasks) =>
  vmids.flatMap((vmid) => {
    const guest = guests.find((each) => each.vmid === vmid);
    if (guest?.status === (action === 'startAll' ? 'running' : 'stopped')) return [];
    const task = tasks.find(
      (each) => each.vmid === vmid && each.outcome === 'failed' && actionOfTask(each),
    );
    return [{ vmid, name: guest?.name, reason: task?.status }];
  });
