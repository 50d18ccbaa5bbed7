import { createClient } from './client';
import { isSilence } from './errors';

const LIMIT_MS = 6000;

/** Whether a server can be reached right now. Needs no sign-in, so it outlives a session. */
export function serverAnswers(address) {
  const signal = AbortSignal.timeout(LIMIT_MS);
  return createClient({ address, signal })
    .get('/access/domains')
    .then(
      () => true,
      (error) => !signal.aborted && !isSilence(error),
    );
}
