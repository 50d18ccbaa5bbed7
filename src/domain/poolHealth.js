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

/** The disk that a member of a pool lives on, if its path tells. */
export function diskOfMember({ name, state }, disks) {
  // The /dev name of a device that dropped out may have gone to another disk since.
  const device =
    ['ONLINE', 'DEGRADED'].includes(state) && name.replace(/(\d)p\d+$|(d[a-z]+)\d+$/, '$1$2');
  const link = name.replace(/(_\d)?(-part\d+)?$/, '');
  return disks.find(
    ({ devpath, serial }) => devpath === device || (serial && link.endsWith(`_${serial}`)),
  );
}
