import { createClient } from './client';
import { isSilence } from './errors';

const LIMIT_MS = 6000;

/** The smallest request that needs no sign-in. It takes what createClient takes. */
const ping = (target) => createClient(target).get('/access/domains');

/** Whether an `address` or a `route` leads to a server right now. It outlives a session. */
export const serverAnswers = ({ signal = AbortSignal.timeout(LIMIT_MS), ...target }) =>
  ping({ ...target, signal }).then(
    () => true,
    (error) => !signal.aborted && !isSilence(error),
  );

/**
 * The address with the `node` that answers there. One that the user added may lead to any of the
 * cluster's `nodes`: the first handshake shows which, and sends nothing unless it was the right one.
 */
export async function identifyNode(address, nodes, signal) {
  try {
    await ping({ address, signal });
    return address;
  } catch (error) {
    const seen = address.added && error.fingerprintSeen;
    const node = seen && nodes.find(({ fingerprint }) => fingerprint === seen);
    if (!node) throw error;
    return { ...address, node: node.name, certFingerprint: node.fingerprint };
  }
}
