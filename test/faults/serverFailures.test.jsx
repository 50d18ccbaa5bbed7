import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NetworkError } from '@/src/device/network';
import { queryClient } from '@/src/proxmox/queryClient';
import { editing, replyOf } from './demoServer';
import {
  connectToDemo,
  nonsense,
  openScreen,
  readAfresh,
  readAgain,
  SCREENS,
  settle,
  shown,
} from './screens';

const failing = (kind) => () => Promise.reject(new NetworkError(kind));

const setOnline = (online) => act(async () => onlineManager.setOnline(online));

let server;
beforeEach(async () => {
  onlineManager.setEventListener(() => {});
  onlineManager.setOnline(true);
  server = await connectToDemo();
});

async function expectToBeNamed(faults) {
  for (const [words, fault, ms] of faults) {
    server.fault = fault;
    await readAfresh(ms);
    expect(shown()).toContain(words);
    expect(nonsense()).toBeNull();
  }
}

test('each way for a reply to go wrong is named', async () => {
  await openScreen('Pool', server);
  await expectToBeNamed([
    ["Can't reach the server", failing('unreachable')],
    ['The reply is too large', failing('tooLarge')],
    ['That was not a Proxmox reply', () => replyOf(200, '<html><h1>Log in</h1></html>')],
    ['That was not a Proxmox reply', (answer) => replyOf(200, answer().body.slice(0, -9))],
    ['The proxy could not reach Proxmox', () => replyOf(502, '<h1>Bad Gateway</h1>')],
    ['Not supported by this server version', () => replyOf(404)],
    ['The server refused the request', () => replyOf(400, '{"errors":{"a":{},"b":null}}')],
    [`\n${'x'.repeat(1000)}\n`, () => replyOf(500, JSON.stringify({ message: 'x'.repeat(1e6) }))],
  ]);
});

test.each(SCREENS)('%s keeps the rules for offline, old data and failures', async (title) => {
  await openScreen(title, server);
  await setOnline(false);
  expect(shown()).toMatch(/You are offline\nShowing data from/);

  await setOnline(true);
  server.fault = () => replyOf(595);
  await readAgain();
  expect(shown()).toMatch(/The node is not answering\n.*\nShowing data from/);

  await expectToBeNamed([
    ['Permission denied for this user', () => replyOf(403)],
    ['Not supported by this server version', () => replyOf(501)],
    ['There was no reply within 15 seconds', () => new Promise(() => {}), 15_000],
  ]);

  server.fault = () => replyOf(401);
  fireEvent.press(screen.getAllByText('Retry')[0]);
  await settle();
  expect(shown()).toContain('Remember password');
});

test.each([
  ['Dashboard', /tasks$/, 'Could not check tasks'],
  ['Storage', /disks\/list$/, 'not a Proxmox reply'],
  ['Pool', /tank$/, 'not a Proxmox reply'],
  ['Task', /status$/, 'not a Proxmox reply'],
])('%s does not take a null reply to %s for an empty one', async (title, pattern, words) => {
  server.fault = editing((data, line) => (pattern.test(line) ? null : data));
  await openScreen(title, server);
  expect(shown()).toContain(words);
});

test.each(['Backups', 'VM'])('offline, %s does not claim to be reading backups', async (title) => {
  await openScreen(title, server);
  await setOnline(false);
  act(() => void queryClient.resetQueries({ queryKey: ['lab', 'backups'] }));
  await settle();
  expect(shown()).toContain('Waiting for a network');
  expect(shown()).not.toMatch(/Reading|Looking for|Loading/);
});
