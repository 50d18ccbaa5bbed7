import { hasRetriedEnough } from '@/src/console/shared/backOff';
import { attachCommand } from '@/src/console/terminal/nodeProtocol';
import {
  DTACH_CLEAR,
  endsInPrompt,
  lastWords,
  sshErrorIn,
  waitingFor,
} from '@/src/console/terminal/prompts';
import { onReady } from './attached';
import { loseKeys } from './lostKeys';
import {
  after,
  connect,
  finish,
  forget,
  holdKeys,
  isPaste,
  leaveLink,
  letGo,
  releaseKeys,
  retry,
  rewind,
  run,
  show,
  sizeEvents,
  withInsert,
  write,
} from './state';

// From the server's OK to a resumable shell, or to a plain one where that is off or impossible.

const GREETING_BYTES = 32 * 1024;
const RECORDED_GREETING_BYTES = 2048;
const ATTACH_WITHIN_MS = 20_000;
const ERASE_PROMPT = '\r\x1b[J';
const SERVER_SIZE = { cols: 80, rows: 20 };

/** How long output must rest before what it waits for is believed. */
const QUIET_MS = { likelyPrompt: 250, fullScreen: 250, unknown: 2500, nothing: 5000 };

function addOutput(state, bytes) {
  const next = {
    ...state,
    health: 'ok',
    greeting: (state.greeting + bytes).slice(-GREETING_BYTES),
  };
  return state.hidden ? next : show(next, bytes);
}

/** A login is no part of the shell's screen, so after it that screen is drawn again from the start. */
function reveal(state) {
  if (!state.hidden) return state;
  const next = { ...rewind(state), hidden: false };
  return show(next, { modes: 'setAside', note: 'notResumed' }, state.greeting);
}

const stayPlain = (state, notice) =>
  releaseKeys({
    ...withInsert(state, !state.touched && endsInPrompt(state.greeting)),
    phase: 'plain',
    notice: state.wanted ? notice : state.notice,
  });

const askUser = (state) =>
  releaseKeys({
    ...reveal(state),
    phase: 'asking',
    login: state.login === 'unneeded' ? 'unneeded' : 'manual',
  });

const leaveToUser = (state) =>
  state.resumeId || state.wanted
    ? releaseKeys({ ...reveal(state), phase: 'unsure' })
    : stayPlain(state);

const newId = ({ token }) => token.slice(0, 8);

function sendScript(state, action, greeting) {
  const { token, offset, size = SERVER_SIZE } = state;
  const id = state.resumeId ?? newId(state);
  // Ctrl+E and Ctrl+U clear whatever is half typed.
  const clearLine = state.touched ? '\x05\x15' : '';
  const sent = write(
    state,
    clearLine + attachCommand({ action, id, token, offset, size, greeting }),
  );
  return after(
    { ...sent, phase: 'attaching', greeting: '', scriptSentAt: state.now },
    ATTACH_WITHIN_MS,
  );
}

/** The recording begins with what the screen already has, so that a replay has it too. */
function start(state) {
  const lines = state.greeting.slice(0, state.greeting.lastIndexOf('\n') + 1);
  const excess = lines.length - RECORDED_GREETING_BYTES;
  const greeting = excess > 0 ? lines.slice(lines.indexOf('\n', excess) + 1) : lines;
  const resumeId = newId(state);
  const next = { ...state, resumeId, offset: greeting.length, beforeOutput: [ERASE_PROMPT] };
  return sendScript(run(next, 'rememberShell', resumeId), 'start', greeting);
}

function enter(state) {
  if (state.resumeId) {
    const told = state.heldKeys ? loseKeys(state) : state;
    return sendScript({ ...told, hidden: true, heldKeys: '' }, 'resume');
  }
  if (state.wanted) return start(state);
  return state.asciiOnly ? sendScript(state, 'plain') : stayPlain(state);
}

