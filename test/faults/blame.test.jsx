import { act } from '@testing-library/react-native';
import { useConnectionStatuses } from '@/src/stores/connectionStatuses';
import { beginOutage } from '@/src/stores/nodeOutages';
import { dropLink, replyOf } from './demoServer';
import { connectToDemo, openScreen, readAgain, shown } from './screens';

const tellToReboot = (node, isEntryNode) =>
  act(() =>
    beginOutage({ connectionId: 'lab', node, action: 'reboot', answered: true, isEntryNode }),
  );

let server;
beforeEach(async () => {
  server = await connectToDemo();
});

test('a node that the cluster has reported offline is not blamed for a lost link', async () => {
  await openScreen('Dashboard', server);
  tellToReboot('borealis', null);
  server.world.setNodeOnline('borealis', false);
  await readAgain();
  server.fault = dropLink;
  await readAgain();
  expect(shown()).toContain("Can't reach the server");
  expect(shown()).not.toContain('Waiting for borealis');
});

test.each([
  ['silence', dropLink, true],
  ['an error of its own', () => replyOf(500), false],
])('after a reboot, %s from the node that carries the link', async (_, fault, offline) => {
  await openScreen('Summary', server);
  tellToReboot('atlas', true);
  server.fault = fault;
  await readAgain();
  expect(/^Offline$/m.test(shown())).toBe(offline);
});

test('one slow disk does not mark its connection as unreachable', async () => {
  await openScreen('Disk', server);
  server.fault = (answer, line) => (line.endsWith('/smart') ? new Promise(() => {}) : answer());
  await readAgain(15_000);
  expect(shown()).toContain('no reply within 15 seconds');
  expect(useConnectionStatuses.getState().lab).toBe('ok');
});
