const MODIFIERS = { 0xffe1: 'shift', 0xffe3: 'ctrl', 0xffe9: 'alt' };
const DELETE = 0xffff;

const SEQUENCES = {
  0xff08: '\x7f',
  0xff09: '\t',
  0xff0d: '\r',
  0xff1b: '\x1b',
  0xff50: '\x1bOH',
  0xff51: '\x1bOD',
  0xff52: '\x1bOA',
  0xff53: '\x1bOC',
  0xff54: '\x1bOB',
  0xff55: '\x1b[5~',
  0xff56: '\x1b[6~',
  0xff57: '\x1bOF',
  [DELETE]: '\x1b[3~',
};

const UNSHIFTED = "`1234567890-=[]\\;',./abcdefghijklmnopqrstuvwxyz ";
const SHIFTED = '~!@#$%^&*()_+{}|:"<>?ABCDEFGHIJKLMNOPQRSTUVWXYZ ';

/** Reads keys as QEMU does: a keysym only picks a key of a US keyboard, and Shift picks its sign. */
export function createKeyReader({ onInput, onCtrlAltDel }) {
  const held = {};

  function characterOf(keysym) {
    const sign = String.fromCodePoint(Math.min(keysym, 0xff));
    const place = Math.max(UNSHIFTED.indexOf(sign), SHIFTED.indexOf(sign));
    const character = (held.shift ? SHIFTED : UNSHIFTED)[place];
    return character && held.ctrl ? String.fromCharCode(character.charCodeAt(0) & 0x1f) : character;
  }

  return (keysym, down) => {
    if (MODIFIERS[keysym]) held[MODIFIERS[keysym]] = down;
    const input = down && (SEQUENCES[keysym] ?? characterOf(keysym));
    if (!input) return;
    if (keysym === DELETE && held.ctrl && held.alt) onCtrlAltDel();
    else onInput(held.alt ? `\x1b${input}` : input);
  };
}
