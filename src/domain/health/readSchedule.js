export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** The checks of a resting screen make one request this often. */
export const TURN_MS = 15_000;

const CURRENT_FOR_MS = 30 * MINUTE_MS;

/** A time in the future was taken before the phone's clock was set back, so it counts as long ago. */
export const ageOf = (at, now) => (at <= now ? now - at : Infinity);

/** Whether a reply is too old to trust: its node has rebooted, or it has missed several turns. */
export const isOutdated = ({ data, everyMs, ageMs, predatesBoot, isRenewable }) =>
  isRenewable &&
  data !== undefined &&
  (predatesBoot || ageMs > Math.max(3 * everyMs, CURRENT_FOR_MS));

const latenessOf = ({ ageMs, everyMs, error }) => ageMs / (error ? MINUTE_MS : everyMs);

/** The read that is furthest past its `everyMs`, if any is. A failed one is due after a minute. */
export const mostOverdue = (reads) =>
  reads
    .filter(
      (read) => read.isRenewable && !read.isPending && !read.isFetching && latenessOf(read) >= 1,
    )
    .reduce((most, read) => (most && latenessOf(most) >= latenessOf(read) ? most : read), null);
