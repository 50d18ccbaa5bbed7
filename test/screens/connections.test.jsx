import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NetworkError } from '@/src/device/network';
import { connection } from '../support/device';
import { press, renderApp } from '../support/renderApp';
import { keychain } from '../support/secureStore';
import { CODE, PASSWORD } from '../support/standIn';

const type = async (label, text) =>
  fireEventAsync.changeText((await screen.findAllByLabelText(label))[0], text);
const submit = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

test('a failed save keeps what was typed', async () => {
  await renderApp({ connections: [] });
  await press('Add');
  await type('Name', 'Office');
  await type('Host', '[fd00::5]');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  await submit('Save');
  await screen.findByText('Not saved');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');

  await submit('Save');
  expect(await screen.findByText('[fd00::5]:8006')).toBeOnTheScreen();
});

test('a password is remembered only once the code has passed', async () => {
  await renderApp({
    connections: [{ ...connection, username: 'oncall', realm: 'pve' }],
    signedIn: false,
  });
  await press(/^Lab/);
  await type('Password', PASSWORD);
  await press('Remember password', 'switch');
  await submit('Sign in');
  await type('Code', CODE);
  expect(keychain.size).toBe(0);
  await submit('Sign in');
  await screen.findByRole('button', { name: 'Search guests' });
  expect([...keychain.values()]).toContain(PASSWORD);
});

test('a lost password is asked for, and only iPhones hear of Local Network', async () => {
  const { network } = await renderApp({
    connections: [{ ...connection, hasSecret: true }],
    signedIn: false,
  });
  network.request = () => Promise.reject(new NetworkError('unreachable'));
  await press(/^Lab/);
  await screen.findByText('The saved password could not be read');
  await type('Password', PASSWORD);
  await submit('Sign in');
  await screen.findByText("Can't reach the server");
  expect(screen.queryAllByText(/Local Network/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
