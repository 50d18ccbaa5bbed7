import { act, screen } from '@testing-library/react-native';
import { clientFor } from '@/src/actions/server/clientFor';
import { formatTime } from '@/src/domain/format';
import { forgetGuestActions } from '@/src/stores/guestActions';
import { connectAs } from './demoLogin';
import { openScreen, press, settle, shown } from './screens';

let server;
let guest;
const hasButton = (name) => screen.queryAllByRole('button', { name, disabled: false }).length > 0;

async function confirm(action) {
  await press(action);
  await press(action);
}

const sendElsewhere = (action) =>
  clientFor('lab').post(`/nodes/atlas/${guest.type}/${guest.vmid}/status/${action}`);

async function open(name, { pve, sentElsewhere, ...traits } = {}) {
  server = await connectAs('root', { pve, nodes: 1 });
  guest = Object.assign(server.world.guest(name), traits);
  if (sentElsewhere) await sendElsewhere(sentElsewhere);
  await openScreen('Guests', server);
  await press(new RegExp(`^${name}`));
}

afterEach(() => act(() => forgetGuestActions('lab')));

test('a Reset that the server carries out 25 s late is found, and never offered again', async () => {
  await open('home-assistant');
  server.fault = (answer, line) =>
    line.startsWith('POST') ? new Promise(() => setTimeout(answer, 25_000)) : answer();
  await confirm('Reset');
  await settle(22_000);
  expect(shown()).toContain('The action may still run on the server');
  expect([hasButton('Retry'), hasButton('Stop waiting')]).toEqual([false, true]);
  await settle(7000);
  expect([hasButton('Retry'), hasButton('Reboot')]).toEqual([false, true]);
  expect(shown()).not.toContain('got no answer');
  expect(server.world.tasks.filter(({ type }) => type === 'qmreset')).toHaveLength(1);
});

test.each([
  ['reboot', 9, undefined],
  ['shutdown', 7, undefined],
  ['shutdown', 9, 'ignored'],
])("Force stop ends someone else's %s on version %i, HA %s", async (action, pve, haState) => {
  await open('home-assistant', { pve, haState, ignoresShutdown: true, sentElsewhere: action });
  expect(shown()).toContain(`A ${action} is waiting for this guest`);
  expect(shown()).toContain('Started by root@pam');
  await press('Stop');
  await press('Force stop');
  await settle(3000);
  expect(guest.status).toBe('stopped');
  expect(shown()).not.toMatch(/is waiting for this guest|can't lock/);
});

test.each([
  ['home-assistant', 'HA kills the VM after about 60 seconds', 'stopped', 'stopped'],
  ['pihole', 'it keeps running and its HA state becomes error', 'running', 'error'],
])('a stalled HA shutdown of %s says what HA will do', async (name, words, status, haState) => {
  await open(name, { haState: 'started', ignoresShutdown: true });
  await press('Shutdown');
  expect(shown()).toContain(words);
  await press('Shutdown');
  await settle(20_000);
  expect(shown()).toContain(words);
  await press('Stop waiting');
  expect(shown()).toContain(words);
  expect([hasButton('Force stop'), hasButton('Reboot')]).toEqual([false, true]);
  await settle(50_000);
  expect(guest).toMatchObject({ status, haState });
});

test('a reboot whose restart fails shows that start and its log, until the guest runs', async () => {
  await open('home-assistant', { startError: 'storage is not online' });
  await confirm('Reboot');
  await settle(10_000);
  expect(shown()).toContain('Start failed after the reboot\nstorage is not online');
  await press('View log');
  expect(shown()).toContain('TASK ERROR: storage is not online');
  await press('Back');

  delete guest.startError;
  await sendElsewhere('start');
  await settle(40_000);
  expect(shown()).not.toContain('Start failed after the reboot');
});

test('during an HA Start, the guest is not said to have stopped by itself', async () => {
  await open('build-runner', { haState: 'stopped' });
  await press('Start');
  await settle(1000);
  expect(shown()).toContain('Waiting for the HA manager');
  await press('Stop waiting');
  expect(shown()).not.toContain('Stopped without a task');
});

test('a guest that dies straight after Start shows as stopped within 3 seconds', async () => {
  await open('build-runner');
  await press('Start');
  await settle(4000);
  expect(hasButton('Reboot')).toBe(true);
  server.world.setGuestStatus(guest, 'stopped');
  await settle(3000);
  expect([hasButton('Reboot'), hasButton('Start')]).toEqual([false, true]);
  expect(shown()).toContain('Stopped without a task');
});

test('a guest that died by itself says about when', async () => {
  const lostAt = Date.parse('2027-01-07T11:40:00Z') / 1000;
  await open('home-assistant', { status: 'stopped', lostAt });
  expect(shown()).toContain(`Last seen running: ${formatTime(lostAt)}`);
  expect(hasButton('Read the journal on atlas')).toBe(true);
});

test('a standalone node that answers 595 has not run the action', async () => {
  await open('home-assistant');
  server.world.node('atlas').daemonDown = true;
  await confirm('Reset');
  expect(shown()).toContain('Reset failed');
  expect(hasButton('Retry')).toBe(true);
});

test('Start on a VM that someone has just started shows the failed task', async () => {
  await open('build-runner');
  server.world.setGuestStatus(guest, 'running');
  await press('Start');
  await settle(1000);
  expect(shown()).toContain('Start failed\nVM 107 already running');
  expect(hasButton('Reboot')).toBe(true);
});
