import { createServer } from 'node:https';
import { createAuthority } from '../certificates.mjs';
import { listenOnLoopback } from '../loopback.mjs';
import { createAccounts } from './accounts.mjs';
import { createFaults } from './faults.mjs';
import { serveApi } from './http.mjs';
import { createWorld } from './world.mjs';

export const PROXY_PREFIX = '/pve';

/**
 * A simulated Proxmox VE server on real HTTPS: directly on `port`, and under /pve on `proxyPort`.
 * Options are createWorld's, plus `onRequest`.
 */
export async function startCluster({ onRequest, ...options } = {}) {
  const authority = await createAuthority();
  const certificate = await authority.issue();
  const accounts = createAccounts();
  const cluster = { world: createWorld(options), accounts, faults: createFaults(), onRequest };

  const servers = ['', PROXY_PREFIX].map((prefix) =>
    serveApi(createServer(certificate), cluster, prefix),
  );
  const listeners = await Promise.all(servers.map((server) => listenOnLoopback(server)));
  const cutLinks = () => listeners.forEach(({ cut }) => cut());

  return Object.assign(cluster, {
    port: listeners[0].port,
    proxyPort: listeners[1].port,
    fingerprint: certificate.fingerprint,
    logins: accounts.logins,
    cutLinks,

    async renewCertificate() {
      const renewed = await authority.issue();
      servers.forEach((server) => server.setSecureContext(renewed));
      cluster.fingerprint = renewed.fingerprint;
      cutLinks();
    },

    close() {
      listeners.forEach(({ close }) => close());
      cluster.world.stop();
    },
  });
}
