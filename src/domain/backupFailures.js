import { selectionOf } from './backupSelection';
import { explainFailure, isInterruption, reasonFor } from './taskFailure';

const GUEST_EVENT =
  /^(?:INFO: (Starting|Finished) Backup of VM (\d+)|ERROR: Backup of VM (\d+) failed - (.+))/;
const ON_OTHER_NODES = /^INFO: skip external VMs: /;
const RAN_TO_END = /^INFO: Backup job finished/;

/** Each guest in a backup's log, with its `result`: done, failed, interrupted or unfinished. */
function guestResults(lines) {
  const results = new Map();
  let previousEvent = -1;
  lines.forEach((line, index) => {
    const [matched, event, id, failedId, message] = GUEST_EVENT.exec(line) ?? [];
    if (!matched) return;
    const vmid = Number(id ?? failedId);
    if (event) results.set(vmid, { vmid, result: event === 'Finished' ? 'done' : 'unfinished' });
    else if (isInterruption(message)) results.set(vmid, { vmid, result: 'interrupted' });
    else {
      const reason = reasonFor(message, lines.slice(previousEvent + 1, index));
      results.set(vmid, { vmid, result: 'failed', reason });
    }
    previousEvent = index;
  });
  return [...results.values()];
}

/** explainFailure for a backup. One that was stopped ends with "job errors", like one that failed. */
export function explainBackupFailure(task, lines) {
  const results = guestResults(lines);
  const failure = results.find(({ result }) => result === 'failed');
  const ending = explainFailure(task, lines);
  const stopped = ending.interrupted || results.some(({ result }) => result === 'interrupted');
  return {
    reason: failure && task.status === 'job errors' ? failure.reason : ending.reason,
    interrupted: stopped && !failure,
  };
}

/** A job goes through its guests by rising ID, and logs nothing about those it never reaches. */
function unreachedGuests(lines, lastReached, selection, nodeGuests) {
  if (!selection || lines.some((line) => RAN_TO_END.test(line))) return [];
  const elsewhere = lines.find((line) => ON_OTHER_NODES.test(line))?.match(/\d+/g) ?? [];
  const inferred = selection.vmids.length === 0;
  const vmids = inferred
    ? nodeGuests.filter(selectionOf(selection)).map(({ vmid }) => vmid)
    : selection.vmids;
  return vmids
    .filter((vmid) => vmid > lastReached && !elsewhere.includes(String(vmid)))
    .sort((a, b) => a - b)
    .map((vmid) => ({ vmid, result: 'notStarted', inferred }));
}

/**
 * The guests that an ended job did not back up, as `{ vmid, result, reason }`. Where its
 * `selection` is a pool or all guests, those not started are `inferred` from today's `nodeGuests`.
 */
export function missedGuests(lines, selection, nodeGuests) {
  const results = guestResults(lines);
  const lastReached = Math.max(0, ...results.map(({ vmid }) => vmid));
  return [
    ...results.filter(({ result }) => result !== 'done'),
    ...unreachedGuests(lines, lastReached, selection, nodeGuests),
  ];
}
