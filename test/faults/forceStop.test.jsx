import { act } from '@testing-library/react-native';
import { forgetGuestAction } from '@/src/stores/guestActions';
import { connectAs } from './demoLogin';
import { dropLink } from './demoServer';
import { openScreen, press, settle } from './screens';

let server;
const status = () => server.world.guest('legacy-erp').status;

async function confirm(action) {
  await press(action);
  await press(action);
}

// Before 8.2 a plain Stop cannot overrule a shutdown that hangs.
beforeEach(async () => {
  server = await connectAs('root', { guests: 24, pve: 7 });
  await openScreen('Guests', { world: { nodes: [server.world.node('borealis')] } });
  await press(/^legacy-erp/);
  await confirm('Shutdown');
});

afterEach(() => act(() => forgetGuestAction('lab', 114)));

test('a Force stop that the phone slept on is not sent when it wakes', async () => {
  server.fault = (answer, line) => {
    if (line.startsWith('DELETE')) jest.setSystemTime(Date.now() + 40 * 60_000);
    return answer();
  };
  await confirm('Force stop');
  await settle(15_000);
  expect(status()).toBe('running');
});

test('Retry after a Force stop that the link lost still forces', async () => {
  server.fault = dropLink;
  await confirm('Force stop');
  server.fault = null;
  await settle(11_000);
  await press('Retry');
  await press('Force stop');
  await settle(15_000);
  expect(status()).toBe('stopped');
});
