import { endTask, openTask } from '../tasks.mjs';
import { labelOf, lockError, taskFacts } from './guestPower.mjs';

const STEP_MS = 1500;
const LONGEST_TASK_MS = 20_000;
const GOES_DOWN_MS = 2000;
const REBOOT_MS = 30_000;

const residentsOf = (world, node) =>
  world.guests.filter((guest) => guest.node === node && !guest.template);

/** Each guest gets a task of its own, and only that one fails. */
function changeGuest(world, guest, name, error) {
  endTask(openTask(world, taskFacts(guest, name)), error || 'OK');
  if (!error) world.setGuestStatus(guest, name === 'start' ? 'running' : 'stopped');
}

const backingUp = ({ tasks }, node) =>
  tasks.some((task) => task.node === node && task.type === 'vzdump' && !task.endtime);

// Each gives the lines that it adds to the log. A guest's failure does not fail the task.
const STEPS = {
  startall(world, guest, { force }) {
    if (guest.status !== 'stopped' || !(guest.onboot || force === '1')) return [];
    if (guest.lock === 'backup' && !backingUp(world, guest.node)) delete guest.lock;
    const line = `Starting ${labelOf(guest)}`;
    const error = lockError(guest) || guest.startError;
    changeGuest(world, guest, 'start', error);
    if (error) return [line, `${line} failed: ${error}`];
    delete guest.lock;
    return [line];
  },
  stopall(world, guest) {
    if (guest.status === 'stopped') return [];
    const timeout = guest.type === 'lxc' && world.pve <= 6 ? 60 : 180;
    changeGuest(world, guest, 'shutdown', lockError(guest));
    return [`Stopping ${labelOf(guest)} (timeout = ${timeout} seconds)`];
  },
};

function runBulk(type, { world, user, params }) {
  const named = params.vms?.split(',').map(Number);
  // HA guests are left out unless they are named.
  const waiting = residentsOf(world, params.node).filter(
    ({ vmid, haState }) => named?.includes(vmid) ?? !haState,
  );
  const stepMs = Math.min(STEP_MS, LONGEST_TASK_MS / waiting.length);
  const held = () => type === 'startall' && !world.quorate();
  const log = held() ? ['waiting for quorum ...'] : [];
  const task = openTask(world, { node: params.node, type, user: user.id, log });

  function step() {
    if (task.endtime || waiting.length === 0) return endTask(task);
    if (!held()) log.push(...STEPS[type](world, waiting.shift(), params));
    return world.after(stepMs, step);
  }
  world.after(stepMs, step);
  return task.upid;
}

function boot(world, node) {
  world.setNodeOnline(node, true);
  for (const guest of residentsOf(world, node)) {
    guest.status = 'stopped';
    if (guest.onboot) world.setGuestStatus(guest, 'running');
  }
}

function powerNode({ world, params: { node, command } }) {
  world.after(GOES_DOWN_MS, () => world.setNodeOnline(node, false));
  if (command === 'reboot') world.after(GOES_DOWN_MS + REBOOT_MS, () => boot(world, node));
}

const bulkRoute = (type, params) => ({
  on: `POST /nodes/{node}/${type}`,
  needs: ['/', 'VM.PowerMgmt'],
  params: { vms: {}, ...params },
  answer: (call) => runBulk(type, call),
});

const corosyncNodes = ({ world: { nodes } }) =>
  (nodes.length === 1 ? [] : nodes).map(({ name, votes = 1 }, index) => ({
    name,
    node: name,
    nodeid: String(index + 1),
    quorum_votes: String(votes),
  }));

const needs = ['/', 'Sys.Audit'];

export const nodePowerRoutes = [
  { on: 'GET /cluster/config/nodes', needs, answer: corosyncNodes },
  {
    on: 'GET /cluster/config/qdevice',
    since: 6,
    needs,
    answer: ({ world }) => world.qdevice ?? {},
  },
  bulkRoute('startall', { force: {} }),
  bulkRoute('stopall'),
  {
    on: 'POST /nodes/{node}/status',
    needs: ['/nodes/{node}', 'Sys.PowerMgmt'],
    params: { command: { required: true, oneOf: ['reboot', 'shutdown'] } },
    answer: powerNode,
  },
];
