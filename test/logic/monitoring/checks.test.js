import { lapsedAcknowledgements } from '@/src/domain/health/report';
import { fetchBackupJobs } from '@/src/proxmox/backupJobs';
import { fetchCephHealth } from '@/src/proxmox/ceph';
import { fetchCertificate } from '@/src/proxmox/certificates';
import { ProxmoxError } from '@/src/proxmox/errors';
import { reportOn } from '../../support/health';
import { replying } from '../../support/replying';

const DAY = 86_400;
const NOW = 100 * DAY;

const kindsIn = (facts, acknowledgements) =>
  reportOn({ serverTime: NOW, ...facts }, acknowledgements).problems.map(({ kind }) => kind);

describe('a stopped start-at-boot guest', () => {
  const task = (type, outcome = 'ok', ago = 600) => ({
    type,
    outcome,
    starttime: NOW - ago,
    endtime: NOW - ago,
  });
  test.each([
    ['was last started', [task('qmstart'), task('qmstop')], true],
    ['was backed up since it died', [task('vzdump'), task('qmstart')], true],
    ['failed to start', [task('qmstart', 'failed'), task('qmshutdown')], true],
    ['has no task left', [], true],
    ['was shut down', [task('vzdump'), task('vzshutdown'), task('vzstart')], false],
    ['outlasted its shutdown task', [task('qmshutdown', 'failed'), task('qmstart')], false],
    ['was restored and never started', [task('qmrestore')], false],
    ['is being restarted', [task('qmreboot', 'running'), task('qmstart')], false],
    ['started a moment ago', [task('qmstart', 'ok', 5)], false],
  ])('that %s', (_, tasks, died) => {
    const stoppedGuests = [{ guest: { vmid: 100, node: 'a' }, tasks }];
    expect(kindsIn({ stoppedGuests })).toEqual(died ? ['guestDied'] : []);
  });
});

test.each([
  ['no job', [], [100, 101, 102]],
  ['a disabled job', [{ all: 1, enabled: 0 }], [100, 101, 102]],
  ['all but one', [{ all: 1, exclude: '101' }], [101]],
  ['all of one node', [{ all: 1, node: 'a' }], [102]],
  ['a list and a pool', [{ vmid: '100' }, { pool: 'web', enabled: '1' }], [102]],
])('guests without a backup, given %s', async (_, jobs, missing) => {
  const guests = [
    { vmid: 100, node: 'a' },
    { vmid: 101, node: 'a', pool: 'web' },
    { vmid: 102, node: 'b' },
  ];
  const { notes, problems } = reportOn({
    guests,
    backupJobs: await fetchBackupJobs(replying(jobs)),
  });
  expect(notes.map((note) => note.guests.map(({ vmid }) => vmid))).toEqual([missing]);
  expect(problems).toEqual([]);
});

test.each([
  [{ 'pve-ssl.pem': 8 }, undefined],
  [{ 'pve-ssl.pem': 7 }, 'warning'],
  [{ 'pve-ssl.pem': 400, 'pveproxy-ssl.pem': -1 }, 'danger'],
  [{ 'pve-ssl.pem': -1, 'pveproxy-ssl.pem': 60 }, undefined],
])('certificates with days left %j give %s', async (days, severity) => {
  const rows = Object.entries(days).map(([filename, left]) => ({
    filename,
    notafter: NOW + left * DAY,
  }));
  const certificates = [await fetchCertificate(replying(rows), 'a')];
  expect(reportOn({ certificates, serverTime: NOW }).problems[0]?.severity).toBe(severity);
});

test("a Ceph error whose words were lost fails the check, unless Ceph is another cluster's", async () => {
  const client = replying(() =>
    Promise.reject(new ProxmoxError('server', { status: 500, detail: '' })),
  );
  await expect(fetchCephHealth(client, 'a', { external: true })).resolves.toBeNull();
  await expect(fetchCephHealth(client, 'a', { external: false })).rejects.toMatchObject({
    status: 500,
  });
});

describe('an acknowledged problem', () => {
  const ceph = (checks) => ({
    ceph: {
      status: 'HEALTH_WARN',
      checks: Object.entries(checks).map(([code, count]) => ({ code, count })),
    },
  });
  const disk = (count) => ({
    disks: [
      { node: 'a', devpath: '/dev/sda', concerns: [{ kind: 'pending', tone: 'danger', count }] },
    ],
  });
  const storage = (used) => ({ storages: [{ id: 'nfs', available: true, used, size: 100 }] });
  const replication = (lastSuccess, failCount) => ({
    replicationJobs: [{ id: '100-0', lastSuccess, failCount }],
  });

  test.each([
    ['stays away while a figure wavers', storage(91), storage(93), 0],
    ['returns when a storage fills further', storage(91), storage(96), 1],
    ['stays away when a disk improves', disk(8), disk(2), 0],
    ['returns with one more bad sector', disk(8), disk(9), 1],
    ['stays away through a recovery', ceph({ PG_DEGRADED: 4 }), ceph({ PG_DEGRADED: 9 }), 0],
    ['returns with a second OSD down', ceph({ OSD_DOWN: 1 }), ceph({ OSD_DOWN: 2 }), 1],
    ['returns with a new warning', ceph({ OSD_DOWN: 1 }), ceph({ OSD_DOWN: 1, SLOW_OPS: 1 }), 1],
    ['stays away while a job goes on failing', replication(5, 1), replication(5, 9), 0],
    ['returns if a job succeeded in between', replication(5, 9), replication(6, 1), 1],
  ])('%s', (_, before, after, count) => {
    expect(kindsIn(after, reportOn(before).problems)).toHaveLength(count);
  });

  test.each([
    ['checked', 'online', 1],
    ['checked', 'offline', 0],
    ['checking', 'online', 0],
    ['missed', 'online', 0],
  ])(
    'that is not found, with its check %s and its node %s, is forgotten %i times',
    (state, status, count) => {
      const results = [{ name: 'disks', state, problems: [] }];
      expect(
        lapsedAcknowledgements(reportOn(disk(8)).problems, results, [{ name: 'a', status }]),
      ).toHaveLength(count);
    },
  );
});
