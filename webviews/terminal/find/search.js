import { findMatches, firstIndex } from './matches';

const RECOUNT_AFTER_MS = 400;

/**
 * A search of one terminal, which needs no browser. It stays on its match while output moves the
 * scrollback, and gives `onCount` each new `{ index, count }`.
 */
export function createSearch(terminal, onCount) {
  let text = '';
  /** The marker follows the current match's row as old rows are dropped. */
  let current;
  let recountTimer;

  const currentCell = () => current && current.marker.line * terminal.cols + current.column;

  /** Counts the matches, and makes the one `step` after the current one current. */
  function count(step) {
    const matches = findMatches(terminal, text);
    const last = matches.count - 1;
    const nearest = current
      ? firstIndex(last, (index) => matches.at(index).cell >= currentCell())
      : last;
    const index = current && last >= 0 ? (nearest + step + matches.count) % matches.count : last;

    forgetMatch();
    if (index >= 0) {
      const { cell } = matches.at(index);
      const { baseY, cursorY } = terminal.buffer.active;
      const marker = terminal.registerMarker(Math.floor(cell / terminal.cols) - baseY - cursorY);
      current = marker && { marker, column: cell % terminal.cols };
    }
    onCount({ index, count: matches.count });
  }

  function forgetMatch() {
    clearTimeout(recountTimer);
    recountTimer = undefined;
    current?.marker.dispose();
    current = undefined;
  }

  function scrollToMatch() {
    const fromTop = current.marker.line - terminal.buffer.active.viewportY;
    if (fromTop < 0 || fromTop >= terminal.rows)
      terminal.scrollLines(fromTop - (terminal.rows >> 1));
  }

  function recountSoon() {
    if (text) recountTimer ??= setTimeout(count, RECOUNT_AFTER_MS, 0);
  }
  terminal.onWriteParsed(recountSoon);
  terminal.onResize(recountSoon);

  return {
    /** New text starts at the newest match, the same text steps, and no text ends the search. */
    find(wanted, forwards) {
      if (wanted !== text) forgetMatch();
      text = wanted;
      if (text) count(forwards ? 1 : -1);
      if (current) scrollToMatch();
    },

    /** The matches in view, as `{ cell, length, isCurrent }`. */
    inView() {
      if (!text) return [];
      const { viewportY, length } = terminal.buffer.active;
      const reach = Math.ceil((2 * text.length) / terminal.cols);
      const matches = findMatches(
        terminal,
        text,
        Math.max(0, viewportY - reach),
        Math.min(length, viewportY + terminal.rows + reach),
      );
      return Array.from({ length: matches.count }, (_, index) => {
        const match = matches.at(index);
        const offset = currentCell() - match.cell;
        return { ...match, isCurrent: offset >= 0 && offset < match.length };
      });
    },
  };
}
