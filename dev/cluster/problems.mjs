import { hardwareOf } from './storage/hardware.mjs';
import { endTask, openTask } from './tasks.mjs';
import { DAY, GiB, HOUR, nowSeconds, TiB } from './units.mjs';

/** Sets fields on a part of the world, and returns the undo. */
function change(part, fields) {
  const before = Object.fromEntries(Object.keys(fields).map((name) => [name, part[name]]));
  Object.assign(part, fields);
  return () => Object.assign(part, before);
}

const storage = (world, wanted) => world.storages.find(({ name }) => name === wanted);

const disk = (world, node, device) =>
  hardwareOf(world, node).disks.find(({ devpath }) => devpath === `/dev/${device}`);

export function addCeph(world) {
  const free = 3 * TiB;
  const pool = (name, type, content, used) => ({
    name,
    type,
    content,
    used,
    total: used + free,
    shared: true,
  });
  if (!world.cephChecks) {
    world.storages.push(pool('ceph-vm', 'rbd', 'images,rootdir', 2 * TiB));
    if (world.pve >= 5) world.storages.push(pool('cephfs', 'cephfs', 'iso', TiB));
  }
  world.cephChecks = [];
}

export function addReplication(world) {
  const { vmid } = world.guest('postgres-01');
  const state = { last_sync: nowSeconds() - 600, fail_count: 0 };
  world.replicationJobs = [
    { id: `${vmid}-0`, type: 'local', guest: vmid, target: 'borealis', state },
  ];
}

/** Every problem that the health checks know. `stage(world)` returns the function that mends it. */
export const PROBLEMS = {
  'no-quorum': {
    stage(world) {
      const others = ['borealis', 'cygnus'];
      others.forEach((name) => world.setNodeOnline(name, false));
      return () => others.forEach((name) => world.setNodeOnline(name, true));
    },
  },
  'node-offline': {
    stage: (world) => change(world.node('cygnus'), { online: false, lostAt: nowSeconds() }),
  },
  'ha-fence': {
    stage(world) {
      const undo = [
        change(world.node('cygnus'), { online: false, lostAt: nowSeconds(), haState: 'fence' }),
        change(world.guest('postgres-02'), { haState: 'fence' }),
      ];
      return () => undo.forEach((step) => step());
    },
  },
  'ha-recovery': {
    since: 7,
    stage: (world) => change(world.guest('mail'), { haState: 'recovery' }),
  },
  'ha-error': {
    stage: (world) => change(world.guest('k3s-control'), { haState: 'error', status: 'stopped' }),
  },
  'ha-maintenance': {
    since: 6,
    stage: (world) => change(world.node('borealis'), { haState: 'maintenance' }),
  },
  ceph: {
    stage(world) {
      addCeph(world);
      const warning = (code, count, message, muted) => ({
        code,
        severity: 'HEALTH_WARN',
        count,
        message,
        muted,
      });
      return change(world, {
        cephChecks: [
          warning(
            'PG_DEGRADED',
            97,
            'Degraded data redundancy: 5120/46080 objects degraded (11.111%)',
          ),
          warning('OSD_DOWN', 1, '1 osds down'),
          ...(world.pve >= 7 ? [warning('OSDMAP_FLAGS', 1, 'noout flag(s) set', true)] : []),
        ],
      });
    },
  },
  'io-error': { stage: (world) => change(world.guest('home-assistant'), { status: 'io-error' }) },
  'guest-died': { stage: (world) => change(world.guest('opnsense'), { status: 'stopped' }) },
  'zfs-degraded': {
    since: 5,
    stage: (world) => change(hardwareOf(world, 'atlas').pools[0].devices[1], { state: 'FAULTED' }),
  },
  'ssd-failing': {
    since: 5,
    stage: (world) => change(disk(world, 'atlas', 'sdc'), { pending: 24 }),
  },
  'storage-offline': { stage: (world) => change(storage(world, 'local'), { inactive: true }) },
  'storage-full': {
    stage: (world) => change(storage(world, 'backup-nfs'), { used: 4 * TiB - 120 * GiB }),
  },
  'thin-metadata': {
    since: 5,
    stage: (world) => change(hardwareOf(world, 'atlas'), { metadataShare: 0.93 }),
  },
  'container-disk': { stage: (world) => change(world.guest('jellyfin'), { diskShare: 0.96 }) },
  'node-ram': { stage: (world) => change(world.node('borealis'), { memory: 0.965 }) },
  'hot-cpu': { stage: (world) => change(world.node('atlas'), { tempC: 91 }) },
  replication: {
    since: 5,
    stage(world) {
      addReplication(world);
      return change(world.replicationJobs[0].state, {
        last_sync: nowSeconds() - 26 * HOUR,
        fail_count: 52,
        error:
          "zfs error: cannot create snapshot 'tank/vm-104-disk-0@__replicate_104-0__': out of space",
      });
    },
  },
  'failed-task': {
    stage(world) {
      const record = (ago, status) =>
        endTask(
          openTask(world, { node: 'atlas', type: 'aptupdate', starttime: nowSeconds() - ago }),
          status,
          nowSeconds() - ago,
        );
      record(HOUR, "command 'apt-get update' failed: exit code 100");
      return () => record(0, 'OK');
    },
  },
  certificate: {
    since: 5,
    stage: (world) =>
      change(world.node('atlas'), { customCertificateExpires: nowSeconds() + 3 * DAY + 5 * HOUR }),
  },
  'no-backup-job': {
    stage: (world) =>
      change(world, {
        backupJobs: [
          { id: 'backup-nightly', type: 'vzdump', all: 1, exclude: '101,103' },
          { id: 'backup-media', type: 'vzdump', vmid: '103', enabled: 0 },
        ],
      }),
  },
};

export const stageProblem = (world, name) => PROBLEMS[name].stage(world);

/** Takes away the problems that the demo cluster starts with. */
export function makeHealthy(world) {
  const backups = storage(world, 'backup-nfs');
  backups.used = backups.total / 2;
  for (const task of world.tasks) if (task.type === 'vzdump') task.status = 'OK';
  for (const { name } of world.nodes) {
    const { disks, pools = [] } = hardwareOf(world, name);
    for (const each of disks)
      Object.assign(each, { pending: 0, reallocated: 0, wear: each.wear && 5 });
    for (const device of pools.flatMap(({ devices }) => devices)) device.cksum = 0;
  }
}

/** Leaves the cluster with just the problems in `list`: names joined by commas, "all" or "none". */
export function stageProblems(world, list) {
  const known = Object.keys(PROBLEMS).filter((name) => world.pve >= (PROBLEMS[name].since ?? 4));
  // Without quorum two of the three nodes are gone, and their problems with them.
  const groups = { all: known.filter((name) => name !== 'no-quorum'), none: [] };
  const names = (list.toLowerCase().match(/[^\s,]+/g) ?? []).flatMap((name) =>
    Object.hasOwn(groups, name) ? groups[name] : name,
  );
  if (!names.every((name) => known.includes(name)))
    throw new Error(
      `On version ${world.pve}, --problems takes all, none or any of: ${known.join(', ')}.`,
    );
  if (names.length > 0 && !(world.node('cygnus') && world.guest('staging-web')))
    throw new Error('--problems needs at least 3 nodes and 24 guests.');
  makeHealthy(world);
  for (const name of names) stageProblem(world, name);
}
