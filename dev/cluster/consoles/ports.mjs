import { randomBytes } from 'node:crypto';
import { ApiFailure } from '../ApiFailure.mjs';
import { endTask, openTask } from '../tasks.mjs';
import { hex8, nowSeconds } from '../units.mjs';

const ACCEPT_WITHIN_S = 10;
const WATCH_GUEST_MS = 100;

function endWithGuest(link, world, params) {
  const watch = setInterval(() => {
    const guest = world.guest(params.vmid);
    if (guest?.node !== params.node || guest.status === 'stopped') link.end();
  }, WATCH_GUEST_MS);
  link.on('close', () => clearInterval(watch));
}

/** Opens a console's port, which `serve(link, ticket)` takes over once a WebSocket reaches it. */
export function openConsolePort({ world, user, params }, serve, ticketPrefix = '') {
  world.consolePorts ??= new Map();
  const port = 5900 + (world.consolePorts.size % 100);
  const ticket = `${ticketPrefix}PVEVNC:${hex8(nowSeconds())}::${randomBytes(256).toString('base64')}`;
  const task = openTask(world, {
    node: params.node,
    type: params.vmid ? 'vncproxy' : 'vncshell',
    id: params.vmid,
    user: user.id,
  });
  world.consolePorts.set(ticket, { port, task, serve, openedAt: nowSeconds() });
  return { port: world.pve < 8 ? String(port) : port, ticket, user: user.id, upid: task.upid };
}

export function connectToPort({ world, params, beside }) {
  const entry = world.consolePorts?.get(params.vncticket);
  if (!entry || entry.port !== Number(params.port))
    throw new ApiFailure(401, 'permission denied - invalid PVEVNC ticket');

  beside.tunnel = (link) => {
    if (entry.spent || nowSeconds() - entry.openedAt > ACCEPT_WITHIN_S) return link.end();
    entry.spent = true;
    entry.task.onStop = link.end;
    link.on('close', () => endTask(entry.task));
    if (params.vmid) endWithGuest(link, world, params);
    return entry.serve(link, params.vncticket);
  };
}
