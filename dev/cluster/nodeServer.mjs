import { createServer as createHttpsServer } from 'node:https';
import { createServer } from 'node:net';
import { listenOnLoopback } from '../loopback.mjs';
import { serveApi } from './http.mjs';
import { ipOf } from './nodeAddresses.mjs';

/**
 * One node's pveproxy. While the node is offline it resets every connection or, if the node is
 * `silent`, leaves them open and says nothing.
 */
export async function startNodeServer(cluster, { node, certificate, port, pathPrefix }) {
  const https = serveApi(createHttpsServer(certificate), cluster, { localNode: node, pathPrefix });
  const secured = new Set();
  https.on('secureConnection', (socket) => {
    secured.add(socket);
    socket.on('close', () => secured.delete(socket));
  });

  const front = createServer({ noDelay: true }, (socket) => {
    socket.on('error', () => {});
    if (node.online) https.emit('connection', socket);
    else if (node.silent) socket.resume();
    else socket.resetAndDestroy();
  });
  const listener = await listenOnLoopback(front, port, ipOf(cluster.world, node));

  function freeze(socket) {
    socket.removeAllListeners('data').removeAllListeners('timeout');
    socket.write = () => true;
  }

  cluster.world.onNodeChange((changed) => {
    if (changed !== node) return;
    if (!node.online && node.silent) secured.forEach(freeze);
    else listener.cut();
  });

  return {
    ...listener,
    node,
    present(another) {
      https.setSecureContext(another);
      listener.cut();
    },
  };
}
