import {
  formatBytes,
  formatDuration,
  formatPercent,
  formatRate,
  NO_VALUE,
} from '@/src/domain/format';
import { coresUsed } from '@/src/domain/guestList';
import { RATE_PARTS, totalRate } from '@/src/domain/guestRates';
import { t, wordFor } from '@/src/strings';
import { describeEnding } from './describeEnding';
import { describeStatus, isLocked } from './guestWords';

const RECENT_START_SECONDS = 15 * 60;

export function recentStart({ uptime }) {
  if (uptime === null || uptime >= RECENT_START_SECONDS) return null;
  return uptime < 60
    ? t('guests.list.justStarted')
    : t('guests.detail.uptime', { duration: formatDuration(uptime, 1) });
}

/** The guest's status, and the one other thing that a row has room for. */
export function describeRow(guest, progress, showNode) {
  const status = describeStatus(guest, progress);
  const withRemark = (label, tone) => ({ status, remark: { label, tone } });
  if (progress?.phase) return { status };
  if (guest.haState === 'error') return withRemark(t('guests.haStates.error'), 'danger');
  if (progress) {
    const { title, tone } = describeEnding({ action: progress.action, ending: progress.ending });
    return withRemark(title, tone);
  }
  if (isLocked(guest)) {
    const activity = guest.status === 'running' && wordFor('guests.activities', guest.lock, null);
    if (activity) return { status: { label: activity, tone: 'accent' } };
    return withRemark(t('guests.list.locked'), 'warning');
  }
  const started = recentStart(guest);
  if (started) return withRemark(started, 'accent');
  return { status, place: showNode && guest.node };
}

/** A row's `main` and `minor` figure. They follow the sort, so that its order can be seen. */
export function rowFigures(guest, sort) {
  if (sort in RATE_PARTS) {
    const rate = totalRate(guest.rates, sort);
    return { kind: rate !== null && sort, main: formatRate(rate) };
  }
  if (guest.mem === null) return { main: NO_VALUE };
  const percent = formatPercent(guest.cpu);
  if (sort !== 'cpu' || guest.cpu === null || !guest.maxcpu)
    return { kind: 'usage', main: percent, minor: formatBytes(guest.mem) };
  return {
    kind: 'cpu',
    main: t('guests.list.cores', { cores: coresUsed(guest).toFixed(2) }),
    minor: t('common.partOf', { part: percent, whole: guest.maxcpu }),
  };
}
