import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Appearance, BackHandler, Platform, TextInput } from 'react-native';
import * as ConnectionCard from '@/src/components/connections/ConnectionCard';
import { Field, Notice } from '@/src/components/kit';
import InputBar from '@/src/components/terminal/InputBar';
import { services } from '@/src/device/services';
import WebPage from '@/src/device/WebPage';
import { queryClient } from '@/src/proxmox/queryClient';
import { useConnections } from '@/src/stores/connections';
import { useSettings } from '@/src/stores/settings';
import { FONT_SIZE_RANGE } from '@/src/stores/terminalOptions';
import { connection } from '../support/device';
import { press, renderApp } from '../support/renderApp';
import { injectJavaScript } from '../support/webView';

test('a render error is reported, and its screen leads back to the connections', async () => {
  await renderApp();
  const fault = new Error('broken');
  services.reportError = jest.fn();
  queryClient.setQueryData(['lab', 'reply'], 'unreadable');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(ConnectionCard, 'default').mockImplementation(() => {
      throw fault;
    }),
  ];
  await act(() => useConnections.save({ connections: [{ ...connection }] }));
  expect(
    screen.getByRole('heading', { name: 'Quorate had an unexpected error' }),
  ).toBeOnTheScreen();
  expect(services.reportError.mock.calls).toEqual([[fault]]);

  spies.forEach((spy) => spy.mockRestore());
  await press('Back to connections');
  expect(await screen.findByText('pve.test:8006')).toBeOnTheScreen();
  expect(queryClient.getQueryData(['lab', 'reply'])).toBeUndefined();
});

test("the phone's own keyboard and menus follow the app's theme", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await act(() => useSettings.save({ theme: 'light' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('light');
  await act(() => useSettings.save({ theme: 'system' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('a screen reader is told of each new error once, and not of a ticking age', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const trouble = (age, error) => (
    <>
      <Notice tone="warning" title="No link" message={age} />
      <Notice tone="warning" title="No link" message={age} />
      <Field label="Port" error={error} />
    </>
  );
  render(trouble('1 s'));
  screen.rerender(trouble('2 s', 'Too high'));
  expect(announce.mock.calls).toEqual([['No link'], ['Too high']]);
});

test('the back button asks before losing typed text, and then closes only the sheet', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  // Android asks the newest handler first, and stops at the one that takes the press.
  const goBack = () => act(async () => [...handlers].reverse().some((handler) => handler()));
  const discard = () => screen.queryByRole('button', { name: /^Discard/ });

  await renderApp({ connections: [] });
  await press('Add');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Office');
  await goBack();
  await waitFor(() => expect(discard()).toBeOnTheScreen());
  await goBack();
  await waitFor(() => expect(discard()).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');
});

test("iOS's smart punctuation changes no command, search or revealed password", () => {
  const onChangeText = jest.fn();
  render(
    <>
      <InputBar label="Find" onChangeText={onChangeText} />
      <Field secret label="Password" />
    </>,
  );
  fireEvent.changeText(screen.getByLabelText('Find'), '—name “db”');
  expect(onChangeText).toHaveBeenCalledWith(Platform.OS === 'ios' ? '--name "db"' : '—name “db”');
  expect(screen.getByLabelText('Password').props).toMatchObject({
    keyboardType: 'ascii-capable',
    smartInsertDelete: false,
  });
});

describe('a web page', () => {
  const webView = () => screen.getByTestId('web-view');
  function show() {
    const props = { ref: createRef(), onMessage: jest.fn() };
    render(<WebPage html="<p></p>" label="Page" {...props} />);
    return props;
  }

  test('raises the keyboard without a tap, toolbar or text zoom', () => {
    show();
    expect(webView().props).toMatchObject({
      keyboardDisplayRequiresUserAction: false,
      hideKeyboardAccessoryView: true,
      textZoom: 100,
    });
  });

  test("draws the terminal's smallest text at its true size", () => {
    show();
    expect(webView().props.minimumFontSize).toBeLessThanOrEqual(FONT_SIZE_RANGE[0]);
  });

  test('borrows a native field to raise the keyboard on Android, until it is touched', () => {
    const focusField = jest.spyOn(TextInput.prototype, 'focus').mockClear();
    const { ref } = show();
    ref.current.focus();
    fireEvent(webView(), 'touchStart');
    ref.current.focus();
    expect(focusField).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('goes nowhere, and hands no address to the browser', () => {
    show();
    const { originWhitelist, onShouldStartLoadWithRequest: mayLoad } = webView().props;
    expect(originWhitelist).toEqual(['*']);
    const urls = ['about:blank', 'https://example.test', 'tel:1', 'data:text/html,x'];
    expect(urls.filter((url) => mayLoad({ url }))).toEqual(['about:blank']);
  });

  test('gets any text as data', () => {
    const message = { text: '");alert(1)//\u2028</script>\\\0`${x}`' };
    show().ref.current.send(message);
    const receiveFromApp = jest.fn();
    new Function('window', injectJavaScript.mock.lastCall[0])({ receiveFromApp });
    expect(receiveFromApp.mock.calls).toEqual([[message]]);
  });

  test.each(['renderProcessGone', 'contentProcessDidTerminate'])('is replaced on %s', (event) => {
    const { onMessage } = show();
    const dead = webView();
    fireEvent(dead, event);
    expect(onMessage).toHaveBeenCalledWith({ type: 'lost' });
    expect(webView() === dead).toBe(false);
  });
});
