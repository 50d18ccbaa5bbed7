import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';
import { injectJavaScript } from '../support/webView';

const page = () =>
  screen.getAllByTestId('web-view').find(({ props }) => props['aria-label'] === 'Console');

const fromPage = (message) =>
  act(async () => page().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

const toPage = (wanted) =>
  injectJavaScript.mock.calls
    .map(([script]) => JSON.parse(/\((.*)\)/.exec(script)[1]))
    .filter(({ type }) => type === wanted);

test('a stopped VM is started from its console, which outlives its web view', async () => {
  const { network, requests } = await renderApp({
    replies: {
      'GET /nodes/pve1/qemu/101/config': {},
      'POST /nodes/pve1/qemu/101/vncproxy': { port: 5900, ticket: 'PVEVNC:6B3FD779::signed' },
    },
  });
  const socket = { send: jest.fn(), close: jest.fn(), read: () => new Promise(() => {}) };
  network.openSocket = async () => socket;
  await press(/^Lab/);
  await press('Search guests');
  await press(/^db, VM 101, Stopped/);
  await press('Console');
  await screen.findByText('db is not running');
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));

  await screen.findByText('Connecting…');
  await fromPage({ type: 'ready' });
  await waitFor(() => expect(toPage('open')).toMatchObject([{ password: 'PVEVNC:6' }]));
  await fromPage({ type: 'opened', id: toPage('open')[0].id });
  expect(screen.getByText('Connected')).toBeOnTheScreen();

  await press('Ctrl+Alt+Del');
  await screen.findByText('Send Ctrl+Alt+Del to db?');
  expect(toPage('key')).toEqual([]);
  await press('Cancel');

  await waitFor(() => expect(page()).toBeDefined());
  fireEvent(page(), 'renderProcessGone');
  expect(socket.close).toHaveBeenCalled();
  await fromPage({ type: 'ready' });
  await waitFor(() => expect(toPage('open')).toHaveLength(2));
  expect(requests.filter(({ line }) => line.endsWith('vncproxy'))).toHaveLength(2);
});
