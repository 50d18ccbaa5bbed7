import { describeProblem } from '@/src/components/health/describeProblem';
import { backupsToCompare, openFailures } from '@/src/domain/failedTasks';
import {
  fetchBackupRequest,
  fetchNewestTasks,
  fetchNodeTaskResults,
} from '@/src/proxmox/taskResults';
import { replying } from '../../support/replying';

function row(work, minutesAgo, status, node = 'a') {
  const start = Math.floor(Date.now() / 1000) - minutesAgo * 60;
  return {
    upid: `UPID:${node}:00000001:00000002:${start.toString(16)}:${work}:root@pam:`,
    status,
    endtime: status && start + 10,
  };
}

const resultsOf = (...rows) => fetchNewestTasks(replying(rows));
const errorsIn = (results, jobs) => openFailures(results, jobs).map(({ status }) => status);

test.each([
  ['a later success', row('qmsnapshot:100', 5, 'OK'), []],
  ['a later success with warnings', row('qmsnapshot:100', 5, 'WARNINGS: 2'), []],
  ['a success on the node it moved to', row('qmsnapshot:100', 5, 'OK', 'b'), []],
  ['an earlier success', row('qmsnapshot:100', 90, 'OK'), ['no space']],
  ["another guest's success", row('qmsnapshot:101', 5, 'OK'), ['no space']],
  ['a success of another kind', row('qmstart:100', 5, 'OK'), ['no space']],
  ['a retry that is still running', row('qmsnapshot:100', 5), ['no space']],
  ['a retry that was cancelled', row('qmsnapshot:100', 5, 'interrupted by signal'), ['no space']],
  ['a retry that failed too', row('qmsnapshot:100', 5, 'timeout'), ['timeout']],
])('a failed snapshot and %s', async (_, other, errors) => {
  expect(errorsIn(await resultsOf(row('qmsnapshot:100', 60, 'no space'), other))).toEqual(errors);
});

test.each([
  ['a closed console', row('vncproxy:100', 5, 'connection timed out')],
  ['a closed shell', row('vncshell:', 5, 'command failed: exit code 1')],
  ['a cancelled task', row('qmshutdown:100', 5, 'received interrupt')],
  ['a warning', row('vzstart:100', 5, 'WARNINGS: 1')],
  ['a failure over a day old', row('qmstart:100', 24 * 60 + 1, 'no device')],
])('%s is not a problem', async (_, task) => {
  expect(errorsIn(await resultsOf(task))).toEqual([]);
});

test("a node's own task is not put right by another node", async () => {
  expect(
    errorsIn(
      await resultsOf(row('aptupdate:', 60, 'exit code 100'), row('aptupdate:', 5, 'OK', 'b')),
    ),
  ).toEqual(['exit code 100']);
});

const began = (command) => `INFO: starting new backup job: vzdump ${command}`;
const OFFLINE = "TASK ERROR: could not activate storage 'nfs': storage 'nfs' is not online";
const NIGHTLY = began('100 101 --quiet 1 --mode stop --storage nfs');

test.each([
  [
    'a job',
    'the same job run by hand',
    '',
    NIGHTLY,
    '',
    began('101 100 --storage nfs --all 0 --node a'),
    true,
  ],
  ['a job', 'a job to another storage', '', NIGHTLY, '', began('100 101 --storage pbs'), false],
  ['a job', 'a job of other guests', '', NIGHTLY, '', began('100 102 --storage nfs'), false],
  ['a job', "one guest's backup", '', NIGHTLY, 100, began('100 --storage nfs'), false],
  ['a job on an offline storage', 'a rerun', '', OFFLINE, '', NIGHTLY, true],
  [
    'a job on an offline storage',
    'a job to another',
    '',
    OFFLINE,
    '',
    began('--all 1 --storage pbs'),
    false,
  ],
  [
    "a job of a node's one guest",
    'a backup to its storage',
    100,
    NIGHTLY,
    100,
    began('100 --storage nfs'),
    true,
  ],
  [
    "a job of a node's one guest",
    'a backup to another',
    100,
    NIGHTLY,
    100,
    began('100 --storage local'),
    false,
  ],
  [
    "a guest's backup",
    'a job that includes it',
    100,
    OFFLINE,
    '',
    began('--all 1 --storage nfs'),
    true,
  ],
  [
    "a guest's backup",
    'a job that excludes it',
    100,
    OFFLINE,
    '',
    began('--all 1 --exclude 100,105 --storage nfs'),
    false,
  ],
])('%s that failed, then %s', async (_, __, id, log, laterId, laterLog, cleared) => {
  const results = await resultsOf(
    row(`vzdump:${id}`, 60, 'failed'),
    row(`vzdump:${laterId}`, 5, 'OK'),
  );
  const requests = new Map();
  for (const { upid, status } of backupsToCompare(results))
    requests.set(
      upid,
      await fetchBackupRequest(replying([{ n: 1, t: status === 'OK' ? laterLog : log }]), upid),
    );
  expect(errorsIn(results, requests)).toEqual(cleared ? [] : ['failed']);
});

test("a failure is remembered after newer tasks push it off the cluster's list", async () => {
  const earlier = await resultsOf(row('qmstart:100', 5, 'no device'));
  const later = await fetchNewestTasks(replying([row('qmstart:101', 1, 'OK')]), earlier);
  expect(errorsIn(later)).toEqual(['no device']);
});

test('a failure is found behind pages of closed consoles, and older pages are left unread', async () => {
  const archive = [
    ...Array(250).fill(row('vncproxy:100', 5, 'connection timed out')),
    row('vzdump:100', 600, 'no space'),
    ...Array(900).fill(row('vzdump:101', 3000, 'long ago')),
  ];
  const client = replying(({ start, limit }) => archive.slice(start, start + limit));
  expect(errorsIn(await fetchNodeTaskResults(client, 'a', { failedOnly: true }))).toEqual([
    'no space',
  ]);
  expect(client.get).toHaveBeenCalledTimes(3);
});

test.each([
  ['vzdump:', 'Backup job on a failed'],
  ['qmstart:100', 'Start of guest 100 failed'],
  ['srvrestart:pveproxy', 'Service restart of pveproxy on a failed'],
])('a failed %s reads "%s" and leads to its log', async (work, title) => {
  const [task] = await resultsOf(row(work, 5, 'exit code 1'));
  expect(describeProblem({ kind: 'failedTask', task })).toMatchObject({
    title,
    route: ['Task', { upid: task.upid }],
  });
});
