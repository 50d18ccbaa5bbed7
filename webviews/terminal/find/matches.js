const asPattern = (text) => new RegExp(text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'giu');

/** The first index from 0 to `count` for which `isPast` holds, given that it then stays true. */
export function firstIndex(count, isPast) {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Finds `text` in the buffer's rows `from` up to `to`, in any letter case and across wrapped rows.
 * Each row is read once, however long its line. `at(index)` gives a match as `{ cell, length }`,
 * and holds until the next output.
 */
export function findMatches({ buffer: { active }, cols }, text, from = 0, to = active.length) {
  const rowStarts = [];
  let content = '';
  for (let row = from; row < to; row += 1) {
    const line = active.getLine(row);
    if (!line.isWrapped) content += '\n';
    rowStarts.push(content.length);
    content += line.translateToString(true, 0, cols);
  }

  const starts = [];
  const pattern = asPattern(text);
  while (pattern.test(content)) starts.push(pattern.lastIndex - text.length);

  // A cell can hold several characters, and a character can take two cells.
  function cellHolding(offset) {
    const row = firstIndex(rowStarts.length, (index) => rowStarts[index] > offset) - 1;
    const line = active.getLine(from + row);
    const cell = active.getNullCell();
    let column = -1;
    for (let passed = rowStarts[row]; passed <= offset;) {
      line.getCell((column += 1), cell);
      passed += cell.getChars().length || cell.getWidth();
      if (column === cols - 1) break;
    }
    return { cell: (from + row) * cols + column, width: cell.getWidth() };
  }

  return {
    count: starts.length,
    at(index) {
      const [first, last] = [0, text.length - 1].map((step) => cellHolding(starts[index] + step));
      return { cell: first.cell, length: last.cell + last.width - first.cell };
    },
  };
}
