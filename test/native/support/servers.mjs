import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { WebSocketServer } from 'ws';
import { createAuthority } from '../../../dev/certificates.mjs';
import { listenOnLoopback } from '../../../dev/loopback.mjs';

/** Both versions are told that the system trusts the first, and neither knows the second. */
export const publicAuthority = await createAuthority();
export const privateAuthority = await createAuthority();

/**
 * A server on loopback for one test, with `request` and `open`, which call it under its own pin.
 * `seen` lists the requests and upgrades that reached it. `certificate: null` makes it plain HTTP.
 */
export async function startServer(t, network, options = {}) {
  const {
    certificate = await privateAuthority.issue(),
    onRequest = (_request, reply) => reply.end('ok'),
    onUpgrade,
    address,
  } = options;
  const server = certificate ? https.createServer(certificate) : http.createServer();
  const webSockets = new WebSocketServer({ noServer: true });
  const seen = [];
  const peers = [];

  // Node would announce its own limit in a header, which Proxmox does not.
  server.keepAliveTimeout = 0;
  server.on('request', async (request, reply) => {
    const { method, url, headers, socket } = request;
    const entry = { method, url, headers, socket };
    seen.push(entry);
    entry.body = Buffer.concat(await request.toArray()).toString();
    onRequest(entry, reply);
  });
  server.on('upgrade', (request, socket, head) => {
    seen.push({ url: request.url, headers: request.headers, socket });
    if (onUpgrade) onUpgrade(socket.on('error', () => {}));
    else webSockets.handleUpgrade(request, socket, head, (peer) => peers.push(peer));
  });

  const { port, cut, close } = await listenOnLoopback(server, 0, address);
  t.after(close);
  const target = ({ host = '127.0.0.1', path = '/', ...rest } = {}) => ({
    url: `${certificate ? 'https' : 'http'}://${host}:${port}${path}`,
    pin: certificate?.fingerprint ?? null,
    headers: {},
    ...rest,
  });

  return {
    ...{ seen, port, cut, close },
    fingerprint: certificate?.fingerprint,
    next: (event) => once(server, event),
    request: (call) => network.request({ method: 'GET', maxBytes: 1024 * 1024, ...target(call) }),
    async open(call) {
      const socket = await network.openSocket({ protocol: 'binary', ...target(call) });
      return { socket, peer: peers.at(-1) };
    },
    /** As after a restart with a new certificate: no connection or TLS session is left. */
    replaceCertificate(replacement) {
      server.setSecureContext(replacement);
      cut();
    },
  };
}
