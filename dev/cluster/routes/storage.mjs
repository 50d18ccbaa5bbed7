import { can } from '../accounts.mjs';
import { ApiFailure } from '../ApiFailure.mjs';
import { hardwareOf } from '../storage/hardware.mjs';
import { poolState, poolStatus } from '../storage/poolStatus.mjs';
import { smartReport } from '../storage/smartReports.mjs';
import { GiB } from '../units.mjs';

const listDisks = ({ disks }, { world }) =>
  disks.map(({ devpath, model, serial, wwn, size, type, used, report }) => ({
    devpath,
    model,
    serial,
    size,
    used,
    type: type === 'nvme' && world.pve < 6 ? 'ssd' : type,
    wwn,
    vendor: { ata: 'ATA     ', sas: 'SEAGATE ' }[report] ?? 'unknown',
    gpt: 1,
    osdid: -1,
    health: 'UNKNOWN',
    wearout: 'N/A',
  }));

/** This refusal names no privilege. */
function listDisksIfAllowed(hardware, call) {
  if (!can(call.user, 'Sys.Audit')) throw new ApiFailure(403, 'Permission check failed');
  return listDisks(hardware, call);
}

function smart({ disks }, { world, params }) {
  const disk = disks.find(({ devpath }) => devpath === params.disk);
  if (!disk) throw new ApiFailure(500, 'not a valid block device');
  return smartReport(disk, world.pve);
}

function volumeGroups() {
  const space = { size: 930 * GiB, free: 260 * GiB };
  const children = [{ name: '/dev/nvme0n1p3', leaf: 1, ...space }];
  return { leaf: 0, children: [{ name: 'pve', leaf: 0, lvcount: 11, children, ...space }] };
}

const thinPools = ({ metadataShare }, { world, params }) =>
  world
    .storagesOn(params.node)
    .filter(({ type }) => type === 'lvmthin')
    .map(({ total, used }) => ({
      lv: 'data',
      vg: world.pve > 6 ? 'pve' : undefined,
      lv_size: total,
      used,
      metadata_size: 6 * GiB,
      metadata_used: Math.round(6 * GiB * metadataShare),
    }));

function installed(pools) {
  if (!pools) throw new ApiFailure(500, 'zfsutils-linux not installed');
  return pools;
}

const listPools = ({ pools }, { world }) =>
  installed(pools).map((pool) => {
    const { name, total, used } = world.storages.find((storage) => storage.name === pool.name);
    return {
      name,
      size: total,
      alloc: used,
      free: total - used,
      frag: 11,
      dedup: 1,
      health: poolState(pool),
    };
  });

function describePool({ pools }, { world, params }) {
  const pool = installed(pools).find(({ name }) => name === params.name);
  if (!pool) throw new ApiFailure(500, "command '/sbin/zpool status' failed: exit code 1");
  return poolStatus(pool, world.pve);
}

const route = (path, answer, more) => ({
  on: `GET /nodes/{node}/disks/${path}`,
  needs: ['/', 'Sys.Audit'],
  answer: (call) => answer(hardwareOf(call.world, call.params.node), call),
  ...more,
});

export const storageRoutes = [
  route('list', listDisksIfAllowed, { needs: undefined, params: { skipsmart: { since: 5 } } }),
  route('smart', smart, { params: { disk: { required: true } } }),
  route('lvm', volumeGroups, { since: 5 }),
  route('lvmthin', thinPools, { since: 5 }),
  route('zfs', listPools, { since: 5 }),
  route('zfs/{name}', describePool, { since: 5 }),
];
