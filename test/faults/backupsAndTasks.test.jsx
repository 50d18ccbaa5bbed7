import { screen } from '@testing-library/react-native';
import { stoppedBackup } from '../../dev/cluster/backupEndings.mjs';
import { backupFilesOf, makeBackupFile } from '../../dev/cluster/backupFiles.mjs';
import { endTask, openTask } from '../../dev/cluster/tasks.mjs';
import { DAY, GiB, nowSeconds } from '../../dev/cluster/units.mjs';
import { recordTask } from '../support/monitoring.mjs';
import { connectAs } from './demoLogin';
import { replyOf } from './demoServer';
import { openScreen, press, readAgain, settle, shown } from './screens';

const storageOf = ({ world }, name) => world.storages.find((storage) => storage.name === name);

function addBackup({ world }, { daysAgo = 0, storage = 'backup-nfs', guest, ...more }) {
  const ctime = nowSeconds() - daysAgo * DAY;
  const owner = { ...world.guest(104), ...guest };
  backupFilesOf(world).push(makeBackupFile(world, owner, { storage, ctime, ...more }));
}

/** A cluster whose only backups are these, of VM 104. */
async function withBackups(files, login = 'root', options) {
  const server = await connectAs(login, options);
  server.world.backups = [];
  files.forEach((file) => addBackup(server, file));
  return server;
}

describe('Last backup', () => {
  const FAILED = { storage: 'offsite', verification: { state: 'failed' } };

  test.each([
    [
      "is not a removed container's",
      [{ guest: { type: 'lxc' } }],
      /No backups yet[^]*1 backup of an earlier guest with ID 104/,
    ],
    [
      'is not a damaged snapshot',
      [FAILED, { daysAgo: 3 }],
      /3 days ago[^]*the only one[^]*\(Today \d\d:\d\d\) failed verification/,
    ],
    [
      'is not an unfinished snapshot',
      [{ storage: 'offsite', size: 1 }],
      /No usable backup[^]*is not finished/,
    ],
    [
      'is found on the node that the guest has left',
      [{ storage: 'local', guest: { node: 'cygnus' } }, { daysAgo: 40 }],
      /Today \d\d:\d\d\nlocal on cygnus · newest of 2/,
    ],
    ['gives its age', [{ daysAgo: 40 }], /40 days ago\n28 Nov 2026/],
  ])('%s', async (_, files, words) => {
    await openScreen('VM', await withBackups(files));
    expect(shown()).toMatch(words);
  });

  test('is not that of an earlier VM with the same ID', async () => {
    const server = await withBackups([{ daysAgo: 5 }]);
    server.world.guest(104).createdAt = nowSeconds() - DAY;
    await openScreen('VM', server);
    expect(shown()).toMatch(/No backups yet[^]*earlier guest/);
  });

  test('is not called missing while another node cannot be read', async () => {
    const server = await withBackups([]);
    server.fault = (answer, line) => (line.includes('cygnus') ? replyOf(595) : answer());
    await openScreen('VM', server);
    expect(shown()).toMatch(/No backups found so far[^]*node cygnus could not be checked/);
  });
});

describe('the list of backups', () => {
  test("keeps a removed container's files apart, and opens a guest's older ones", async () => {
    const server = await withBackups([
      { daysAgo: 1, guest: { type: 'lxc' } },
      { daysAgo: 2, storage: 'offsite', verification: { state: 'failed' } },
      { daysAgo: 40, storage: 'offsite', verification: { state: 'ok' } },
      { daysAgo: 41, notes: 'the oldest' },
    ]);
    await openScreen('Backups', server);
    expect(shown()).toMatch(
      /Container 104\n1 backup[^]*postgres-01\nVM 104 · 3 backups\s+Last good backup 40 days ago[^]*Verification failed[^]*Verified/,
    );
    expect(shown()).not.toContain('the oldest');
    await press(/VM 104 · 3 backups/);
    expect(shown()).toContain('the oldest');
  });

  test('still warns an auditor while a storage is not active', async () => {
    const server = await connectAs('auditor');
    storageOf(server, 'offsite').inactive = true;
    await openScreen('Backups', server);
    expect(shown()).toMatch(/offsite could not be read[^]*Backups may be hidden/);
  });

  test("says on version 5 that times are the node's", async () => {
    await openScreen('Backups', await withBackups([{}], 'root', { pve: 5 }));
    expect(shown()).toMatch(/Today \d\d:\d\d \(node time\)/);
  });

  test.each([
    ['All', false],
    ['Running', true],
  ])('gains a backup that ended under Tasks, %s (seen running: %s)', async (filter, seen) => {
    const server = await withBackups([]);
    await openScreen('Backups', server);
    await press(/^Tasks/, 'tab');
    await press(filter, 'radio');
    await settle(30_000);
    const task = openTask(server.world, { node: 'atlas', type: 'vzdump', id: 104 });
    if (seen) await readAgain();
    endTask(task);
    addBackup(server, {});
    await readAgain();
    await press(/^Backups/, 'tab');
    expect(shown()).toContain('VM 104 · 1 backup');
  });
});

test.each(['Backups', 'Tasks', 'Task', 'VM'])('%s says Yesterday after midnight', async (title) => {
  const server = await withBackups([{}]);
  recordTask(server.world, { type: 'vzdump', id: 104 });
  await openScreen(title, server);
  expect(shown()).toContain('Today');
  jest.setSystemTime(new Date().setHours(24, 0, 1));
  await settle(6000);
  expect(shown()).not.toContain('Today');
  expect(shown()).toContain('Yesterday');
});

