import { problemRows } from '@/src/components/health/problemRows';
import { jobsToCompare, openFailures } from '@/src/domain/failedTasks';
import {
  fetchBackupJobIdentity,
  fetchNewestTaskResults,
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

const resultsOf = (...rows) => fetchNewestTaskResults(replying(rows));
const errorsIn = (results, jobs) => openFailures(results, jobs).map(({ status }) => status);

test.each([
  ['a later success', row('vzdump:100', 5, 'OK'), []],
  ['a later success with warnings', row('vzdump:100', 5, 'WARNINGS: 2'), []],
  ['a success on the node it moved to', row('vzdump:100', 5, 'OK', 'b'), []],
  ['an earlier success', row('vzdump:100', 90, 'OK'), ['no space']],
  ["another guest's success", row('vzdump:101', 5, 'OK'), ['no space']],
  ['a success of another kind', row('qmstart:100', 5, 'OK'), ['no space']],
  ['a job that names no guest', row('vzdump:', 5, 'OK'), ['no space']],
  ['a retry that is still running', row('vzdump:100', 5), ['no space']],
  ['a retry that was cancelled', row('vzdump:100', 5, 'interrupted by signal'), ['no space']],
  ['a retry that failed too', row('vzdump:100', 5, 'timeout'), ['timeout']],
])('a failed backup and %s', async (_, other, errors) => {
  expect(errorsIn(await resultsOf(row('vzdump:100', 60, 'no space'), other))).toEqual(errors);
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

test('a backup job is put right only by another run of itself', async () => {
  const rows = [row('vzdump:', 5, 'OK'), row('vzdump:', 60, 'job errors')];
  const [later, failed] = rows.map(({ upid }) => upid);
  const results = await resultsOf(...rows, row('vzdump:', 90, 'OK'), row('vzdump:', 5, 'OK', 'b'));
  expect(jobsToCompare(results).map(({ upid }) => upid)).toEqual([later, failed]);
  expect(errorsIn(results)).toEqual(['job errors']);
  expect(errorsIn(results, { [failed]: 'nightly', [later]: 'hourly' })).toEqual(['job errors']);
  expect(errorsIn(results, { [failed]: 'nightly', [later]: 'nightly' })).toEqual([]);
});

test("a backup job's identity is its guests and its storage", async () => {
  const identify = (t) => fetchBackupJobIdentity(replying([{ n: 1, t }]), row('vzdump:', 5).upid);
  const job = (command) => identify(`INFO: starting new backup job: vzdump ${command}`);
  const nightly = await job('100 101 --quiet 1 --mode stop --storage nfs');
  expect(await job('100 101 --storage nfs --all 0 --node a --mode stop')).toBe(nightly);
  expect(await job('100 101 --storage pbs --mode stop')).not.toBe(nightly);
  expect(await job('100 102 --storage nfs --mode stop')).not.toBe(nightly);
  expect(await identify('no content')).toBeNull();
});

test("a failure is remembered after newer tasks push it off the cluster's list", async () => {
  const earlier = await resultsOf(row('qmstart:100', 5, 'no device'));
  const later = await fetchNewestTaskResults(replying([row('qmstart:101', 1, 'OK')]), earlier);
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
  expect(problemRows.failedTask({ task })).toMatchObject({
    title,
    route: ['Task', { upid: task.upid }],
  });
});
