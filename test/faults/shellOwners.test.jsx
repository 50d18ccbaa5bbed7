import { act, fireEvent, screen } from '@testing-library/react-native';
import { saveConnection } from '@/src/actions/connections/editConnections';
import { readLinuxLogin, saveLinuxLogin } from '@/src/actions/terminal/linuxLogins';
import { addShell, closeShellsOf, openShell, tellShell } from '@/src/actions/terminal/shells';
import { getConnection, patchConnection } from '@/src/stores/connections';
import { chooseResumable } from '@/src/stores/resumableShells';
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
  network.openSocket = async () => ({
    read: jest.fn(() => new Promise(() => {})).mockResolvedValueOnce(btoa('OK')),
    send() {},
    close() {},
  });
  await launch();
  act(() => void openShell('lab', { node: 'pve1' }));
  await settle(100);
});

afterEach(() => act(() => closeShellsOf('lab')));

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

test('a Linux login is not kept for another server', async () => {
  const login = { username: 'me', password: 'secret' };
  await saveLinuxLogin('lab', 'pve1', login);
  const edit = (change) => saveConnection({ connection: { ...getConnection('lab'), ...change } });
  await act(() => edit({ name: 'Renamed' }));
  expect(await readLinuxLogin('lab', 'pve1')).toEqual(login);
  await act(() => edit({ port: 8007 }));
  expect(await readLinuxLogin('lab', 'pve1')).toBeUndefined();
});

describe('with a command in a plain shell', () => {
  beforeEach(async () => {
    await act(() => chooseResumable('lab', false));
    act(() => addShell('lab', { node: 'pve1' }));
    await settle(100);
    act(() => tellShell(useShells.getState().activeId, 'keys', { bytes: 'top\r', typed: true }));
    await press(/^Options for/);
  });

  async function changePort() {
    await press('Edit');
    fireEvent.changeText(screen.getByLabelText('Port'), '8007');
    await press('Save');
  }

  test.each([
    ['Sign out', () => press('Sign out')],
    ['Delete', () => press('Delete')],
    ['a change of address', changePort],
  ])('%s asks first', async (_, start) => {
    await start();
    await settle(500);
    expect(screen.getByText(/An open shell is not resumable/)).toBeOnTheScreen();
    expect(statuses()).toHaveLength(2);
  });
});
