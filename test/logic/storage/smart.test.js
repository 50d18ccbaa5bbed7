import { describeDiskConcern, healthLook } from '@/src/components/storage/diskWords';
import { diskConcerns, entryConcern } from '@/src/domain/diskHealth';
import { fetchDisks } from '@/src/proxmox/disks';
import { ProxmoxError } from '@/src/proxmox/errors';
import { fetchSmart } from '@/src/proxmox/smart';
import { readReference, referenceDir } from '../../support/reference.mjs';
import { replying } from '../../support/replying';

const read = (reply) => fetchSmart(replying({ health: 'PASSED', ...reply }), 'a', '/dev/sda');
const attribute = (id, name, raw, more) => ({
  id: ` ${id}`,
  name,
  raw,
  value: 100,
  fail: '-',
  ...more,
});
const ata = (...facts) => ({ attributes: [attribute(...facts)] });

(referenceDir ? describe : describe.skip)("Proxmox's own samples", () => {
  test.each([
    ['hdd_smart-sda', 31, 1250, null],
    ['ssd_smart-sda', 32, 1309, 0],
    ['ssd_smart-sdb', 28, 1259, 3],
    ['ssd_smart-sdd', 27, 799, null],
    ['nvme_smart-nvme0n1', 32, 687, 31],
    ['sas-sda', 20, 7127, 0],
  ])('%s is sound at %i °C', async (name, tempC, hours, wearPercent) => {
    const smart = await read(readReference(`samples/smart-${name}.json`));
    expect(smart).toMatchObject({ verdict: 'passed', tempC, hours, wearPercent });
    expect(diskConcerns(smart)).toEqual([]);
  });

  test.each(['cciss', 'hdd_smart', 'nvme_smart', 'sas', 'sas_ssd', 'ssd_smart', 'usages'])(
    'every disk of the list %s is read',
    async (name) => {
      const rows = Object.values(readReference(`samples/disklist-${name}.json`));
      const disks = await fetchDisks(replying(rows), 'a');
      expect(disks).toMatchObject(
        rows.map(({ devpath, size }) => ({ devpath, size: Number(size) })),
      );
      expect(JSON.stringify(disks)).not.toContain('unknown');
    },
  );
});

test.each([
  [
    {
      attributes: [
        attribute(190, 'Temperature_Case', '30'),
        attribute(194, 'Temperature_Celsius', '35 (0 17 0)'),
      ],
    },
    35,
  ],
  [ata(190, 'Airflow_Temperature_Cel', '30 (Min/Max 20/33)'), 30],
  [ata(194, 'Temperature_Celsius', '0'), null],
  [{ text: 'Current Drive Temperature:     0 C\nDrive Trip Temperature: 60 C' }, null],
  [{ text: 'Temperature Sensor 2: 70 Celsius\nTemperature:    41 Celsius' }, 41],
  [ata(194, 'Temperature_Celsius', '128 (0 127 0 129 0)'), null],
  [{}, null],
])('the temperature of %j is %p', async (reply, tempC) => {
  expect((await read(reply)).tempC).toBe(tempC);
});

test.each([
  [ata(5, 'Reallocated_Sector_Ct', '3 (2000 1)'), { kind: 'reallocated', count: 3 }],
  [ata(197, 'Current_Pending_Sector', '8'), { kind: 'pending', tone: 'danger', count: 8 }],
  [ata(10, 'Spin_Retry_Count', '0', { fail: 'NOW' }), { kind: 'failingNow', tone: 'danger' }],
  [ata(190, 'Airflow_Temperature_Cel', '40', { fail: 'Past' }), { kind: 'wasTooHot' }],
  [ata(194, 'Temperature_Celsius', '57', { fail: 'NOW' }), { kind: 'tooHot', tone: 'warning' }],
  [ata(10, 'Spin_Retry_Count', '0', { fail: 'Past' }), { kind: 'failedBefore' }],
  [{ text: 'Critical Warning:   0x02' }, { kind: 'tooHot' }],
  [ata(177, 'Wear_Leveling_Count', '2900', { value: 4 }), { tone: 'danger', count: 96 }],
  [{ text: 'Percentage Used:   85%' }, { kind: 'wear', tone: 'warning', count: 85 }],
  [{ text: 'Critical Warning:   0x0c' }, { kind: 'criticalWarning', tone: 'danger' }],
  [{ text: 'Media and Data Integrity Errors:    1,204' }, { kind: 'mediaErrors', count: 1204 }],
  [{ text: 'Elements in grown defect list: 17' }, { kind: 'reallocated', count: 17 }],
])('%j stands out though the disk says PASSED', async (reply, concern) => {
  const smart = await read(reply);
  expect(diskConcerns(smart)).toMatchObject([concern]);
  expect(entryConcern(smart.attributes[0] ?? smart.lines[0], smart)).toMatchObject(concern);
});

