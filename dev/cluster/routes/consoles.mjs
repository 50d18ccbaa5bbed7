import { nodeShellStarter, runningGuest } from '../consoles/access.mjs';
import { attachToGuest } from '../consoles/guestTerminals.mjs';
import { loadPty } from '../consoles/machines.mjs';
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

const nodeShell = (call) => openTermproxy(call, nodeShellStarter(call));

function guestConsole(call) {
  const guest = runningGuest(call);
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
