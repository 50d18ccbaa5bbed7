import { apiPath } from './apiPath';
import { ProxmoxError } from './errors';
import { asNumber, asText, expectRows } from './fields';

const TYPES = ['hdd', 'ssd', 'nvme', 'usb'];

const DRIVE_MAKERS = /^(ATA|SEAGATE|HGST|HITACHI|TOSHIBA|WDC?|SAMSUNG|KIOXIA|MICRON|SANDISK)$/i;

/** A RAID volume, a virtual disk or a disk behind a USB bridge may never have given a report. */
const hasSmart = ({ type, vendor, model }) =>
  type === 'hdd' ||
  type === 'nvme' ||
  (type !== 'usb' &&
    DRIVE_MAKERS.test(asText(vendor)) &&
    !/VD$|RAID|VBOX|Virtual/i.test(asText(model)));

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
    wwn: known(row.wwn),
    hasSmart: hasSmart({ ...row, type }),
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
