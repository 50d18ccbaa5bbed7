import moment from 'moment';
import { t } from '@/src/strings';
import { NO_VALUE } from './format';

const HOUR = 3600;

export const TIMEFRAME_SECONDS = { hour: HOUR, day: 24 * HOUR, week: 7 * 24 * HOUR };

/** The highest value of these fields, or null when the points hold only gaps. */
export function peakOf(points, fields) {
  const values = points.flatMap((point) => fields.map((field) => point[field]));
  return values.reduce((peak, value) => (value === null ? peak : Math.max(peak, value)), null);
}

/** A field's value in the newest of the last three points that has one. The very last is often a gap. */
export const latestOf = (points, field) =>
  points.slice(-3).reduce((latest, point) => point[field] ?? latest, null);

/** The first round number from `value` up whose half is round too. */
export function roundCeiling(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return ([1, 2, 3, 4, 6, 8].find((step) => step * magnitude >= value) ?? 10) * magnitude;
}

export const nearestPoint = (points, time) =>
  points.reduce((nearest, point) =>
    Math.abs(point.time - time) < Math.abs(nearest.time - time) ? point : nearest,
  );

export const formatLoad = (load) => load?.toFixed(2) ?? NO_VALUE;

export const formatIoDelay = (fraction) =>
  fraction === null ? NO_VALUE : `${(fraction * 100).toFixed(1)}%`;

const TIME_FORMS = { hour: 'HH:mm', day: 'ddd HH:mm', week: 'D MMM' };

/** The start, middle and end of a chart. The end reads "now" only while that is nearly true. */
export function timeLabels(end, timeframe, now) {
  const span = TIMEFRAME_SECONDS[timeframe];
  const label = (time) => moment.unix(time).format(TIME_FORMS[timeframe]);
  return [
    label(end - span),
    label(end - span / 2),
    now - end < span / 15 ? t('charts.now') : label(end),
  ];
}
