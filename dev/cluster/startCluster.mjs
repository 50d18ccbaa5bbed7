import { createAuthority } from '../certificates.mjs';
import { createAccounts } from './accounts.mjs';
import { createFaults } from './faults.mjs';
import { startNodeServer } from './nodeServer.mjs';
import { createWorld } from './world.mjs';

export const PROXY_PREFIX = '/pve';

const NODES_WITH_SERVERS = 3;

/**
 * A simulated Proxmox VE cluster on real HTTPS. Its first node is at 127.0.0.1: directly on `port`,
 * and under /pve on `proxyPort`. The next two have the same `port` at 127.0.0.2 and 127.0.0.3.
 * Options are createWorld's, plus `onRequest`.
 */
export async function startCluster({ onRequest, ...options } = {}) {
  const authority = await createAuthority();
  const accounts = createAccounts();
  const world = createWorld(options);
  const cluster = { world, accounts, faults: createFaults(), onRequest };

  async function issueTo(node) {
    const certificate = await authority.issue();
    node.fingerprint = certificate.fingerprint;
    return certificate;
  }

  const [first, ...others] = world.nodes.slice(0, NODES_WITH_SERVERS);
  const entry = { node: first, certificate: await issueTo(first) };
  const direct = await startNodeServer(cluster, entry);
  const proxy = await startNodeServer(cluster, { ...entry, pathPrefix: PROXY_PREFIX });
  // A Mac has only 127.0.0.1. There the other nodes are out of reach, as they can be for a phone.
  const started = await Promise.allSettled(
    others.map(async (node) =>
      startNodeServer(cluster, { node, certificate: await issueTo(node), port: direct.port }),
    ),
  );
  const servers = [direct, proxy, ...started.flatMap(({ value }) => value ?? [])];

  const presentAt = (node, certificate) =>
    servers.filter((each) => each.node === node).forEach(({ present }) => present(certificate));

  return Object.assign(cluster, {
    port: direct.port,
    proxyPort: proxy.port,
    fingerprint: first.fingerprint,
    logins: accounts.logins,
    cutLinks: () => servers.forEach(({ cut }) => cut()),

    /** `by` is 'refusal' or 'silence'. */
    killNode(name, by) {
      world.node(name).silent = by === 'silence';
      world.setNodeOnline(name, false);
    },

    /** The node's address shows a certificate that the cluster does not list. */
    impersonate: async (name) => presentAt(world.node(name), await authority.issue()),

    async renewCertificate() {
      presentAt(first, await issueTo(first));
      cluster.fingerprint = first.fingerprint;
    },

    close() {
      servers.forEach(({ close }) => close());
      world.stop();
    },
  });
}
