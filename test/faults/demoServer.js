import { NetworkError } from '@/src/device/network';
import { createAccounts } from '../../dev/cluster/accounts.mjs';
import { answerRequest } from '../../dev/cluster/api.mjs';
import { ApiFailure } from '../../dev/cluster/ApiFailure.mjs';
import { ipOf } from '../../dev/cluster/nodeAddresses.mjs';
import { createWorld } from '../../dev/cluster/world.mjs';

// The consoles need real sockets and processes.
jest.mock('../../dev/cluster/routes/consoles.mjs', () => ({ consoleRoutes: [] }));
jest.mock('../../dev/cluster/routes/vnc.mjs', () => ({ vncRoutes: [] }));

export const replyOf = (status, body = '', reason = '') => ({ status, reason, headers: {}, body });

export const dropLink = () => Promise.reject(new NetworkError('unreachable'));

/** A fault that passes the reply's data through `edit(data, line)`. */
export const editing = (edit) => (answer, line) => {
  const reply = answer();
  if (reply.status !== 200) return reply;
  const body = JSON.parse(reply.body);
  return replyOf(200, JSON.stringify({ ...body, data: edit(body.data, line) }));
};

/**
 * The demo cluster as a network service, without sockets. Every caller is root.
 * Each request goes through `fault(answer, line, { host, pin, headers, onProgress })`, where `answer()` gives the true reply.
 */
export function createDemoServer(options) {
  const world = createWorld({ guests: 8, ...options });
  const accounts = createAccounts();
  accounts.authenticate = () => ({ account: accounts.logins.root });

  function answer(request) {
    try {
      return replyOf(200, JSON.stringify(answerRequest({ world, accounts }, request)));
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      return replyOf(error.status, '', error.message);
    }
  }

  const server = {
    world,
    logins: accounts.logins,
    fault: null,
    request: ({ method, url, body, signal, ...call }) =>
      new Promise((resolve, reject) => {
        const [path, query] = url.split('/api2/json')[1].split('?');
        const params = Object.fromEntries(new URLSearchParams(body || query));
        const [, host] = /\/\/([^:/]+)/.exec(url) ?? [];
        const localNode = world.nodes.find((node) => ipOf(world, node) === host);
        const truth = () => answer({ method, path, params, localNode });
        signal.addEventListener('abort', reject);
        Promise.resolve(
          server.fault?.(truth, `${method} ${path}`, { ...call, host }) ?? truth(),
        ).then(resolve, reject);
      }),
  };
  return server;
}
