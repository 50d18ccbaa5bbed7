import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { pause } from '@/src/domain/pause';
import { getSession } from '@/src/stores/sessions';
import { dropLink, replyOf } from './demoServer';
import { connectToDemo, openScreen, press, readAgain, settle, shown } from './screens';

const never = () => new Promise(() => {});
const button = (name) => screen.getByRole('button', { name });

let server;
async function open(title, options) {
  server = await connectToDemo(options);
  await openScreen(title, server);
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('a node whose clock is behind is named, and the session goes on', async () => {
  await open('Pool');
  server.world.node('atlas').clockBehind = true;
  await readAgain();
  expect(shown()).toContain('atlas refused this sign-in');
  expect(getSession('lab')).toBeDefined();
});

test.each([
  ['VM', ['Shutdown', 'Stop', 'Console']],
  ['Summary', [/^Terminal/, /^Node actions/]],
])('without a route to the server, %s disables its actions and says why', async (title, names) => {
  await open(title);
  server.fault = dropLink;
  await settle(10_000);
  for (const name of names) expect(button(name)).toBeDisabled();
  expect(shown()).toContain('Actions are disabled until the server answers');

  server.fault = null;
  await press('Retry');
  for (const name of names) expect(button(name)).toBeEnabled();
});

test('after time away, a guest shows the age of its data while requests hang', async () => {
  await open('VM');
  act(() => focusManager.setFocused(false));
  await settle(90_000);
  expect(shown()).not.toContain('Updated');
  server.fault = never;
  act(() => focusManager.setFocused(true));
  await settle();
  expect(shown()).toMatch(/Updated .*min/);
});

test('the phone is asked about its network on return', async () => {
  await open('Pool');
  NetInfo.refresh.mockClear();
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await settle();
  expect(NetInfo.refresh).toHaveBeenCalled();
});

test.each([
  [null, false],
  [dropLink, true],
])('a pull tries the server although the phone says offline', async (fault, staysOffline) => {
  await open('Pool');
  act(() => onlineManager.setOnline(false));
  server.fault = fault;
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await settle();
  expect(shown().includes('You are offline')).toBe(staysOffline);
});

test('a guest can be powered while the pvestatd of its node is stuck', async () => {
  await open('VM');
  const { name } = server.world.guest(104);
  server.world.node(server.world.guest(104).node).pvestatdStuck = true;
  await settle(10_000);
  expect(shown()).not.toContain('not answering');
  expect(shown()).toContain(name);
  expect(shown()).toContain('Running');
  expect(button('Shutdown')).toBeEnabled();
});

test.each(['VM', 'Summary', 'Storage', 'Tasks', 'Backups'])(
  '%s gives one notice for one lost node, before the cluster has noticed',
  async (title) => {
    await open(title);
    server.fault = (answer, line) => (line.includes(' /nodes/') ? replyOf(595) : answer());
    await readAgain();
    expect(shown().match(/^.*is not answering.*$/gm)).toHaveLength(1);
  },
);

test('a backup storage that takes 18 seconds is listed after Keep waiting', async () => {
  server = await connectToDemo();
  server.fault = (answer, line) =>
    line.endsWith('/content') ? pause(18_000).then(answer) : answer();
  await openScreen('Backups', server);
  await settle(15_000);
  const slowStorages = screen.getAllByText('Keep waiting').length;
  const sizes = () => shown().match(/[MG]iB/g)?.length ?? 0;
  const sizesBefore = sizes();
  await press('Keep waiting');
  await settle(18_000);
  expect(screen.queryAllByText('Keep waiting')).toHaveLength(slowStorages - 1);
  expect(sizes()).toBeGreaterThan(sizesBefore);
});

describe('on a large cluster', () => {
  const LARGE = { nodes: 10, guests: 200 };

  test.each(['VM', 'Summary', 'Guests', 'Storage', 'Tasks', 'Backups', 'Task'])(
    '%s rests without reading the whole list',
    async (title) => {
      await open(title, LARGE);
      const lists = [];
      server.fault = (answer, line) => {
        if (line === 'GET /cluster/resources') lists.push(JSON.parse(answer().body).data.length);
      };
      await settle(10_000);
      await settle(10_000);
      expect(lists).toEqual([LARGE.nodes, LARGE.nodes]);
    },
  );

  test("a resting Summary sees a storage go offline and a guest's HA fail", async () => {
    server = await connectToDemo(LARGE);
    const guest = Object.assign(server.world.guest('opnsense'), { haState: 'started' });
    await openScreen('Summary', server);
    await settle(10_000);
    const problems = [/^local is /m, /^.*opnsense.*$/m];
    for (const words of problems) expect(shown()).not.toMatch(words);
    server.world.storagesOn('atlas').find(({ name }) => name === 'local').inactive = true;
    guest.haState = 'error';
    for (let seconds = 0; seconds < 150; seconds += 15) await settle(15_000);
    for (const words of problems) expect(shown()).toMatch(words);
  });

  test('a node that hangs while it lists its guests keeps its Terminal and its actions', async () => {
    await open('Summary', LARGE);
    server.fault = (answer, line) => (line.includes(' /nodes/') ? never() : answer());
    await settle(10_000);
    await settle(16_000);
    expect(shown()).toContain('The node is not answering');
    for (const name of [/^Terminal/, /^Node actions/]) expect(button(name)).toBeEnabled();
  });

  test('a guest is seen to stop, to move and to lose its node, and a lost link is told', async () => {
    await open('VM', LARGE);
    const guest = server.world.guest(104);
    for (const [change, words] of [
      [() => (guest.status = 'stopped'), /^Stopped$/m],
      [() => (guest.node = 'cygnus'), 'VM 104 on cygnus'],
      [() => server.world.setNodeOnline('cygnus', false), 'cygnus is not answering'],
      [() => (server.fault = dropLink), "Can't reach the server"],
    ]) {
      expect(shown()).not.toMatch(words);
      change();
      await settle(10_000);
      expect(shown()).toMatch(words);
    }
  });
});
