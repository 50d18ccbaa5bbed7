import { ApiFailure, refusedParameters } from '../ApiFailure.mjs';
import { endTask, runTask } from '../tasks.mjs';

const ACTIONS = {
  start: { ms: 3000, leaves: 'running', ha: 'hastart' },
  shutdown: { ms: 5000, leaves: 'stopped', ha: 'hastop', asksGuest: true },
  stop: {
    ms: 1500,
    leaves: 'stopped',
    ha: 'hastop',
    params: { 'overrule-shutdown': { since: 8 } },
  },
  reboot: { ms: 6000, leaves: 'running', asksGuest: true, since: 6 },
  // QEMU keeps running through a reset, so the uptime goes on.
  reset: { ms: 1500, leaves: 'running', only: 'qemu' },
  resume: { ms: 1000, leaves: 'running' },
};

const HA_DELAY_MS = 5000;
const SHUTDOWN_TIMEOUT_MS = 60_000;
const LOCK_TIMEOUT_MS = 10_000;

export const labelOf = ({ type, vmid }) => `${type === 'qemu' ? 'VM' : 'CT'} ${vmid}`;

export const taskFacts = ({ node, type, vmid }, name, user) => ({
  node,
  id: vmid,
  type: `${type === 'qemu' ? 'qm' : 'vz'}${name}`,
  user,
});

export const lockError = (guest) =>
  guest.lock &&
  guest.lock !== 'suspended' &&
  `${labelOf(guest).slice(0, 2)} is locked (${guest.lock})`;

const underHa = ({ haState }) => haState && haState !== 'ignored';

const lockHolder = ({ tasks }, { vmid }) =>
  tasks.find(
    ({ id, type, endtime }) => !endtime && Number(id) === vmid && /shutdown|reboot/.test(type),
  );

/** How the task fails, as `[ms, error]`, if it does. */
function failureOf(world, guest, name) {
  const isVm = guest.type === 'qemu';
  if (lockHolder(world, guest)) {
    const file = isVm
      ? `/var/lock/qemu-server/lock-${guest.vmid}.conf`
      : `/run/lock/lxc/pve-config-${guest.vmid}.lock`;
    return [LOCK_TIMEOUT_MS, `can't lock file '${file}' - got timeout`];
  }
  if (lockError(guest)) return [500, lockError(guest)];
  if (name === 'start' && guest.status !== 'stopped')
    return [500, `${labelOf(guest)} already running`];
  if (name === 'start' && guest.startError) return [1500, guest.startError];
  if (!ACTIONS[name].asksGuest || !guest.ignoresShutdown) return undefined;
  // HA kills a VM that ignores it, and that counts as success.
  if (isVm && name === 'shutdown' && underHa(guest)) return [SHUTDOWN_TIMEOUT_MS];
  const error = isVm ? 'VM quit/powerdown failed - got timeout' : 'container did not stop';
  return [SHUTDOWN_TIMEOUT_MS, error];
}

/** A VM's reboot task ends once the VM is off. The node then starts it, in a task of its own. */
function changeStatus(world, guest, name) {
  delete guest.lock;
  if (name === 'reboot') world.setGuestStatus(guest, 'stopped');
  if (name === 'reboot' && guest.type === 'qemu')
    world.after(0, () => carryOut(world, guest, 'start'));
  else world.setGuestStatus(guest, ACTIONS[name].leaves);
}

function runPowerTask(world, guest, name, user, onEnd) {
  const [ms, error] = failureOf(world, guest, name) ?? [ACTIONS[name].ms];
  const warning = name === 'start' && world.pve >= 6 && guest.startWarning;
  return runTask(world, {
    ...taskFacts(guest, name, user),
    ms,
    lines: warning ? [`WARN: ${warning}`] : [],
    finish() {
      onEnd?.(error);
      if (error) return error;
      changeStatus(world, guest, name);
      return warning ? 'WARNINGS: 1' : 'OK';
    },
  });
}

/** The task only queues the request. The HA manager acts later, and takes one request at a time. */
function askHaManager(world, guest, name, user) {
  const { ha } = ACTIONS[name];
  const wanted = name === 'start' ? 'started' : 'stopped';
  const service = labelOf(guest).toLowerCase().replace(' ', ':');
  const onEnd = (error) => (guest.haState = error ? 'error' : wanted);
  return runTask(world, {
    ...taskFacts(guest, name, user),
    type: ha,
    ms: 800,
    lines: [`Requesting HA ${ha.slice(2)} for ${labelOf(guest)}`],
    finish() {
      if (guest.haState === 'error')
        return `command 'ha-manager set ${service} --state ${wanted}' failed: exit code 255`;
      if (guest.haState === 'request_stop' || guest.status === ACTIONS[name].leaves) return 'OK';
      guest.haState = name === 'start' ? 'started' : 'request_stop';
      world.after(HA_DELAY_MS, () => runPowerTask(world, guest, name, undefined, onEnd));
      return 'OK';
    },
  });
}

function carryOut(world, guest, name, user) {
  const run = underHa(guest) && ACTIONS[name].ha ? askHaManager : runPowerTask;
  return run(world, guest, name, user);
}

function power(name, { world, user, params }) {
  const guest = world.guestAt({ type: ACTIONS[name].only, ...params });
  if (name === 'start' && !world.quorate())
    throw new ApiFailure(500, 'cluster not ready - no quorum?');
  if (name === 'start' && guest.type === 'lxc' && guest.status !== 'stopped')
    throw new ApiFailure(500, `${labelOf(guest)} already running`);
  if (name !== 'start' && guest.status === 'stopped')
    throw new ApiFailure(500, `${labelOf(guest)} not running`);
  if (ACTIONS[name].asksGuest && guest.status === 'paused')
    throw new ApiFailure(500, 'VM is paused - cannot shutdown');

  if (params['overrule-shutdown'] === '1') {
    if (underHa(guest))
      throw refusedParameters({ 'overrule-shutdown': 'Not applicable for HA resources.' });
    const holder = lockHolder(world, guest);
    if (holder?.type.endsWith('shutdown')) endTask(holder, 'received interrupt');
  }
  return carryOut(world, guest, name, user.id);
}

export const guestPowerRoutes = Object.entries(ACTIONS).map(
  ([name, { only = '{type}', since, params }]) => ({
    on: `POST /nodes/{node}/${only}/{vmid}/status/${name}`,
    needs: ['/vms/{vmid}', 'VM.PowerMgmt'],
    since,
    params,
    answer: (call) => power(name, call),
  }),
);
