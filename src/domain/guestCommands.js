// Commands to insert in a node's terminal. Only numbers go into them.

const MARGIN_SECONDS = 120;

/**
 * When a guest stopped, as `{ seenAt, from, to }` in seconds. A stopped guest's history has no
 * CPU figure, or zeros. `seenAt` is null when the history has nothing after `startedAt`.
 */
export function stopWindow(points, startedAt) {
  const step = points.length > 1 ? points[1].time - points[0].time : 60;
  const last = points.findLast(({ cpu, mem }) => cpu > 0 || mem > 0);
  const seenAt = last?.time >= startedAt ? last.time : null;
  const around = seenAt ?? startedAt;
  const end = seenAt ?? Math.max(startedAt, points[0]?.time ?? Infinity);
  return { seenAt, from: around - step - MARGIN_SECONDS, to: end + step + MARGIN_SECONDS };
}

/** The lines about this guest, memory or crashes. Times after @ mean the same in every time zone. */
export function journalCommand({ vmid }, { from, to }) {
  const until = Number.isFinite(to) ? ` --until @${Math.ceil(to)}` : '';
  return `journalctl --since @${Math.floor(from)}${until} | grep -iwE '${vmid}|oom|segfault|boot' | tail -n 40`;
}

export const enterCommand = ({ vmid }) => `pct enter ${vmid}`;
