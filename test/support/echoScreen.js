import { Terminal } from '@xterm/headless';
import { createPredictor } from '@/webviews/terminal/echo/predictor';

export const PROMPT = 'root@pve:~# ';
/** What bash writes before it reads a command, and once it has one. */
export const READING = '\x1b[?2004h';
export const ACCEPTED = '\r\n\x1b[?2004l\r';

/** A predictor on a headless terminal, with a clock that only the test moves. */
export function echoScreen({ roundTripMs = 300, cols = 40 } = {}) {
  const terminal = new Terminal({ cols, rows: 6, allowProposedApi: true });
  let time = 0;
  const predictor = createPredictor(terminal, () => time);

  const screen = {
    terminal,
    predictor,
    type: (...keys) => keys.forEach(predictor.sent),
    wait: (ms) => (time += ms),

    output(text) {
      // After input, xterm parses at once and not on a timer.
      terminal.input('');
      terminal.write(text);
    },

    /** Types keys, and gives their answer a round trip later. */
    exchange(keys, answer = keys) {
      screen.type(keys);
      screen.wait(roundTripMs);
      screen.output(answer);
    },

    /** The characters that only the guess shows. */
    guessed: () =>
      (predictor.guess()?.cells ?? [])
        .filter(({ changed }) => changed)
        .map(({ character }) => character)
        .join('')
        .trim(),

    /** The cursor's row as the user sees it, with "|" before the cursor. */
    row() {
      const { active } = terminal.buffer;
      const cells = predictor.guess()?.cells ?? [];
      const cursor =
        cells.find(({ isCursor }) => isCursor)?.cell ??
        (active.baseY + active.cursorY) * cols + active.cursorX;
      const row = Math.floor(cursor / cols);
      const seen = [...active.getLine(row).translateToString()];
      for (const { cell, character } of cells)
        if (Math.floor(cell / cols) === row) seen[cell % cols] = character;
      seen.splice(cursor % cols, 0, '|');
      return seen.join('').trimEnd();
    },
  };
  return screen;
}

/** At the second prompt of a bash whose first has echoed. */
export function atKnownPrompt(options) {
  const screen = echoScreen(options);
  screen.output(READING + PROMPT);
  screen.exchange('w');
  screen.exchange('\r', ACCEPTED + READING + PROMPT);
  return screen;
}

/** In an editor, told by its last row, that has echoed one letter. */
export function inEditor(lastRow = '-- INSERT --') {
  const screen = atKnownPrompt();
  screen.exchange('edit\r', `edit${ACCEPTED}\x1b[?1049h${READING}\x1b[6H${lastRow}\x1b[H`);
  screen.exchange('a');
  return screen;
}