test('an id that a maker uses for something else raises no alarm', async () => {
  expect(diskConcerns(await read(ata(198, 'Host_Reads_GiB', '5120')))).toEqual([]);
});

test('a new WD SSD, whose wear attribute counts up, is not called worn out', async () => {
  const smart = await read(ata(230, 'Media_Wearout_Indicator', '0x0114001e0114', { value: 1 }));
  expect(diskConcerns(smart)).toEqual([]);
});

test.each([
  ['FAILED!', 'failed'],
  ['DATA CHANNEL IMPENDING FAILURE', 'failed'],
  ['SMART Disabled', 'disabled'],
  ['UNKNOWN', 'unknown'],
])('health %p is %s', async (health, verdict) => {
  expect((await read({ health })).verdict).toBe(verdict);
});

test.each([
  ['a value that counts up', 231, 'SSD_Life_Left', '------', [6, 6, 0], '94', 6],
  ['the same drive, counting down', 231, 'SSD_Life_Left', '------', [94, 94, 0], '94', 6],
  ['a raw figure that counts up', 231, 'SSD_Life_Left', '-O--CK', [19, 19, 0], '81', 81],
  ['a value that stays at 100', 231, 'SSD_Life_Left', 'PO--C-', [100, 100, 0], '12', 88],
  ['a value below zero', 202, 'Percent_Lifetime_Remain', '----CK', [230, 230, 1], '126', 126],
  ['a real 233', 233, 'Media_Wearout_Indicator', '-O--CK', [16, 16, 0], '0', 84],
  ['a 233 that counts up', 233, 'Media_Wearout_Indicator', '-O--CK', [4, 1, 0], '97', null],
  [
    'a 233 that counts gigabytes',
    233,
    'Media_Wearout_Indicator',
    '-O--CK',
    [0, 0, 0],
    '8371',
    null,
  ],
  ['a 177 that never moves', 177, 'Wear_Leveling_Count', '------', [100, 100, 50], '44705', null],
])('wear is read from %s', async (_, id, name, flags, [value, worst, threshold], raw, percent) => {
  const smart = await read(ata(id, name, raw, { flags, value, worst, threshold }));
  expect(smart.wearPercent).toBe(percent);
});

const sas = (celsius) => ({
  health: 'OK',
  text: `Current Drive Temperature: ${celsius} C\nDrive Trip Temperature: 55 C`,
});

test.each([
  [ata(197, 'Current_Pending_Sector', '8'), { type: 'hdd' }, 'May be failing: 8 pending sectors'],
  [ata(197, 'Current_Pending_Sector', '1684300900'), { type: 'ssd' }, 'PASSED'],
  [
    ata(197, 'Current_Pending_Sector', '4294967295', { value: 1 }),
    { type: 'hdd' },
    'May be failing: Has pending sectors',
  ],
  [ata(194, 'Temperature_Celsius', '68'), { type: 'hdd' }, 'Too hot: Above its temperature limit'],
  [ata(194, 'Temperature_Celsius', '68'), { type: 'ssd' }, 'PASSED'],
  [sas(56), { type: 'unknown' }, 'Too hot: Above its temperature limit'],
  [sas(55), { type: 'unknown' }, 'OK'],
  [
    { health: 'UNKNOWN' },
    { type: 'ssd', vendor: 'ATA  ' },
    'No answer: Gives no S.M.A.R.T. report',
  ],
  [{ health: 'UNKNOWN' }, { type: 'ssd', vendor: 'DELL', model: 'PERC_H730P' }, 'Unknown'],
  [{ health: 'UNKNOWN' }, { type: 'usb', vendor: 'WD' }, 'Unknown'],
])('%j from %j reads "%s"', async (reply, listed, words) => {
  const [disk] = await fetchDisks(replying([{ devpath: '/dev/sda', ...listed }]), 'a');
  const smart = await read(reply);
  const concerns = diskConcerns(smart, disk);
  expect([healthLook(smart, concerns).label, ...concerns.map(describeDiskConcern)].join(': ')).toBe(
    words,
  );
});

test("an older server's failed probe is a disk with no report, and other errors stay errors", async () => {
  const failing = (detail) =>
    fetchSmart(
      replying(() => Promise.reject(new ProxmoxError('server', { detail }))),
      'a',
      '/dev/sda',
    );
  expect(await failing('Error getting S.M.A.R.T. data: Exit code: 2')).toMatchObject({
    verdict: 'unknown',
    attributes: [],
  });
  await expect(failing('fork failed')).rejects.toMatchObject({ kind: 'server' });
});
