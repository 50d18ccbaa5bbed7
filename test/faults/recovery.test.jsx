import { screen } from '@testing-library/react-native';
import { dropLink, replyOf } from './demoServer';
import { connectToDemo, openScreen, press, readAgain, settle, shown } from './screens';

let server;
const loseQuorum = () =>
  ['borealis', 'cygnus'].forEach((name) => server.world.setNodeOnline(name, false));

beforeEach(async () => {
  server = await connectToDemo({ guests: 24 });
});

test('a lost link is told once, and one Retry brings everything back', async () => {
  await openScreen('Dashboard', server);
  server.fault = dropLink;
  await settle(1000);
  await readAgain();
  expect(screen.getAllByText('Retry')).toHaveLength(1);

  server.fault = null;
  await press('Retry');
  expect(shown()).toContain('Quorum OK');
  expect(shown()).not.toContain("Can't reach");
});

test('a guest opened over a lost link tells of it once', async () => {
  await openScreen('Guests', server);
  server.fault = dropLink;
  await readAgain();
  await press(/^pihole/);
  expect(screen.getAllByText("Can't reach the server")).toHaveLength(1);
});

test.each(['Dashboard', 'VM'])(
  '%s tells of lost quorum as soon as the nodes are seen to go',
  async (title) => {
    await openScreen(title, server);
    loseQuorum();
    await settle(10_000);
    expect(shown()).toContain('The cluster has lost quorum');
  },
);

test("a proxy's passing 404 does not end the watch on quorum", async () => {
  await openScreen('Dashboard', server);
  server.fault = (answer, line) => (line.endsWith('/cluster/status') ? replyOf(404) : answer());
  await readAgain();
  server.fault = null;
  await settle(30_000);
  expect(shown()).toContain('Quorum OK');
});

test("a dead node's guests are not counted as off", async () => {
  server.world.setNodeOnline('cygnus', false);
  await openScreen('Guests', { world: { nodes: [server.world.node('cygnus')] } });
  expect(shown()).toContain('8 guests, state unknown');
});

test.each([
  ['opnsense', true],
  ['build-runner', false],
])('stopped %s says where to look if no task tells why', async (name, hinted) => {
  server.world.guest(name).status = 'stopped';
  await openScreen('Guests', server);
  await press(new RegExp(`^${name}`));
  expect(shown().includes('Read the journal')).toBe(hinted);
  expect(shown()).not.toContain('Failed');
});

test('a task whose first read was lost loads by itself', async () => {
  server.fault = dropLink;
  await openScreen('Task', server);
  server.fault = null;
  await settle(2000);
  expect(shown()).toContain('TASK OK');
});

test("a gateway's own 403 is not blamed on the user's privileges", async () => {
  server.fault = () => replyOf(403, '<html><h1>403 Forbidden</h1></html>', 'Forbidden');
  await openScreen('Dashboard', server);
  expect(shown()).toContain('A gateway refused the request');
});

test("a guest's tasks give a failure's reason, and do not call a cancelled one failed", async () => {
  server.world.tasks.find(({ id, type }) => id === '115' && type === 'qmshutdown').status =
    'received interrupt';
  await openScreen('Guests', { world: { nodes: [server.world.node('borealis')] } });
  await press(/^gpu-render/);
  expect(shown()).toMatch(/no PCI device found[^]*Failed[^]*Interrupted/);
});

test.each(['Storage', 'Backups', 'VM'])('%s tells of a lost link once', async (title) => {
  await openScreen(title, server);
  server.fault = dropLink;
  await readAgain();
  expect(shown().match(/Can't reach/g)).toHaveLength(1);
});
