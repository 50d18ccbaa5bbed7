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
