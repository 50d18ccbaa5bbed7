import { apiPath } from './apiPath';
import { ProxmoxError } from './errors';
import { asNumber, asText, expectRows } from './fields';

const TYPES = ['hdd', 'ssd', 'nvme', 'usb'];

const known = (value) => (value === 'unknown' ? null : asText(value));

function readDisk(row) {
  const devpath = asText(row.devpath);
  // Before 6.3 an NVMe drive is listed as an SSD.
  const type = devpath.startsWith('/dev/nvme') ? 'nvme' : row.type;
  const osd = asNumber(row.osdid) ?? -1;
  return {
    devpath,
    model: known(row.model)?.replaceAll('_', ' ') ?? null,
    serial: known(row.serial),
    size: asNumber(row.size),
    type: TYPES.includes(type) ? type : null,
    usedFor: osd >= 0 ? `Ceph osd.${osd}` : asText(row.used),
  };
}

/** The node's disks. Where the server allows it, this leaves sleeping ones asleep. */
export async function fetchDisks(client, node) {
  const params = client.since('5.4') ? { skipsmart: true } : {};
  const rows = expectRows(await client.get(apiPath`/nodes/${node}/disks/list`, params));
  return rows.filter(({ devpath }) => asText(devpath)).map(readDisk);
}

/** Servers tell of LVM and ZFS from 5.3 on. */
export function requireDiskManagement(client) {
  if (!client.since('5.3')) throw new ProxmoxError('unsupported');
}
