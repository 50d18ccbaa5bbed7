import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { missedGuests } from '@/src/domain/backupFailures';
import { errorFromReply } from '@/src/proxmox/errorFromReply';
import { repairText } from '@/src/proxmox/repairText';
import { fetchTaskFailure, readTaskFailure } from '@/src/proxmox/taskFailure';
import { fetchLogTail } from '@/src/proxmox/taskLog';
import { readBackupRequest } from '@/src/proxmox/taskResults';
import { fetchTask } from '@/src/proxmox/tasks';
import { stoppedBackup, tarFailure } from '../../../dev/cluster/backupEndings.mjs';
import { encodedTwice } from '../../../dev/cluster/encodedTwice.mjs';
import { referenceDir } from '../../support/reference.mjs';
import { replying, servingLog } from '../../support/replying';
import { UPID } from '../../support/standIn';

const BACKUP = { upid: UPID, type: 'vzdump', subject: '200', status: 'job errors' };
const started = (vmid) => `INFO: Starting Backup of VM ${vmid} (qemu)`;
const done = (vmid) => [started(vmid), `INFO: Finished Backup of VM ${vmid} (00:01:02)`];

describe('text that the server encodes twice', () => {
  test('is restored, whatever it was', () =>
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(repairText(encodedTwice(text))).toBe(text);
      }),
      { seed: 5 },
    ));

  test.each(['Grüße 日本', 'déjà vu', 'São Paulo'])('is not suspected in %s', (text) =>
    expect(repairText(text)).toBe(text),
  );

  test('is restored in logs, results and errors, up to a last byte that looks like a space', async () => {
    const sent = encodedTwice('Grüße, voilà');
    const data = { message: `${sent}\n` };
    expect([
      (await fetchLogTail(servingLog([sent]), UPID)).lines[0],
      (await fetchTask(replying({ status: 'stopped', exitstatus: sent }), UPID)).status,
      errorFromReply({ status: 500, data, config: {} }).detail,
    ]).toEqual(Array(3).fill('Grüße, voilà'));
  });
});

test.each([
  [
    'start failed: QEMU exited with code 1',
    [
      "kvm: warning: host doesn't support requested feature: CPUID.01H:ECX.vmx",
      'kvm: -device vfio-pci,host=0000:01:00.0,id=hostpci0,bus=pci.0: vfio 0000:01:00.0: group 1 is not viable',
    ],
    'vfio 0000:01:00.0: group 1 is not viable',
  ],
  [
    "start failed: command '/usr/bin/kvm -id 100 -name 'a,debug-threads=on' -m 512' failed: got timeout",
    [],
    'start failed: kvm failed: got timeout',
  ],
  [
    "startup for container '101' failed",
    ['mount_entry: 2439 No such file or directory - Failed to mount "/dev/dri"'],
    'No such file or directory - Failed to mount "/dev/dri"',
  ],
  [
    'migration aborted',
    [
      "2027-01-03 10:00:01 starting migration of VM 100 to node 'error-pages'",
      "2027-01-03 10:00:01 ERROR: storage 'tank' is not available on node 'cygnus'",
    ],
    "storage 'tank' is not available on node 'cygnus'",
  ],
  [
    "command 'apt-get update' failed: exit code 100",
    ['Hit:1 bookworm InRelease', 'E: Failed to fetch InRelease  401  Unauthorized'],
    'Failed to fetch InRelease  401  Unauthorized',
  ],
  ["command 'ha-manager set vm:113' failed: exit code 255", [], 'ha-manager failed: exit code 255'],
  ['VM is locked (snapshot)', ['error: unrelated'], 'VM is locked (snapshot)'],
])('the reason behind "%s"', (status, lines, reason) =>
  expect(readTaskFailure({ status }, [...lines, `TASK ERROR: ${status}`])).toEqual({
    reason,
    interrupted: false,
  }),
);

