import moment from 'moment';
import { t } from '@/src/strings';

/** Stands wherever a figure is not known. Every formatter gives it for null. */
export const NO_VALUE = '—';

const BINARY = { step: 1024, units: ['B', 'KiB', 'MiB', 'GiB', 'TiB', 'PiB'] };
const DECIMAL = { step: 1000, units: ['B', 'kB', 'MB', 'GB', 'TB', 'PB'] };

const whenKnown =
  (format) =>
  (value, ...rest) =>
    Number.isFinite(value) ? format(value, ...rest) : NO_VALUE;

const rounded = (value) => String(Number(value.toFixed(value < 20 ? 1 : 0)));

function unitFor(bytes, { step, units }) {
  let power = 0;
  while (power < units.length - 1 && Math.round(bytes / step ** power) >= step) power += 1;
  return { divisor: step ** power, unit: units[power] };
}

function formatSize(bytes, scale) {
  const { divisor, unit } = unitFor(bytes, scale);
  return `${rounded(bytes / divisor)} ${unit}`;
}

export const formatBytes = whenKnown((bytes) => formatSize(bytes, BINARY));

/** Powers of 1,000, as on a disk's label. */
export const formatDecimalBytes = whenKnown((bytes) => formatSize(bytes, DECIMAL));

export const formatRate = whenKnown((bytesPerSecond) => `${formatDecimalBytes(bytesPerSecond)}/s`);

/** "37 of 64 GiB", or "142 MiB of 2 GiB" when the shared unit would hide the part. */
export function formatBytesOf(used, total) {
  if (!Number.isFinite(used) || !(total > 0)) return NO_VALUE;
  const inUnit = used / unitFor(total, BINARY).divisor;
  const part = inUnit >= 1 || used === 0 ? rounded(inUnit) : formatBytes(used);
  return t('common.partOf', { part, whole: formatBytes(total) });
}

export const formatPercent = whenKnown((fraction) => `${Math.round(fraction * 100)}%`);

/** The largest units of a span: "12 d 4 h", "4 min 12 s". */
export const formatDuration = whenKnown((seconds, unitCount = 2) => {
  const span = moment.duration(Math.max(0, seconds), 'seconds');
  const parts = [
    [Math.floor(span.asDays()), 'd'],
    [span.hours(), 'h'],
    [span.minutes(), 'min'],
    [span.seconds(), 's'],
  ];
  const first = parts.findIndex(([count]) => count > 0);
  if (first < 0) return '0 s';
  return parts
    .slice(first, first + unitCount)
    .filter(([count]) => count > 0)
    .flat()
    .join(' ');
});

/** How long ago a moment was, from milliseconds since 1970: "just now", "3 min ago". */
export const formatAge = whenKnown((atMs, nowMs = Date.now()) => {
  // The phone's clock has been set back since then.
  if (atMs - Math.max(nowMs, Date.now()) > 15_000) return t('common.unknownAge');
  const seconds = (nowMs - atMs) / 1000;
  return seconds < 15
    ? t('common.justNow')
    : t('common.ago', { duration: formatDuration(seconds, 1) });
});

/** A server's time in seconds since 1970, in the phone's time zone: "Today 02:00", "3 Jan 14:20". */
export const formatTime = whenKnown((unixSeconds, nowMs = Date.now()) => {
  const time = moment.unix(unixSeconds);
  if (!time.isValid()) return NO_VALUE;
  const date = time.isSame(nowMs, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm';
  return time.calendar(nowMs, {
    sameDay: `[${t('common.today')}] HH:mm`,
    lastDay: `[${t('common.yesterday')}] HH:mm`,
    nextDay: date,
    lastWeek: date,
    nextWeek: date,
    sameElse: date,
  });
});

/** Joins the facts that are present with a middle dot. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
