import { z } from 'zod';
import { hostAndPort, isHost, splitAddress } from './address';
import { naturalKey } from './naturalKey';
import { bareValue } from './plainText';

const PROXMOX_PORT = 8006;
const MOST_ADDED = 16;

export const sameAddress = (one, other) =>
  hostAndPort(one) === hostAndPort(other) && (one.pathPrefix ?? '') === (other.pathPrefix ?? '');

// Nothing of the connection's own address is copied: its extra headers must go nowhere else.
const fallbackAt = (host, port, { name, fingerprint }) => ({
  https: true,
  host,
  port,
  pathPrefix: '',
  certFingerprint: fingerprint,
  node: name,
  isFallback: true,
});

/**
 * Where each node is, as the cluster lists it. A proxy's or a router's port is not the nodes' port.
 */
export function nodeAddresses(connection, nodes) {
  const direct = !connection.pathPrefix && nodes.some(({ ip }) => ip === connection.host);
  return nodes
    .filter(({ ip, fingerprint }) => ip && isHost(ip) && fingerprint)
    .map((node) => fallbackAt(node.ip, direct ? connection.port : PROXMOX_PORT, node));
}

/** The addresses to try beside a connection's own: those that the user added, then the learnt. */
export function fallbackAddresses(connection, { nodes, added, removed }) {
  // See identifyNode. Without any fingerprint, no certificate could be trusted there.
  const firstGuess = nodes.find(({ fingerprint }) => fingerprint);
  const byUser = (firstGuess ? added : []).map(({ host, port }) => ({
    ...fallbackAt(host, port, firstGuess),
    added: true,
  }));
  const learnt = nodeAddresses(connection, nodes).filter(
    (address) =>
      !removed.includes(address.host) &&
      ![connection, ...byUser].some((other) => sameAddress(address, other)),
  );
  return [...byUser, ...learnt];
}

/** The nodes now `listed`. Each keeps what the list leaves out, as it may for one that is offline. */
export const mergeNodes = (known, listed) =>
  listed
    .map(({ name, ip, fingerprint }) => {
      const before = known.find((node) => node.name === name);
      return {
        name,
        ip: ip ?? before?.ip ?? null,
        fingerprint: fingerprint ?? before?.fingerprint ?? null,
      };
    })
    .sort((a, b) => (naturalKey(a.name) < naturalKey(b.name) ? -1 : 1));

function problemOf({ host, port, https, pathPrefix }, taken) {
  if (!host) return 'missing';
  if (!isHost(host)) return 'host';
  if (!(port >= 1 && port <= 65535)) return 'port';
  if (https === false || pathPrefix) return 'notDirect';
  if (taken.some((other) => sameAddress({ host, port }, other))) return 'taken';
  return taken.filter(({ added }) => added).length >= MOST_ADDED ? 'tooMany' : null;
}

/** Reads a typed or pasted `address` as `{ host, port }`. An issue's message names the problem. */
export const addedAddressSchema = (taken) =>
  z.object({
    address: z.string().transform((text, context) => {
      const { port = PROXMOX_PORT, ...parts } = splitAddress(bareValue(text));
      const message = problemOf({ ...parts, port: Number(port) }, taken);
      if (message) context.addIssue({ code: 'custom', message });
      return { host: parts.host, port: Number(port) };
    }),
  });
