import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useSettings } from '@/src/stores/settings';
import { connectToDemo, launch, press, settle, shown } from './screens';

let server;

async function openRestingDashboard(options) {
  server = await connectToDemo(options);
  delete server.world.node('borealis').sensors;
  await launch();
  await press(/^Lab/);
  await settle(1000);
}

async function requestsIn(seconds, reply = (answer) => answer()) {
  const lines = [];
  server.fault = (answer, line) => lines.push(line) && reply(answer);
  for (let passed = 0; passed < seconds; passed += 2) await settle(2000);
  return lines;
}

const setAppState = (state) =>
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));

afterEach(() =>
  act(() => {
    setAppState('active');
    onlineManager.setOnline(true);
  }),
);

test.each([3, 50])(
  'a resting Dashboard of %i nodes makes at most 15 requests a minute',
  async (nodes) => {
    await openRestingDashboard({ nodes, guests: nodes * 4 });
    await requestsIn(4);
    expect(shown()).not.toContain('Still checking');
    const minutes = [await requestsIn(60), await requestsIn(60), await requestsIn(60)];
    for (const lines of minutes) expect(lines.length).toBeLessThanOrEqual(15);
    expect(minutes.flat()).toEqual(
      expect.arrayContaining(['GET /nodes/atlas/status', 'GET /nodes/atlas/disks/zfs']),
    );
  },
);

test.each([
  ['in the background', () => act(() => setAppState('background'))],
  ['offline', () => act(() => onlineManager.setOnline(false))],
  ['behind another screen', () => press('Settings')],
])('nothing is asked %s', async (_, leave) => {
  await openRestingDashboard();
  await leave();
  expect(await requestsIn(60)).toEqual([]);
});

test('requests do not stack on a slow link, and a timeout offers Retry', async () => {
  await openRestingDashboard();
  await act(() => useSettings.save({ refreshSec: 5 }));
  const lines = await requestsIn(22, () => new Promise(() => {}));
  expect(lines.filter((line) => line !== 'GET /access/domains')).toEqual([
    'GET /cluster/resources',
  ]);
  expect(shown()).toMatch(/There was no reply within 15 seconds[^]*Retry/);
});
