import { act, fireEvent, screen } from '@testing-library/react-native';
import { billing } from '@/dev/app/billing';
import { press, renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const see = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();
const nodeWrites = ({ requests }) => requests.filter(({ line }) => line.startsWith('POST /nodes'));

async function pressAndSettle(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function openNode(options) {
  const standIn = await renderApp(options);
  await press(/^Lab/);
  await press(/^pve1/);
  return standIn;
}

async function choose(action) {
  await press('Node actions');
  await press(action);
}

test('a build without billing says so, and sells nothing', async () => {
  const standIn = await openNode();
  await choose('Shut down');
  await see('Purchases are unavailable');
  for (const name of ['Buy', 'Restore'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(nodeWrites(standIn)).toEqual([]);
});

test('buying Pro leads on to the action that was asked for', async () => {
  const standIn = await openNode({ billing, replies: { 'POST /nodes/pve1/status': null } });
  await choose('Stop all');
  await pressAndSettle('Buy');
  await see('Will stop 1 guest');
  await press('Cancel');

  await choose('Reboot');
  await see('You are connected through this node');
  fireEvent.changeText(screen.getByLabelText('Node name'), 'pve1');
  await pressAndSettle('Reboot');
  await see('pve1 is going down to reboot');
  expect(nodeWrites(standIn)).toMatchObject([{ params: { command: 'reboot' } }]);
});

test('an action given up at the paywall does not come back with a later purchase', async () => {
  await openNode({ billing });
  await choose('Reboot');
  await see('Unlock node actions');
  await press('Back');
  await choose('Stop all');
  await pressAndSettle('Buy');
  await screen.findByRole('button', { name: 'Cancel' });
  expect(screen.queryByLabelText('Node name')).toBeNull();
});

test('Settings show the version, privacy policy and licences, and delete all data', async () => {
  await renderApp();
  await press('Settings');
  await see('Version 1.2.3');
  await press('Open-source licences');
  await see(/MPL-2\.0.*github\.com\/novnc\/noVNC/);
  await press(/^@expo-google-fonts\/inter/);
  await see(/^SIL OPEN FONT LICENSE/);
  await press('Back');
  await press('Back');
  await press('Privacy policy');
  await see('This build of Quorate sends no crash reports.');
  await press('Back');

  await press('Delete all data');
  await see('Delete all data?');
  await pressAndSettle('Delete all data');
  await see('No servers yet');
});
