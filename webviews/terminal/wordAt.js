// Paths, addresses and URLs count as one word.
const SEPARATOR = /[\s"'`()[\]{}<>|,;│]/;

/** The first and last cell of the word around a cell, across wrapped lines. */
export function wordAt({ cols, buffer: { active } }, cell) {
  function inWord(index) {
    const content = active.getLine(Math.floor(index / cols))?.getCell(index % cols);
    // The second half of a wide character has no width and no text.
    return (
      Boolean(content) && (content.getWidth() === 0 || !SEPARATOR.test(content.getChars() || ' '))
    );
  }
  const continuesAt = (index) => index % cols > 0 || active.getLine(index / cols)?.isWrapped;

  let [first, last] = [cell, cell];
  if (inWord(cell)) {
    while (first > 0 && continuesAt(first) && inWord(first - 1)) first -= 1;
    while (continuesAt(last + 1) && inWord(last + 1)) last += 1;
  }
  return [first, last];
}

/** The first and last cell of the whole line around a cell, however many rows it wraps over. */
export function lineAt({ cols, buffer: { active } }, cell) {
  let top = Math.floor(cell / cols);
  let bottom = top;
  while (top > 0 && active.getLine(top).isWrapped) top -= 1;
  while (active.getLine(bottom + 1)?.isWrapped) bottom += 1;

  const lastRow = active.getLine(bottom);
  const isBlank = (content) => content.getWidth() > 0 && !content.getChars().trim();
  let column = cols - 1;
  while (column > 0 && isBlank(lastRow.getCell(column))) column -= 1;
  return [top * cols, bottom * cols + column];
}
