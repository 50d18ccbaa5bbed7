import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { clientFor } from '@/src/actions/server/clientFor';
import { describeError } from '@/src/components/server/describeError';
import { offerPassword } from '@/src/proxmox/access';
import { apiPath } from '@/src/proxmox/apiPath';
import { ERROR_KINDS, ProxmoxError } from '@/src/proxmox/errors';
import { queryClient } from '@/src/proxmox/queryClient';
import { connection, setUpDevice } from '../../support/device';

const pinned = { ...connection, certFingerprint: 'AB:CD' };
let request;
let openSocket;

beforeEach(async () => {
  const { network } = await setUpDevice({
    connections: [pinned],
    replies: { 'POST /write': null },
  });
  request = jest.spyOn(network, 'request');
  openSocket = network.openSocket = jest.fn();
});

test('the pin goes with every request, before and after signing in', async () => {
  await offerPassword(pinned, 'wrong').catch(() => {});
  await clientFor('lab').get('/version');
  await clientFor('lab').post('/write');
  expect(request.mock.calls.length).toBeGreaterThan(2);
  expect(new Set(request.mock.calls.map(([{ pin }]) => pin))).toEqual(new Set(['AB:CD']));
});

test('the pin goes with every socket', async () => {
  await clientFor('lab').openSocket('/socket');
  expect(openSocket).toHaveBeenCalledWith(expect.objectContaining({ pin: 'AB:CD' }));
});

test('a password travels in the body, and the CSRF token only with writes', async () => {
  await offerPassword(pinned, 'a&b=c').catch(() => {});
  expect(request.mock.calls[0][0]).toMatchObject({
    url: expect.stringMatching(/\/access\/ticket$/),
    body: expect.stringContaining('password=a%26b%3Dc'),
  });
  await clientFor('lab').get('/version');
  expect(request.mock.lastCall[0].headers.CSRFPreventionToken).toBeUndefined();
  await clientFor('lab').post('/write');
  expect(request.mock.lastCall[0].headers.CSRFPreventionToken).toBe('csrf');
});

test('a write made while offline fails at once, and is not held back for later', async () => {
  const write = jest.fn(() => Promise.reject(new ProxmoxError('unreachable')));
  const mutation = new MutationObserver(queryClient, { mutationFn: write, gcTime: Infinity });
  onlineManager.setOnline(false);
  mutation.mutate().catch(() => {});
  await new Promise(setImmediate);
  const { status } = mutation.getCurrentResult();
  onlineManager.setOnline(true);
  await new Promise(setImmediate);
  expect([status, write.mock.calls.length]).toEqual(['error', 1]);
});

test("a server's name stays one part of a path", () => {
  expect(apiPath`/nodes/${'a/../b?c#d %'}/status`).toBe('/nodes/a%2F..%2Fb%3Fc%23d%20%25/status');
  for (const name of ['', '.', '..', undefined])
    expect(() => apiPath`/nodes/${name}/status`).toThrow('badRequest');
});

test.each(ERROR_KINDS)('the error %s has its words', (kind) => {
  const { title, message } = describeError(new ProxmoxError(kind, { status: 500 }));
  expect(`${title} ${message}`).not.toContain('errors.');
});
