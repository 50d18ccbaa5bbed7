import { OTHER_CELL } from './inputLine';

// Near the edge nano scrolls sideways and vim wraps.
const EDITOR_MARGIN = 2;

/**
 * What to draw over the `real` line to make it look like the `guessed` one, as
 * `{ cell, character, changed, isCursor }` for each cell. The real cursor's cell is always among
 * them, so that it is covered.
 */
export function layOut(real, guessed, cols) {
  const firstCell = real.cell - real.head.length;
  const cursor = guessed.head.length;
  const column = (real.cell % cols) + cursor - real.head.length;
  if (real.inEditor && (column < 0 || column > cols - EDITOR_MARGIN)) return [];

  const [before, after] = [real, guessed].map(({ head, tail }) => head + tail);
  const cells = [];
  for (let index = 0; index <= Math.max(before.length, after.length); index += 1) {
    const [old, character] = [before[index] ?? ' ', after[index] ?? ' '];
    const [changed, isCursor] = [old !== character, index === cursor];
    if (!changed && !isCursor && index !== real.head.length) continue;
    if (old === OTHER_CELL) return [];
    cells.push({ cell: firstCell + index, character, changed, isCursor });
  }
  return cells;
}
