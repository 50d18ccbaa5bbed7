import { clientFor } from '@/src/actions/server/clientFor';
import { pollUntil, serverQuery } from '@/src/actions/server/serverQuery';
import { followTask, refreshAfterTask } from '@/src/actions/tasks/followTask';
import { statusAfter } from '@/src/domain/guestPower';
import { nextStepAfter, sendGuestAction } from '@/src/proxmox/guestPower';
import { queryClient } from '@/src/proxmox/queryClient';
import { lostActionKey } from '@/src/proxmox/queryKeys';
import { stopTask } from '@/src/proxmox/tasks';
import { forgetGuestAction, getGuestAction, putGuestAction } from '@/src/stores/guestActions';
import { guestStateQuery } from './guestStateQuery';

const RETRY_MS = 2000;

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

/** Resolves with 'reached' once the guest has the status asked for, else with an ending. */
async function awaitStatus({ guest, action, update, poll }, { phase, limitMs, overdue }) {
  const giveUpAt = Date.now() + limitMs;
  function endingFor(state) {
    if (!state) return 'unknown';
    if (state.status === statusAfter(action)) return 'reached';
    if (state.haState === 'error') return 'haFailed';
    return Date.now() > giveUpAt && overdue;
  }
  update({ phase });
  return endingFor(await poll(guestStateQuery(guest), endingFor));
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
    reread: (read) => run.poll({ key: lostActionKey(guest.vmid), read, refetchInterval: RETRY_MS }),
  });
  if (!task) return { ending: 'unknown' };
  run.update({ phase: 'running', upid: task.upid });

  const ended = await run.follow(task);
  if (!ended) return { ending: 'unknown' };
  const { outcome, status } = ended;
  const failed = outcome === 'failed';
  const nextStep = !failed && nextStepAfter(task);
  if (nextStep) {
    const ending = await awaitStatus(run, NEXT_STEPS[nextStep]);
    return { ending: ending === 'reached' ? outcome : ending };
  }
  // The result is known, so no failure holds it back: the cluster's list follows anyway.
  await queryClient.prefetchQuery(
    serverQuery(connectionId, { ...guestStateQuery(guest), networkMode: 'always' }),
  );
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

  const { upid, phase } = run.progress();
  if (result.ending === 'ok') forgetGuestAction(connectionId, guest.vmid);
  else putGuestAction(connectionId, guest.vmid, { action, upid, supersedes, ...result });
  // followTask has refreshed what the task itself changed.
  if (phase !== 'running') refreshAfterTask(connectionId, { vmid: guest.vmid });
  return result.ending;
}
