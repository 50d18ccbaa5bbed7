import { t, wordFor } from '@/src/strings';

/** "VM 104" or "Container 101". */
export const guestLabel = ({ type, vmid }) => t(`guests.labels.${type}`, { vmid });

/** "6 of 8 guests running". The guests of a silent node may be running too, so they count apart. */
export function tallyGuests(guests) {
  const [running, unknown] = ['running', 'unknown'].map(
    (wanted) => guests.filter(({ status }) => status === wanted).length,
  );
  const count = guests.length;
  if (unknown === count) return t('guests.list.allUnknown', { count });
  return t(unknown > 0 ? 'guests.list.someUnknown' : 'guests.list.running', {
    running,
    unknown,
    count,
  });
}

const statusTones = new Map([
  ['running', 'good'],
  ['stopped', 'muted'],
  ['hibernated', 'muted'],
  ['gone', 'muted'],
  ['io-error', 'danger'],
  ['internal-error', 'danger'],
  ['guest-panicked', 'danger'],
]);

/** A guest's status as `{ label, tone }`. An action that is pending takes its place. */
export function describeStatus({ status, lock }, progress) {
  if (progress?.phase) {
    return { label: t(`guests.actions.${progress.action}.pending`), tone: 'accent' };
  }
  const term = status === 'stopped' && lock === 'suspended' ? 'hibernated' : status;
  return { label: wordFor('guests.statuses', term), tone: statusTones.get(term) ?? 'warning' };
}

/** Hibernation is a lock too, but it shows as the status and Start lifts it. */
export const isLocked = ({ status, lock }) =>
  Boolean(lock) && lock !== 'suspended' && status !== 'unknown';