const ANSWERS = {
  login(state) {
    if (state.login === 'saved')
      return run({ ...state, login: 'nameSent' }, 'sendLogin', 'username');
    return state.login.endsWith('Sent')
      ? askUser(run({ ...state, notice: 'loginRefused' }, 'forgetLogin'))
      : askUser(state);
  },
  password: (state) =>
    state.login === 'nameSent'
      ? run({ ...state, login: 'passwordSent' }, 'sendLogin', 'password')
      : askUser(state),
  question: askUser,
  prompt: enter,
  likelyPrompt: enter,
  fullScreen: (state) => (state.resumeId ? leaveToUser(state) : stayPlain(state, 'fullScreen')),
  unknown: leaveToUser,
  nothing: (state) => (state.hidden ? linkEnded(state) : leaveToUser(state)),
};

function readGreeting(state, { bytes }) {
  const next = addOutput(state, bytes);
  const wait = waitingFor(next.greeting);
  if (!QUIET_MS[wait]) return ANSWERS[wait](after(next, ATTACH_WITHIN_MS));
  return after(next, wait === 'nothing' && next.hidden ? ATTACH_WITHIN_MS : QUIET_MS[wait]);
}

/** A question that is still the last output has had its answer, and the node has said nothing. */
function answerGreeting(state) {
  const wait = waitingFor(state.greeting);
  return ANSWERS[QUIET_MS[wait] ? wait : 'nothing'](state);
}

const fail = (state, consoleBlocker, detail) =>
  leaveLink(state, { phase: 'failed', error: { kind: 'server', consoleBlocker, detail } });

function linkEnded(state) {
  const sshError = !state.touched && sshErrorIn(state.greeting);
  if (sshError) return fail(state, 'ssh', sshError);
  if (!state.resumeId) return leaveLink(state, { phase: 'ended', ending: 'closed' });
  // A login that nobody answers times out, and would be opened again for ever.
  if (!state.hidden && state.phase !== 'attaching') return leaveLink(state, { phase: 'detached' });
  const words = state.phase === 'greeting' && lastWords(state.greeting);
  return words && hasRetriedEnough(state.retries) ? fail(state, 'loginEnds', words) : retry(state);
}

export function onOpened(state, { token, wanted: chosen, login, asciiOnly }) {
  // Where starting has twice ended the link, a plain shell is better than none.
  const cannotStart = chosen && !state.resumeId && state.retries > 1;
  const wanted = chosen && !cannotStart;
  const notice = cannotStart ? 'unable' : state.notice;
  const opened = { ...state, token, wanted, login, asciiOnly, notice, error: null };
  const sized = state.size ? run(opened, 'resize', state.size) : opened;
  if (state.resumeId) return after({ ...sized, phase: 'greeting', hidden: true }, ATTACH_WITHIN_MS);

  const marked = show(sized, state.everConnected && { modes: 'reset', note: 'reconnected' });
  const needsScript = state.retries <= 1 && (chosen || asciiOnly);
  const needsPrompt = !state.guest && (needsScript || state.insert || login !== 'unneeded');
  const next = { ...marked, everConnected: true, phase: needsPrompt ? 'greeting' : 'plain' };
  return needsPrompt ? after(next, QUIET_MS.nothing) : releaseKeys(next);
}

// Even a password prompt answers Enter and Ctrl+C.
const ALWAYS_ANSWERED = ['\r', '\x03'];

function sendKeys(state, { bytes, typed }) {
  const sent = write(state, bytes);
  return typed
    ? run({ ...sent, touched: true }, 'watchKeys', ALWAYS_ANSWERED.includes(bytes))
    : sent;
}

/** Outside a resumable shell nothing answers on demand, so linkWatch.js judges the link. */
const onBareLink = {
  ...sizeEvents((state, size) => run(state, 'resize', size)),
  closed: linkEnded,
  check: (state) => run(state, 'checkLink'),
  moved: (state) => (state.hidden ? connect(state) : run(state, 'checkLink')),
  stalled: (state) => ({ ...state, health: 'stalled' }),
  silent: (state) => ({ ...state, health: 'silent' }),
  recovered: (state) => ({ ...state, health: 'ok' }),
};

