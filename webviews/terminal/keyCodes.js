const ESC = '\x1b';

const CURSOR_KEYS = {
  ArrowUp: 'A',
  ArrowDown: 'B',
  ArrowRight: 'C',
  ArrowLeft: 'D',
  Home: 'H',
  End: 'F',
};
const LOW_FUNCTION_KEYS = { F1: 'P', F2: 'Q', F3: 'R', F4: 'S' };
const NUMBERED_KEYS = {
  Insert: 2,
  Delete: 3,
  PageUp: 5,
  PageDown: 6,
  F5: 15,
  F6: 17,
  F7: 18,
  F8: 19,
  F9: 20,
  F10: 21,
  F11: 23,
  F12: 24,
};
const PLAIN_KEYS = { Enter: '\r', Tab: '\t', Escape: ESC, Backspace: '\x7f' };
const WITH_CTRL = {
  Backspace: '\b',
  ' ': '\0',
  2: '\0',
  3: ESC,
  4: '\x1c',
  5: '\x1d',
  6: '\x1e',
  7: '\x1f',
  8: '\x7f',
  '/': '\x1f',
  '-': '\x1f',
  '?': '\x7f',
};

function controlCode(key) {
  if (key in WITH_CTRL) return WITH_CTRL[key];
  return /^[@-~]$/.test(key) ? String.fromCharCode(key.charCodeAt(0) & 0x1f) : undefined;
}

/** What an xterm sends for a key press. */
export function encodeKey({ key, ctrl, alt, shift }, applicationCursor) {
  const modifiers = 1 + (shift ? 1 : 0) + (alt ? 2 : 0) + (ctrl ? 4 : 0);
  const letter = CURSOR_KEYS[key] ?? LOW_FUNCTION_KEYS[key];

  if (letter && modifiers > 1) return `${ESC}[1;${modifiers}${letter}`;
  if (letter) return `${ESC}${applicationCursor || key in LOW_FUNCTION_KEYS ? 'O' : '['}${letter}`;
  if (key in NUMBERED_KEYS)
    return `${ESC}[${NUMBERED_KEYS[key]}${modifiers > 1 ? `;${modifiers}` : ''}~`;
  if (key === 'Tab' && shift) return `${ESC}[Z`;

  const code = (ctrl ? controlCode(key) : undefined) ?? PLAIN_KEYS[key] ?? key;
  return alt ? ESC + code : code;
}
