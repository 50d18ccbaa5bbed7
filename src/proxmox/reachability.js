import pLimit from 'p-limit';
import { isSilence } from './errors';
import { identifyNode } from './serverAnswers';

const LIMIT_MS = 6000;

// A phone may hold hundreds of connections.
const inLane = pLimit(8);

async function knock(address, cancelled, nodes) {
  const signal = AbortSignal.any([cancelled, AbortSignal.timeout(LIMIT_MS)]);
  try {
    // A gateway's extra headers are credentials too.
    await identifyNode({ ...address, headerNames: [] }, nodes, signal);
    return 'reachable';
  } catch (error) {
    if (error.kind === 'certificateChanged') return 'certificate';
    if (error.kind === 'certificateUntrusted') return 'reachable';
    // A gateway's login, or a hotel's, says nothing about the server behind it.
    const answered = error.status > 0 || error.kind === 'notProxmox';
    return answered && !isSilence(error) ? 'unknown' : 'unreachable';
  }
}

/**
 * Whether a connection answers, asked without credentials: "reachable", "unreachable", "unknown"
 * when something else answered for it, or "certificate" when that of its own address has changed.
 */
export const checkReachability = ([own, ...others], signal, nodes) =>
  inLane(async () => {
    const found = await knock(own, signal);
    if (found === 'reachable' || found === 'certificate') return found;
    const answers = await Promise.all(others.map((address) => knock(address, signal, nodes)));
    return answers.includes('reachable') ? 'reachable' : found;
  });
