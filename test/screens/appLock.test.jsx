import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import * as authentication from 'expo-local-authentication';
import * as capture from 'expo-screen-capture';
import { AccessibilityInfo, AppState, BackHandler, Modal, Platform } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { showToast } from '@/src/components/kit';
import { saveSecret } from '@/src/device/secrets';
import App from '@/src/root/App';
import { useAppLock } from '@/src/stores/appLock';
import { endSession } from '@/src/stores/sessions';
import { useSettings } from '@/src/stores/settings';
import { connection, setUpDevice } from '../support/device';
import { press } from '../support/renderApp';
import { CODE, PASSWORD } from '../support/standIn';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const { NONE, SECRET } = authentication.SecurityLevel;
const ANDROID = Platform.OS === 'android';
// The PIN screen of Android 10 and earlier is another activity.
const STATE_UNDER_PROMPT = ANDROID ? 'background' : 'inactive';
const realNow = Date.now;

let listeners, prompts, clockOffset;

const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  });

async function goAway(seconds) {
  if (!ANDROID) await setAppState('inactive');
  await setAppState('background');
  clockOffset += seconds * 1000;
  await setAppState('active');
}

/** As on phones, the answer arrives before the app is active again. */
async function answerPrompt(result = { success: true }) {
  await waitFor(() => expect(prompts).toHaveLength(1));
  await setAppState(STATE_UNDER_PROMPT);
  await act(async () => prompts.pop()(result));
  await setAppState('active');
}

async function launch({ saved = { hasSecret: true }, level = SECRET, settings = {} } = {}) {
  authentication.getEnrolledLevelAsync.mockResolvedValue(NONE);
  const connections = [{ ...connection, ...saved }];
  const standIn = await setUpDevice({ connections, signedIn: false, lifecycle: false });
  if (saved.hasSecret) await saveSecret(connection.id, 'password', PASSWORD);
  await useSettings.save(settings);
  useAppLock.setState(useAppLock.getInitialState());
  authentication.getEnrolledLevelAsync.mockResolvedValue(level);
  render(<App />);
  await screen.findAllByRole('heading');
  return standIn;
}

const dashboard = () => screen.findByRole('button', { name: 'Search guests' });
const isLocked = () => Boolean(screen.queryByText('Quorate is locked'));
const isCovered = () =>
  screen.queryAllByTestId('lock-cover', { includeHiddenElements: true }).length > 0;
const signIns = ({ requests }) => requests.filter(({ params }) => params.password === PASSWORD);

async function openDashboard(options) {
  const standIn = await launch(options);
  await answerPrompt();
  await press(/^Lab/);
  await dashboard();
  return standIn;
}

beforeEach(() => {
  jest.clearAllMocks();
  listeners = new Set();
  prompts = [];
  clockOffset = 0;
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  authentication.authenticateAsync.mockImplementation(
    () => new Promise((resolve) => prompts.push(resolve)),
  );
  Date.now = () => realNow() + clockOffset;
});

afterEach(() => (Date.now = realNow));

describe('at launch', () => {
  test('nothing is drawn or sent before the unlock', async () => {
    const { requests } = await launch();
    await answerPrompt({ success: false, error: 'user_cancel' });
    expect([isLocked(), prompts, requests]).toEqual([true, [], []]);
    expect(screen.queryByText('Lab', { includeHiddenElements: true })).toBeNull();

    await press('Unlock');
    await answerPrompt({ success: false, error: 'lockout' });
    expect(screen.getByText(/^Too many failed attempts/)).toBeOnTheScreen();
    await press('Unlock');
    await answerPrompt();
    expect(screen.getByText('Lab')).toBeOnTheScreen();
  });

  test.each([
    ['a phone without a screen lock', { level: NONE }],
    ['an app without a secret', { saved: {} }],
    ['a lock that is turned off', { settings: { lockAfterSec: 'off' } }],
  ])('%s never asks', async (_, options) => {
    await launch(options);
    await goAway(3600);
    expect([isLocked(), prompts]).toEqual([false, []]);
  });

  test('a prompt that fails or never answers leaves it locked, and Unlock still works', async () => {
    authentication.authenticateAsync
      .mockRejectedValueOnce(new Error('No activity'))
      .mockReturnValueOnce(new Promise(() => {}));
    await launch();
    await press('Unlock');
    await waitFor(() => expect(authentication.authenticateAsync).toHaveBeenCalledTimes(2));
    await press('Unlock');
    await answerPrompt();
    expect(isLocked()).toBe(false);
    expect(authentication.cancelAuthenticate).toHaveBeenCalledTimes(ANDROID ? 3 : 0);
  });
});

