import { pause } from '@/src/domain/pause';
import { createClient } from '@/src/proxmox/client';
import { identifyNode, serverAnswers } from '@/src/proxmox/serverAnswers';
import { fetchVersion } from '@/src/proxmox/version';

const LIMIT_MS = 6000;
const LEAST_LAST_CHANCE_MS = 1000;

const firstTruthy = (promises) =>
  Promise.any(promises.map(async (promise) => (await promise) || Promise.reject())).catch(
    () => undefined,
  );

async function tryAddress(candidate, { nodes, credentials, signal }) {
  try {
    const address = await identifyNode(candidate, nodes, signal);
    // A node whose clock is behind would end the session as soon as it became the entry node.
    if (credentials)
      await fetchVersion(createClient({ address, signal, getCredentials: () => credentials }));
    return address;
  } catch (error) {
    // Only the user's own address fails in this way. Going there shows the warning.
    return error.kind === 'certificateChanged' && candidate;
  }
}

/**
 * The first of the `others` to answer, or nothing if `current` still answers or none of them does.
 * `current` is asked alone for `headStartMs`, and `onAnswer` is told if it replies.
 */
export async function findAddress({ current, others, headStartMs, onAnswer, ...cluster }) {
  const finished = new AbortController();
  const signal = AbortSignal.any([finished.signal, AbortSignal.timeout(headStartMs + LIMIT_MS)]);
  const askCurrent = async (until) =>
    (await serverAnswers({ address: current, signal: until })) && current;

  try {
    const asked = askCurrent(signal);
    asked.then((answered) => answered && onAnswer());
    if (await Promise.race([asked, pause(headStartMs)])) return undefined;

    const began = Date.now();
    const tries = others.map((address) => tryAddress(address, { ...cluster, signal }));
    const found = await firstTruthy([asked, ...tries]);
    if (!found || found === current) return undefined;

    // The phone itself may have been offline until just now.
    const lastChanceMs = Math.min(LIMIT_MS, Math.max(LEAST_LAST_CHANCE_MS, Date.now() - began));
    const again = firstTruthy([asked, askCurrent(finished.signal)]);
    return (await Promise.race([again, pause(lastChanceMs)])) ? undefined : found;
  } finally {
    finished.abort();
  }
}
