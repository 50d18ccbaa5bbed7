import { chordOf } from './keysyms';

// QEMU gives the guest a press or a release every 10 ms, and drops what its queue cannot hold.
const MS_PER_KEY = 24;
const REPORT_EVERY = 10;

const interrupts = ({ key, ctrl, alt }) =>
  key === 'Escape' || (ctrl && key.toLowerCase() === 'c') || (ctrl && alt && key === 'Delete');

/**
 * Sends keys and pasted text in order, no faster than a guest takes them.
 * `onProgress({ done, total, stopped })` follows the pasted text.
 */
export function createTypist({ sendKey, onProgress }) {
  let waiting = [];
  let progress;
  let timer;

  function count() {
    progress.done += 1;
    const finished = progress.done === progress.total;
    if (finished || progress.done % REPORT_EVERY === 0) onProgress({ ...progress });
    if (finished) progress = undefined;
  }

  function sendNext() {
    timer = undefined;
    const press = waiting.shift();
    if (!press) return;
    const chord = chordOf(press);
    chord.forEach((keysym) => sendKey(keysym, true));
    chord.reverse().forEach((keysym) => sendKey(keysym, false));
    timer = setTimeout(sendNext, chord.length * MS_PER_KEY);
    if (press.pasted) count();
  }

  function add(presses) {
    waiting.push(...presses);
    if (!timer) sendNext();
  }

  /** The keys behind the text go too: Enter must not send half a password or command. */
  function stopText() {
    if (!progress) return;
    waiting = [];
    onProgress({ ...progress, stopped: true });
    progress = undefined;
  }

  return {
    stopText,

    press(press) {
      if (interrupts(press)) stopText();
      add([press]);
    },

    type(text) {
      const presses = [...text].map((key) => ({ key, pasted: true }));
      progress ??= { done: 0, total: 0 };
      progress.total += presses.length;
      add(presses);
    },

    dropAll() {
      stopText();
      waiting = [];
    },
  };
}