describe('Back up now', () => {
  const started = ({ world }) =>
    world.tasks.filter(({ endtime }) => !endtime).map(({ log }) => log[0]);

  async function chooseStorage(name) {
    await press(/^Storage, /);
    await press(name, 'radio');
  }

  test.each([
    ['chosen', 'backup-nfs'],
    ['suggested', 'offsite'],
  ])('never replaces the %s storage', async (how, name) => {
    const server = await connectAs('root');
    await openScreen('Back up now', server);
    if (how === 'chosen') await chooseStorage(name);
    await press('Stop', 'radio');
    await press('Back up now');
    storageOf(server, name).inactive = true;
    await readAgain();
    expect(shown()).toContain(`The backup goes to ${name}.`);
    expect(shown()).toContain(`${name} is not active on atlas`);
    await press('Shut down and back up');
    expect(started(server)).toEqual([]);

    storageOf(server, name).inactive = false;
    await readAgain();
    await press('Shut down and back up');
    expect(started(server)).toEqual([expect.stringContaining(`--storage ${name}`)]);
  });

  test('asks first when the backup may not fit', async () => {
    const server = await connectAs('root');
    server.world.guest(104).maxdisk = 400 * GiB;
    await openScreen('Back up now', server);
    expect(shown()).not.toContain('may not fit');
    await chooseStorage('local');
    await press('Back up now');
    expect(shown()).toMatch(/is 400 GiB, and local has 60 GiB free/);
    expect(started(server)).toEqual([]);
    await press('Back up anyway');
    expect(started(server)).toHaveLength(1);
  });

  test('keeps the form behind the guest picker, and backs up a template', async () => {
    const server = await connectAs('root', { pve: 5 });
    const template = server.world.guest('debian-template');
    template.node = 'atlas';
    await openScreen('VM', server);
    await press('Back up now');
    expect(shown()).toContain('zstd: Not supported by this server version');
    await press('gzip', 'radio');
    await press(/VM 104 on atlas/);
    await press('Back');
    expect(screen.getByRole('radio', { name: 'gzip' })).toBeChecked();

    await press(/VM 104 on atlas/);
    await press(/^debian-template, .*Template$/);
    await press('Back up now');
    expect(started(server)).toEqual([expect.stringMatching(`vzdump ${template.vmid} .* gzip`)]);
  });
});

describe('a task', () => {
  const SEVEN_GUESTS = [
    'INFO: starting new backup job: vzdump 100 102 103 104 105 106 107 --storage backup-nfs',
    'INFO: Starting Backup of VM 100 (qemu)',
    'INFO: Finished Backup of VM 100 (00:01:02)',
    'INFO: Starting Backup of VM 102 (qemu)',
  ];
  const stopped = stoppedBackup({ vmid: 102, type: 'qemu' });

  test.each([
    ['stopped', stopped, /Interrupted[^]*6 guests were not backed up/],
    ['killed', { lines: [], status: 'unexpected status' }, /It was killed[^]*6 guests were not/],
  ])('of seven guests, %s at the second, lists six', async (_, { lines, status }, words) => {
    const server = await connectAs('root');
    recordTask(server.world, { type: 'vzdump', status, log: [...SEVEN_GUESTS, ...lines] });
    await openScreen('Task', server);
    expect(shown()).toMatch(words);
    expect(screen.getAllByText('Not started')).toHaveLength(5);
  });

  test.each([
    ['Task', /Interrupted[^]*stopped before it finished/],
    ['Tasks', /Backup of pihole\n.*\n.*\nInterrupted/],
    ['Dashboard', /Backup of nextcloud failed[^]*No space left on device/],
  ])(
    'that backed up a container until it was stopped is no failure on %s',
    async (title, words) => {
      const server = await connectAs('root');
      const { lines: log, status } = stoppedBackup({ vmid: 101, type: 'lxc' });
      recordTask(server.world, { type: 'vzdump', id: 101, status, log });
      await openScreen(title, server);
      await settle(2000);
      expect(shown()).toMatch(words);
      expect(shown()).not.toContain('Backup of pihole failed');
    },
  );

  test('that met the backup limit gives the next step', async () => {
    const server = await withBackups(
      [{ storage: 'local', guest: { vmid: 106, type: 'lxc', maxdisk: GiB } }],
      'root',
      { pve: 6 },
    );
    await openScreen('Container', server);
    await press('Back up now');
    await press('Back up now');
    await settle(6000);
    expect(shown()).toMatch(/^There is a max backup limit of 1\n.*Choose another storage/m);
  });

  test('keeps its status when only its log fails to load', async () => {
    const server = await connectAs('root');
    server.fault = (answer, line) => (line.endsWith('/log') ? replyOf(500) : answer());
    await openScreen('Task', server);
    expect(shown()).toMatch(/^OK$[^]*The log did not load/m);
    server.fault = null;
    await press('Retry');
    expect(shown()).toContain('TASK OK');
  });
});

describe('the list of tasks', () => {
  test('reads past shells to the other tasks, and shows shells on request', async () => {
    const server = await connectAs('root');
    for (let count = 0; count < 150; count += 1) recordTask(server.world, { type: 'vncshell' });
    await openScreen('Tasks', server);
    expect(shown()).toContain('Backup of');
    expect(shown()).not.toMatch(/^Shell$/m);
    await press('Show 151 shell and console tasks', 'switch');
    expect(shown()).toMatch(/^Shell$/m);
  });

  test.each([
    ['Tasks', 5],
    ['Tasks', 9],
    ['VM', 9],
  ])('%s on version %i tells a user whose Sys.Audit is not on the node', async (title, pve) => {
    const server = await connectAs('auditor', { pve });
    server.fault = (answer, line) => (line.endsWith('atlas/status') ? replyOf(403) : answer());
    await openScreen(title, server);
    expect(shown()).toContain('needs Sys.Audit on /nodes/atlas');
  });
});
