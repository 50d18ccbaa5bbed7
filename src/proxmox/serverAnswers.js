import { createClient } from './client';

const PATIENCE_MS = 6000;

/** Whether the server can be reached right now. Needs no sign-in, so it outlives a session. */
export async function serverAnswers(connection) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PATIENCE_MS);
  try {
    await createClient({ connection, signal: controller.signal }).get('/access/domains');
    return true;
  } catch ({ kind }) {
    return !['unreachable', 'cancelled', 'gateway'].includes(kind);
  } finally {
    clearTimeout(timer);
  }
}
