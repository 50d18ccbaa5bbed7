import { act } from '@testing-library/react-native';
import { openShell } from '@/src/actions/terminal/shells';
import { patchConnection } from '@/src/stores/connections';
import { endSession } from '@/src/stores/sessions';
import { useShells } from '@/src/stores/shells';
import { setUpDevice } from '../support/device';
import { launch, press, settle } from './screens';

const statuses = () => useShells.getState().shells.map(({ status }) => status);

beforeEach(async () => {
  jest.useFakeTimers();
  const { network } = await setUpDevice({
    replies: { 'POST /nodes/pve1/termproxy': { port: 5900, ticket: 'T', user: 'root@pam' } },
  });
  const read = jest.fn(() => new Promise(() => {})).mockResolvedValueOnce(btoa('OK'));
  network.openSocket = async () => ({ read, send() {}, close() {} });
  await launch();
  act(() => void openShell('lab', { node: 'pve1' }));
  await settle(100);
});

test.each([
  [{ name: 'Renamed' }, ['connected']],
  [{ username: 'auditor' }, []],
])("after the edit %j, root's shells are %j", async (edit, expected) => {
  await act(() => patchConnection('lab', edit));
  expect(statuses()).toEqual(expected);
});

test('a shell that has outlived its sign-in can still be signed out', async () => {
  act(() => endSession('lab', 'expired'));
  expect(statuses()).toEqual(['connected']);
  await press(/^Options for/);
  await press('Sign out');
  expect(statuses()).toEqual([]);
});
