import { statusAfter } from '@/src/domain/guestPower';
import { pause } from '@/src/domain/pause';
import { sendGuestAction, sequelOf } from '@/src/proxmox/guestPower';
import { fetchGuestState } from '@/src/proxmox/guests';
import { fetchTask, stopTask } from '@/src/proxmox/tasks';
import { publishGuestState } from './freshGuestStates';
import { forgetGuestAction, getGuestAction, putGuestAction } from './guestActions';
import { createPatientReader } from './patientReader';
import { queryClient } from './queryClient';
import { renewWhatChanged } from './runningTasks';
import { clientFor } from './sessions';

const POLL_MS = 2000;
// Most actions take a second or two, so the first looks come sooner.
const FIRST_POLLS_MS = [500, 1000, 1000, 1000];

const sequels = {
  ha: { phase: 'awaitingHa', patienceMs: 180_000, overdue: 'haSilent' },
  restart: { phase: 'restarting', patienceMs: 60_000, overdue: 'notRestarted' },
};

function beginRun(connectionId, guest, action) {
  const controller = new AbortController();
  const { signal } = controller;
  const progress = () => getGuestAction(connectionId, guest.vmid);
  function update(change) {
    if (!signal.aborted) putGuestAction(connectionId, guest.vmid, { ...progress(), ...change });
  }
  function onTrouble(trouble) {
    if (trouble || progress()?.trouble) update({ trouble });
  }

  putGuestAction(connectionId, guest.vmid, { action, controller, phase: 'sending' });
  const read = createPatientReader(connectionId, { signal, onTrouble });
  return { connectionId, guest, action, signal, progress, update, read };
}

const rereadGuest = ({ connectionId, guest }) =>
  queryClient.invalidateQueries({ queryKey: [connectionId, 'guest', guest.vmid] });

async function renewState({ connectionId, guest }, client) {
  const state = await fetchGuestState(client, guest);
  if (state) publishGuestState(connectionId, guest.vmid, state);
  return state;
}

async function awaitTask({ read }, upid) {
  for (let round = 0; ; round += 1) {
    await pause(FIRST_POLLS_MS[round] ?? POLL_MS);
    const task = await read((client) => fetchTask(client, upid));
    if (task.outcome !== 'running') return task;
  }
}

/** Resolves with null once the guest has the status asked for, else with an ending. */
async function awaitStatus(run, { phase, patienceMs, overdue }) {
  run.update({ phase });
  rereadGuest(run);
  for (let waited = 0; waited < patienceMs; waited += POLL_MS) {
    const state = await run.read((client) => renewState(run, client));
    if (!state) return 'unknown';
    if (state.status === statusAfter(run.action)) return null;
    if (state.haState === 'error') return 'haFailed';
    await pause(POLL_MS);
  }
  return overdue;
}

async function carryOut(run, supersedes) {
  const { connectionId, guest, action, signal } = run;
  const client = clientFor(connectionId, signal);
  const askedAt = Date.now();
  // If that task lives on, this action's own result says what stood in its way.
  if (supersedes) await stopTask(client, supersedes).catch(() => {});
  const task = await sendGuestAction(client, guest, action, {
    askedAt,
    onLost: () => run.update({ phase: 'searching' }),
    reread: run.read,
  });
  if (!task) return { ending: 'unknown' };
  run.update({ phase: 'running', upid: task.upid });
  rereadGuest(run);

  const { outcome, status } = await awaitTask(run, task.upid);
  const failed = outcome === 'failed';
  const sequel = !failed && sequelOf(task);
  if (sequel) {
    const mishap = await awaitStatus(run, sequels[sequel]);
    return { ending: mishap ?? outcome };
  }
  // The result is known, so it is not held back for this: the cluster's list follows anyway.
  await renewState(run, clientFor(connectionId, signal)).catch(() => {});
  return { ending: failed && run.progress()?.cancelled ? 'cancelled' : outcome, words: status };
}

function resultOfError({ progress }, error) {
  if (error.kind === 'unconfirmed') return { ending: 'unknown' };
  return { ending: progress()?.phase === 'searching' ? 'notFound' : 'refused', error };
}

/**
 * Sends a power action and follows it to its end, whichever screen is open.
 * Resolves with the ending, or with nothing if another action was pending or this one was forgotten.
 * `supersedes` names a task to stop first.
 */
export async function runGuestAction(connectionId, guest, action, options) {
  const last = getGuestAction(connectionId, guest.vmid);
  if (last?.phase) return undefined;
  // A Force stop that was never sent still has its task to end when it is tried again.
  const { supersedes } = options ?? (last?.action === action ? last : {});
  const run = beginRun(connectionId, guest, action);
  const result = await carryOut(run, supersedes).catch((error) => resultOfError(run, error));
  if (run.signal.aborted) return undefined;

  const { upid } = run.progress();
  if (result.ending === 'ok') forgetGuestAction(connectionId, guest.vmid);
  else putGuestAction(connectionId, guest.vmid, { action, upid, supersedes, ...result });
  renewWhatChanged(connectionId, { vmid: guest.vmid });
  return result.ending;
}
