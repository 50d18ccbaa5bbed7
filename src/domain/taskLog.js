const BLOCK_LINES = 12;

// Backups and migrations put a guest's ID, a time or "INFO:" before a tool's own words.
const ERROR = /(^\s*|[\d:] )(ERROR\b|[Ee]rror( \d+ ?)?:|E: )|^TASK ERROR/;
const WARNING = /(^\s*|[\d:] )(WARN(ING)?\b|[Ww]arning:|W: )|^TASK WARNINGS/;

/** The outcome that a line speaks of: failed, warning, ok, or null for an ordinary one. */
export function outcomeOfLine(line) {
  if (ERROR.test(line)) return 'failed';
  if (WARNING.test(line)) return 'warning';
  return line === 'TASK OK' ? 'ok' : null;
}

/** Adds to a part of a log, `{ skipped, lines }`, the indexes of its first error and warning. */
export function markProblems({ skipped, lines }) {
  const firstOf = (pattern) => {
    const index = lines.findIndex((line) => pattern.test(line));
    return index < 0 ? null : skipped + index;
  };
  return { skipped, lines, failed: firstOf(ERROR), warning: firstOf(WARNING) };
}

function firstProblem(parts, outcome) {
  const part = parts.find((each) => each[outcome] !== null);
  return part && { outcome, index: part[outcome] };
}

/** One log from its marked parts, in order. The first `missing` lines have not been read yet. */
export function joinLog(parts) {
  const missing = parts[0].skipped;
  const tail = parts.at(-1);
  const lines = () => parts.flatMap((part) => part.lines);
  return {
    missing,
    length: tail.skipped + tail.lines.length,
    problem: firstProblem(parts, 'failed') ?? firstProblem(parts, 'warning'),
    lines,
    text: () => lines().join('\n'),
    lineAt(index) {
      const part = parts.findLast(({ skipped }) => skipped <= index);
      return part?.lines[index - part.skipped];
    },
  };
}

/**
 * Cuts a log into `{ start, end }` runs of lines, since a list lays out every item that it has.
 * The line at `landmark` starts a run, so that the list can scroll to exactly there.
 */
export function cutIntoBlocks(length, landmark) {
  const blocks = [];
  for (let start = 0; start < length; start += BLOCK_LINES) {
    const end = Math.min(start + BLOCK_LINES, length);
    if (landmark > start && landmark < end)
      blocks.push({ start, end: landmark }, { start: landmark, end });
    else blocks.push({ start, end });
  }
  return blocks;
}
