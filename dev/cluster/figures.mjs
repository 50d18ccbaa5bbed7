import { drift, noise } from './noise.mjs';
import { DAY, HOUR, nowSeconds } from './units.mjs';

/** Servers take a reading every 10 seconds. */
export const lastReading = () => Math.floor(nowSeconds() / 10) * 10;

const traffic = (seed, time, typical) => Math.round(typical * drift(seed, time, 1) ** 3);

export const nodeFigures = ({ seed, load, memory, maxmem }, time) => ({
  cpu: Math.min(1, load * drift(seed, time, 0.9)),
  mem: Math.round(maxmem * memory * drift(seed + 1, time, 0.03)),
  netin: traffic(seed + 2, time, 9e6),
  netout: traffic(seed + 3, time, 4e6),
});

export const guestUsage = ({ seed, load, maxmem, maxdisk, diskShare, type, status }, time) => ({
  cpu: status === 'running' ? Math.min(1, load * drift(seed, time, 1)) : 0,
  mem: Math.round(maxmem * (0.3 + noise(seed, 1) * 0.45) * drift(seed + 1, time, 0.08)),
  disk: type === 'lxc' ? Math.round(maxdisk * (diskShare ?? 0.2 + noise(seed, 2) * 0.5)) : 0,
});

const BYTES_PER_SECOND = { netin: 6e6, netout: 2e6, diskread: 3e6, diskwrite: 5e6 };

/** Maps each of a guest's usual rates. The guest that loads the disks is not the one with most CPU. */
const mapRates = ({ seed, load, rates }, change) =>
  Object.fromEntries(
    Object.entries(BYTES_PER_SECOND).map(([name, rate], index) => [
      name,
      change(rates?.[name] ?? rate * load * (0.1 + 4 * noise(seed, index + 3) ** 3), index),
    ]),
  );

export const guestRates = (guest, time) =>
  mapRates(guest, (rate, index) => traffic(guest.seed + 2 + index, time, rate));

export function guestCounters(guest, time) {
  const uptime = Math.max(1, time - guest.bootedAt);
  return { uptime, ...mapRates(guest, (rate) => Math.round(uptime * rate)) };
}

const SPANS = { hour: HOUR, day: DAY, week: 7 * DAY, month: 30 * DAY, year: 365 * DAY };

export const HISTORY_PARAMS = {
  timeframe: { required: true, oneOf: Object.keys(SPANS) },
  cf: { oneOf: ['AVERAGE', 'MAX'] },
};

/** rrddata. Where `figuresAt` gives nothing, a point holds only its time. */
export function history(world, timeframe, figuresAt) {
  const count = world.pve >= 9 ? ({ hour: 60, week: 336 }[timeframe] ?? 1440) : 70;
  const step = SPANS[timeframe] / (world.pve >= 9 ? count : 60);
  const end = Math.floor(nowSeconds() / step) * step;
  return Array.from({ length: count }, (_, index) => {
    const time = end - (count - 1 - index) * step;
    return { time, ...figuresAt(time) };
  });
}

/** Whether a node or guest was off at a past time: each was for a while before its last boot. */
export const wasDown = ({ status, bootedAt, lostAt = bootedAt - 9 * HOUR }, time) =>
  time > lostAt && (status === 'stopped' || time < bootedAt);
