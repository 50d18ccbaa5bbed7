import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { runGuestAction } from '@/src/actions/guests/runGuestAction';
import { forgetTasks } from '@/src/actions/tasks/followTask';
import { forgetGuestActions } from '@/src/stores/guestActions';
import { forgetGuestBatches } from '@/src/stores/guestBatches';
import { forgetGuestRates } from '@/src/stores/guestRates';
import { connectAs } from './demoLogin';
import { openScreen, press, settle, shown } from './screens';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

let world;
const tasksOf = (wanted) => world.tasks.filter(({ type }) => type === wanted);
const row = (name) => screen.getByLabelText(new RegExp(`^${name}, `));
const named = (index) => `web-${index + 1}`;

/** Eight containers tagged "shop", among other guests. */
async function open(stage) {
  const server = await connectAs('root', { nodes: 1, guests: 10 });
  world = server.world;
  world.guests.slice(0, 8).forEach((guest, index) =>
    Object.assign(guest, {
      name: named(index),
      type: 'lxc',
      tags: 'shop',
      status: 'running',
      haState: undefined,
    }),
  );
  stage?.();
  await openScreen('Guests', server);
}

async function selectShop() {
  fireEvent.changeText(screen.getByRole('searchbox'), 'shop');
  await settle();
  await press('Select all');
}

async function rebootShop() {
  await selectShop();
  await press('Reboot');
  await press('Reboot');
}

afterEach(() =>
  act(() =>
    [forgetGuestBatches, forgetGuestActions, forgetGuestRates, forgetTasks].forEach((forget) =>
      forget('lab'),
    ),
  ),
);

test('a reboot of eight runs four at a time, and ends with each result', async () => {
  await open(() => (world.guest('web-8').ignoresShutdown = true));
  await rebootShop();
  expect(tasksOf('vzreboot')).toHaveLength(4);
  expect(shown()).toContain('4 in progress · 4 waiting');
  await settle(75_000);
  expect(
    tasksOf('vzreboot')
      .map(({ id }) => id)
      .sort()
      .join(),
  ).toBe('100,101,102,103,104,105,106,107');
  expect(shown()).toContain('1 failed · 7 done');
  expect(shown()).toContain('web-8\n107 · Reboot failed: container did not stop');
  expect(shown()).toContain('web-1\n100 · Rebooted');
  expect(shown()).toContain('web-1, Container 100, Running, Up 1 min');
});

test('the plan is read afresh, and does not change while it is open', async () => {
  await open(() => (world.guest('web-2').lock = 'backup'));
  await selectShop();
  world.setGuestStatus(world.guest('web-1'), 'stopped');
  await press('Stop');
  world.setGuestStatus(world.guest('web-1'), 'running');
  await settle(30_000);
  expect(shown()).toMatch(
    /Will stop 6 guests[^]*Will skip 1 locked[^]*Will skip 1 already stopped/,
  );
  await press('Stop');
  await settle(10_000);
  expect(tasksOf('vzstop')).toHaveLength(6);
  expect(world.guest('web-1').status).toBe('running');
});

test.each([
  ['Cancel', () => press('Cancel the waiting guests')],
  ['the phone has slept', () => jest.setSystemTime(Date.now() + 40 * 60_000)],
])('after %s, the waiting guests are left alone', async (_, interrupt) => {
  await open();
  await rebootShop();
  await interrupt();
  await settle(20_000);
  expect(tasksOf('vzreboot')).toHaveLength(4);
  expect(shown()).toContain('4 cancelled · 4 done');
});

test('a waiting guest that is rebooted on its own is not rebooted again', async () => {
  await open(() => world.guests.slice(0, 4).forEach((guest) => (guest.ignoresShutdown = true)));
  await rebootShop();
  act(() => void runGuestAction('lab', world.guest('web-8'), 'reboot'));
  await settle(75_000);
  expect(tasksOf('vzreboot')).toHaveLength(8);
});

test('the screen stays on while guests wait, but not for ever on a dead network', async () => {
  await open();
  jest.clearAllMocks();
  await rebootShop();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  act(() => onlineManager.setOnline(false));
  await settle(5 * 60_000);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  act(() => onlineManager.setOnline(true));
  await settle(20_000);
  expect(shown()).toContain('4 cancelled · 4 done');
});

test('a long press selects, and taps then change the selection', async () => {
  await open();
  fireEvent(row('web-1'), 'longPress');
  fireEvent.press(row('web-3'));
  expect(shown()).toContain('2 selected');
  fireEvent.press(row('web-1'));
  expect(screen.getByRole('checkbox', { checked: true })).toBe(row('web-3'));
  await press('Clear the selection');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('sorted by disk a row shows its rate, and the guest its rates and address', async () => {
  await open(() => (world.guest('web-6').rates = { diskread: 20e6, diskwrite: 160e6 }));
  await press('Sort');
  await press('Disk', 'radio');
  expect(shown()).toContain('Measuring the rates');
  await settle(11_000);
  expect(shown()).not.toContain('Measuring the rates');
  expect(shown()).toContain('web-6, Container 105, Running, Disk 180 MB/s');
  await press(/^web-6/);
  expect(shown()).toContain('Disk rate\n20 MB/s read · 160 MB/s write');
  expect(shown()).toContain('IP · eth0\n10.20.0.105');
});
