import { asFlag, asNumber, asText, expectRecord } from './fields';
import { guestPath } from './guests';

const MiB = 1024 ** 2;
const MAC = /(?:[\dA-F]{2}:){5}[\dA-F]{2}/i;

/** "local:vm-1-disk-0,size=8G" as an object. The value without a name goes under `mainName`. */
function readOptions(value, mainName) {
  const parts = asText(value)?.split(',') ?? [];
  return Object.fromEntries(
    parts.map((part) => /^([^=]+)=(.*)$/.exec(part)?.slice(1) ?? [mainName, part]),
  );
}

function readSize(text) {
  const [, number, unit] = /^(\d+(?:\.\d+)?)([KMGT]?)$/.exec(text) ?? [];
  return number ? number * 1024 ** ['', 'K', 'M', 'G', 'T'].indexOf(unit) : null;
}

function readDisk([slot, value]) {
  const { file, volume = file, size, media, mp } = readOptions(value, 'volume');
  if (!volume || media === 'cdrom') return [];
  // A device or folder of the host is a path; anything else starts with its storage.
  const source = volume.startsWith('/') ? volume : volume.split(':')[0];
  return [{ slot, source, size: readSize(size), mountPoint: asText(mp) }];
}

function readNetwork([slot, value]) {
  const { bridge, tag, ip } = readOptions(value, 'model');
  return {
    slot,
    bridge: asText(bridge),
    vlan: asNumber(tag),
    address: ip === 'dhcp' ? 'DHCP' : asText(ip),
    mac: MAC.exec(value)?.[0] ?? null,
  };
}

const devices = (config, pattern) =>
  Object.entries(config)
    .filter(([slot, value]) => pattern.test(slot) && asText(value))
    .sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }));

const readVm = (config) => ({
  cores: asNumber(config.vcpus) ?? (asNumber(config.cores) ?? 1) * (asNumber(config.sockets) ?? 1),
  agent: asFlag(readOptions(config.agent, 'enabled').enabled),
  serialDisplay: /^serial\d$/.exec(readOptions(config.vga, 'type').type)?.[0] ?? null,
  unprivileged: null,
});

const readContainer = (config) => ({
  cores: asNumber(config.cores),
  agent: null,
  serialDisplay: null,
  unprivileged: asFlag(config.unprivileged),
});

/**
 * The settings in force, without changes that wait for a restart. What does not apply is null.
 * `serialDisplay` is the port, such as "serial0", of a VM that has one in place of a screen.
 */
export async function fetchGuestConfig(client, guest) {
  const isVm = guest.type === 'qemu';
  const current = isVm || client.since('6.1') || undefined;
  const config = expectRecord(await client.get(`${guestPath(guest)}/config`, { current }));
  const memory = asNumber(readOptions(config.memory, 'current').current);
  return {
    ...(isVm ? readVm(config) : readContainer(config)),
    system: asText(config.ostype),
    memory: memory && memory * MiB,
    disks: [
      ...devices(config, /^rootfs$/),
      ...devices(config, /^(ide|sata|scsi|virtio|mp)\d+$/),
    ].flatMap(readDisk),
    networks: devices(config, /^net\d+$/).map(readNetwork),
    passthrough: devices(config, /^(hostpci|usb)\d+$/).map(([slot, value]) => {
      const { host, mapping } = readOptions(value, 'host');
      return { slot, device: asText(mapping ?? host) };
    }),
    startsAtBoot: asFlag(config.onboot),
    createdAt: asNumber(readOptions(config.meta).ctime),
    lock: asText(config.lock),
    notes: asText(config.description),
  };
}
