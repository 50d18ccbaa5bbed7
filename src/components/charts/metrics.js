import { formatBytes, formatPercent, formatRate } from '@/src/domain/format';
import { formatLoad, peakOf, roundCeiling } from '@/src/domain/history';

const QUIET_CPU = 0.1;

const traffic = (...fields) => ({
  fields,
  format: formatRate,
  ceiling: (peak) => roundCeiling(Math.max(peak, 1000)),
});

/** What each chart draws: its lines, how a value reads, and the value at the top of the plot. */
export const metrics = {
  cpu: {
    fields: ['cpu'],
    format: formatPercent,
    ceiling: (peak) => (peak <= QUIET_CPU ? QUIET_CPU : Math.max(1, peak)),
  },
  ram: {
    fields: ['mem'],
    format: formatBytes,
    ceiling: (peak, points) => Math.max(peak, peakOf(points, ['maxmem']), 1024),
  },
  network: traffic('netin', 'netout'),
  disk: traffic('diskread', 'diskwrite'),
  load: {
    fields: ['load'],
    format: formatLoad,
    ceiling: (peak) => roundCeiling(Math.max(peak, 1)),
  },
};

/** By a line's place in `fields`. The dashes tell the two apart without colour. */
export const lineLooks = [{ tone: 'accent' }, { tone: 'container', dashes: '4 4' }];
