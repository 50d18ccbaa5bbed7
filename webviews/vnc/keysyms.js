const [SHIFT, CONTROL, ALT] = [0xffe1, 0xffe3, 0xffe9];
const F1 = 0xffbe;

const NAMED = {
  Backspace: 0xff08,
  Tab: 0xff09,
  '\t': 0xff09,
  Enter: 0xff0d,
  '\n': 0xff0d,
  Escape: 0xff1b,
  Home: 0xff50,
  ArrowLeft: 0xff51,
  ArrowUp: 0xff52,
  ArrowRight: 0xff53,
  ArrowDown: 0xff54,
  PageUp: 0xff55,
  PageDown: 0xff56,
  End: 0xff57,
  Insert: 0xff63,
  Meta: 0xffeb,
  Delete: 0xffff,
  ...Object.fromEntries(Array.from({ length: 12 }, (_, index) => [`F${index + 1}`, F1 + index])),
};

// QEMU presses the key that bears a symbol and nothing else, so "!" alone would arrive as "1".
const SHIFTED = /^[A-Z~!@#$%^&*()_+{}|:"<>?]$/;

/** QEMU drops a character that its keyboard layout lacks, and that is US English by default. */
export const hasKey = (key) => key in NAMED || /^[ -~]$/.test(key);

const keysymOf = (key) => NAMED[key] ?? key.charCodeAt(0);

/** The keysyms to hold down, in order, for one press. */
export const chordOf = ({ key, ctrl, alt, shift }) =>
  [ctrl && CONTROL, alt && ALT, (shift || SHIFTED.test(key)) && SHIFT, keysymOf(key)].filter(
    Boolean,
  );