export const enteringPhases = {
  /** The node is logging the user in. */
  greeting: {
    ...onBareLink,
    output: readGreeting,
    timeout: answerGreeting,
    keys: (state, keys) => (keys.typed || state.hidden ? holdKeys : sendKeys)(state, keys),
  },

  /** The user is answering `login:`, a password prompt or a question from SSH. */
  asking: {
    ...onBareLink,
    output: (state, event) =>
      state.touched
        ? addOutput(state, event.bytes)
        : readGreeting({ ...state, phase: 'greeting' }, event),
    keys(state, keys) {
      const length = keys.bytes.search(/[\r\x03]/) + 1;
      if (length === 0) return sendKeys(state, keys);
      const sent = sendKeys(state, { ...keys, bytes: keys.bytes.slice(0, length) });
      const heldKeys = keys.bytes.slice(length);
      return after({ ...sent, phase: 'greeting', touched: false, heldKeys }, QUIET_MS.nothing);
    },
  },

  /** No prompt was recognised, so only the user can say that there is one. */
  unsure: {
    ...onBareLink,
    output: (state, event) =>
      state.touched ? addOutput(state, event.bytes) : readGreeting(state, event),
    timeout: (state) => (state.touched ? state : answerGreeting(state)),
    attach: (state) => (canAttach(state) ? enter(state) : state),
    keys(state, keys) {
      const sent = sendKeys(state, keys);
      // Entering later would drop the variables and jobs of the shell in use.
      return sent.touched && !state.resumeId ? stayPlain(sent, 'noPrompt') : sent;
    },
  },

  /** The script is on its way. Its echo stays off the screen. */
  attaching: {
    ...onBareLink,
    output: (state, { bytes }) => ({
      ...state,
      greeting: (state.greeting + bytes).slice(-GREETING_BYTES),
    }),
    keys: holdKeys,
    ready: onReady,
    plain(state) {
      const told = state.resumeId ? { ...forget(state), notice: 'unable' } : state;
      const plain = { ...told, phase: 'greeting', wanted: false, asciiOnly: false, greeting: '' };
      return after(show(plain, ERASE_PROMPT), QUIET_MS.nothing);
    },
    gone(state) {
      if (!state.started && state.goal !== 'end') return connect(forget(state));
      // Behind a Linux login, the shell may only belong to another account.
      return state.login === 'unneeded'
        ? finish(state, 'gone')
        : leaveLink(state, { phase: 'detached', ending: 'gone' });
    },
    timeout: (state) => retry(state.hidden ? state : letGo(state), { kind: 'timeout' }),
  },

  /** A guest's console, or a shell that ends with its link. */
  plain: {
    ...onBareLink,
    output(state, { bytes }) {
      // A container's console begins by clearing the screen, which would take the last lines.
      const shown = state.greeting ? bytes : bytes.replace(DTACH_CLEAR, '');
      const greeting =
        state.greeting.length < 512 ? state.greeting + bytes.slice(0, 512) : state.greeting;
      return show({ ...state, greeting, health: 'ok', paste: pasteAfter(state, bytes) }, shown);
    },
    keys: (state, keys) =>
      sendKeys(
        keys.typed
          ? { ...state, paste: isPaste(keys) ? { length: keys.bytes.length } : null }
          : state,
        keys,
      ),
    closed: (state) => leaveLink(state, { phase: 'ended', ending: 'closed' }),
  },
};

/** Nothing confirms a paste here, so it counts as arrived once half as much has come back. */
function pasteAfter({ paste }, bytes) {
  const length = paste && paste.length - 2 * bytes.length;
  return length > 0 ? { length } : null;
}

export const canAttach = ({ phase, greeting }) =>
  phase === 'unsure' && ['prompt', 'likelyPrompt', 'unknown'].includes(waitingFor(greeting));
