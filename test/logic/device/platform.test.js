import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { network } from '@/modules/pinned-network';
import { watchForeground, watchOnline } from '@/src/device/connectivity';
import { saveSecret } from '@/src/device/secrets';
import { setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from '../../support/secureStore';

test('without the native module, as in Expo Go, nothing is sent', async () => {
  const refusal = { name: 'NetworkError', kind: 'noNetworkModule' };
  await expect(network.request({})).rejects.toMatchObject(refusal);
  await expect(network.openSocket({})).rejects.toMatchObject(refusal);
});

test('no outside address is probed', () => {
  watchOnline(jest.fn());
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['Wi-Fi without internet', { isConnected: true, isInternetReachable: false }, true],
  ['a link not yet known', { isConnected: null }, true],
  ['no link', { isConnected: false }, false],
])('%s, %o, counts as online: %s', (_name, state, online) => {
  const listener = jest.fn();
  watchOnline(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenLastCalledWith(online);
});

test('a system prompt over the app is not the background', () => {
  const listener = jest.fn();
  watchForeground(listener);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('secrets and their index stay on this device', async () => {
  await saveSecret('0d1c6f2e-5b7a-4c3d-9e8f-a1b2c3d4e5f6', 'password', 'secret');
  expect(setItemAsync.mock.calls.map(([, , options]) => options.keychainAccessible)).toEqual(
    Array(2).fill(WHEN_UNLOCKED_THIS_DEVICE_ONLY),
  );
});
