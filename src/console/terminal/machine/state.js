import { retryDelay, wasSteady } from '@/src/console/shared/backOff';
import { lostWithLink } from './lostKeys';

// The state of a shell, and the steps that every phase uses. Each step returns a new state.

const NO_LINK = {
  token: null,
  /** Whether a shell that is not resumable yet should become so. */
  wanted: false,
  /** Whether the shell still has the LC_ALL=C that Proxmox gives one on another node. */
  asciiOnly: false,
  /** The Linux login: unneeded, manual, saved, nameSent or passwordSent. */
  login: 'manual',
  /** What the link printed before the shell. It is `hidden` during a resume that needs no help. */
  greeting: '',
  hidden: false,
  /** Whether the user has typed something that may still be running. */
  touched: false,
  /** Keys that wait until it is known what will read them. They never move to another link. */
  heldKeys: '',
  /** ok, stalled (nothing answers) or silent (only the server answers). */
  health: 'ok',
  scriptSentAt: 0,
  connectedAt: Infinity,
  /** The numbers of the last status request and answer, and whether anything came since asking. */
  asked: 0,
  answered: 0,
  heard: true,
  /** The status request that went with the last Ctrl+C. */
  interrupt: 0,
  /** The paste that the node has not confirmed: `{ serial, length }`. */
  paste: null,
  /** The same for the last keys: `{ serial, endsLine }`. */
  unconfirmed: null,
  /** How much output the node may send: see recording.js. */
  flow: null,
  /** Old output that is still arriving: `{ from, until, sizes }`. */
  replay: null,
};

export const initialState = ({ guest = false, resumeId = null, insert = '' }) => ({
  ...NO_LINK,
  phase: 'opening',
  effects: [],
  now: 0,
  guest,
  /** Set while a resumable shell on the node belongs to this tab. */
  resumeId,
  /** Whether the node has confirmed that shell. */
  started: Boolean(resumeId),
  /** How many bytes of its output the screen has, the last few of them, and what runs in it. */
  offset: 0,
  tail: '',
  command: '',
  /** What the page must do before it draws more of that output. */
  beforeOutput: [],
  /** What the next link is for: use, skip (use, from the end of the output) or end. */
  goal: 'use',
  /** Text to put at the first prompt. */
  insert,
  size: undefined,
  retries: 0,
  everConnected: false,
  error: null,
  /** closed, exited or gone. */
  ending: null,
  /** Something to tell the user until they hide it. */
  notice: null,
  /** Why keys are paused: keysLost or pasteCut. */
  lostKeys: null,
});

/** Asks for an effect. shell.js lists them. */
export const run = (state, name, ...values) => ({
  ...state,
  effects: [...state.effects, [name, ...values]],
});

export const write = (state, bytes) => run(state, 'write', bytes);

/** Items are bytes, or instructions for webviews/terminal/output.js. */
export const show = (state, ...items) => run(state, 'show', items.filter(Boolean));

/** Sends `event` after a time, in place of any earlier one of its name. */
export const after = (state, ms, event = 'timeout') => run(state, 'setTimer', event, ms);

export const endReplay = (state) =>
  state.replay
    ? show({ ...state, replay: null }, state.size && { size: state.size }, { replay: false })
    : state;

export function leaveLink(state, change) {
  return {
    ...run(endReplay(state), 'closeLink'),
    ...NO_LINK,
    error: null,
    ending: null,
    notice: state.paste && state.guest ? 'guestPasteCut' : state.notice,
    lostKeys: lostWithLink(state),
    ...change,
  };
}

export function connect(state) {
  const error = ['waiting', 'opening'].includes(state.phase) ? state.error : null;
  const left = leaveLink(state, { phase: 'opening', error });
  // A notice about a plain shell ends with that shell.
  return run({ ...left, notice: state.resumeId || state.guest ? left.notice : null }, 'openLink');
}

export function retry(state, error = null) {
  const retries = wasSteady(state.connectedAt, state.now) ? 0 : state.retries;
  const waiting = leaveLink(state, { phase: 'waiting', error, retries: retries + 1 });
  return retryDelay(retries) > 0 ? after(waiting, retryDelay(retries)) : connect(waiting);
}

/** The next link clears the screen and draws all the output that the node has. */
export const rewind = (state) => ({
  ...state,
  offset: 0,
  beforeOutput: [{ modes: 'reset' }, '\x1bc'],
});

export const letGo = (state) => ({
  ...state,
  resumeId: null,
  started: false,
  offset: 0,
  tail: '',
  command: '',
  beforeOutput: [],
  goal: 'use',
});

export const forget = (state) => letGo(run(state, 'forgetShell', state.resumeId));

/** The resumable shell no longer exists. */
export function finish(state, ending) {
  const ended = leaveLink(forget(state), { phase: 'ended', ending, notice: null });
  return state.goal === 'end' ? run(ended, 'closeTab') : ended;
}

/** Whether a new link would reach the shell without the user's help. */
export const logsInAlone = ({ login }) => login !== 'manual';

/** Hands the held keys to the phase that has just begun. */
export const releaseKeys = (state) =>
  state.heldKeys
    ? run({ ...state, heldKeys: '' }, 'dispatch', {
        type: 'keys',
        bytes: state.heldKeys,
        typed: true,
      })
    : state;

export const holdKeys = (state, { bytes, typed }) =>
  typed && !state.hidden ? { ...state, heldKeys: state.heldKeys + bytes } : state;

/** The text to insert is typed only at a prompt, and never together with the user's own keys. */
export const withInsert = (state, atPrompt) => ({
  ...state,
  insert: '',
  heldKeys: state.heldKeys || (atPrompt ? state.insert : ''),
});

// Longer than any one key.
export const isPaste = ({ bytes, typed }) => typed && bytes.length > 12;

const REDRAW_MS = 150;

/** Programs redraw only for a size that differs, so they are given one for a moment. */
export const sizeEvents = (sendSize) => ({
  resize: (state, { size }) => sendSize({ ...state, size }, size),
  redraw: (state) =>
    state.size
      ? after(sendSize(state, { ...state.size, rows: state.size.rows + 1 }), REDRAW_MS, 'redrawn')
      : state,
  redrawn: (state) => sendSize(state, state.size),
});
