import { openConsoleSocket } from './consoleSocket';
import { asText } from './fields';

// RFB has no ping. This asks for the top left pixel, changed or not, so it is always answered.
const ONE_PIXEL_REQUEST = btoa('\x03\0\0\0\0\0\0\x01\0\x01');

/**
 * A VM's screen, or a shell shown as a screen: `{ password, send, read, keepAlive, close }`.
 * `websocket` makes both offer a plain VNC password in place of a second layer of TLS.
 */
export async function openVnc(client, target) {
  const endpoint = target.vmid ? 'vncproxy' : 'vncshell';
  const { socket, grant } = await openConsoleSocket(client, target, endpoint, { websocket: true });
  return {
    ...socket,
    // Only eight characters count, so the page never sees a whole ticket.
    password: (asText(grant.password) ?? asText(grant.ticket)).slice(0, 8),
    keepAlive: () => socket.send(ONE_PIXEL_REQUEST),
  };
}
