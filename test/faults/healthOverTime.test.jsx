import { screen } from '@testing-library/react-native';
import { queryClient } from '@/src/proxmox/queryClient';
import { useHealthRecords } from '@/src/stores/healthRecords';
import {
  addCeph,
  addReplication,
  makeHealthy,
  stageProblem,
  stageProblems,
} from '../../dev/cluster/problems.mjs';
import { hardwareOf } from '../../dev/cluster/storage/hardware.mjs';
import { endTask, openTask } from '../../dev/cluster/tasks.mjs';
import { GiB } from '../../dev/cluster/units.mjs';
import { signIn } from '../support/device';
import { connectAs } from './demoLogin';
import { dropLink, editing, replyOf } from './demoServer';
import { launch, openScreen, press, readAgain, settle, shown } from './screens';

const HOUR_MS = 3_600_000;

let server;
let world;
let lines;

async function connect(options) {
  server = await connectAs('root', { guests: 24, ...options });
  ({ world } = server);
  makeHealthy(world);
  lines = [];
  server.fault = (answer, line) => lines.push(line) && answer();
}

async function relaunch(hoursLater, title = 'Dashboard') {
  screen.unmount();
  queryClient.clear();
  useHealthRecords.setState(useHealthRecords.getInitialState());
  await useHealthRecords.load();
  jest.setSystemTime(Date.now() + hoursLater * HOUR_MS);
  signIn();
  lines.length = 0;
  await openScreen(title, server);
}

const sent = (pattern) => lines.filter((line) => pattern.test(line));

beforeEach(() => connect());

test('a node that returns from a reboot is checked again at once', async () => {
  await openScreen('Dashboard', server);
  world.setNodeOnline('borealis', false);
  await settle(20_000);
  hardwareOf(world, 'borealis').pools[0].devices[1].state = 'FAULTED';
  world.setNodeOnline('borealis', true);
  await settle(10_000);
  await settle(10_000);
  expect(shown()).toContain('State DEGRADED');
  expect(sent(/borealis.disks.zfs$/)).toHaveLength(2);
});

test('when one check reaches a node again, the others do not wait for their turns', async () => {
  server.fault = (answer, line) => (line.includes('borealis') ? replyOf(595) : answer());
  await openScreen('Dashboard', server);
  expect(shown()).toContain('The node is not answering');
  server.fault = null;
  for (let seconds = 0; seconds < 120; seconds += 15) await settle(15_000);
  expect(shown()).toContain('All is well');
});

test('a pool that degrades and Ceph that warns are seen on a resting Dashboard', async () => {
  addCeph(world);
  await openScreen('Dashboard', server);
  for (const name of ['zfs-degraded', 'ceph']) stageProblem(world, name);
  for (let turn = 0; turn < 24; turn += 1) await settle(15_000);
  expect(shown()).toMatch(/Ceph reports HEALTH_WARN[^]*Pool tank on atlas is at risk/);
});

test('SSDs are read once a day, spinning disks only on the Storage tab, and verdicts are kept', async () => {
  const spinning = hardwareOf(world, 'atlas').disks[1];
  spinning.pending = 8;
  await openScreen('Dashboard', server);
  expect(sent(/atlas\/disks\/smart/)).toHaveLength(2);
  expect(shown()).toMatch(/All is well\n.*6 disks not read yet/);

  await relaunch(1, 'Storage');
  expect(shown()).toContain('/dev/sda may be failing');
  await relaunch(23);
  expect(sent(/atlas\/disks\/(smart|list)/)).toEqual([]);
  expect(shown()).toMatch(/\/dev\/sda on atlas may be failing\n8 pending sectors · Read 23 h ago/);

  await relaunch(2);
  expect(sent(/atlas\/disks\/(smart|list)/)).toEqual(Array(2).fill('GET /nodes/atlas/disks/smart'));
  expect(shown()).toContain('Read 1 d ago');

  Object.assign(spinning, { serial: 'REPLACED', pending: 0 });
  jest.setSystemTime(Date.now() + HOUR_MS);
  world.setNodeOnline('atlas', true);
  await relaunch(1);
  expect(sent(/atlas\/disks\/(smart|list)/)).toEqual(['GET /nodes/atlas/disks/list']);
  expect(shown()).toContain('All is well');
});

test('an SSD that stops answering is a problem at its next daily reading', async () => {
  await openScreen('Dashboard', server);
  server.fault = editing((data, line) =>
    /atlas.*smart/.test(line) ? { health: 'UNKNOWN' } : data,
  );
  await relaunch(25);
  expect(shown()).toContain('/dev/nvme0n1 on atlas may be failing');
});

test('version 4, whose list of disks wakes them all, is not asked for it', async () => {
  await connect({ pve: 4 });
  await openScreen('Dashboard', server);
  expect(shown()).toContain('All is well');
  expect(sent(/disks|ceph/)).toEqual([]);
});

test('an acknowledged problem stays away across launches, and returns when it recurs', async () => {
  const mend = stageProblem(world, 'zfs-degraded');
  await openScreen('Dashboard', server);
  await press(/^Options: Pool tank/);
  await press('Acknowledge');
  await relaunch(1);
  expect(shown()).toMatch(/No new problems[^]*1 acknowledged/);
  expect(shown()).not.toMatch(/All is well|Pool tank/);

  mend();
  await readAgain();
  expect(shown()).toContain('All is well');
  stageProblem(world, 'zfs-degraded');
  await readAgain();
  expect(shown()).toContain('Pool tank on atlas is at risk');
});

