const SOUND_STATES = ['ONLINE', 'AVAIL', 'INUSE'];

const isUnsound = (state) => Boolean(state) && !SOUND_STATES.includes(state);

export function stateTone(state) {
  if (!state) return 'muted';
  return isUnsound(state) ? 'danger' : 'good';
}

function errorConcerns(members) {
  const total = (rows, kind) => rows.reduce((sum, { errors }) => sum + (errors[kind] ?? 0), 0);
  const devices = members.filter(({ isDevice }) => isDevice);
  return ['read', 'write', 'checksum']
    .map((kind) => ({
      kind,
      tone: 'warning',
      // A mirror or RAID-Z repeats its devices' errors, but also has those that it cannot place.
      count: total(devices, kind) || total(members, kind),
    }))
    .filter(({ count }) => count > 0);
}

/** All that is wrong in a pool's status, worst first. */
export function poolConcerns({ state, dataErrors, scan, groups = [] }) {
  const members = groups.flatMap((group) => group.members);
  const failed = members.filter((member) => member.isDevice && isUnsound(member.state));
  const resilvering = scan?.kind === 'resilver' && scan.phase === 'running';
  return [
    isUnsound(state) && { kind: 'state', tone: 'danger', state },
    dataErrors && { kind: 'dataErrors', tone: 'danger' },
    failed.length > 0 && { kind: 'devices', tone: 'danger', count: failed.length },
    resilvering && { kind: 'resilvering', tone: 'warning' },
    ...errorConcerns(members),
  ].filter(Boolean);
}

/** The disk that a member of a pool lives on, if its path tells. A lost member has a note "was PATH". */
export function diskOfMember({ name, state, note }, disks) {
  const path = /\bwas (\/\S+)/.exec(note)?.[1] ?? name;
  // The /dev name of a device that dropped out may have gone to another disk since.
  const device =
    ['ONLINE', 'DEGRADED'].includes(state) && path.replace(/(\d)p\d+$|(d[a-z]+)\d+$/, '$1$2');
  const id = path.replace(/(_\d)?(-part\d+)?$/, '');
  const worldwideName = /\b(?:wwn-0x|scsi-3|nvme-eui\.)([\da-f]{16,})$/.exec(id)?.[1];
  return disks.find(
    ({ devpath, serial, wwn }) =>
      devpath === device ||
      (serial && id.endsWith(`_${serial}`)) ||
      (worldwideName && wwn?.endsWith(worldwideName)),
  );
}

export const hasErrorCounts = ({ members }) => errorConcerns(members).length > 0;
