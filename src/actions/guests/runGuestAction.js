import { clientFor } from '@/src/actions/server/clientFor';
import { pollUntil, serverQuery } from '@/src/actions/server/serverQuery';
import { followingSignal, followTask, refreshAfterTask } from '@/src/actions/tasks/followTask';
import { taskFailureQuery } from '@/src/actions/tasks/taskFailureQuery';
import { LIST_LAG_SECONDS } from '@/src/domain/freshGuestStates';
import { actionOfTask, bootsGuest, statusAfter } from '@/src/domain/guestPower';
import { pause } from '@/src/domain/pause';
import { withoutCommandLine } from '@/src/domain/taskFailure';
import { metHeldLock, nextStepAfter, sendGuestAction } from '@/src/proxmox/guestPower';
import { fetchLatestTasks } from '@/src/proxmox/latestTasks';
import { queryClient } from '@/src/proxmox/queryClient';
import { lostActionKey } from '@/src/proxmox/queryKeys';
import { stopTask } from '@/src/proxmox/tasks';
import { forgetGuestAction, getGuestAction, putGuestAction } from '@/src/stores/guestActions';
import { takeOutOfBatches } from '@/src/stores/guestBatches';
import { guestStateQuery, STATE_POLL_MS } from './guestStateQuery';

const SEARCH_EVERY_MS = 2000;
// An overloaded node can carry a request out long after the app stopped waiting for its answer.
const SEARCH_FOR_MS = 120_000;
const WATCH_AFTER_BOOT_MS = (LIST_LAG_SECONDS - 4) * 1000;

const NEXT_STEPS = {
  ha: { phase: 'awaitingHa', limitMs: 180_000, overdue: 'haSilent' },
  restart: { phase: 'restarting', limitMs: 60_000, overdue: 'notRestarted' },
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
  const poll = (query, isDone) => pollUntil(connectionId, query, { isDone, signal, onTrouble });
  const follow = (task) => followTask(connectionId, task, { signal, onTrouble });
  return { connectionId, guest, action, signal, progress, update, poll, follow };
}

/** Why a task failed, from its log where its status does not say. */
async function reasonOf({ connectionId }, task) {
  const query = serverQuery(connectionId, { ...taskFailureQuery(task), networkMode: 'always' });
  const failure = query.enabled ? await queryClient.fetchQuery(query).catch(() => null) : null;
  return failure?.reason ?? withoutCommandLine(task.status);
}

/** The start that followed a reboot's task, if it has failed. */
async function failedRestart({ connectionId, guest: { node, vmid } }, reboot) {
  const client = clientFor(connectionId);
  const tasks = await fetchLatestTasks(client, { node, vmid, limit: 10 }).catch(() => []);
  const start = tasks.find((task) => actionOfTask(task) === 'start');
  return start?.outcome === 'failed' && start.starttime >= reboot.starttime ? start : null;
}

/** Waits until the guest has the status asked for, or until it is clear that it will not. */
async function awaitStatus(run, task, { phase, limitMs, overdue }) {
  const giveUpAt = Date.now() + limitMs;
  run.update({ phase });
  do {
    const state = await run.poll(guestStateQuery(run.guest));
    if (!state) return { ending: 'unknown' };
    if (state.status === statusAfter(run.action)) return { ending: task.outcome };
    if (state.haState === 'error') return { ending: 'haFailed' };
    const start = phase === 'restarting' && (await failedRestart(run, task));
    if (start)
      return { ending: 'restartFailed', upid: start.upid, words: await reasonOf(run, start) };
    if (Date.now() > giveUpAt) return { ending: overdue };
    await pause(STATE_POLL_MS);
  } while (!run.signal.aborted);
  return { ending: 'unknown' };
}

function searchForTask({ guest, update, poll }, findTask) {
  const giveUpAt = Date.now() + SEARCH_FOR_MS;
  update({ phase: 'searching' });
  return poll(
    { key: lostActionKey(guest.vmid), read: findTask, refetchInterval: SEARCH_EVERY_MS },
    (task) => Boolean(task) || Date.now() > giveUpAt,
  );
}

async function resultOfTask(run, task) {
  const { connectionId, guest, action, progress } = run;
  // The result is known, so a failure here is ignored. The cluster's list catches up anyway.
  const state = await queryClient
    .fetchQuery(serverQuery(connectionId, { ...guestStateQuery(guest), networkMode: 'always' }))
    .catch(() => null);
  if (task.outcome !== 'failed') {
    const died = bootsGuest(action) && state?.status === 'stopped';
    return { ending: died ? 'stoppedAgain' : task.outcome };
  }
  if (progress()?.cancelled) return { ending: 'cancelled' };
  return { ending: metHeldLock(task) ? 'lockHeld' : 'failed', words: await reasonOf(run, task) };
}

async function carryOut(run, supersedes = []) {
  const { connectionId, guest, action, signal } = run;
  const client = clientFor(connectionId, signal);
  const askedAt = Date.now();
  // If a task cannot be stopped, this action fails and says why.
  for (const upid of supersedes) await stopTask(client, upid).catch(() => {});
  const search = (findTask) => searchForTask(run, findTask);
  const task = await sendGuestAction(client, guest, action, { askedAt, search });
  if (!task) return { ending: 'unknown' };
  run.update({ phase: 'running', upid: task.upid });

  const ended = await run.follow(task);
  if (!ended) return { ending: 'unknown' };
  const nextStep = ended.outcome !== 'failed' && nextStepAfter(task);
  return nextStep ? awaitStatus(run, ended, NEXT_STEPS[nextStep]) : resultOfTask(run, ended);
}

function resultOfError({ progress }, error) {
  if (progress()?.phase === 'searching') return { ending: 'notFound', error };
  return error.kind === 'unconfirmed' ? { ending: 'unknown' } : { ending: 'refused', error };
}

/** Keeps asking the node while the cluster's list is too old to show that the guest has died. */
function watchAfterBoot(connectionId, guest) {
  const until = Date.now() + WATCH_AFTER_BOOT_MS;
  pollUntil(connectionId, guestStateQuery(guest), {
    isDone: (state) => state?.status !== 'running' || Date.now() > until,
    signal: followingSignal(connectionId),
  }).catch(() => {});
}

/**
 * Sends a power action and follows it to its end, whichever screen is open.
 * Resolves with the ending, or with nothing if another action was pending or this one was forgotten.
 * `supersedes` lists the tasks to stop first.
 */
export async function runGuestAction(connectionId, guest, action, options) {
  const last = getGuestAction(connectionId, guest.vmid);
  if (last?.phase) return undefined;
  // A Force stop that was never sent still has its task to end when it is tried again.
  const { supersedes } = options ?? (last?.action === action ? last : {});
  takeOutOfBatches(connectionId, [guest]);
  const run = beginRun(connectionId, guest, action);
  const result = await carryOut(run, supersedes).catch((error) => resultOfError(run, error));
  if (run.signal.aborted) return undefined;

  const { upid, phase } = run.progress();
  if (result.ending === 'ok') forgetGuestAction(connectionId, guest.vmid);
  else putGuestAction(connectionId, guest.vmid, { action, upid, supersedes, ...result });
  // followTask has refreshed what the task itself changed.
  if (phase !== 'running') refreshAfterTask(connectionId, { vmid: guest.vmid });
  if (bootsGuest(action) && ['ok', 'warning'].includes(result.ending))
    watchAfterBoot(connectionId, guest);
  return result.ending;
}
