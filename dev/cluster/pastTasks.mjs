import { tarFailure } from './backupEndings.mjs';
import { endTask, openTask } from './tasks.mjs';
import { DAY, HOUR, nowSeconds } from './units.mjs';

const NIGHTS = 7;
const BACKED_UP_GUESTS = 24;
const TASK_PREFIXES = { qemu: 'qm', lxc: 'vz' };

function backupLog({ vmid, type, name }, failed) {
  const opening = [
    `INFO: starting new backup job: vzdump ${vmid} --mode snapshot --storage backup-nfs`,
    `INFO: Starting Backup of VM ${vmid} (${type})`,
    `INFO: ${type === 'qemu' ? 'VM' : 'CT'} Name: ${name}`,
    'INFO: backup mode: snapshot',
    'INFO: ionice priority: 7',
    "INFO: creating vzdump archive in '/mnt/pve/backup-nfs/dump'",
  ];
  return failed
    ? [
        ...opening,
        'INFO: zstd: error 70 : Write error : cannot write block : No space left on device',
        ...tarFailure(vmid, 'exit code 70'),
      ]
    : [...opening, `INFO: Finished Backup of VM ${vmid}`, 'INFO: Backup job finished successfully'];
}

/** A week of history, in which last night's backup of nextcloud failed. */
export function recordPastTasks(world) {
  const record = (facts, seconds, status) =>
    endTask(openTask(world, facts), status, facts.starttime + seconds);
  const lastNight = nowSeconds() - 7 * HOUR;
  const guests = world.guests
    .slice(0, BACKED_UP_GUESTS)
    .filter(({ status }) => status !== 'stopped');

  for (let night = 0; night < NIGHTS; night += 1) {
    const start = lastNight - night * DAY;
    guests.forEach((guest, index) => {
      const failed = night === 0 && guest.name === 'nextcloud';
      const facts = {
        node: guest.node,
        type: 'vzdump',
        id: guest.vmid,
        starttime: start + index * 300,
      };
      record(
        { ...facts, log: backupLog(guest, failed) },
        40 + ((index * 53) % 230),
        failed ? 'job errors' : 'OK',
      );
    });
    for (const { name } of world.nodes) {
      record(
        {
          node: name,
          type: 'aptupdate',
          starttime: start + 2 * HOUR,
          log: ['starting apt-get update', 'Reading package lists...'],
        },
        4,
      );
    }
  }

  for (const { node, type, vmid, bootedAt } of guests) {
    record({ node, type: `${TASK_PREFIXES[type]}start`, id: vmid, starttime: bootedAt }, 3);
  }

  for (const { node, type, vmid, lostAt, startError } of world.guests) {
    if (!lostAt) continue;
    const facts = { node, id: vmid, user: 'oncall@pve' };
    record({ ...facts, type: `${TASK_PREFIXES[type]}shutdown`, starttime: lostAt - 12 }, 12);
    if (startError)
      record(
        { ...facts, type: `${TASK_PREFIXES[type]}start`, starttime: lostAt + HOUR },
        1,
        startError,
      );
  }

  // A console that was merely closed ends with an error too.
  record(
    { node: world.nodes[0].name, type: 'vncproxy', id: 100, starttime: lastNight + 3 * HOUR },
    95,
    'connection timed out',
  );
}
