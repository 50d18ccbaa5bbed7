import { act, screen } from '@testing-library/react-native';
import { clientFor } from '@/src/actions/server/clientFor';
import { forgetTasks } from '@/src/actions/tasks/followTask';
import { forgetOutages } from '@/src/stores/nodeOutages';
import { useResumableShells } from '@/src/stores/resumableShells';
import { stageProblem } from '../../dev/cluster/problems.mjs';
import { openTask } from '../../dev/cluster/tasks.mjs';
import { connectAs } from './demoLogin';
import { replyOf } from './demoServer';
import { openScreen, press, readAgain, settle, shown, type } from './screens';

jest.mock('@/src/hooks/pro/useProGate', () => ({ useProGate: () => (action) => action() }));
jest.mock('@/src/stores/pro', () => ({
  ...jest.requireActual('@/src/stores/pro'),
  hasPro: () => true,
}));

let world;

async function open(options, stage) {
  const server = await connectAs('root', options);
  world = server.world;
  await stage?.(server);
  await openScreen('Summary', server);
}

async function choose(action) {
  await press('Node actions');
  await press(action);
}

afterEach(() => act(() => [forgetTasks, forgetOutages].forEach((forget) => forget('lab'))));

test('a guest started elsewhere does not join an open Stop all', async () => {
  await open();
  await choose('Stop all');
  expect(shown()).toContain('Will stop 6 guests');
  await clientFor('lab').post('/nodes/atlas/qemu/107/status/start');
  await settle(30_000);
  await readAgain();
  expect(shown()).toContain('Will stop 6 guests');
  await press('Stop all');
  await settle(20_000);
  expect(world.guest(107).status).toBe('running');
  expect(shown()).toContain('All 6 guests have stopped.');
});

test("Start all sees the guests that have just stopped, before the cluster's list does", async () => {
  await open();
  for (const vmid of [100, 101, 102, 103, 106]) world.setGuestStatus(world.guest(vmid), 'stopped');
  await choose('Start all');
  expect(shown()).toContain('Will start 6 guests');
});

test.each([
  ['Start all', 107, { startError: 'no such volume' }, '1 guest did not start', 'no such volume'],
  ['Stop all', 102, { lock: 'snapshot' }, '1 guest did not stop', 'VM is locked (snapshot)'],
])('%s names the guest that did not change', async (action, vmid, fault, headline, reason) => {
  await open();
  await choose(action);
  const { name } = Object.assign(world.guest(vmid), fault);
  await press(action);
  await settle(20_000);
  expect(shown()).toContain(headline);
  expect(shown()).toContain(`${name}\n${reason}`);
  expect(screen.queryByText('OK')).toBeNull();
  await press('Back');
  await press('Tasks', 'tab');
  expect(screen.getByRole('button', { name: new RegExp(`^${action}`) })).toHaveTextContent(
    /Warning/,
  );
});

test('Reboot names running tasks, open shells and an unhealthy Ceph', async () => {
  await open({}, () => {
    stageProblem(world, 'ceph');
    openTask(world, { node: 'atlas', type: 'vzdump', id: 106 });
    const shell = { id: 'a', connectionId: 'lab', node: 'atlas', command: 'apt upgrade' };
    useResumableShells.setState({ running: [shell, { ...shell, id: 'b', node: 'cygnus' }] });
  });
  await choose('Reboot');
  expect(shown()).toContain('1 running task will be interrupted\nBackup of nextcloud');
  expect(shown()).toContain('Your open shell on this node will end\napt upgrade');
  expect(shown()).toContain('Ceph is already unhealthy\nHEALTH_');
});

test.each([
  ['Could not check Ceph', /ceph/, replyOf(500, '', 'got timeout')],
  ['Ceph is already unhealthy', /atlas.ceph/, replyOf(595)],
])('Reboot says "%s" when %s does not answer', async (warning, failing, reply) => {
  await open({}, (server) => {
    stageProblem(world, 'ceph');
    server.fault = (answer, line) => (failing.test(line) ? reply : answer());
  });
  await choose('Reboot');
  expect(shown()).toContain(warning);
});

test('Reboot says that one was already sent', async () => {
  await open({ pace: 100 });
  await choose('Reboot');
  await type('Node name', 'atlas');
  await press('Reboot');
  await choose('Reboot');
  expect(shown()).toContain('A reboot was already sent');
});

test.each([
  [undefined, ['1 of 2 votes would remain']],
  [{ State: 'Connect failed' }, ['1 of 3 votes would remain']],
  [{ State: 'Connected', Algorithm: 'Fifty-Fifty split' }, null],
])('Reboot of one of two nodes, with the QDevice %j', async (qdevice, warning) => {
  await open({ nodes: 2 }, () => Object.assign(world, { qdevice }));
  await choose('Reboot');
  expect(shown()).toContain('guests are running on this node');
  expect(shown().match(/\d of \d \w+ would \w+/g)).toEqual(warning);
});
