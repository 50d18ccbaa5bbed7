import { toNode } from '@/src/console/terminal/nodeProtocol';
import { DTACH_FAREWELL, endsInPrompt, isFullScreen } from '@/src/console/terminal/prompts';
import { addRecorded, moveTo, sendLimit, skipMessage, startFlow } from './recording';
import {
  after,
  connect,
  endReplay,
  finish,
  holdKeys,
  isPaste,
  logsInAlone,
  releaseKeys,
  retry,
  run,
  show,
  sizeEvents,
  withInsert,
  write,
} from './state';

// The phases in which the link talks to resumableShell.sh.

const FIRST_PROMPT_MS = 5000;
const STATUS_AFTER_KEYS_MS = 1000;
const STATUS_EVERY_MS = 20_000;
const ANSWER_WITHIN_MS = 4000;
const SLOWEST_UPLOAD_BYTES_PER_MS = 10;
const INTERRUPT_WITHIN_MS = 2500;
const END_WITHIN_MS = 5000;

const sizes = sizeEvents((state, size) => write(state, toNode.resize(size)));

/** The script always answers, whatever the shell is doing. So this also tests the link. */
function askStatus(state, before = '') {
  const asked = state.asked + 1;
  const upload = (state.paste?.length ?? 0) / SLOWEST_UPLOAD_BYTES_PER_MS;
  const sent = write({ ...state, asked, heard: false }, before + toNode.status(asked));
  // Asking again must not put off the time at which silence is noticed.
  const timed =
    state.heard || state.paste ? after(sent, ANSWER_WITHIN_MS + upload, 'unanswered') : sent;
  return after(timed, STATUS_EVERY_MS, 'check');
}

function goLive(state) {
  const live = { ...endReplay(state), phase: 'attached', hidden: false, everConnected: true };
  return releaseKeys(after(live, STATUS_AFTER_KEYS_MS, 'check'));
}

const sendEnd = (state) =>
  after(write({ ...state, goal: 'end', phase: 'ending' }, toNode.end()), END_WITHIN_MS);

export function onReady(state, { length, sizes: recordedSizes }) {
  const linked = { ...state, started: true, connectedAt: state.now, flow: startFlow(state) };
  if (state.goal === 'end') return sendEnd(linked);
  const sized = state.size ? sizes.resize(linked, state) : linked;
  if (!state.hidden) return after({ ...sized, phase: 'starting' }, FIRST_PROMPT_MS);

  const ready =
    state.goal === 'skip' ? write({ ...sized, goal: 'use' }, skipMessage(sized)) : sized;
  if (length <= state.offset) return goLive(ready);
  const replay = { from: state.offset, until: length, sizes: recordedSizes };
  const replaying = show({ ...ready, phase: 'replaying', replay }, { replay: true });
  return after(replaying, ANSWER_WITHIN_MS, 'check');
}

const liveIfCaughtUp = (state) =>
  state.replay && state.offset >= state.replay.until ? goLive(state) : state;

const hear = (state) => ({ ...state, heard: true, health: 'ok' });

const withScript = {
  ...sizes,
  closed: (state) => retry(state),
  exited: (state) => finish(state, 'exited'),
  end: sendEnd,
  check: (state) => askStatus(state),
  inspect: (state) => (state.health === 'ok' ? askStatus(state) : run(state, 'reportIdle', false)),
  moved: (state) => (logsInAlone(state) ? connect(state) : askStatus(state)),
  skip: (state) => write(state, skipMessage(state)),
  at: (state, { offset }) => liveIfCaughtUp(moveTo(state, offset)),

  status(state, { serial, command }) {
    const paste = state.paste?.serial > serial ? state.paste : null;
    const heard = { ...hear(state), answered: Math.max(state.answered, serial), command, paste };
    const noted =
      command === state.command ? heard : run(heard, 'noteCommand', state.resumeId, command);
    // The server can lose a message, and a lost limit would stop the output for good.
    const next = sendLimit(noted);
    return serial === state.asked
      ? run(next, 'reportIdle', !command && endsInPrompt(state.tail))
      : next;
  },

  // A new link would need a manual login, so the user decides.
  unanswered(state) {
    if (state.heard) return state;
    if (logsInAlone(state)) return retry(state);
    return run({ ...state, health: 'stalled' }, 'reportIdle', false);
  },

  /** `modes` restores the terminal modes that were set before the new position. */
  skipped(state, { modes }) {
    const sinceReset = modes.split('\x1bc').pop();
    const items = [...state.beforeOutput, { modes: 'reset', note: 'skipped' }, sinceReset];
    const marked = show({ ...state, beforeOutput: [] }, ...items);
    return isFullScreen(sinceReset) ? sizes.redraw(marked) : marked;
  },

  unrecorded(state) {
    const live = { ...goLive(state), phase: 'unrecorded', beforeOutput: [], notice: 'unrecorded' };
    return sizes.redraw(show(live, { modes: 'takeBack', note: 'missing' }));
  },
};

function sendKeys(state, keys) {
  if (state.health !== 'ok') return state;
  const message = toNode.keys(keys.bytes);
  if (isPaste(keys)) {
    const length = keys.bytes.length + (state.paste?.length ?? 0);
    return askStatus({ ...state, paste: { serial: state.asked + 1, length } }, message);
  }
  if (keys.bytes !== '\x03') return write(state, message);
  const sent = askStatus({ ...state, interrupt: state.asked + 1 }, message + skipMessage(state));
  return after(sent, INTERRUPT_WITHIN_MS, 'behind');
}

const takingKeys = {
  ...withScript,
  keys(state, keys) {
    const sent = sendKeys(state, keys);
    return keys.typed ? after(sent, STATUS_AFTER_KEYS_MS, 'check') : sent;
  },

  /** Ctrl+C is still waiting behind output, because the link has slowed. A new one starts empty. */
  behind: (state) =>
    state.answered < state.interrupt && state.heard && !state.paste && logsInAlone(state)
      ? connect({ ...state, goal: 'skip' })
      : state,
};

export const attachedPhases = {
  /** A new shell is reading its start-up files. Keys wait for its prompt. */
  starting: {
    ...withScript,
    output(state, { bytes }) {
      const next = addRecorded(hear(state), bytes);
      return endsInPrompt(next.tail) ? goLive(withInsert(next, true)) : next;
    },
    timeout: (state) => goLive(withInsert(state, false)),
    keys: (state, keys) => (keys.typed ? holdKeys : sendKeys)(state, keys),
  },

  /** What was printed during the gap is arriving. No key may answer a question not yet shown. */
  replaying: {
    ...withScript,
    output(state, { bytes }) {
      const old = state.replay.until - state.offset;
      const next = liveIfCaughtUp(addRecorded(hear(state), bytes.slice(0, old)));
      return bytes.length > old ? addRecorded(next, bytes.slice(old)) : next;
    },
  },

  attached: { ...takingKeys, output: (state, { bytes }) => addRecorded(hear(state), bytes) },

  /** A shell from Quorate 1.0, or one whose recorder has failed. Output comes straight from dtach. */
  unrecorded: {
    ...takingKeys,
    output: (state, { bytes }) =>
      show({ ...hear(state), tail: '' }, bytes.replace(DTACH_FAREWELL, '')),
  },

  ending: {
    exited: withScript.exited,
    closed: withScript.closed,
    timeout: withScript.closed,
    end: (state) => state,
  },
};
