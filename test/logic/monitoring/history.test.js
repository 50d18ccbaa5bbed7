import { metrics } from '@/src/components/charts/metrics';
import { nearestPoint, peakOf, timeLabels } from '@/src/domain/history';
import { fetchHistory } from '@/src/proxmox/history';
import { replying } from '../../support/replying';

const END = 1_800_000_000;

test("an old server's 35 hours are cut to a day", async () => {
  const rows = Array.from({ length: 70 }, (_, index) => ({ time: END - index * 1800, cpu: 0.1 }));
  const points = await fetchHistory(replying(rows), { node: 'a' }, 'day');
  expect([points[0].time, points.at(-1).time]).toEqual([END - 86_400, END]);
});

test('a gap is not a zero, and a touch on it reads no neighbour', async () => {
  const client = replying([
    { time: END - 120, cpu: '0.5' },
    { time: END - 60 },
    { time: END, cpu: 0 },
  ]);
  const points = await fetchHistory(client, { node: 'a', type: 'lxc', vmid: 100 }, 'hour');
  expect(client.get.mock.calls[0][0]).toBe('/nodes/a/lxc/100/rrddata');
  expect(points.map(({ cpu }) => cpu)).toEqual([0.5, null, 0]);
  expect(nearestPoint(points, END - 70).cpu).toBeNull();
  expect([peakOf(points, ['cpu']), peakOf(points, ['mem'])]).toEqual([0.5, null]);
});

test.each([
  ['cpu', 0.02, 0.1],
  ['cpu', 0.34, 1],
  ['cpu', 1.08, 1.08],
  ['network', 0, 1000],
  ['network', 13_400_000, 20_000_000],
  ['load', 8.2, 10],
])('a %s chart that peaks at %p reaches %p', (metric, peak, ceiling) => {
  expect(metrics[metric].ceiling(peak, [])).toBe(ceiling);
});

test('an old chart does not end in "now"', () => {
  expect(timeLabels(END, 'hour', END + 90)[2]).toBe('now');
  expect(timeLabels(END, 'hour', END + 900)[2]).toMatch(/^\d\d:\d\d$/);
});
