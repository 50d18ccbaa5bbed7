import { asNumber, asText, expectRows } from './fields';
import { repairText } from './repairText';
import { taskPath } from './tasks';

const OPENING_LINES = 200;
const PAGE = 5000;
const TERMINAL_CODES = /\x1b\[[\d;?]*[A-Za-z]|[\x00-\x08\x0b-\x1f]/g;

/** A progress meter redraws its line after a carriage return, so only the last drawing counts. */
function readLine({ t }) {
  const line = typeof t === 'string' ? repairText(t).trimEnd() : (asText(t) ?? '');
  return line.slice(line.lastIndexOf('\r') + 1).replace(TERMINAL_CODES, '');
}

async function fetchLines(client, upid, start, limit) {
  const reply = await client.getPage(`${taskPath(upid)}/log`, { start, limit });
  const lines = expectRows(reply.data).map(readLine);
  if (lines.length === 1 && lines[0] === 'no content') return { lines: [], total: 0 };
  return { lines, total: asNumber(reply.total) };
}

/** The last line is asked for again, because it may have been only half written. */
async function readOn(client, upid, { skipped, lines }) {
  const kept = lines.slice(0, -1);
  const page = await fetchLines(client, upid, skipped + kept.length, PAGE);
  const tail = { skipped, lines: page.lines.length > 0 ? kept.concat(page.lines) : lines };
  return page.lines.length === PAGE ? readOn(client, upid, tail) : tail;
}

/**
 * The end of a log as `{ skipped, lines }`: a long one opens without its `skipped` first lines.
 * Given what an earlier call returned, it adds the lines written since.
 */
export async function fetchLogTail(client, upid, earlier) {
  if (earlier) return readOn(client, upid, earlier);
  const { lines, total } = await fetchLines(client, upid, 0, OPENING_LINES);
  if (lines.length < OPENING_LINES) return { skipped: 0, lines };
  const skipped = Math.max(0, total - OPENING_LINES);
  const tail = await readOn(client, upid, { skipped, lines: [] });
  // A total beyond the log's end would have the screen make room for lines that do not exist.
  return tail.lines.length > 0 ? tail : readOn(client, upid, { skipped: 0, lines });
}

/** One page of the lines that come before line index `end`, in the same shape. */
export async function fetchLogBefore(client, upid, end) {
  const skipped = Math.max(0, end - PAGE);
  const { lines } = await fetchLines(client, upid, skipped, end - skipped);
  return { skipped, lines };
}
