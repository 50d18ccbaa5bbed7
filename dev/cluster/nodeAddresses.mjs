/** The app dials what a cluster lists, so every node's address is on loopback. */
export function ipOf({ nodes }, node) {
  const index = nodes.indexOf(node);
  return `127.0.${Math.floor(index / 250)}.${(index % 250) + 1}`;
}

/** A node that has no server of its own has a fingerprint that no certificate matches. */
export const fingerprintOf = (node) => node.fingerprint ?? Array(32).fill('00').join(':');