test('a result that the server could not read back is taken from the log', () => {
  const task = { status: 'unexpected status' };
  expect(readTaskFailure(task, ['TASK ERROR: received interrupt', 'late']).interrupted).toBe(true);
  expect(readTaskFailure(task, ['copying']).reason).toBe('unexpected status');
});

test("a container's backup gives tar's own complaint", () => {
  const lines = [
    'INFO: CT Name: failed-logins',
    'INFO: tar: ./srv: Cannot open: Permission denied',
    'INFO: tar: Exiting with failure status due to previous errors',
    ...tarFailure(200, 'exit code 2'),
  ];
  expect(readTaskFailure(BACKUP, lines).reason).toBe('tar: ./srv: Cannot open: Permission denied');
});

test('a job that failed early and was stopped much later still counts as failed', async () => {
  const lines = [
    'ERROR: Backup of VM 100 failed - VM is locked (snapshot)',
    ...Array(6000).fill('INFO: copying'),
    ...stoppedBackup({ vmid: 101, type: 'lxc' }).lines,
  ];
  expect(await fetchTaskFailure(servingLog(lines), { ...BACKUP, subject: null })).toEqual({
    reason: 'VM is locked (snapshot)',
    interrupted: false,
  });
});

describe('the guests that a job missed', () => {
  const guests = [100, 101, 102, 103, 104].map((vmid) => ({ vmid, pool: vmid < 103 && 'web' }));
  const missed = (command, lines) => {
    const log = [`INFO: starting new backup job: vzdump ${command}`, ...lines];
    return missedGuests(log, readBackupRequest(log).selection, guests).map(
      ({ vmid, result, reason }) => `${vmid} ${reason ?? result}`,
    );
  };
  const killed = [...done(100), started(101)];

  test.each([
    ['103 100 101 --mode stop', [], [103]],
    ['100 101 102 103', ['INFO: skip external VMs: 102'], [103]],
    ['--all 1 --exclude 102,104', [], [103]],
    ['--pool web', [], [102]],
  ])('include those that "%s" never reached', (command, opening, unreached) =>
    expect(missed(command, [...opening, ...killed])).toEqual([
      '101 unfinished',
      ...unreached.map((vmid) => `${vmid} notStarted`),
    ]),
  );

  test('leave out guests made after a job that ran to its end', () =>
    expect(missed('--all 1', [...done(100), ...tarFailure(101, 'exit code 2')])).toEqual([
      '101 tar failed: exit code 2',
    ]));

  test('blame a full storage for the broken pipe of its own guest, and of no other', () => {
    const lines = [
      started(100),
      'zstd: error 70 : Write error : cannot write block : No space left on device',
      'ERROR: Backup of VM 100 failed - vma_queue_write: write error - Broken pipe',
      'ERROR: Backup of VM 101 failed - Broken pipe',
    ];
    expect(missed('100 101', lines)).toEqual(['100 No space left on device', '101 Broken pipe']);
  });
});

(referenceDir ? describe : describe.skip).each([8, 9])('recorded logs of version %i', (pve) => {
  function recordedLog(step) {
    const file = readFileSync(path.join(referenceDir, `recordings/pve-${pve}.jsonl.gz`));
    const { reply } = gunzipSync(file)
      .toString()
      .split('\n')
      .filter((line) => line.includes('Backup of VM 200 failed'))
      .map((line) => JSON.parse(line))
      .find((row) => row.step === step);
    return servingLog(reply.data.map(({ t }) => t));
  }

  test.each([
    ['full storage', { reason: 'No space left on device', interrupted: false }],
    ['stop a plain container backup', { interrupted: true }],
    ['stop a backup', { interrupted: true }],
  ])('%s', async (step, failure) =>
    expect(await fetchTaskFailure(recordedLog(step), BACKUP)).toMatchObject(failure),
  );

  test('are decoded', async () =>
    expect((await fetchLogTail(recordedLog('stop a backup'), UPID)).lines).toContain(
      'INFO: Grüße 日本',
    ));
});
