import { managedByHa } from './guestPower';

// Hibernation is a lock too, and the server's Start all clears backup locks that a crash has left.
const LIFTED_BY_STARTING = ['suspended', 'backup'];

function skipReason(action, guest) {
  const { status, lock } = guest;
  if (status === 'unknown') return 'unknown';
  if (action === 'stopAll' && status === 'stopped') return 'stopped';
  if (action === 'startAll' && status !== 'stopped')
    return status === 'running' ? 'running' : 'paused';
  if (managedByHa(guest)) return 'ha';
  const lifted = action === 'startAll' && LIFTED_BY_STARTING.includes(lock);
  return lock && !lifted ? 'locked' : null;
}

// What the user would least expect comes first.
const SKIP_REASONS = ['ha', 'locked', 'unknown', 'paused', 'running', 'stopped'];

/** The guests that 'startAll' or 'stopAll' will touch, and the rest as `{ reason, guests }`. */
export function planBulkPower(action, node, { guests, templates }) {
  const onNode = (list) => list.filter((guest) => guest.node === node);
  const residents = onNode(guests);
  const withReason = (reason) => residents.filter((guest) => skipReason(action, guest) === reason);
  const skipped = [
    ...SKIP_REASONS.map((reason) => ({ reason, guests: withReason(reason) })),
    { reason: 'template', guests: onNode(templates) },
  ];
  return { touched: withReason(null), skipped: skipped.filter((group) => group.guests.length > 0) };
}
