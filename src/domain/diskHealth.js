const WORN_PERCENT = 80;
const WORN_OUT_PERCENT = 90;
// Makers rate hard disks for up to 60 °C.
const HARD_DISK_LIMIT_C = 60;

// Counts that stay at zero on a healthy disk. Its own verdict says PASSED long after they rise.
const COUNT_TONES = {
  criticalWarning: 'danger',
  pending: 'danger',
  uncorrectable: 'danger',
  reallocated: 'warning',
  mediaErrors: 'warning',
};
const NVME_TEMPERATURE_WARNING = 0x02;

const TOO_HOT = { kind: 'tooHot', tone: 'warning' };
const WAS_TOO_HOT = { kind: 'wasTooHot', tone: 'warning' };

/** Heat needs better cooling. Every other concern is about the disk itself. */
export const isHeat = ({ kind }) => kind === TOO_HOT.kind || kind === WAS_TOO_HOT.kind;

const wearConcern = (percent) =>
  percent >= WORN_PERCENT
    ? { kind: 'wear', tone: percent > WORN_OUT_PERCENT ? 'danger' : 'warning', count: percent }
    : null;

function faultOf({ name, failed, measure, amount, value }) {
  if (measure === 'temperature' && failed) return failed === 'now' ? TOO_HOT : WAS_TOO_HOT;
  if (measure === 'criticalWarning' && amount === NVME_TEMPERATURE_WARNING) return TOO_HOT;
  if (failed === 'now') return { kind: 'failingNow', tone: 'danger', name };
  const tone = COUNT_TONES[measure];
  if (tone && amount > 0) return { kind: measure, tone, count: amount };
  // The count cannot be read, but the disk has lowered the attribute's value.
  if (tone && amount === null && value > 0 && value < 100) return { kind: measure, tone };
  return failed ? { kind: 'failedBefore', tone: 'warning', name } : null;
}

/** What is wrong with one attribute or line of a report, as `{ kind, tone }`. Or null. */
export function entryConcern(entry, { wearPercent }) {
  const givesWear = entry.measure === 'wear' && entry.amount === wearPercent;
  return faultOf(entry) ?? (givesWear ? wearConcern(wearPercent) : null);
}

const rankOf = (concern) =>
  concern.tone === 'danger' ? -2 : [TOO_HOT, WAS_TOO_HOT].indexOf(concern);

/** All that is wrong in a S.M.A.R.T. report, worst first. `disk` is its entry in the node's list. */
export function diskConcerns(smart, disk) {
  const { verdict, attributes, lines, wearPercent, tempC, tripTempC } = smart;
  const entries = [...attributes, ...lines];
  const limitC = tripTempC ?? (disk?.type === 'hdd' ? HARD_DISK_LIMIT_C : Infinity);
  const isSilent = verdict === 'unknown' && entries.length === 0 && disk?.hasSmart;
  const concerns = new Set([
    verdict === 'failed' && { kind: 'failed', tone: 'danger' },
    isSilent && { kind: 'silent', tone: 'danger' },
    ...entries.map(faultOf),
    wearConcern(wearPercent),
    tempC > limitC && TOO_HOT,
  ]);
  if (concerns.has(TOO_HOT)) concerns.delete(WAS_TOO_HOT);
  return [...concerns].filter(Boolean).sort((a, b) => rankOf(a) - rankOf(b));
}