test('refreshing does not reorder rows', async () => {
  stageProblems(world, 'storage-full');
  for (const storage of world.storages) storage.used = storage.total * 0.93;
  await openScreen('Dashboard', server);
  await press(/^Show \d+ more/);
  const rows = () => shown().match(/^Options: .*/gm);
  const first = rows();
  expect(first.length).toBeGreaterThan(8);
  for (let round = 0; round < 5; round += 1) {
    await readAgain();
    expect(rows()).toEqual(first);
  }
});

test.each([
  [9, /All is well/],
  [8, /atlas is using 9\d% of its RAM\nThis includes the ZFS cache/],
])('on version %i, a node at 60 of 64 GiB with 32 of ZFS cache', async (pve, words) => {
  await connect({ pve });
  Object.assign(world.node('atlas'), { memory: 60 / 64, zfsCache: 32 * GiB });
  await openScreen('Dashboard', server);
  expect(shown()).toMatch(words);
});

test('Ceph is asked on a node that has it, and its silence is a failed check', async () => {
  stageProblem(world, 'ceph');
  world.node('atlas').withoutCeph = true;
  await openScreen('Dashboard', server);
  expect(shown()).toContain('1 osds down');
  expect(shown()).not.toContain('noout');

  server.fault = (answer, line) => (/ceph/.test(line) ? replyOf(500, '', 'got timeout') : answer());
  await relaunch(1);
  expect(shown()).toContain('Could not check Ceph\ngot timeout');
  expect(shown()).not.toContain('All is well');
});

test('replication is not asked without quorum, and says so', async () => {
  addReplication(world);
  stageProblem(world, 'no-quorum');
  await openScreen('Dashboard', server);
  expect(shown()).toContain('Could not check replication');
  expect(sent(/nodes.*replication/)).toEqual([]);
});

test("failed tasks are judged by the server's clock when the phone's is 25 hours ahead", async () => {
  stageProblem(world, 'failed-task');
  const date = new Date().toUTCString();
  server.fault = (answer) => ({ ...answer(), headers: { date } });
  jest.setSystemTime(Date.now() + 25 * HOUR_MS);
  signIn();
  await openScreen('Dashboard', server);
  expect(shown()).toContain('Package list update on atlas failed');
});

test("old data keeps its age when the phone's clock is set back", async () => {
  signIn('lab', { token: 'token' });
  await openScreen('Dashboard', server);
  server.fault = dropLink;
  await settle(130_000);
  jest.setSystemTime(Date.now() - HOUR_MS);
  await settle(5000);
  expect(shown()).not.toMatch(/just now|All is well/);
  await settle(60_000);
  expect(shown()).toContain('Updated 3 min ago');
});

test.each([
  ['No space left on device', /Backup of nextcloud failed\n.* · No space left on device/],
  ["command 'tar cpf - ./' failed: interrupted by signal", /All is well/],
])('a container backup whose log ends with "%s"', async (error, words) => {
  const log = [
    'INFO: Starting Backup of VM 106 (lxc)',
    `ERROR: Backup of VM 106 failed - ${error}`,
  ];
  endTask(openTask(world, { node: 'atlas', type: 'vzdump', id: 106, log }), 'job errors');
  await openScreen('Dashboard', server);
  expect(shown()).toMatch(words);
});

test('a running backup shows, opens its log, and goes when it ends', async () => {
  const backup = openTask(world, {
    node: 'atlas',
    type: 'vzdump',
    id: 104,
    log: ['INFO: 40% done'],
  });
  openTask(world, { node: 'atlas', type: 'vncshell', starttime: backup.starttime - 600 });
  await openScreen('Dashboard', server);
  expect(shown()).toMatch(/All is well[^]*Running tasks/);
  expect(screen.getAllByText(/root@pam/)).toHaveLength(1);
  await press(/^Backup of postgres-01/);
  expect(shown()).toContain('INFO: 40% done');
  endTask(backup);
  await settle(5000);
  await press('Back');
  expect(shown()).not.toContain('Running tasks');
});

test("a node's Summary shows its own problems, IO delay, kernel and address", async () => {
  stageProblems(world, 'zfs-degraded,node-ram,ceph');
  await openScreen('Summary', server);
  expect(shown().match(/^Options: .*/gm)).toEqual(['Options: Pool tank is at risk']);
  expect(shown()).toMatch(/IO delay\n\d\.\d%[^]*Kernel\n6\.14\.11-4-pve\nAddress\n127\./);
});

test('the start screen tells a live server from a dead one, and keeps its last health', async () => {
  stageProblems(world, 'zfs-degraded,storage-full');
  await openScreen('Dashboard', server);
  screen.unmount();
  jest.setSystemTime(Date.now() + HOUR_MS / 2);
  await launch();
  expect(shown()).toMatch(/2 problems\nChecked 30 min ago\n(.*\n)?Connected/);
  server.fault = dropLink;
  await settle(60_000);
  expect(shown()).toMatch(/2 problems\nChecked 31 min ago\n(.*\n)?Unreachable/);
});
