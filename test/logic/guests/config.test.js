import fc from 'fast-check';
import { configFacts } from '@/src/components/guests/configFacts';
import { fetchGuestConfig } from '@/src/proxmox/guestConfig';

const read = (type, reply) =>
  fetchGuestConfig(
    { get: async () => reply, since: () => true },
    { node: 'pve1', vmid: 100, type },
  );

const replies = {
  qemu: {
    ostype: 'l26',
    cores: '4',
    sockets: 2,
    memory: 'current=4096',
    scsi10: '/dev/disk/by-id/ata-WD,size=1.5T',
    scsi2: 'file=tank:vm-100-disk-0,size=32G',
    scsihw: 'virtio-scsi-pci',
    ide2: 'local:iso/debian.iso,media=cdrom,size=600M',
    net0: 'virtio=BC:24:11:00:00:01,bridge=vmbr0,tag=20',
    hostpci0: '0000:01:00,pcie=1',
    usb0: 'mapping=zigbee',
    agent: 'enabled=1,fstrim_cloned_disks=1',
    vga: 'serial1',
    onboot: 1,
  },
  lxc: {
    ostype: 'debian',
    memory: 512,
    rootfs: 'local-lvm:vm-100-disk-0,size=8G',
    mp0: '/srv/media,mp=/media',
    net0: 'name=eth0,bridge=vmbr1,ip=192.0.2.5/24',
    unprivileged: 1,
  },
};

test("a VM's settings are readable", async () => {
  expect(configFacts(await read('qemu', replies.qemu), ['a', 'b'])).toEqual([
    ['System', 'Linux'],
    ['Cores', '8'],
    ['Memory', '4 GiB'],
    ['Disk scsi2', '32 GiB · tank'],
    ['Disk scsi10', '1.5 TiB · /dev/disk/by-id/ata-WD'],
    ['Network net0', 'vmbr0 · VLAN 20'],
    ['MAC net0', 'BC:24:11:00:00:01'],
    ['Device hostpci0', '0000:01:00'],
    ['Device usb0', 'zigbee'],
    ['Start at boot', 'Yes'],
    ['Guest agent enabled', 'Yes'],
    ['Tags', 'a, b'],
  ]);
});

test("a container's settings are readable", async () => {
  expect(configFacts(await read('lxc', replies.lxc), [])).toEqual([
    ['System', 'Debian'],
    ['Cores', 'No limit'],
    ['Memory', '512 MiB'],
    ['Root disk', '8 GiB · local-lvm'],
    ['Disk /media', '/srv/media'],
    ['Network net0', 'vmbr1 · 192.0.2.5/24'],
    ['Start at boot', 'No'],
    ['Unprivileged', 'Yes'],
  ]);
});

test.each([
  ['serial0', 'serial0'],
  ['memory=16,type=serial2', 'serial2'],
  ['qxl', null],
  [undefined, null],
])('the display %s is on the serial port %s', async (vga, port) => {
  expect((await read('qemu', { vga, serial0: 'socket' })).serialDisplay).toBe(port);
});

test.each(['qemu', 'lxc'])('any %s setting may be missing or of another type', (type) => {
  const odd = fc.constantFrom(null, true, 0, -1, '', 'x', '=,=', 'size=', [], {}, [1]);
  const fields = Object.entries(replies[type]).map(([name, value]) => [
    name,
    fc.oneof(fc.constant(value), odd),
  ]);
  const mangled = fc.record(Object.fromEntries(fields), { requiredKeys: [] });
  return fc.assert(
    fc.asyncProperty(mangled, async (reply) => {
      const facts = configFacts(await read(type, reply), []);
      expect(facts.join()).not.toMatch(/NaN|undefined|null|object/);
    }),
    { seed: 1, numRuns: 300 },
  );
});
