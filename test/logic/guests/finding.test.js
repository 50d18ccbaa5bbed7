import { journalCommand, stopWindow } from '@/src/domain/guestCommands';
import { findGuests, GUEST_SORTS, indexGuests } from '@/src/domain/guestList';
import { measureRates } from '@/src/domain/guestRates';
import { fetchGuestAddresses } from '@/src/proxmox/guestAddresses';

const guest = (vmid, name, node, cpu, maxcpu) => ({
  vmid,
  name,
  node,
  cpu,
  maxcpu,
  mem: vmid,
  tags: [],
});
const guests = [
  guest(101, 'pihole', 'atlas', 0.62, 2),
  guest(104, 'postgres-01', 'atlas', 0.1, 1),
  guest(106, 'nextcloud', 'pve1', 0.48, 6),
  guest(1040, 'old-postgres-01', 'pve10', 0.2, 1),
  guest(2000, 'vm-300', 'pve10', 0, 1),
];
const find = (search, sort = 'id') =>
  findGuests(indexGuests(guests, sort, 'all'), search).map(({ vmid }) => vmid);

test.each([
  ['Container 101', [101]],
  ['VM 104 on atlas', [104]],
  ['"VM 104"', [104]],
  ['postgres-01 (VM 104)', [104]],
  ['service vm:104', [104]],
  ['Backup of VM 106 failed', [106]],
  ['vm-104-disk-0', [104]],
  ['local-zfs:subvol-101-disk-0', [101]],
  ['pve-container@101.service', [101]],
  ['UPID:atlas:0000014A:0002EA99:6B403E20:qmshutdown:104:root@pam:', [104]],
  ['Failed: VM 104, CT 106', [104, 106]],
  ['[CRITICAL] Host nextcloud is 101 ms late!', [106]],
  ['Backup of VM 999 on pihole failed', []],
  ['vm-300', [2000]],
  ['ATLAS', [101, 104]],
  ['atl', [101, 104]],
  ['pve1', [106]],
  ['atlas postgres', [104]],
  ['pve1 pihole', []],
])('%j finds %j', (search, vmids) => expect(find(search)).toEqual(vmids));

test.each(GUEST_SORTS)('an exact ID or name comes first when sorted by %s', (sort) => {
  expect(find('104', sort)).toEqual([104, 1040]);
  expect(find('postgres-01', sort)).toEqual([104, 1040]);
});

test('48% of 6 cores ranks above 62% of 2', () => {
  expect(find('', 'cpu').slice(0, 2)).toEqual([106, 101]);
});

test.each([
  ['one reading', [[100, 500]], undefined],
  [
    'two readings',
    [
      [100, 500],
      [110, 2500],
    ],
    200,
  ],
  [
    'a repeated reading',
    [
      [100, 500],
      [110, 2500],
      [110, 2500],
    ],
    200,
  ],
  [
    'an older reading',
    [
      [100, 500],
      [110, 2500],
      [103, 900],
    ],
    200,
  ],
  [
    'a restart',
    [
      [100, 500],
      [110, 2500],
      [4, 10],
    ],
    undefined,
  ],
  [
    'a missed reading',
    [
      [100, 500],
      [110, 0],
    ],
    null,
  ],
  [
    'the reading after a missed one',
    [
      [100, 500],
      [110, 0],
      [120, 700],
    ],
    null,
  ],
  [
    'an idle disk',
    [
      [100, 0],
      [110, 0],
    ],
    0,
  ],
  [
    'an hour between readings',
    [
      [100, 500],
      [3700, 900],
    ],
    undefined,
  ],
])('the rate after %s', (_, readings, rate) => {
  const measured = readings.reduce(
    (last, [uptime, diskread]) => measureRates(last, { uptime, diskread }),
    undefined,
  );
  expect(measured.rates?.diskread).toBe(rate);
});

test('the journal command covers the minutes around the last sign of life', () => {
  const points = [0.2, 0.1, 0, null].map((cpu, index) => ({
    time: 6000 + index * 60,
    cpu,
    mem: cpu,
  }));
  const stop = stopWindow(points, 1000);
  expect(stop.seenAt).toBe(6060);
  expect(journalCommand({ vmid: 104 }, stop)).toMatch(
    /^journalctl --since @5880 --until @6240 \| grep -iwE '104\|/,
  );
  expect(stopWindow(points, 6150)).toEqual({ seenAt: null, from: 5970, to: 6330 });
});

const listed = (...addresses) => addresses.map((address) => ({ 'ip-address': address }));

test.each([
  [
    'qemu',
    {
      result: [
        { name: 'ens18', 'ip-addresses': listed('10.0.0.4', 'fe80::1%6') },
        { name: 'down0' },
      ],
    },
    ['10.0.0.4'],
  ],
  [
    'lxc',
    [
      { name: 'lo', inet: '127.0.0.1/8', inet6: '::1/128' },
      { name: 'eth0', inet6: 'fd00::4/64' },
    ],
    ['fd00::4'],
  ],
  [
    'lxc',
    [{ name: 'eth0', inet: '10.0.0.5/24', 'ip-addresses': listed('10.0.0.4', '10.0.0.5') }],
    ['10.0.0.4', '10.0.0.5'],
  ],
  ['lxc', null, undefined],
])('the addresses of a %s guest in %j', async (type, reply, expected) => {
  const client = { since: () => true, get: async () => reply };
  const addresses = await fetchGuestAddresses(client, { node: 'pve1', type, vmid: 100 });
  expect(addresses?.map(({ address }) => address)).toEqual(expected);
});
