import { blockingTask, canForceStop, lastStart } from '@/src/domain/guestPower';
import { fetchRealms, renewTicket } from '@/src/proxmox/access';
import { fetchBackupFiles } from '@/src/proxmox/backupFiles';
import { fetchSeesAllBackups } from '@/src/proxmox/backupPrivileges';
import { fetchClusterStatus } from '@/src/proxmox/clusterStatus';
import { openConsoleSocket } from '@/src/proxmox/consoleSocket';
import { fetchDisks } from '@/src/proxmox/disks';
import { fetchGuestConfig } from '@/src/proxmox/guestConfig';
import { metHeldLock, sendGuestAction } from '@/src/proxmox/guestPower';
import { fetchGuestState } from '@/src/proxmox/guests';
import { fetchHistory } from '@/src/proxmox/history';
import { fetchLatestTasks } from '@/src/proxmox/latestTasks';
import { fetchLvm } from '@/src/proxmox/lvm';
import { sendBulkPower, sendNodePower } from '@/src/proxmox/nodePower';
import { fetchNodeStatus } from '@/src/proxmox/nodeStatus';
import { fetchNodeStorages } from '@/src/proxmox/nodeStorages';
import { fetchHeldPrivileges } from '@/src/proxmox/privileges';
import { fetchResources } from '@/src/proxmox/resources';
import { fetchResourcesPart } from '@/src/proxmox/resourcesPart';
import { fetchTaskFailure } from '@/src/proxmox/taskFailure';
import { fetchSeesAllTasks, fetchTaskEndTime, fetchTaskPage } from '@/src/proxmox/taskHistory';
import { fetchLogBefore, fetchLogTail } from '@/src/proxmox/taskLog';
import { fetchBackupRequest, fetchNodeTaskResults } from '@/src/proxmox/taskResults';
import { fetchClusterTasks, fetchTask, stopTask } from '@/src/proxmox/tasks';
import { fetchVersion } from '@/src/proxmox/version';
import { startBackup } from '@/src/proxmox/vzdump';
import { fetchPools } from '@/src/proxmox/zfs';
import { readRecording, recordedAddress, replay } from '../support/recordings';
import { referenceDir } from '../support/reference.mjs';

const sortedBy = (key, rows) => [...rows].sort((a, b) => (a[key] > b[key]) - (a[key] < b[key]));
const itsTask = (upid) => ({ upid });

const listedTasks = (rows) =>
  [...rows]
    .sort((a, b) => b.starttime - a.starttime)
    .map(({ upid, node, type, id, user, tokenid, starttime, endtime = null, status }) => ({
      upid,
      node,
      type,
      user: tokenid ? `${user}!${tokenid}` : user,
      starttime,
      endtime,
      vmid: Number(id) || null,
      outcome: endtime ? ({ OK: 'ok' }[status] ?? 'failed') : 'running',
    }));

const listedResources = (rows) => ({
  nodes: sortedBy(
    'node',
    rows.filter(({ type }) => type === 'node'),
  ).map(({ node, status }) => ({ name: node, status })),
  guests: sortedBy(
    'vmid',
    rows.filter(({ vmid, template }) => vmid && !template),
  ).map(({ vmid, node, type, hastate = null }) => ({ vmid, node, type, haState: hastate })),
});

