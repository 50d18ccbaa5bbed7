import { can } from './accounts.mjs';
import { backupFilesIn, backupFilesOf, makeBackupFile } from './backupFiles.mjs';
import { runTask } from './tasks.mjs';
import { GiB, nowSeconds } from './units.mjs';

const BACKUP_MS = 20_000;
const PROGRESS_STEPS = 20;
const KEPT_BY_SETTING = { 'backup-nfs': 10, offsite: 12 };

const inGiB = (bytes) => `${(bytes / GiB).toFixed(1)} GiB`;

/** Without a setting, servers up to 6 keep a single backup of each guest. */
const retentionOf = (world, { name }) => KEPT_BY_SETTING[name] ?? (world.pve <= 6 ? 1 : Infinity);

function obstacleTo({ user, guest, prunes }, { kept, retention }) {
  if (!can(user, 'VM.Backup')) return `Permission check failed (/vms/${guest.vmid}, VM.Backup)`;
  if (guest.lock) return `${guest.type === 'qemu' ? 'VM' : 'CT'} is locked (${guest.lock})`;
  if (!prunes && kept.length >= retention)
    return `There is a max backup limit of ${retention} enforced by the target storage or the vzdump parameters.`;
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

/** Backs up one guest, which is locked meanwhile. With `prunes`, older backups make way. */
export function runBackup(world, job) {
  const { user, guest, storage, mode, compress, prunes } = job;
  const { node, vmid } = guest;
  const facts = { node, type: 'vzdump', id: vmid, user: user.id };
  const opening = `INFO: starting new backup job: vzdump ${vmid} --mode ${mode} --storage ${storage.name} --compress ${compress} --remove ${Number(prunes)}`;
  const retention = retentionOf(world, storage);
  const kept = backupFilesIn(world, storage, node)
    .filter((file) => file.vmid === vmid && !file.protected)
    .sort((a, b) => b.ctime - a.ctime);

  const obstacle = obstacleTo(job, { kept, retention });
  if (obstacle) {
    const error = `ERROR: Backup of VM ${vmid} failed - ${obstacle}`;
    const lines = [opening, error, 'INFO: Backup job finished with errors'];
    return runTask(world, { ...facts, ms: 1000, lines, finish: () => 'job errors' });
  }

  const file = makeBackupFile(world, guest, {
    storage: storage.name,
    ctime: nowSeconds(),
    compress,
  });
  const unlock = () => delete guest.lock;
  guest.lock = 'backup';
  return runTask(world, {
    ...facts,
    ms: BACKUP_MS,
    lines: [opening, ...workLog(job, file)],
    onStop: unlock,
    finish() {
      unlock();
      const pruned = kept.slice(retention - 1);
      world.backups = [...backupFilesOf(world).filter((each) => !pruned.includes(each)), file];
    },
  });
}
