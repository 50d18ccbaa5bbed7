import 'react-native-gesture-handler/jestSetup';
import { onMissingString } from '@/dev/app/missingStrings';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-webview', () => require('./webView'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => require('./secureStore'));

// Expo's, which phones run, is made of setTimeout. Node's ignores a fake clock.
AbortSignal.timeout = (ms) => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), ms).unref();
  return controller.signal;
};

// Nothing is laid out under Jest, and FlashList draws no row until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measure(844),
    measureFirstChildLayout: measure(844),
    measureItemLayout: measure(58),
  };
});

// The whole app runs here, so polls and timers update it between a test's steps; and React
// Navigation's stack warns on import. Every other warning is still printed.
for (const level of ['warn', 'error']) {
  const print = console[level];
  console[level] = (message, ...rest) =>
    /not wrapped in act|^InteractionManager has been deprecated/.test(message) ||
    print(message, ...rest);
}

const missingStrings = [];
onMissingString((key) => missingStrings.push(key));
afterEach(() => expect(missingStrings.splice(0)).toEqual([]));
