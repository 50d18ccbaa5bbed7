import { selectionOf } from '@/src/domain/backupSelection';
import { nearlyFull } from './nearlyFull';

const FAULTS = new Map([
  ['io-error', 'ioError'],
  ['internal-error', 'crashed'],
  ['guest-panicked', 'crashed'],
]);

const problemOf = (kind, guest, more) => ({
  kind,
  id: guest.vmid,
  node: guest.node,
  severity: 'danger',
  guest,
  ...more,
});

export const faultyGuests = ({ guests }) =>
  guests
    .filter(({ status }) => FAULTS.has(status))
    .map((guest) => problemOf('faultyGuest', guest, { fault: FAULTS.get(guest.status) }));

// The cluster's list goes on calling a started guest stopped for a while.
const STATUS_LAG_SECONDS = 30;

const LEAVES_RUNNING = /^(qm|vz)(start|reboot|reset|resume)$/;
// A shutdown counts even when it timed out, since a slow guest still goes down afterwards.
const LEAVES_STOPPED = /^(qm|vz|ha)(stop|shutdown|suspend|create|restore|rollback)$|migrate$/;

/** Start-at-boot guests that are off although their last power task, if any, left them running. */
export const guestsThatDied = ({ stoppedGuests, failedTasks, serverTime }) =>
  stoppedGuests.flatMap(({ guest, tasks }) => {
    const last = tasks.find(({ type }) => LEAVES_RUNNING.test(type) || LEAVES_STOPPED.test(type));
    if (last && LEAVES_STOPPED.test(last.type)) return [];
    const isStarting = last?.endtime > serverTime - STATUS_LAG_SECONDS;
    if (isStarting || tasks.some(({ outcome }) => outcome === 'running')) return [];
    const failedStart = last?.outcome === 'failed' && last.type.endsWith('start') ? last : null;
    // For a day, the failed task has a row of its own.
    if (failedStart && failedTasks.some(({ upid }) => upid === failedStart.upid)) return [];
    const measures = [['started', last?.starttime ?? 0]];
    return [problemOf('guestDied', guest, { failedStart, measures })];
  });

export const fullContainerDisks = ({ guests }) =>
  nearlyFull(
    'fullContainerDisk',
    'danger',
    guests
      .filter(({ type }) => type === 'lxc')
      .map(({ vmid, node, name, disk, maxdisk }) => ({
        id: vmid,
        vmid,
        node,
        name,
        used: disk,
        size: maxdisk,
      })),
  );

/** Without Pool.Audit the server does not say which pool a guest is in. */
export const knowsBackupCover = ({ backupJobs, guests }) =>
  Boolean(backupJobs) && (!backupJobs.some(({ pool }) => pool) || guests.some(({ pool }) => pool));

export function guestsWithoutBackup({ backupJobs, guests }) {
  if (!knowsBackupCover({ backupJobs, guests })) return [];
  const selections = backupJobs.map(selectionOf);
  const missing = guests.filter((guest) => !selections.some((selects) => selects(guest)));
  if (missing.length === 0) return [];
  const measures = missing.map(({ vmid }) => [String(vmid), 1]);
  return [{ kind: 'noBackupJob', id: 'guests', severity: 'info', measures, guests: missing }];
}
