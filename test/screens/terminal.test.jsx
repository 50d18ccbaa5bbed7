import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { tellShell } from '@/src/actions/terminal/shells';
import { useConnections } from '@/src/stores/connections';
import { chooseResumable } from '@/src/stores/resumableShells';
import { signOut } from '@/src/stores/sessions';
import { useShells } from '@/src/stores/shells';
import { press, renderApp } from '../support/renderApp';
import { injectJavaScript } from '../support/webView';

const webView = () => screen.getByTestId('web-view', { includeHiddenElements: true }).props;
const fromPage = (message) =>
  act(async () => webView().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

/** Runs the injected scripts as the web view would, and gives the messages that they deliver. */
function toPage() {
  const messages = [];
  const window = { receiveFromApp: (message) => messages.push(message) };
  injectJavaScript.mock.calls.forEach(([script]) => new Function('window', script)(window));
  return messages;
}

let socket;

beforeEach(async () => {
  const incoming = [btoa('OKwelcome')];
  socket = {
    send: jest.fn(),
    close: jest.fn(),
    read: () => new Promise((resolve) => incoming.length > 0 && resolve(incoming.pop())),
  };
  const { network } = await renderApp({
    replies: { 'POST /nodes/pve1/termproxy': { port: 5900, ticket: 'T', user: 'root@pam' } },
  });
  network.openSocket = async () => socket;
  injectJavaScript.mockClear();
  await act(() => chooseResumable('lab', false));
  await press(/^Lab/);
  await press('Terminal on pve1');
  await screen.findByText('Connected');
  await fromPage({ type: 'ready' });
});

afterEach(() => act(async () => signOut('lab')));

test('key-bar presses and pasted text enter the page as data, and its input reaches the socket', async () => {
  const hostile = '"});window.stolen=1;//</script>\\\u2028`${1}`';
  await press('Esc');
  await fromPage({ type: 'pasteRequest', text: hostile });
  expect(toPage().filter(({ type }) => ['key', 'paste'].includes(type))).toEqual([
    { type: 'key', key: 'Escape' },
    { type: 'paste', text: hostile },
  ]);

  await fromPage({ type: 'input', id: toPage().find(({ type }) => type === 'open').id, text: 'é' });
  expect(socket.send).toHaveBeenLastCalledWith(Buffer.from('0:2:é').toString('base64'));
});

test('the page puts its keyboard away when a sheet opens', async () => {
  await fromPage({ type: 'link', url: 'https://elsewhere.test/' });
  expect(toPage().at(-1)).toMatchObject({ type: 'keyboard', show: false });
});

test('a notice gives way to the prompt when the keyboard leaves little room', async () => {
  act(() => tellShell(useShells.getState().activeId, 'silent'));
  expect(screen.getByText(/the program is busy/)).toBeOnTheScreen();
  const keyboardDown = useKeyboardState.getMockImplementation();
  const height = Dimensions.get('window').height - 300;
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height }));
  await fromPage({
    type: 'size',
    id: toPage().find(({ type }) => type === 'open').id,
    cols: 41,
    rows: 2,
  });
  useKeyboardState.mockImplementation(keyboardDown);
  expect(screen.getByText('No answer to that key')).toBeOnTheScreen();
  expect(screen.queryByText(/the program is busy/)).toBeNull();
});

test('the web view goes nowhere but its own page', () => {
  const allowed = ['about:blank', 'https://elsewhere.test/'].map((url) =>
    webView().onShouldStartLoadWithRequest({ url }),
  );
  expect(allowed).toEqual([true, false]);
});

test('a web view that dies is replaced, and the shell lives', async () => {
  await act(async () =>
    webView()[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone'](),
  );
  injectJavaScript.mockClear();
  await fromPage({ type: 'ready' });
  expect(toPage()).toContainEqual(
    expect.objectContaining({ type: 'open', history: [btoa('welcome')] }),
  );
  expect(socket.close).not.toHaveBeenCalled();
});

test.each([
  ['deleting the connection', () => useConnections.save({ connections: [] })],
  ['signing out', async () => signOut('lab')],
])('%s closes the shell', async (_, action) => {
  await act(action);
  await waitFor(() => expect(socket.close).toHaveBeenCalled());
});
