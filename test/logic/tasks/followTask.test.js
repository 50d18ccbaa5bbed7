import { followTask, noteTasks } from '@/src/actions/tasks/followTask';
import { fullKey, queryClient } from '@/src/proxmox/queryClient';
import {
  backupsKey,
  clusterTaskResultsKey,
  disksKey,
  guestConfigKey,
  resourcesKey,
} from '@/src/proxmox/queryKeys';
import { parseUpid } from '@/src/proxmox/tasks';
import { signOut } from '@/src/stores/sessions';
import { setUpDevice, signIn } from '../../support/device';

const KEYS = {
  resources: resourcesKey(),
  results: clusterTaskResultsKey(),
  guest100: guestConfigKey({ vmid: 100, node: 'pve1' }),
  guest101: guestConfigKey({ vmid: 101, node: 'pve1' }),
  backups: backupsKey({ node: 'pve1', storage: 'local' }),
  disks: disksKey('pve1'),
};

const outdated = () =>
  Object.keys(KEYS).filter(
    (name) => queryClient.getQueryState(fullKey('lab', KEYS[name])).isInvalidated,
  );
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

let standIn;

function begin(type, vmid) {
  const task = parseUpid(`UPID:pve1:00000001:00000001:6B3FD775:${type}:${vmid}:root@pam:`);
  let status = { status: 'running' };
  standIn.replies[`GET /nodes/pve1/tasks/${task.upid}/status`] = () => status;
  return { task, end: () => (status = { status: 'stopped', exitstatus: 'OK' }) };
}

const readEverything = () =>
  Object.values(KEYS).forEach((key) => queryClient.setQueryData(fullKey('lab', key), []));

beforeEach(async () => {
  standIn = await setUpDevice();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test.each([
  ['qmstart', 101, ['resources', 'results', 'guest101']],
  ['vzdump', 101, ['resources', 'results', 'guest101', 'backups']],
  ['stopall', '', ['resources', 'results', 'guest100', 'guest101']],
])('the end of a %s task refreshes what it changed, and no more', async (type, vmid, expected) => {
  const { task, end } = begin(type, vmid);
  const following = followTask('lab', task);
  await pass(30);
  readEverything();
  await pass(5);
  expect(outdated()).toEqual([]);
  end();
  await pass(5);
  expect(await following).toMatchObject({ outcome: 'ok' });
  expect(outdated()).toEqual(expected);
});

test("someone else's backup counts once it is seen running and then ended", () => {
  const { task } = begin('vzdump', 101);
  readEverything();
  noteTasks('lab', [{ ...task, outcome: 'running' }]);
  expect(outdated()).toEqual([]);
  noteTasks('lab', [{ ...task, outcome: 'ok' }]);
  expect(outdated()).toContain('backups');
});

test("signing out ends the following, so that it does not go on as another user's", async () => {
  const following = followTask('lab', begin('vzdump', 101).task);
  await pass(5);
  signOut('lab');
  signIn();
  await pass(0);
  const sent = standIn.requests.length;
  await pass(30);
  expect([await following, standIn.requests.length]).toEqual([null, sent]);
});
