import moment from 'moment';
import { asNumber } from './fields';

const PHASES = [
  ['running', / in progress since /],
  ['paused', / paused since /],
  ['cancelled', / canceled on /],
  ['finished', / errors on /],
];

// "1 days 02:14:07 to go", or "26h14m to go" before ZFS 0.8.
function secondsLeftIn(text) {
  const [found, days = 0, hours, minutes, seconds = 0] =
    /, (?:(\d+) days )?(\d+)[:h](\d+)(?::(\d+)|m) to go/.exec(text) ?? [];
  return found ? moment.duration({ days, hours, minutes, seconds }).asSeconds() : null;
}

function bytesRepairedIn(text) {
  const [, figure, unit] =
    /^scrub repaired ([\d.]+)([BKMGT]?) /.exec(text) ??
    / ([\d.]+)([BKMGT]?) repaired,/.exec(text) ??
    [];
  return asNumber(figure) && figure * 1024 ** 'BKMGT'.indexOf(unit);
}

function timeIn(text) {
  const written = /\w{3} {1,2}\d\d? \d\d:\d\d:\d\d \d{4}/.exec(text)?.[0] ?? '';
  const time = moment.utc(written, 'MMM D HH:mm:ss YYYY');
  return time.isValid() ? time.unix() : null;
}

/**
 * The "scan" line of `zpool status`, or null if there never was a scan. Unfamiliar wording has no
 * `phase`. ZFS names no time zone, so `nodeTime` is the node's wall clock, read as if it were UTC.
 */
export function readScan(text) {
  if (!text || text === 'none requested') return null;
  const percent = asNumber(/ (\d+)[.,]\d+% done/.exec(text)?.[1]);
  return {
    text,
    kind: text.startsWith('resilver') ? 'resilver' : 'scrub',
    phase: PHASES.find(([, pattern]) => pattern.test(text))?.[0] ?? null,
    nodeTime: timeIn(text),
    done: percent === null ? null : Math.min(1, percent / 100),
    secondsLeft: secondsLeftIn(text),
    repaired: bytesRepairedIn(text),
    errors: asNumber(/ with (\d+) errors/.exec(text)?.[1]),
  };
}
