// A few bytes of output can ask xterm for hours of work. These limits keep the page responsive.

import { Unicode11Addon } from '@xterm/addon-unicode11';

// More than any language or flag emoji puts on one character.
const MOST_ACCENTS = 8;
// In xterm's character properties, the lowest bit joins a character to the cell before it, and
// the bits from this one up are the provider's own.
const JOINS = 1;
const OWN_BITS = 3;

// Scroll, insert and delete lines, tab, and repeat. xterm takes a step for each of their count.
const COUNTED_SEQUENCES = {
  S: 'rows',
  T: 'rows',
  L: 'rows',
  M: 'rows',
  I: 'cols',
  Z: 'cols',
  b: 'cols',
};
const MOST_STEPS_PAST_THE_SCREEN = 50_000;

/** Unicode 11 widths. Accents past the limit go into cells of no width, which are never drawn. */
function limitAccents(terminal) {
  const register = (unicode11) =>
    terminal.unicode.register({
      version: unicode11.version,
      wcwidth: (codePoint) => unicode11.wcwidth(codePoint),
      charProperties(codePoint, preceding) {
        const properties = unicode11.charProperties(codePoint, preceding);
        if (!(properties & JOINS)) return properties;
        const accents = (preceding >> OWN_BITS) + 1;
        return accents > MOST_ACCENTS ? 0 : properties | (accents << OWN_BITS);
      },
    });
  new Unicode11Addon().activate({ unicode: { register } });
  terminal.unicode.activeVersion = '11';
}

/** Scripts write a count such as 999 to mean "all". Those work until one write has too many. */
function limitCounts(terminal) {
  let stepsLeft = MOST_STEPS_PAST_THE_SCREEN;
  terminal.onWriteParsed(() => (stepsLeft = MOST_STEPS_PAST_THE_SCREEN));
  for (const [final, dimension] of Object.entries(COUNTED_SEQUENCES)) {
    terminal.parser.registerCsiHandler({ final }, ([count]) => {
      if (count <= terminal[dimension]) return false;
      const ignored = count > stepsLeft;
      if (!ignored) stepsLeft -= count;
      return ignored;
    });
  }
}

export function limitOutput(terminal) {
  limitAccents(terminal);
  limitCounts(terminal);
}
