import { can } from './accounts.mjs';
import { stoppedBackup } from './backupEndings.mjs';
import { backupFilesIn, backupFilesOf, makeBackupFile } from './backupFiles.mjs';
import { endTask, openTask } from './tasks.mjs';
import { GiB, nowSeconds } from './units.mjs';

const LINE_MS = 700;
const PROGRESS_STEPS = 20;
const KEPT_BY_SETTING = { 'backup-nfs': 10, offsite: 12 };

const inGiB = (bytes) => `${(bytes / GiB).toFixed(1)} GiB`;

/** Without a setting, servers up to 6 keep a single backup of each guest. */
const retentionOf = (world, { name }) => KEPT_BY_SETTING[name] ?? (world.pve <= 6 ? 1 : Infinity);

function obstacleTo({ user, guest, prunes }, { kept, retention }) {
  if (!can(user, 'VM.Backup')) return `Permission check failed (/vms/${guest.vmid}, VM.Backup)`;
  if (guest.lock) return `${guest.type === 'qemu' ? 'VM' : 'CT'} is locked (${guest.lock})`;
  if (!prunes && kept.length >= retention)
    return `There is a max backup limit of ${retention} enforced by the target storage or the vzdump parameters. Either increase the limit or delete old backups.`;
  return undefined;
}

function workLog({ guest, mode }, file) {
  const interrupted =
    guest.status !== 'stopped' && { stop: 'stopping', suspend: 'suspending' }[mode];
  const progress = Array.from({ length: PROGRESS_STEPS }, (_, step) => {
    const share = (step + 1) / PROGRESS_STEPS;
    const percent = String(Math.round(share * 100)).padStart(3);
    return `${percent}% (${inGiB(guest.maxdisk * share)} of ${inGiB(guest.maxdisk)}) in ${step + 1}s`;
  });
  return [
    `Starting Backup of VM ${guest.vmid} (${guest.type})`,
    `status = ${guest.status}`,
    `backup mode: ${mode}`,
    ...(interrupted ? [`${interrupted} guest`] : []),
    `creating archive '${file.name}'`,
    ...(interrupted ? ['guest is online again after 2 seconds'] : []),
    ...progress,
    `archive file size: ${inGiB(file.size)}`,
    `Finished Backup of VM ${guest.vmid}`,
    'Backup job finished successfully',
  ].map((line) => `INFO: ${line}`);
}

function print(world, task, [line, ...rest], then) {
  if (task.endtime) return;
  if (line === undefined) return then();
  task.log.push(line);
  world.after(LINE_MS, () => print(world, task, rest, then));
}

function backUp(world, task, job) {
  const { guest, storage, compress } = job;
  const retention = retentionOf(world, storage);
  const kept = backupFilesIn(world, storage, guest.node)
    .filter((file) => file.vmid === guest.vmid && !file.protected)
    .sort((a, b) => b.ctime - a.ctime);

  const obstacle = obstacleTo(job, { kept, retention });
  if (obstacle) {
    const lines = [
      `ERROR: Backup of VM ${guest.vmid} failed - ${obstacle}`,
      'INFO: Backup job finished with errors',
    ];
    return print(world, task, lines, () => endTask(task, 'job errors'));
  }

  const file = makeBackupFile(world, guest, {
    storage: storage.name,
    ctime: nowSeconds(),
    compress,
  });
  guest.lock = 'backup';
  task.whenStopped = stoppedBackup(guest);
  task.onStop = () => delete guest.lock;
  print(world, task, workLog(job, file), () => {
    const pruned = kept.slice(retention - 1);
    world.backups = [...backupFilesOf(world).filter((each) => !pruned.includes(each)), file];
    delete guest.lock;
    endTask(task);
  });
}

/** Backs up one guest, after any other on its node. With `prunes`, older backups make way. */
export function runBackup(world, job) {
  const { user, guest, storage, mode, compress, prunes } = job;
  const { node, vmid } = guest;
  const log = [
    `INFO: starting new backup job: vzdump ${vmid} --mode ${mode} --storage ${storage.name} --compress ${compress} --remove ${Number(prunes)}`,
  ];
  const ahead = world.tasks.filter(
    (task) => task.node === node && task.type === 'vzdump' && !task.endtime,
  );
  const id = world.pve > 4 ? vmid : '';
  const task = openTask(world, { node, type: 'vzdump', id, user: user.id, log });
  if (ahead.length > 0) log.push('INFO: trying to get global lock - waiting...');

  function awaitTurn() {
    if (task.endtime) return;
    if (ahead.every(({ endtime }) => endtime)) backUp(world, task, job);
    else world.after(LINE_MS, awaitTurn);
  }
  awaitTurn();
  return task.upid;
}
