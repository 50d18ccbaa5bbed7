import fc from 'fast-check';
import firebaseJson from '@/firebase.json';
import { scrubError } from '@/src/device/scrubError';

const SECRETS = [
  'pve.internal.example',
  '192.168.7.20',
  'fd00::20',
  'PVE:root@pam:677D1A2B::c2lnbmF0dXJl+/==',
  'correctHorse9',
  'root@pam!phone=0d1c6f2e-5b7a-4c3d-9e8f-a1b2c3d4e5f6',
];
const FRAME = '    at drawRow (address at /var/Quorate.app/main.jsbundle:1:4242)';

function hermesError(message, Type = Error) {
  const error = new Type(message);
  error.stack = `${error}\n${FRAME}\n    at map (native)`;
  return error;
}

const carriersOf = (secret) => [
  hermesError(`cannot reach ${secret}`),
  hermesError(`refused\n    at ${secret} (main.jsbundle:1:1)`),
  Object.assign(hermesError('x'), { name: secret, detail: secret, cause: new Error(secret) }),
  Object.assign(new Error('x'), { stack: `    at f (https://${secret}/main.jsbundle:1:1)` }),
  { message: secret, stack: secret, toString: () => secret },
  secret,
];

/** Starts crash reports on Crashlytics' real JavaScript. Only its native side is a stand-in. */
function start({ configured = true, linked = true } = {}) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashReports: configured } } }));
  const settings = firebaseJson['react-native'];
  const sent = jest.fn(async () => {});
  const nativeModules = {
    NativeRNFBTurboApp: {
      addListener() {},
      removeListeners() {},
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
    },
    NativeRNFBTurboUtils: {},
    NativeRNFBTurboCrashlytics: linked && {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled:
        settings.crashlytics_is_error_generation_on_js_crash_enabled,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled:
        settings.crashlytics_javascript_exception_handler_chaining_enabled,
      logPromise: sent,
      setAttribute: sent,
      recordErrorPromise: sent,
      crashWithStackPromise: sent,
    },
  };
  const { TurboModuleRegistry } = require('react-native');
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => nativeModules[name] ?? get(name));

  const reactNativeHandler = jest.fn();
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  let tracker;
  globalThis.HermesInternal = { enablePromiseRejectionTracker: (options) => (tracker = options) };

  return {
    reportError: require('@/src/device/crashReports').startCrashReports(),
    raise: ErrorUtils.getGlobalHandler(),
    reject: (error) => tracker.onUnhandled(1, error),
    sent,
    reactNativeHandler,
  };
}

const settled = () => new Promise((resolve) => setTimeout(resolve));

test.each(SECRETS)('%s leaves by no route', async (secret) => {
  const { reportError, raise, reject, sent, reactNativeHandler } = start();
  const carriers = carriersOf(secret);
  for (const thrown of carriers) {
    reportError(thrown);
    reject(thrown);
    raise(thrown, false);
    raise(thrown, true);
  }
  await settled();

  expect(sent).toHaveBeenCalledTimes(3 * carriers.length);
  expect(JSON.stringify(sent.mock.calls)).not.toContain(secret);
  // What React Native's handler gets becomes the text of the native crash.
  expect(reactNativeHandler).toHaveBeenCalledTimes(2 * carriers.length);
  for (const [error] of reactNativeHandler.mock.calls) {
    expect(Object.getOwnPropertyNames(error).sort()).toEqual(['message', 'stack']);
    expect(error.message + error.stack).not.toContain(secret);
  }
});

test('a report keeps the type and the place', async () => {
  const { reportError, sent } = start();
  reportError(hermesError('anything', TypeError));
  await settled();
  expect(sent.mock.calls[0][0]).toMatchObject({
    message: 'Unhandled TypeError',
    frames: [{ fn: 'drawRow', file: 'main.jsbundle:1:4242' }],
  });
});

test('a fatal error still ends the app, and is not reported twice', async () => {
  const { raise, sent, reactNativeHandler } = start();
  raise(hermesError('anything'), true);
  await settled();
  expect(reactNativeHandler).toHaveBeenCalledWith(expect.any(Error), true);
  expect(sent).not.toHaveBeenCalled();
});

test('a report that cannot be delivered is dropped', async () => {
  const { reportError, sent, reactNativeHandler } = start();
  sent.mockRejectedValue(new Error('unavailable'));
  reportError(hermesError('anything'));
  await settled();
  expect(sent).toHaveBeenCalledTimes(1);
  expect(reactNativeHandler).not.toHaveBeenCalled();
});

test.each([{ configured: false }, { linked: false }])(
  'with %o, reports go nowhere',
  async (build) => {
    const { reportError, sent } = start(build);
    reportError(hermesError('anything'));
    await settled();
    expect(sent).not.toHaveBeenCalled();
  },
);

test('no message changes a report, and anything at all may be thrown', () => {
  const expected = scrubError(hermesError('')).stack;
  const messages = fc.oneof(fc.string(), fc.constantFrom('Error', 'drawRow', `\n${FRAME}`));
  fc.assert(
    fc.property(messages, fc.anything(), (message, thrown) => {
      expect(scrubError(hermesError(message)).stack).toBe(expected);
      expect(scrubError(thrown).stack).toBe('Error: Unhandled error');
    }),
    { seed: 1 },
  );
});
