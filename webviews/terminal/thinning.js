// Output is handled as one character per byte, so that the engine's own searches do the scanning.

// Anything but text, colours and erase-in-line can change what later text does.
const STATE_CHANGE = /\x1b(?!\[[\d;:]*(?:[mK]|$)|$)|[\x0e\x0f\x18\x1a]|\xc2[\x80-\x9f]/g;
const STATE_CHANGE_STARTS = [...'\x1b\x0e\x0f\x18\x1a\xc2'];
const COLOUR = /\x1b\[[\d;:]*m/g;
const COLOUR_RESETS = ['\x1b[m', '\x1b[0m', '\x1b[00m', '\x1b[0;'];

function coloursLeftBy(text) {
  if (!text.includes('\x1b')) return '';
  const lastReset = Math.max(0, ...COLOUR_RESETS.map((reset) => text.lastIndexOf(reset)));
  return text.slice(lastReset).match(COLOUR)?.join('') ?? '';
}

/**
 * Drops the middle of a run of plain lines. The first screenful stays because it lands on what is
 * already there, and enough of the end stays to fill the screen and the scrollback.
 */
function thinRun(run, { rows, scrollback }) {
  const linesToKeep = scrollback + 2 * rows;
  if (run.length < 2 * linesToKeep) return run;

  let from = 0;
  for (let line = 0; line <= rows && from >= 0; line += 1) from = run.indexOf('\r\n', from + 1);
  let to = run.length;
  for (let line = 0; line < linesToKeep && to > from; line += 1)
    to = run.lastIndexOf('\r\n', to - 1);

  if (from < 0 || to <= from) return run;
  return run.slice(0, from) + coloursLeftBy(run.slice(from, to)) + run.slice(to);
}

/** Output that leaves the terminal exactly as `bytes` would. `open` is the run that may yet grow. */
export function thin(bytes, size) {
  let settled = '';
  let start = 0;
  // Six searches for one byte are many times faster than the pattern.
  const plain = !STATE_CHANGE_STARTS.some((byte) => bytes.includes(byte));
  for (const { index } of plain ? [] : bytes.matchAll(STATE_CHANGE)) {
    settled += thinRun(bytes.slice(start, index), size);
    start = index;
  }
  return { settled, open: thinRun(bytes.slice(start), size) };
}
