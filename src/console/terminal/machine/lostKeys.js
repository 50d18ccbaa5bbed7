// A command with keys missing from its middle is another command, and the rest of a password could
// land at a new `login:`. So once keys may have been lost, no more are sent until the user has looked.

const CTRL_C = '\x03';

export const loseKeys = (state) => ({ ...state, lostKeys: state.lostKeys ?? 'keysLost' });

/** Hands the user's keys to the phase's `take`, unless they are paused. Ctrl+C is always safe. */
export function passKeys(state, keys, take) {
  if (state.lostKeys && keys.bytes !== CTRL_C) return state;
  const endsLine = ['\r', CTRL_C].includes(keys.bytes.at(-1));
  const unconfirmed = state.flow && { serial: state.asked + 1, endsLine };
  return take({ ...state, lostKeys: null, unconfirmed }, keys);
}

/** Keys have arrived once a later status request is answered, or a line break follows their Enter. */
export function confirmKeys(state, { type, serial, bytes }) {
  const { unconfirmed } = state;
  const arrived =
    (type === 'status' && serial >= unconfirmed?.serial) ||
    (type === 'output' && unconfirmed?.endsLine && bytes.includes('\n'));
  return arrived ? { ...state, unconfirmed: null } : state;
}

/** What a link that ends now may not have delivered. */
export function lostWithLink({ lostKeys, paste, resumeId, unconfirmed, heldKeys }) {
  if (paste && resumeId) return 'pasteCut';
  return lostKeys ?? (unconfirmed || heldKeys ? 'keysLost' : null);
}
