import moment from 'moment';
import { formatPercent } from '@/src/domain/format';
import { t } from '@/src/strings';

/** From a thousand on, ZFS rounds its counts. */
export const formatErrorCount = (count) => (count >= 1000 ? `${count}+` : String(count));

export const describePoolConcern = ({ kind, state, count }) =>
  t(`storage.zfs.concerns.${kind}`, { state, count, amount: formatErrorCount(count) });

/** "Mirror" or "2 × RAID-Z2". Nothing for a mixture, which no short name would describe truly. */
export function describeLayout({ groups }) {
  const members = groups.find(({ role }) => role === 'data')?.members ?? [];
  const names = members
    .filter(({ depth }) => depth === 0)
    .map(({ name }) => /^(mirror|raidz|draid)(\d?)/.exec(name))
    .map((found) => found && t(`storage.zfs.layouts.${found[1]}`, { parity: found[2] }));
  if (new Set(names).size !== 1) return null;
  if (!names[0]) return t(`storage.zfs.layouts.${names.length > 1 ? 'stripe' : 'single'}`);
  return names.length > 1 ? `${names.length} × ${names[0]}` : names[0];
}

export function scanTitle(scan) {
  if (!scan) return t('storage.scan.never');
  if (!scan.phase) return t('storage.scan.unfamiliar');
  const what = t(`storage.scan.${scan.kind}.${scan.phase}`);
  if (scan.phase !== 'finished' || !scan.nodeTime) return what;
  // The node's time zone is not known, so hours would be a guess.
  const days = moment().diff(moment.unix(scan.nodeTime), 'days');
  return t(days < 2 ? 'storage.scan.recently' : 'storage.scan.daysAgo', { what, days });
}

export function scanInBrief(scan) {
  if (scan && !scan.phase) return null;
  return Number.isFinite(scan?.done)
    ? `${scanTitle(scan)} ${formatPercent(scan.done)}`
    : scanTitle(scan);
}

export const isUnfinished = (scan) => ['running', 'paused'].includes(scan?.phase);

export function scanTime(scan) {
  if (!scan.phase || !scan.nodeTime) return scan.text;
  const time = moment.unix(scan.nodeTime).utc().format('D MMM YYYY HH:mm');
  return t(isUnfinished(scan) ? 'storage.scan.since' : 'storage.scan.at', { time });
}
