// Makers use wear attributes in different ways, and a report does not say which. These rules go by
// an attribute's own figures, so they need no list of models. Where none fits, there is no figure.

// smartctl gives these names only to drives that it knows.
const LIFE_NAME = /Life(time)?_(Left|Remain|Used)|Remaining_Life/;
// Any unknown drive's 177 and 233 get these names. WD's 230 counts up or down, by firmware.
const DEFAULT_NAME = /^\d+ Wear_Leveling_Count|^233 Media_Wearout_Indicator/;

const MOST_ERASES_WHEN_NEW = 30;

function fromLifeAttribute({ id, value, threshold, count, isMaintained }) {
  // A raw 0 can mean "unused" as well as "no life left".
  const rawIsPercent = count <= 100 && (count > 0 || (id === 169 && value === 0));
  // Some firmware never lowers the value, or raises it. The raw figure is then the life left.
  if (!isMaintained || value === 100) {
    if (rawIsPercent && (id === 169 || !threshold)) return 100 - count;
    return isMaintained && id !== 169 ? 0 : null;
  }
  // Past its rated life, the value wraps around below zero.
  if (value > 100) return value + count === 356 ? count : null;
  return 100 - value;
}

function fromDefaultName({ id, value, worst, threshold, count, isMaintained, isPrefail }) {
  if (!isMaintained || value > 100 || (value === 0 && !worst && !threshold)) return null;
  // A new drive and an attribute that never moves both say 100.
  if (value === 100) return count <= MOST_ERASES_WHEN_NEW && !(threshold >= 50) ? 0 : null;
  if (id !== 233) return 100 - value;
  // A value that counts down is never above its worst value. Many drives count gigabytes here.
  const countsDown = !(worst < value);
  return countsDown && (count === 0 || isPrefail || threshold > 0) ? 100 - value : null;
}

/** The percentage of its rated life that an ATA attribute shows a drive to have used, or null. */
export function wearOf({ id, name, flags, ...figures }) {
  if (figures.value === null) return null;
  const facts = {
    ...figures,
    id: Number(id),
    isMaintained: figures.threshold > 0 || !flags?.startsWith('------'),
    isPrefail: Boolean(flags?.startsWith('P')),
  };
  if (LIFE_NAME.test(name)) return fromLifeAttribute(facts);
  return DEFAULT_NAME.test(`${id} ${name}`) ? fromDefaultName(facts) : null;
}
