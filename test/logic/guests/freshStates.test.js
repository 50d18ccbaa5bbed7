import { resourcesQuery } from '@/src/actions/cluster/resourcesQuery';
import { serverQuery } from '@/src/actions/server/serverQuery';
import { cachedData, queryClient } from '@/src/proxmox/queryClient';
import { noteGuestState } from '@/src/stores/freshGuestStates';
import { connection, setUpDevice } from '../../support/device';
import { shownResources } from '../../support/shownResources';

let standIn;

async function poll(reply, id = 'lab') {
  standIn.replies['GET /cluster/resources'] = reply;
  await queryClient.prefetchQuery(serverQuery(id, resourcesQuery));
  return shownResources(id);
}

const shown = async (row, id) =>
  (await poll([{ type: 'qemu', node: 'pve1', vmid: 101, ...row }], id)).data.guests[0];

beforeEach(async () => {
  standIn = await setUpDevice({ connections: [connection, { ...connection, id: 'other' }] });
  jest.useFakeTimers();
  noteGuestState('lab', 101, { status: 'running', uptime: 1, cpu: null });
});
afterEach(() => jest.useRealTimers());

test("a lagging list is corrected for 20 seconds, and only this connection's", async () => {
  expect((await shown({ status: 'running', uptime: 9000 })).uptime).toBe(1);
  expect((await shown({ status: 'running', uptime: 8, cpu: 0.5 })).cpu).toBe(0.5);
  expect((await shown({ status: 'stopped' })).status).toBe('running');
  expect((await shown({ status: 'unknown' })).status).toBe('unknown');
  expect((await shown({ status: 'stopped' }, 'other')).status).toBe('stopped');
  jest.advanceTimersByTime(20_000);
  expect((await shown({ status: 'stopped' })).status).toBe('stopped');
});

test("a correction leaves the server's reply and its failure as they are", async () => {
  await shown({ status: 'stopped' });
  expect(await poll(() => Promise.reject({ status: 500 }))).toMatchObject({
    status: 'error',
    data: { guests: [{ status: 'running' }] },
  });
  expect(cachedData('lab', resourcesQuery.key).guests[0].status).toBe('stopped');
});