describe('on return', () => {
  test.each([
    [30, false],
    [60, true],
    [-3600, true],
  ])('after %d s by the clock, locked is %s', async (seconds, locked) => {
    await launch();
    await answerPrompt();
    await goAway(seconds);
    expect([isLocked(), isCovered(), prompts.length]).toEqual([locked, locked, Number(locked)]);
  });

  test('Settings changes the delay, and the prompt itself does not lock the app again', async () => {
    await launch();
    await answerPrompt();
    await press('Settings');
    await press(/^App lock/);
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Immediately' }));
    await goAway(0);
    await answerPrompt();
    expect([isLocked(), prompts]).toEqual([false, []]);
  });

  test('leaving just as the prompt succeeds still counts as time away', async () => {
    await launch();
    await setAppState('background');
    await act(async () => prompts.pop()({ success: true }));
    await goAway(60);
    expect(isLocked()).toBe(true);
  });

  test('a sign-in alone turns the lock on', async () => {
    await launch({ saved: {} });
    await press(/^Lab/);
    await fireEventAsync.changeText(await screen.findByLabelText('Password'), PASSWORD);
    await press('Sign in');
    await dashboard();
    await goAway(60);
    expect(isLocked()).toBe(true);
  });

  test('an expired session is not signed in again before the unlock', async () => {
    const standIn = await openDashboard();
    await goAway(60);
    await act(async () => endSession(connection.id, 'expired'));
    await answerPrompt({ success: false, error: 'user_cancel' });
    expect(signIns(standIn)).toHaveLength(1);
    await press('Unlock');
    await answerPrompt();
    await dashboard();
    expect(signIns(standIn)).toHaveLength(2);
  });

  test('the start screen checks no server before the unlock, even on a new network', async () => {
    const { requests } = await launch();
    await answerPrompt();
    await waitFor(() => expect(requests).toHaveLength(1));
    await goAway(60);
    for (const online of [false, true]) await act(async () => onlineManager.setOnline(online));
    expect(requests).toHaveLength(1);
    await answerPrompt();
    await waitFor(() => expect(requests).toHaveLength(2));
  });

  test('a long trip to the authenticator app loses nothing', async () => {
    const standIn = await launch({ saved: { hasSecret: true, username: 'oncall', realm: 'pve' } });
    await answerPrompt();
    await press(/^Lab/);
    await fireEventAsync.changeText((await screen.findAllByLabelText('Code'))[0], CODE.slice(0, 3));
    standIn.requests.length = 0;
    await goAway(90);
    await answerPrompt();
    await fireEventAsync.changeText(screen.getAllByLabelText('Code')[3], CODE.slice(3));
    await press('Sign in');
    await dashboard();
    expect(signIns(standIn)).toEqual([]);
  });

  test("removing the phone's screen lock loses no data", async () => {
    await launch();
    await answerPrompt({ success: false, error: 'user_cancel' });
    authentication.getEnrolledLevelAsync.mockResolvedValue(NONE);
    await goAway(60);
    await press(/^Lab/);
    await dashboard();
    await press('Settings');
    expect(await screen.findByText('Off until you set a screen lock')).toBeOnTheScreen();
  });
});

test('no screen reader, keyboard, Back button, toast or poll gets past the lock', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const { requests } = await openDashboard();
  await setAppState('background');
  requests.length = 0;
  announce.mockClear();
  await goAway(60);
  await act(async () => showToast('web failed to start'));

  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
  expect(announce).not.toHaveBeenCalled();
  expect(requests.map(({ line }) => line)).not.toContain('GET /cluster/resources');

  KeyboardController.dismiss.mockClear();
  KeyboardEvents.addListener.mock.calls.findLast(([name]) => name === 'keyboardWillShow')[1]();
  expect(KeyboardController.dismiss).toHaveBeenCalled();
  await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(exitApp).toHaveBeenCalled();

  await answerPrompt();
  expect(announce).toHaveBeenCalledWith('web failed to start');
  await waitFor(() => expect(requests.map(({ line }) => line)).toContain('GET /cluster/resources'));
});

test('the app switcher shows no content while the lock is on', async () => {
  const [protect, release] = ANDROID
    ? [capture.preventScreenCaptureAsync, capture.allowScreenCaptureAsync]
    : [capture.enableAppSwitcherProtectionAsync, capture.disableAppSwitcherProtectionAsync];
  await launch();
  await answerPrompt();
  await setAppState(STATE_UNDER_PROMPT);
  expect([isCovered(), protect.mock.calls.length, release.mock.calls.length]).toEqual([true, 1, 0]);
  await act(() => useSettings.save({ lockAfterSec: 'off' }));
  expect([isCovered(), release.mock.calls.length]).toEqual([false, 1]);
});
