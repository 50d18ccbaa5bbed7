import { once } from 'node:events';

/** A web page that points its own name at 127.0.0.1 still sends that name as Host. */
export const addressedToLoopback = ({ headers }) =>
  /^(127(\.\d{1,3}){3}|localhost|\[::1\])(:\d+)?$/i.test(headers.host ?? '');

/**
 * What tests and benchmarks may dial. Their servers get free ports, so Proxmox's own port on
 * loopback could only be a developer's tunnel to a real cluster.
 */
export const isTestServer = ({ host, port }) =>
  addressedToLoopback({ headers: { host } }) && port !== '8006';

/** Listens on loopback only. `cut` ends every connection, upgraded ones too. */
export async function listenOnLoopback(server, port = 0, address = '127.0.0.1') {
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, address), 'listening');

  const cut = () => sockets.forEach((socket) => socket.destroy());
  return {
    port: server.address().port,
    cut,
    close() {
      server.close();
      cut();
    },
  };
}
