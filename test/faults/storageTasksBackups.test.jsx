import { fireEvent, screen } from '@testing-library/react-native';
import { NetworkError } from '@/src/device/network';
import { openTask } from '../../dev/cluster/tasks.mjs';
import { recordTask } from '../support/monitoring.mjs';
import { connectAs } from './demoLogin';
import { replyOf } from './demoServer';
import { openScreen, settle, shown } from './screens';

async function tap(words, ms) {
  fireEvent.press(screen.getAllByText(words).at(-1));
  await settle(ms);
}

const failing = (pattern) => (answer, line) => (pattern.test(line) ? replyOf(500) : answer());

test.each([4, 5, 6, 7, 8, 9])(
  'a read-only user of version %i reads tasks, and is told that backups may be hidden',
  async (pve) => {
    await openScreen('Backups', await connectAs('auditor', { pve }));
    expect(shown()).toContain('Backups may be hidden from this user');
    expect(shown()).toContain(pve >= 6 ? 'Backing up needs VM.Backup' : 'Back up now');
    await tap('Tasks');
    expect(shown()).not.toContain('own tasks');
    fireEvent.press(screen.getByRole('radio', { name: 'Failed' }));
    await settle();
    await tap('Backup of nextcloud');
    expect(shown()).toContain('Container 106 on atlas');
    expect(shown()).toMatch(/^No space left on device$/m);
  },
);

describe('Tasks', () => {
  test('a user without Sys.Audit is told that the list is only their own', async () => {
    const server = await connectAs('totp');
    server.account.privileges = ['VM.Audit'];
    await openScreen('Tasks', server);
    expect(shown()).toMatch(/Only this user's own tasks[^]*Shutdown of build-runner/);
  });

  test('a failed job leads to each guest that it left out', async () => {
    const server = await connectAs('root');
    const log = [
      'ERROR: Backup of VM 104 failed - VM is locked (snapshot)',
      ...Array(300).fill('INFO: still copying'),
      "ERROR: Backup of VM 4242 failed - unable to find VM '4242'",
    ];
    recordTask(server.world, { type: 'vzdump', status: 'job errors', log });
    await openScreen('Task', server);
    expect(shown()).toMatch(
      /Backup job[^]*2 guests were not backed up[^]*postgres-01\nVM is locked[^]*Guest 4242\nunable/,
    );
    await tap('postgres-01');
    expect(shown()).toContain('VM 104 on atlas');
  });
});

describe('Back up now', () => {
  async function loseAnswer(pve, { arrives }) {
    const server = await connectAs('root', { pve });
    const post = jest.fn((answer) => {
      if (arrives) answer();
      return Promise.reject(new NetworkError('unreachable'));
    });
    server.fault = (answer, line) => (line.startsWith('POST') ? post(answer) : answer());
    await openScreen('Back up now', server);
    await tap('Back up now', 10_000);
    expect(post).toHaveBeenCalledTimes(1);
  }

  test.each([4, 9])('finds its task on version %i when the answer is lost', async (pve) => {
    await loseAnswer(pve, { arrives: true });
    expect(shown()).toContain('Stop task');
  });

  test("does not take last night's task for a request that never arrived", async () => {
    await loseAnswer(9, { arrives: false });
    expect(shown()).toContain('No answer came back');
  });

  test.each([
    [5, 'It needs Datastore.AllocateSpace'],
    [9, 'Backing up needs Datastore.AllocateSpace'],
  ])('on version %i names what the role PVEVMUser lacks', async (pve, words) => {
    const server = await connectAs('auditor', { pve });
    server.account.privileges.push('VM.Backup');
    await openScreen('Back up now', server);
    await tap('Back up now');
    expect(shown()).toContain(words);
  });

  test('is not offered while a job of several guests is saving this one', async () => {
    const server = await connectAs('root');
    openTask(server.world, { node: 'atlas', type: 'vzdump' });
    server.world.guest(104).lock = 'backup';
    await openScreen('VM', server);
    expect(shown()).toMatch(/Last backup[^]*Backing up…/);
  });
});

describe('a full storage', () => {
  test('leads to its own backups, and from there to all', async () => {
    await openScreen('Storage', await connectAs('root'));
    await tap('backup-nfs is 97% full');
    expect(shown()).toContain('49 backups · backup-nfs');
    await tap('Show all storages');
    expect(shown()).toMatch(/5\d backups · 3 storages/);
  });

  test('has no room left when only its reserve is', async () => {
    const server = await connectAs('root');
    const local = server.world.storages.find(({ name }) => name === 'local');
    local.used = local.total * 0.95;
    await openScreen('Storage', server);
    expect(shown()).toMatch(/local is 95% full\n0 B left/);
  });
});

test.each([
  ['Backups', /tasks$/, 'Could not check for running backups'],
  ['Backups', /resources$/, "Could not read the guests' names"],
  ['Backups', /permissions$/, 'Some backups may be hidden'],
  ['VM', /permissions$/, 'Some backups may be hidden'],
  ['Disk', /disks\/list$/, 'The server reported an error'],
])('%s says so when only %s fails', async (title, pattern, words) => {
  const server = await connectAs('totp');
  server.fault = failing(pattern);
  await openScreen(title, server);
  expect(shown()).toContain(words);
});

test('on version 4, shared storage is counted once after a failed read is tried again', async () => {
  const server = await connectAs('root', { pve: 4 });
  server.fault = failing(/storage$/);
  await openScreen('Dashboard', server);
  server.fault = null;
  await settle(120_000);
  expect(shown()).toContain('backup-nfs is 97% full');
});
