import { toNode } from '@/src/console/terminal/nodeProtocol';
import { show, write } from './state';

// Reads the output that the node has kept, by its offset.

const TAIL_BYTES = 1024;

// The server stores whatever the phone has not read, and Ctrl+C would wait behind it. So the node
// may send only as much ahead as the link carries in this time, beyond its round trips.
const AHEAD_MS = 300;
const LONGEST_ROUND_TRIP_MS = 600;
// The script's WINDOW.
const LEAST_WINDOW = 128 * 1024;
const LARGEST_WINDOW = 4 * 1024 * 1024;
const FASTEST_GROWTH = 4;

export const startFlow = ({ offset, now, scriptSentAt }) => ({
  from: offset,
  since: now,
  window: LEAST_WINDOW,
  aheadMs: AHEAD_MS + 2 * Math.min(now - scriptSentAt, LONGEST_ROUND_TRIP_MS),
});

export const sendLimit = (state) => write(state, toNode.limit(state.flow.from + state.flow.window));

/** Lets the node send more, once half of what it may send has arrived. */
function allowMore(state) {
  const { offset, now, flow } = state;
  const arrived = offset - flow.from;
  if (arrived < flow.window / 2) return state;
  const carried = Math.round((arrived * flow.aheadMs) / Math.max(1, now - flow.since));
  const most = Math.min(carried, flow.window * FASTEST_GROWTH, LARGEST_WINDOW);
  const window = Math.max(LEAST_WINDOW, most);
  return sendLimit({ ...state, flow: { ...flow, from: offset, since: now, window } });
}

/** Does nothing on the node unless the link is further behind than this. */
export const skipMessage = ({ flow }) => toNode.skip(Math.round(flow.window / 2));

/** Old output is drawn at the size for which it was written. */
function withSizes(bytes, { offset, replay }) {
  const items = [];
  let sizes = replay.sizes;
  let done = 0;
  while (sizes[0]?.offset < offset + bytes.length) {
    const [{ offset: from, ...size }, ...later] = sizes;
    const cut = Math.max(done, from - offset);
    const outdated = later[0]?.offset <= offset + cut;
    items.push(bytes.slice(done, cut), !outdated && { size });
    [done, sizes] = [cut, later];
  }
  return { items: [...items, bytes.slice(done)], replay: { ...replay, sizes } };
}

export function addRecorded(state, bytes) {
  const { items, replay } = state.replay
    ? withSizes(bytes, state)
    : { items: [bytes], replay: null };
  const next = {
    ...state,
    replay,
    beforeOutput: [],
    offset: state.offset + bytes.length,
    tail: (state.tail + bytes.slice(-TAIL_BYTES)).slice(-TAIL_BYTES),
  };
  return show(allowMore(next), ...state.beforeOutput, ...items);
}

/** Skipped bytes never crossed the link, so they say nothing of its speed. */
export function moveTo(state, offset) {
  if (offset === state.offset) return state;
  const from = state.flow.from + offset - state.offset;
  return sendLimit({ ...state, offset, flow: { ...state.flow, from } });
}
