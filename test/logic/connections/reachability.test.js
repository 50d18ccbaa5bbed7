import { checkReachability } from '@/src/proxmox/reachability';
import { createDemoServer, dropLink, replyOf } from '../../faults/demoServer';
import { connection, setUpDevice } from '../../support/device';

test.each([
  ['Proxmox', 'reachable', null],
  ["a gateway's password prompt", 'unknown', () => replyOf(401, '<html>')],
  ["a gateway's redirect to its login", 'unknown', () => replyOf(302)],
  ['a web page', 'unknown', () => replyOf(200, '<html>')],
  ['a proxy without its server', 'unreachable', () => replyOf(522, 'error code: 522')],
  ['nobody', 'unreachable', dropLink],
])('when %s answers, the server is %s', async (_, expected, fault) => {
  const server = Object.assign(createDemoServer(), { fault });
  (await setUpDevice()).network.request = server.request;
  expect(await checkReachability([connection], new AbortController().signal, [])).toBe(expected);
});
