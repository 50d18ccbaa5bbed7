import '@/src/strings';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import ConsoleFrame from '@/src/components/console/ConsoleFrame';
import KeyCap from '@/src/components/console/KeyCap';
import { BehindLock, Toast } from '@/src/components/kit';
import { useTerminalInput } from '@/src/components/terminal/useTerminalInput';
import WebPage from '@/src/device/WebPage';

const mockExclude = jest.fn();
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === 'NoAutofill' ? { exclude: mockExclude } : expo.requireOptionalNativeModule(name),
  };
});

function openTerminal() {
  const sent = [];
  const page = { current: { send: (message) => sent.push(message), focus() {} } };
  const hook = renderHook((status) => useTerminalInput(page, { id: 1, status }), {
    initialProps: 'connected',
    wrapper: ({ children }) => (
      <>
        {children}
        <Toast />
      </>
    ),
  });
  const withInput = (action) => act(() => void action(hook.result.current));
  withInput(({ pageHandlers }) => pageHandlers.ready());
  return { ...hook, withInput, sent: (wanted) => sent.filter(({ type }) => type === wanted) };
}

test('a tap asks for the keyboard even if the phone says that it is up', () => {
  KeyboardController.isVisible.mockReturnValue(true);
  const { result, withInput, sent } = openTerminal();
  withInput(({ pageHandlers }) => pageHandlers.keyboardRequest());
  expect(sent('keyboard')).toMatchObject([{ show: true }, { show: true }]);
  withInput(({ keyboard }) => keyboard.hide());
  expect(result.current.keyboard.isShown()).toBe(false);
});

test('once the link drops, a confirmed paste and a draft are refused, and the draft is kept', () => {
  const { result, rerender, withInput, sent } = openTerminal();
  withInput(({ compose }) => compose.inputProps.onChangeText('reboot'));
  rerender('ended');
  withInput(({ paste }) => paste.deliver('a\nb'));
  withInput(({ compose }) => compose.inputProps.onSubmitEditing());
  expect(['paste', 'type', 'key'].flatMap(sent)).toEqual([]);
  expect(screen.getByText(/^Not sent/)).toBeOnTheScreen();
  expect(result.current.compose.text).toBe('reboot');
});

test.each([
  ['one line', 'ls\nreboot'],
  ['4,000', 'x'.repeat(4001)],
])('Compose refuses text past its limit of %s, and cuts nothing', (limit, text) => {
  const { result, withInput } = openTerminal();
  withInput(({ compose }) => compose.inputProps.onChangeText('ls'));
  withInput(({ compose }) => compose.inputProps.onChangeText(text));
  expect(result.current.compose.text).toBe('ls');
  expect(screen.getByText(new RegExp(limit))).toBeOnTheScreen();
});

test('a console takes no keys behind the app lock', () => {
  const keyboard = { isInUse: () => true, hide: jest.fn(), show: jest.fn() };
  const frame = (locked) => (
    <BehindLock value={locked}>
      <ConsoleFrame keyboard={keyboard} />
    </BehindLock>
  );
  const calls = () => [keyboard.hide, keyboard.show].map(({ mock }) => mock.calls.length);
  render(frame(true));
  expect(calls()).toEqual([1, 0]);
  screen.rerender(frame(false));
  expect(calls()).toEqual([1, 1]);
});

test('a swipe that ends on its key is no tap, and a screen reader has it as an action', () => {
  const onKey = jest.fn();
  render(<KeyCap cap={{ tap: 'ArrowLeft', swipe: 'Home' }} onKey={onKey} />);
  const key = screen.getByRole('button', { name: 'Left' });
  for (const travel of [20, 5]) {
    fireEvent(key, 'pressIn', { nativeEvent: { pageY: 700 } });
    fireEvent(key, 'pressMove', { nativeEvent: { pageY: 700 - travel } });
    fireEvent(key, 'pressOut');
    fireEvent.press(key);
  }
  fireEvent(key, 'accessibilityAction', { nativeEvent: { actionName: 'swipe' } });
  expect(onKey.mock.calls.flat()).toEqual(['Home', 'ArrowLeft', 'Home']);
});

test('a web page turns autofill off, and gives the web view steady settings', () => {
  const props = () => screen.getByTestId('web-view').props;
  render(<WebPage html="" label="One" />);
  const { dataDetectorTypes } = props();
  props().onLoad({ nativeEvent: { target: 42 } });
  expect(mockExclude).toHaveBeenCalledWith(42);
  screen.rerender(<WebPage html="" label="Two" />);
  expect(props().dataDetectorTypes).toBe(dataDetectorTypes);
});
