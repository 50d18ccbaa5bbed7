// Cursor keys, mouse reports, focus reports, the alternate screen and bracketed paste.
const TRACKED = [1, 1000, 1002, 1003, 1004, 1006, 1049, 2004];

/** Reports the private modes that are on, so that the app can restore them to a new page. */
export function watchModes(terminal, onChange) {
  const on = new Set();
  const record = (change) => (params) => {
    const before = on.size;
    params.filter((mode) => TRACKED.includes(mode)).forEach(change);
    if (on.size !== before) onChange([...on]);
    return false;
  };
  const turnOff = record((mode) => on.delete(mode));
  terminal.parser.registerCsiHandler(
    { prefix: '?', final: 'h' },
    record((mode) => on.add(mode)),
  );
  terminal.parser.registerCsiHandler({ prefix: '?', final: 'l' }, turnOff);
  // A program that began during an unrecorded gap has drawn on the normal screen. Leaving the
  // alternate one would send the cursor back up, and what follows would overprint the picture.
  terminal.parser.registerCsiHandler(
    { prefix: '?', final: 'l' },
    (params) => params.join() === '1049' && terminal.buffer.active.type === 'normal',
  );
  terminal.parser.registerEscHandler({ final: 'c' }, () => turnOff(TRACKED));
}

/** Gives a function that tells whether a program has laid out the screen, as nano and apt do. */
export function watchLayout(terminal) {
  let hasMargins = false;
  terminal.parser.registerCsiHandler({ final: 'r' }, ([top, bottom]) => {
    hasMargins = top > 1 || (bottom > 0 && bottom < terminal.rows);
    return false;
  });
  terminal.onResize(() => (hasMargins = false));
  return () => hasMargins || terminal.buffer.active.type === 'alternate';
}

export const restoreModes = (modes) => modes.map((mode) => `\x1b[?${mode}h`).join('');

/** Undoes whatever a program that was cut off had set, and keeps the scrollback. */
function resetModes(terminal) {
  // Leaving the alternate screen also moves the cursor, so it is done only when on it.
  const modes = TRACKED.filter(
    (mode) => mode !== 1049 || terminal.buffer.active.type === 'alternate',
  );
  return `\x18\x1b[?${modes.join(';')}l\x1b[!p`;
}

/**
 * What becomes of the modes when the link changes; each gives the text to write. A program that is
 * resumed does not set its modes again, so they are put aside while a login has the screen.
 */
export function modeChanges(terminal, getModes) {
  let aside;

  function reset() {
    aside = undefined;
    return resetModes(terminal);
  }

  return {
    reset,
    setAside() {
      aside ??= getModes();
      return resetModes(terminal);
    },
    takeBack() {
      const modes = aside;
      return modes && reset() + restoreModes(modes);
    },
  };
}
