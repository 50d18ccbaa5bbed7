import { apiPath } from './apiPath';
import { asFlag, asNumber, asRecord, asText, expectRows } from './fields';

const ARCHIVE = /vzdump-(qemu|lxc|openvz)-(\d+)-(\d{4})_(\d\d)_(\d\d)-(\d\d)_(\d\d)_(\d\d)/;
const SNAPSHOT = /:backup\/(vm|ct)\/(\d+)\/([\dT:-]+Z)$/;
const GUEST_TYPES = new Map(
  Object.entries({ qemu: 'qemu', vm: 'qemu', lxc: 'lxc', ct: 'lxc', openvz: 'lxc' }),
);

/** Which guest was backed up, and when. What servers before 7.2 leave out is in the volume's name. */
function readOrigin(row, volid) {
  const type = GUEST_TYPES.get(row.subtype) ?? null;
  const vmid = asNumber(row.vmid) || null;
  const ctime = asNumber(row.ctime) || null;
  const name = type && vmid && ctime ? null : (ARCHIVE.exec(volid) ?? SNAPSHOT.exec(volid));
  if (!name) return { type, vmid, ctime, onNodeClock: false };

  const [, kind, id, ...time] = name;
  const [year, month, ...rest] = time;
  // An archive's name has the node's time with no zone, so that time is shown as it is written.
  const date = month ? new Date(year, month - 1, ...rest) : new Date(time[0]);
  return {
    type: GUEST_TYPES.get(kind),
    vmid: vmid ?? Number(id),
    ctime: ctime ?? asNumber(date / 1000),
    onNodeClock: !ctime && Boolean(month),
  };
}

/** What a Backup Server knows of a snapshot. Other storages check nothing. */
function conditionOf({ format, size, verification }) {
  if (!asText(format)?.startsWith('pbs-')) return null;
  const { state } = asRecord(verification);
  if (state === 'failed') return 'damaged';
  // The size is written last. Until then the server says 1.
  if (asNumber(size) === 1) return 'unfinished';
  return state === 'ok' ? 'verified' : 'unverified';
}

function readBackup(row, node, storage) {
  const volid = asText(row.volid);
  const { type, vmid, ctime, onNodeClock } = readOrigin(row, volid);
  const size = asNumber(row.size);
  return {
    volid,
    node,
    storage,
    type,
    vmid,
    ctime,
    onNodeClock,
    condition: conditionOf(row),
    size: size === 1 ? null : size,
    format: asText(row.format),
    notes: asText(row.notes),
    protected: asFlag(row.protected),
  };
}

/** The backups on a storage, or only one guest's. Slow, and it wakes the storage's disks. */
export async function fetchBackupFiles(client, { node, storage, vmid }) {
  const path = apiPath`/nodes/${node}/storage/${storage}/content`;
  return expectRows(await client.get(path, { content: 'backup', vmid }))
    .map((row) => readBackup(row, node, storage))
    .filter((file) => file.volid && (!vmid || file.vmid === vmid));
}
