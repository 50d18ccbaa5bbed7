import { saysNothing } from '@/src/console/terminal/prompts';
import { isTemporary } from '@/src/proxmox/errors';
import { attachedPhases } from './attached';
import { canAttach, enteringPhases, onOpened } from './entering';
import { confirmKeys, loseKeys, passKeys } from './lostKeys';
import { connect, holdKeys, leaveLink, logsInAlone, retry, rewind, run } from './state';

export { initialState } from './state';

// A shell's life, as a table of phase and event. It is pure: it reads no clock and touches no link,
// and only lists the `effects` that shell.js then carries out.

const LONG_REPLAY_BYTES = 512 * 1024;

const resumeNow = (state) => (state.resumeId ? connect(state) : state);

const PHASES = {
  opening: {
    opened: onOpened,
    refused: (state, { error }) =>
      state.resumeId && !error.consoleBlocker && isTemporary(error)
        ? retry(state, error)
        : leaveLink(state, { phase: 'failed', error }),
    // Only a new shell is certain to have nothing running that could read them.
    keys: (state, keys) => (state.guest ? loseKeys(state) : holdKeys(state, keys)),
    check: resumeNow,
    moved: connect,
  },
  ...enteringPhases,
  ...attachedPhases,
  /** The pause before the next try at resuming. */
  waiting: { timeout: connect, check: connect, moved: connect },
  /** The shell runs on, and resuming it needs the user. */
  detached: {},
  failed: { signedIn: resumeNow, moved: resumeNow },
  ended: {},
};

const IN_ANY_PHASE = {
  connect: (state) => connect({ ...state, retries: 0, lostKeys: state.resumeId && state.lostKeys }),
  close: (state) => leaveLink(state, { phase: 'ended' }),
  end(state) {
    if (!state.resumeId) return run(state, 'closeTab');
    const ending = { ...state, goal: 'end' };
    return ['detached', 'failed', 'waiting'].includes(state.phase) ? connect(ending) : ending;
  },
  inspect: (state) =>
    run(state, 'reportIdle', !state.resumeId && !state.guest && !isFragile(state)),
  resize: (state, { size }) => ({ ...state, size }),
  /** The page died with more scrollback than the app had kept. The node still has it. */
  scrollbackLost(state) {
    const costsNoLogin =
      state.phase === 'attached' ? logsInAlone(state) : statusOf(state) === 'resuming';
    return costsNoLogin ? connect(rewind(state)) : state;
  },
  dismiss: (state) => ({ ...state, notice: null }),
  keepTyping: (state) => ({ ...state, lostKeys: null }),
};

/** An event is `{ type, now }` and its facts. One that a phase does not list changes nothing. */
export function transition(state, event) {
  const handle = PHASES[state.phase][event.type] ?? IN_ANY_PHASE[event.type];
  const current = confirmKeys({ ...state, now: event.now, effects: [] }, event);
  if (event.type === 'keys') return onKeys(current, event, handle);
  return handle ? handle(current, event) : current;
}

/**
 * Keys that cannot go now are dropped: sent late, they could land in anything. So are those pressed
 * while the page was still `drawingOldOutput`, since they could answer a question not yet shown.
 */
function onKeys(state, keys, take) {
  const status = statusOf(state);
  if (!keys.typed) return take && status === 'connected' ? take(state, keys) : state;
  const canGo = take && !keys.drawingOldOutput && ['connecting', 'connected'].includes(status);
  return canGo ? passKeys(state, keys, take) : loseKeys(state);
}

/** Whether closing the link may end a command. */
const isFragile = ({ guest, phase, touched }) => !guest && phase === 'plain' && touched;

function statusOf({ phase, resumeId, hidden, health, goal }) {
  if (['detached', 'failed', 'ended', 'ending'].includes(phase)) return phase;
  if (!hidden && !['opening', 'waiting'].includes(phase))
    return health === 'stalled' ? 'stalled' : 'connected';
  if (phase === 'replaying' && health === 'stalled') return 'stalled';
  if (goal === 'end') return 'ending';
  return resumeId ? 'resuming' : 'connecting';
}

/** What the screens know of a shell. */
export function viewOf(state) {
  const { phase, login, replay, resumeId, everConnected, error, ending, notice, command, size } =
    state;
  const status = statusOf(state);
  return {
    status,
    resumeId,
    everConnected,
    error,
    ending,
    notice,
    command,
    size,
    lostKeys: state.lostKeys,
    attached: status === 'connected' && phase in attachedPhases,
    fragile: isFragile(state),
    atLogin: login === 'manual' && ['greeting', 'asking'].includes(phase),
    unsure: phase === 'unsure',
    canAttach: canAttach(state),
    blank: state.guest && phase === 'plain' && saysNothing(state.greeting),
    silent: state.health === 'silent',
    longReplay: Boolean(replay) && replay.until - replay.from > LONG_REPLAY_BYTES,
  };
}
