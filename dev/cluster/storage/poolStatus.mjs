import moment from 'moment';
import { nowSeconds } from '../units.mjs';

function ctime(seconds) {
  const time = moment.unix(seconds);
  return `${time.format('ddd MMM')} ${time.format('D').padStart(2)} ${time.format('HH:mm:ss YYYY')}`;
}

const SPAN_FORMATS = { 5: 'H[h]m[m]', 6: '[0 days] HH:mm:ss' };

const span = (seconds, pve) => moment.utc(seconds * 1000).format(SPAN_FORMATS[pve] ?? 'HH:mm:ss');

function scanLine({ kind, at, lasts = 17_412, repaired = '0B' }, pve) {
  const left = at + lasts - nowSeconds();
  const scrub = kind === 'scrub';
  if (left <= 0)
    return `${scrub ? 'scrub repaired' : 'resilvered'} ${repaired} in ${span(lasts, pve)} with 0 errors on ${ctime(at + lasts)}`;
  const done = `${repaired} ${scrub ? 'repaired' : 'resilvered'}, ${(100 - (100 * left) / lasts).toFixed(2)}% done`;
  const progress =
    pve === 5
      ? `1.30T scanned out of 3.25T at 189M/s, ${span(left, pve)} to go ${done}`
      : `2.10T scanned at 305M/s, 1.30T issued at 189M/s, 3.25T total ${done}, ${span(left, pve)} to go`;
  return `${kind} in progress since ${ctime(at)} ${progress}`;
}

export const poolState = ({ devices }) =>
  devices.every(({ state }) => state === 'ONLINE') ? 'ONLINE' : 'DEGRADED';

function advice(pool) {
  if (poolState(pool) !== 'ONLINE') {
    return {
      status: 'A device cannot be used. The pool keeps working without redundancy.',
      action: "Replace it with 'zpool replace'.",
    };
  }
  if (!pool.devices.some(({ cksum }) => cksum > 0)) return {};
  return {
    status: 'A device returned bad data, which was corrected from its mirror.',
    action: "Replace the device with 'zpool replace', or reset its counts with 'zpool clear'.",
  };
}

const row = (facts) => ({
  read: 0,
  write: 0,
  cksum: 0,
  msg: '',
  leaf: facts.children ? 0 : 1,
  ...facts,
});

export function poolStatus(pool, pve) {
  const { name, devices, scan } = pool;
  const state = poolState(pool);
  const mirror = row({ name: 'mirror-0', state, children: devices.map(row) });
  return {
    name,
    state,
    ...advice(pool),
    scan: scan && scanLine(scan, pve),
    errors: 'No known data errors',
    leaf: 0,
    children: [pve >= 7 ? row({ name, state, children: [mirror] }) : mirror],
  };
}
