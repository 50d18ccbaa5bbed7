import { createSplitter } from './pieces';
import { thin } from './thinning';

// Painting costs more than parsing, so a backlog is drawn in few, large slices.
const SLICE_BYTES = 128 * 1024;
// During a flood, whatever is drawn scrolls away at once, so little is drawn.
const GLIMPSE = { bytes: 2048, everyMs: 400 };
const FLOOD_OVER_AFTER_MS = 60;
const THIN_AFTER_BYTES = 16 * 1024;
const LIMITS = { most: 8 * 1024 * 1024, kept: 1024 * 1024 };
const LIMITS_AFTER_INTERRUPT = { most: 2 * 1024 * 1024, kept: 64 * 1024 };
const MODE_SWITCH = /\x1b\[\?([\d;]+)[hl]/g;

function toBytes(text) {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes;
}

const lastModeSwitches = (text) =>
  [...new Map(Array.from(text.matchAll(MODE_SWITCH), ([all, mode]) => [mode, all])).values()].join(
    '',
  );

/**
 * Output that a terminal has yet to draw. It never refuses more, because unread output would pile
 * up on the node: it thins what cannot matter, and past a limit skips ahead, writing `gapMark()`.
 */
export function createBacklog(terminal, gapMark) {
  const split = createSplitter(terminal);
  // Strings of bytes, and functions that give text when their turn comes.
  let entries = [];
  let entryBytes = 0;
  let open = '';
  let unthinned = 0;
  let limits = LIMITS;
  let writing = false;
  let floodSeenAt = -Infinity;
  let drawnAt = -Infinity;

  function settle(bytes) {
    if (bytes) entries.push(bytes);
    entryBytes += bytes.length;
  }

  function skipAhead() {
    const steps = entries.filter((entry) => typeof entry === 'function' && entry !== gapMark);
    const bytes = entries.filter((entry) => typeof entry === 'string').join('') + open;
    entries = [];
    entryBytes = 0;
    settle(`\x18${lastModeSwitches(bytes.slice(0, -limits.kept))}`);
    entries.push(...steps, gapMark);
    open = bytes.slice(-limits.kept);
  }

  function takeSlice(most) {
    if (typeof entries[0] === 'function') return [entries.shift()() ?? ''];
    const slice = (entries[0] ?? open).slice(0, most);
    if (entries.length === 0) {
      open = open.slice(most);
    } else {
      entryBytes -= slice.length;
      entries[0] = entries[0].slice(most);
      if (!entries[0]) entries.shift();
    }
    return split(slice).map(toBytes);
  }

  function writeNext() {
    writing = entries.length > 0 || open.length > 0;
    const now = performance.now();
    const flooding = now - floodSeenAt < FLOOD_OVER_AFTER_MS;
    if (!writing) {
      limits = LIMITS;
      unthinned = 0;
    } else if (flooding && now - drawnAt < GLIMPSE.everyMs) {
      setTimeout(writeNext, FLOOD_OVER_AFTER_MS / 3);
    } else {
      drawnAt = now;
      const pieces = takeSlice(flooding ? GLIMPSE.bytes : SLICE_BYTES);
      for (const piece of pieces.slice(0, -1)) terminal.write(piece);
      terminal.write(pieces.at(-1), writeNext);
    }
  }

  return {
    add(bytes) {
      open += bytes;
      unthinned += bytes.length;
      // Waiting for a share of the run keeps the scanning linear.
      if (unthinned > Math.max(THIN_AFTER_BYTES, open.length / 8)) {
        const thinned = thin(open, {
          rows: terminal.rows,
          scrollback: terminal.options.scrollback,
        });
        if (thinned.settled.length + thinned.open.length < open.length)
          floodSeenAt = performance.now();
        settle(thinned.settled);
        open = thinned.open;
        unthinned = 0;
      }
      if (entryBytes + open.length > limits.most) skipAhead();
      if (!writing) writeNext();
    },

    /** Calls `step` once all earlier output is drawn, and writes the text that it returns. */
    addStep(step) {
      settle(open);
      open = '';
      entries.push(step);
      if (!writing) writeNext();
    },

    /** Ctrl+C: the user wants the prompt now, more than the rest of a flood. */
    hurry() {
      if (!writing) return;
      limits = LIMITS_AFTER_INTERRUPT;
      if (entryBytes + open.length > limits.most) skipAhead();
    },
  };
}
