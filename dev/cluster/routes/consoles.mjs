import { ApiFailure } from '../ApiFailure.mjs';
import { attachToGuest } from '../consoles/guestTerminals.mjs';
import { loadPty, startMachineTerminal } from '../consoles/machines.mjs';
import { nodeTools } from '../consoles/nodeTools.mjs';
import { connectToPort, openConsolePort } from '../consoles/ports.mjs';
import { serveTermproxy } from '../consoles/termproxy.mjs';

function openTermproxy(call, startProgram) {
  loadPty();
  return openConsolePort(call, (link, ticket) =>
    serveTermproxy(link, {
      world: call.world,
      authLine: `${call.user.id}:${ticket}`,
      startProgram,
    }),
  );
}

function nodeShell(call) {
  const { world, accounts, user, params } = call;
  if (world.pve < 8 && !/@pam(!|$)/.test(user.id))
    throw new ApiFailure(403, 'Permission check failed (realm != pam)');
  if (world.pve < 9 && user.secret)
    throw new ApiFailure(500, `value '${user.id}' does not look like a valid user name`);
  const password = user.id === 'root@pam' ? undefined : accounts.logins.root.password;
  return openTermproxy(call, () =>
    startMachineTerminal(world, {
      host: params.node,
      password,
      tools: nodeTools(world, params.node),
    }),
  );
}

function guestConsole(call) {
  const guest = call.world.guestAt(call.params);
  if (guest.status === 'stopped')
    throw new ApiFailure(500, `${guest.type === 'lxc' ? 'CT' : 'VM'} ${guest.vmid} not running`);
  return openTermproxy(call, () =>
    attachToGuest(call.world, guest, call.accounts.logins.root.password),
  );
}

const onNode = ['/nodes/{node}', 'Sys.Console'];
const onGuest = ['/vms/{vmid}', 'VM.Console'];
const socketParams = { port: { required: true }, vncticket: { required: true } };

export const consoleRoutes = [
  { on: 'POST /nodes/{node}/termproxy', since: 5, needs: onNode, answer: nodeShell },
  {
    on: 'POST /nodes/{node}/{type}/{vmid}/termproxy',
    since: 5,
    needs: onGuest,
    params: { serial: {} },
    answer: guestConsole,
  },
  {
    on: 'GET /nodes/{node}/vncwebsocket',
    needs: onNode,
    params: socketParams,
    answer: connectToPort,
  },
  {
    on: 'GET /nodes/{node}/{type}/{vmid}/vncwebsocket',
    needs: onGuest,
    params: socketParams,
    answer: connectToPort,
  },
];
