const WORN_PERCENT = 80;
const WORN_OUT_PERCENT = 90;

// Counts that stay at zero on a sound disk. Its own verdict says PASSED long after they rise.
const COUNT_TONES = {
  criticalWarning: 'danger',
  pending: 'danger',
  uncorrectable: 'danger',
  reallocated: 'warning',
  mediaErrors: 'warning',
};

export const dangerFirst = (concerns) =>
  ['danger', 'warning'].flatMap((wanted) => concerns.filter(({ tone }) => tone === wanted));

const wearConcern = (percent) =>
  percent >= WORN_PERCENT
    ? { kind: 'wear', tone: percent > WORN_OUT_PERCENT ? 'danger' : 'warning', count: percent }
    : null;

function faultOf({ name, failed, measure, amount }) {
  if (failed === 'now') return { kind: 'failingNow', tone: 'danger', name };
  const tone = COUNT_TONES[measure];
  if (tone && amount > 0) return { kind: measure, tone, count: amount };
  return failed ? { kind: 'failedBefore', tone: 'warning', name } : null;
}

/** What is wrong with one attribute or line of a report, as `{ kind, tone }`. Or null. */
export function entryConcern(entry, { wearPercent }) {
  const givesWear = entry.measure === 'wear' && entry.amount === wearPercent;
  return faultOf(entry) ?? (givesWear ? wearConcern(wearPercent) : null);
}

/** All that is wrong in a S.M.A.R.T. report, worst first. */
export const diskConcerns = ({ verdict, attributes, lines, wearPercent }) =>
  dangerFirst(
    [
      verdict === 'failed' && { kind: 'failed', tone: 'danger' },
      ...[...attributes, ...lines].map(faultOf),
      wearConcern(wearPercent),
    ].filter(Boolean),
  );
