import { timeAway } from '@/src/domain/appLock';

const left = { clock: 1_800_000_000_000, uptime: 500_000 };

test.each([
  ['an ordinary trip', 20, 20, 20],
  ['a phone that slept, when uptime stops', 3600, 5, 3600],
  ['a clock that corrected itself', 19, 20, 20],
  ['a clock set back to before leaving', -600, 20, Infinity],
  ['a clock set back to just after leaving', 10, 45, Infinity],
])('%s', (_, byClock, byUptime, seconds) => {
  const returned = { clock: left.clock + byClock * 1000, uptime: left.uptime + byUptime * 1000 };
  expect(timeAway(left, returned)).toBe(seconds * 1000);
});
