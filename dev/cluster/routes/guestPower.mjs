import { ApiFailure } from '../ApiFailure.mjs';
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
  reboot: { ms: 6000, leaves: 'running', restarts: true, asksGuest: true, since: 6 },
  reset: { ms: 1500, leaves: 'running', restarts: true, only: 'qemu' },
  resume: { ms: 1000, leaves: 'running' },
};

const HA_DELAY_MS = 8000;
const SHUTDOWN_TIMEOUT_MS = 60_000;
const LOCK_TIMEOUT_MS = 10_000;

const labelOf = ({ type, vmid }) => `${type === 'qemu' ? 'VM' : 'CT'} ${vmid}`;

/** The task only queues the request; the HA manager acts later. */
function askHaManager(world, guest, { ha, leaves }, facts) {
  return runTask(world, {
    ...facts,
    type: ha,
    ms: 800,
    lines: [`Requesting HA ${ha.slice(2)} for ${labelOf(guest)}`],
    finish() {
      guest.haState = leaves === 'running' ? 'started' : 'request_stop';
      world.after(HA_DELAY_MS, () => {
        guest.haState = leaves === 'running' ? 'started' : 'stopped';
        world.setGuestStatus(guest, leaves);
      });
    },
  });
}

/** A VM's reboot task ends once the VM is off. The node then starts it, in a task of its own. */
const startAfterReboot = (world, guest) =>
  runTask(world, {
    node: guest.node,
    id: guest.vmid,
    type: 'qmstart',
    ms: ACTIONS.start.ms,
    finish: () => guest.startError ?? world.setGuestStatus(guest, 'running'),
  });

/** How the task fails, as `[ms, error]`, if it does. */
function failureOf(guest, name, blocker) {
  const { asksGuest } = ACTIONS[name];
  if (blocker)
    return [
      LOCK_TIMEOUT_MS,
      `can't lock file '/var/lock/qemu-server/lock-${guest.vmid}.conf' - got timeout`,
    ];
  if (guest.lock && guest.lock !== 'suspended')
    return [500, `${labelOf(guest).slice(0, 2)} is locked (${guest.lock})`];
  if (name === 'start' && guest.startError) return [1500, guest.startError];
  if (asksGuest && guest.ignoresShutdown)
    return [SHUTDOWN_TIMEOUT_MS, 'VM quit/powerdown failed - got timeout'];
  return undefined;
}

function power(name, { world, user, params }) {
  const action = ACTIONS[name];
  const guest = world.guestAt({ type: action.only, ...params });
  const facts = { node: guest.node, id: guest.vmid, user: user.id };
  const overrule = params['overrule-shutdown'] === '1';

  if (name === 'start' && !world.quorate())
    throw new ApiFailure(500, 'cluster not ready - no quorum?');
  if (name === 'start' && guest.status !== 'stopped')
    throw new ApiFailure(500, `${labelOf(guest)} already running`);
  if (name !== 'start' && guest.status === 'stopped')
    throw new ApiFailure(500, `${labelOf(guest)} not running`);
  if (action.asksGuest && guest.status === 'paused')
    throw new ApiFailure(500, 'VM is paused - cannot shutdown');
  if (guest.haState && action.ha) {
    if (overrule)
      throw new ApiFailure(400, 'Parameter verification failed.', {
        'overrule-shutdown': 'Not applicable for HA resources.',
      });
    return askHaManager(world, guest, action, facts);
  }

  const shutdown = world.tasks.find(
    ({ id, type, endtime }) => !endtime && id === params.vmid && type.endsWith('shutdown'),
  );
  if (shutdown && overrule) endTask(shutdown, 'received interrupt');
  const [ms, error] = failureOf(guest, name, shutdown && !overrule) ?? [action.ms];
  const warning = name === 'start' && world.pve >= 6 && guest.startWarning;

  return runTask(world, {
    ...facts,
    type: `${guest.type === 'qemu' ? 'qm' : 'vz'}${name}`,
    ms,
    lines: warning ? [`WARN: ${warning}`] : [],
    finish() {
      if (error) return error;
      if (action.restarts) world.setGuestStatus(guest, 'stopped');
      if (name === 'reboot' && guest.type === 'qemu') startAfterReboot(world, guest);
      else world.setGuestStatus(guest, action.leaves);
      delete guest.lock;
      return warning ? 'WARNINGS: 1' : 'OK';
    },
  });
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
