import { randomBytes } from 'node:crypto';
import { nodeShellStarter, runningGuest } from '../consoles/access.mjs';
import { loadPty } from '../consoles/machines.mjs';
import { openConsolePort } from '../consoles/ports.mjs';
import { guestScreen } from '../consoles/vnc/guestScreen.mjs';
import { serveRfb } from '../consoles/vnc/rfb.mjs';
import { createTextScreen } from '../consoles/vnc/textScreen.mjs';

/** Current servers make a password and put it before the ticket. On older ones it is the ticket. */
function openVncPort(call, serve) {
  loadPty();
  const password = call.world.pve >= 8 ? randomBytes(6).toString('base64') : undefined;
  const grant = openConsolePort(
    call,
    // Without `websocket` the port would expect TLS.
    (link, ticket) =>
      call.params.websocket === '1' ? serve(link, password ?? ticket) : link.end(),
    password && `${password}:`,
  );
  return { ...grant, password };
}

function nodeShell(call) {
  const startShell = nodeShellStarter(call);
  return openVncPort(call, (link, password) => {
    const shell = startShell();
    link.on('close', () => shell.kill('SIGHUP'));
    serveRfb(link, password, createTextScreen(shell));
  });
}

/** A guest's own `serveVnc(link, password)` takes the place of the demo's screen. */
function guestConsole(call) {
  const { world, accounts, params } = call;
  // A stopped VM is granted a port all the same, which then closes without a word.
  const guest = params.type === 'qemu' ? world.guestAt(params) : runningGuest(call);
  return openVncPort(call, (link, password) => {
    if (guest.status === 'stopped') link.end();
    else if (guest.serveVnc) guest.serveVnc(link, password);
    else serveRfb(link, password, guestScreen(world, guest, accounts.logins.root.password));
  });
}

export const vncRoutes = [
  {
    on: 'POST /nodes/{node}/vncshell',
    needs: ['/nodes/{node}', 'Sys.Console'],
    params: { websocket: {} },
    answer: nodeShell,
  },
  {
    on: 'POST /nodes/{node}/{type}/{vmid}/vncproxy',
    needs: ['/vms/{vmid}', 'VM.Console'],
    params: { websocket: {} },
    answer: guestConsole,
  },
];