/** `[route, read(client, the route's parts), what it must give for the reply's data]` */
const READERS = [
  ['GET /version', fetchVersion, ({ version }) => version],
  [
    'GET /access/domains',
    () => fetchRealms(recordedAddress),
    () => [{ name: 'pam' }, { name: 'pve' }],
  ],
  [
    'POST /access/ticket',
    () => renewTicket({ ...recordedAddress, username: 'root', realm: 'pam' }, 'old'),
    (data) => ({ ticket: data.ticket, csrfToken: data.CSRFPreventionToken }),
  ],
  [
    'GET /access/permissions',
    fetchHeldPrivileges,
    (grants) => (Object.keys(grants).length > 0 ? expect.arrayContaining(['VM.Audit']) : null),
  ],
  ['GET /cluster/resources', (client) => fetchResources(client), listedResources],
  [
    'GET /cluster/status',
    fetchClusterStatus,
    (rows) => ({ localNode: rows.find(({ local }) => local).name, standalone: rows.length === 1 }),
  ],
  ['GET /cluster/tasks', fetchClusterTasks, listedTasks],
  ['GET ~/tasks', fetchLatestTasks, listedTasks],
  [
    'GET ~/tasks/{upid}/status',
    (client, { upid }) => fetchTask(client, upid),
    ({ type, starttime, exitstatus }) => ({ type, starttime, status: exitstatus ?? 'running' }),
  ],
  [
    'GET ~/tasks/{upid}/log',
    (client, { upid }) => fetchLogTail(client, upid),
    () => ({ lines: expect.arrayContaining([expect.stringMatching(/^(TASK|INFO)/)]) }),
  ],
  ['DELETE ~/tasks/{upid}', (client, { upid }) => stopTask(client, upid), () => null],
  [
    'GET ~/status',
    (client, { node }) => fetchNodeStatus(client, node),
    ({ loadavg }) => ({ cpuModel: 'AMD EPYC', cpuTempC: null, loadAverage: loadavg.map(Number) }),
  ],
  ['GET ~/disks/list', (client, { node }) => fetchDisks(client, node), () => []],
  [
    'GET ~/disks/lvm(thin)?',
    (client, { node }) => fetchLvm(client, node),
    () => ({ groups: [], thinPools: [] }),
  ],
  [
    'GET ~/disks/zfs',
    (client, { node }) => fetchPools(client, node),
    () => ({ pools: [], whyNone: 'noTools' }),
  ],
  [
    'GET ~/storage',
    (client, { node }) => fetchNodeStorages(client, node),
    (rows) =>
      sortedBy('storage', rows).map(({ storage, active, avail }) => ({
        name: storage,
        free: active ? avail : null,
      })),
  ],
  [
    'GET ~/storage/{storage}/content',
    fetchBackupFiles,
    (rows) =>
      rows.map(({ volid, vmid, ctime, size, subtype }) => ({
        volid,
        vmid,
        ctime,
        size,
        type: subtype,
      })),
  ],
  [
    'GET ~(/{type}/{vmid})?/rrddata',
    async (client, owner) => (await fetchHistory(client, owner, 'hour')).slice(-60),
    (rows) => rows.slice(-60).map(({ time, cpu = null, netin = null }) => ({ time, cpu, netin })),
  ],
  [
    'GET ~/{type}/{vmid}/config',
    fetchGuestConfig,
    ({ memory, lock = null }) => ({ memory: memory * 2 ** 20, lock }),
  ],
  [
    'GET ~/{type}/{vmid}/status/current',
    fetchGuestState,
    ({ qmpstatus, uptime }) => ({
      status: qmpstatus,
      uptime: qmpstatus === 'stopped' ? null : uptime,
    }),
  ],
  [
    'POST ~/{type}/{vmid}/status/{action}',
    (client, guest) => sendGuestAction(client, guest, guest.action),
    itsTask,
  ],
  [
    'POST ~/{action}all',
    (client, { node, action }) =>
      sendBulkPower(client, { node, action: `${action}All`, vmids: [100] }),
    itsTask,
  ],
  [
    'POST ~/vzdump',
    (client, guest) => startBackup(client, { guest, storage: { name: 'backups' } }),
    itsTask,
  ],
  [
    'POST ~/status',
    (client, { node }) => sendNodePower(client, { node, action: 'reboot' }),
    () => true,
  ],
  [
    'POST ~(/{type}/{vmid})?/{kind}proxy',
    (client, target) => openConsoleSocket(client, target, `${target.kind}proxy`),
    (grant) => ({ grant }),
  ],
].map(([route, read, expected]) => ({
  route,
  read,
  expected,
  pattern: new RegExp(
    `^${route.replace('~', '/nodes/{node}').replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  ),
}));

const KIND_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  500: 'server',
  595: 'nodeUnreachable',
};

const readerOf = ({ route }) => READERS.find(({ pattern }) => pattern.test(route));

(referenceDir ? describe : describe.skip)('recordings of real servers', () => {
  const recordings = {};
  beforeAll(() => {
    for (const pve of [8, 9]) recordings[pve] = readRecording(pve);
  });

  function readRecord(pve, record, read = readerOf(record).read) {
    const { vmid, ...parts } = readerOf(record).pattern.exec(record.route).groups ?? {};
    return read(replay(recordings[pve], record), { ...parts, vmid: vmid && Number(vmid) });
  }

  /** What the app makes of each reply to `route` in a step or run, in order. Errors are values. */
  async function readAll(pve, name, route, read) {
    const values = [];
    for (const record of recordings[pve]) {
      if ([record.step, record.run].includes(name) && route.test(record.route))
        values.push(await readRecord(pve, record, read).catch((error) => ({ ...error })));
    }
    expect(values).not.toHaveLength(0);
    return values;
  }

  const readLast = async (...which) => (await readAll(...which)).at(-1);

  describe.each([8, 9])('version %i', (pve) => {
    test('every reply has a reader, which keeps its values or gives the right error', async () => {
      expect(recordings[pve].length).toBeGreaterThan(1000);
      expect(recordings[pve].filter((record) => !readerOf(record))).toEqual([]);
      for (const record of recordings[pve]) {
        const { route, step, status, reason, data } = record;
        const value = await readRecord(pve, record).catch((error) => error.kind ?? error);
        const fails = status !== 200 && !reason.includes('not installed');
        const expected = fails ? KIND_BY_STATUS[status] : readerOf(record).expected(data);
        expect({ route, step, value }).toMatchObject({ route, step, value: expected });
      }
    });

    test.each([
      ['shutdown honoured', /qmshutdown.*status/, { outcome: 'ok', vmid: 101 }],
      ['ignored shutdown times out', /qmshutdown.*status/, { outcome: 'failed' }],
      ['locked', /qmstart.*status/, { outcome: 'failed', status: 'VM is locked (snapshot)' }],
      ['locked', /104\/config/, { lock: 'snapshot' }],
      [
        'broken',
        /103\/config/,
        {
          cores: 1,
          disks: [{ slot: 'ide0', source: 'local', size: 8 * 2 ** 30 }],
          networks: [{ bridge: 'vmbr0', vlan: 20, mac: 'BC:24:11:00:00:03' }],
        },
      ],
      ['tour-root_pam', /resources/, { templates: [{ vmid: 9000 }] }],
    ])('%s: %s', async (name, route, expected) => {
      expect(await readLast(pve, name, route)).toMatchObject(expected);
    });

    test('a paused VM is paused, and an unplugged storage is unavailable', async () => {
      const lists = await readAll(pve, 'resume', /resources/);
      expect(lists.map(({ guests }) => guests[1].status)).toContain('paused');
      expect(lists[0].guests[0].tags).toEqual(['lab', 'diskless']);
      const unavailable = lists[0].storages.filter(({ available }) => !available);
      expect(new Set(unavailable.map(({ name }) => name))).toEqual(new Set(['unplugged']));
    });

    test("someone's hanging reboot is the task that makes Stop fail", async () => {
      const step = "Stop during someone's reboot";
      expect(metHeldLock(await readLast(pve, step, /qmstop.*status/))).toBe(true);
      const tasks = await readLast(pve, step, /atlas\/tasks$/);
      expect(blockingTask(tasks)).toMatchObject({ type: 'qmreboot', vmid: 100 });
    });

    test('every view of the task list has the failed start', async () => {
      const failure = { type: 'qmstart', vmid: 103, outcome: 'failed' };
      const record = recordings[pve].findLast(
        ({ run, step, route }) =>
          run === 'power' && step === 'broken' && route.endsWith('atlas/tasks'),
      );
      const through = (read) => readRecord(pve, record, read);
      const [task] = await through((client) => fetchNodeTaskResults(client, 'atlas'));
      expect(task).toMatchObject(failure);
      const page = await through((client) =>
        fetchTaskPage(client, { node: 'atlas', failedOnly: true, start: 0 }),
      );
      expect(page.tasks[0]).toMatchObject(failure);
      expect(await through((client) => fetchTaskEndTime(client, task))).toBe(task.endtime);
    });

    test("a backup's log names its storage and guest", async () => {
      const [request] = await readAll(pve, 'full storage', /log$/, (client, { upid }) =>
        fetchBackupRequest(client, upid),
      );
      expect(request).toMatchObject({ storage: 'tiny', selection: { vmids: [200], all: false } });
    });

    test.each([
      ['full storage', { reason: expect.stringMatching(/No space left on device/i) }],
      ['stop a plain container backup', { interrupted: true }],
    ])('why a backup failed: %s', async (step, expected) => {
      const read = async (client, { upid }) =>
        fetchTaskFailure(client, await fetchTask(client, upid));
      const [failure] = await readAll(pve, step, /log$/, read);
      expect(failure).toMatchObject(expected);
    });

    test('a long log opens at its end, with its UTF-8 decoded', async () => {
      const record = recordings[pve].find(({ reply }) => reply?.total === 12_014);
      const { skipped, lines } = await readRecord(pve, record);
      expect([skipped + lines.length, lines.at(-1)]).toEqual([12_014, 'TASK ERROR: job errors']);
      const before = await readRecord(pve, record, (client, { upid }) =>
        fetchLogBefore(client, upid, 5000),
      );
      expect(before.lines.at(-1)).toBe('INFO: 4991');
      expect(lines).toContain('INFO: Grüße 日本');
    });

    test('an auditor may not power guests, and is not shown backups', async () => {
      const through = (read) => readLast(pve, 'tour-auditor_pve', /permissions/, read);
      expect(await through()).not.toContain('VM.PowerMgmt');
      const login = { user: 'auditor@pve', storages: ['backups'] };
      expect(await through((client) => fetchSeesAllBackups(client, login))).toBe(false);
    });
  });

  test.each([
    ['notes', /backups\/content/, [{ notes: 'Grüße 日本', protected: true, size: 3_146_367 }]],
    ['outage of pvedaemon', /status\/reset/, { kind: 'nodeUnreachable', status: 595 }],
    [
      'tour-tenant_pve',
      /GET .*atlas\/status/,
      { missing: { path: '/nodes/atlas', privilege: 'Sys.Audit' } },
    ],
    ['tour-root_pam_empty', /resources/, { guests: [], storages: [] }],
  ])('a standalone server, %s: %s', async (name, route, expected) => {
    expect(await readLast(8, name, route)).toMatchObject(expected);
  });

  test("with a cable pulled, quorum goes and returns, and the lost node's guest is unknown", async () => {
    const statuses = await readAll(9, 'cable pulled', /cluster\/status/);
    expect(statuses.map(({ quorate }) => quorate)).toEqual([false, false, true]);
    const [{ guests }] = await readAll(9, 'cable pulled', /resources/);
    expect(guests.find(({ vmid }) => vmid === 110)).toMatchObject({ status: 'unknown', cpu: null });
    expect((await readLast(9, 'cable pulled', /status\/start/)).detail).toBe(
      'cluster not ready - no quorum?',
    );
  });

  test("a tenant does not see other users' tasks", async () => {
    const read = (client) => fetchSeesAllTasks(client, 'atlas');
    expect(await readLast(8, 'tour-tenant_pve', /atlas\/status/, read)).toBe(false);
  });

  test('an HA start counts as a start only once HA has acted', async () => {
    const lists = await readAll(9, 'ha start', /borealis\/tasks$/);
    const queued = lists.find(([{ type, outcome }]) => type === 'hastart' && outcome === 'ok');
    expect([lastStart(queued), lastStart(lists.at(-1)).type]).toEqual([undefined, 'qmstart']);
  });

  test("a guest polled alone has its HA state and its node's word on its status", async () => {
    const { guests } = await readLast(9, 'ha error', /113\/status\/current/, fetchResourcesPart);
    expect(guests).toMatchObject([{ vmid: 113, status: 'stopped', haState: 'error' }]);
  });

  test('a stalled HA shutdown cannot be forced', async () => {
    const blocker = (await readAll(9, 'ha force stop', /borealis\/tasks$/))
      .map(blockingTask)
      .find(Boolean);
    const guest = (await readAll(9, 'ha force stop', /112\/status\/current/)).at(-2);
    expect(guest).toMatchObject({ status: 'running', haState: 'request_stop' });
    expect([blocker.type, canForceStop(guest, blocker)]).toEqual(['qmshutdown', false]);
  });
});
