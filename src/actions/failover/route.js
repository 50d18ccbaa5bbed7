import { addressOf } from '@/src/domain/address';
import { sameAccess } from '@/src/domain/connection';
import { fallbackAddresses, sameAddress } from '@/src/domain/fallbackAddresses';
import { isSilence, ProxmoxError } from '@/src/proxmox/errors';
import { serverAnswers } from '@/src/proxmox/serverAnswers';
import { useAddresses } from '@/src/stores/addresses';
import { getConnection } from '@/src/stores/connections';
import { getFallback, setAddressInUse, useFallbacks } from '@/src/stores/fallbacks';
import { getSession } from '@/src/stores/sessions';
import { findAddress } from './findAddress';

const SUSPECT_AFTER_MS = 1500;
const LEAST_HEAD_START_MS = 500;
const MOST_HEAD_START_MS = 3000;
const MOST_REPEATS = 2;

// By connection id: a count of `signsOfLife`, how long the last ping took, and any `search` under way.
const contacts = new Map();

function contactOf(id) {
  if (!contacts.has(id)) contacts.set(id, { signsOfLife: 0, pingMs: 0, search: null });
  return contacts.get(id);
}

export const forgetContact = (connectionId) => contacts.delete(connectionId);

async function moveIfSilent(connection, contact) {
  const { id } = connection;
  const known = useAddresses.get(id);
  const fallback = getFallback(id);
  const current = fallback ?? addressOf(connection);
  const others = [addressOf(connection), ...fallbackAddresses(connection, known)].filter(
    (address) => !sameAddress(address, current),
  );
  if (others.length === 0) return;

  const began = Date.now();
  const found = await findAddress({
    current,
    others,
    nodes: known.nodes,
    credentials: getSession(id),
    // On a slow network, every poll would otherwise contact the whole cluster.
    headStartMs: Math.min(MOST_HEAD_START_MS, LEAST_HEAD_START_MS + contact.pingMs),
    onAnswer: () => (contact.pingMs = Date.now() - began),
  });
  if (found && contacts.get(id) === contact && getFallback(id) === fallback)
    setAddressInUse(id, found);
}

function search(connection) {
  if (!sameAccess(connection, getConnection(connection.id))) return undefined;
  const contact = contactOf(connection.id);
  contact.search ??= moveIfSilent(connection, contact).finally(() => (contact.search = null));
  return contact.search;
}

/**
 * Sends once, to the address in use. If it is silent, a search for another address starts. A change
 * of address ends the call.
 */
async function sendWatched(connection, sendTo) {
  const { id } = connection;
  const contact = contactOf(id);
  const fallback = getFallback(id);
  const left = new AbortController();
  const unsubscribe = useFallbacks.subscribe(() => getFallback(id) !== fallback && left.abort());
  let timer;

  function awaitSignOfLife() {
    const { signsOfLife } = contact;
    clearTimeout(timer);
    timer = setTimeout(
      () => (contact.signsOfLife === signsOfLife ? search(connection) : awaitSignOfLife()),
      SUSPECT_AFTER_MS,
    );
  }

  awaitSignOfLife();
  try {
    const reply = await sendTo(fallback ?? addressOf(connection), {
      signal: left.signal,
      onProgress() {
        contact.signsOfLife += 1;
        awaitSignOfLife();
      },
    });
    contact.signsOfLife += 1;
    return reply;
  } catch (error) {
    throw left.signal.aborted && error.kind === 'cancelled'
      ? new ProxmoxError('unreachable')
      : error;
  } finally {
    clearTimeout(timer);
    unsubscribe();
    // Frees the listeners that AbortSignal.any put on the caller's signal, which may live long.
    left.abort();
  }
}

/**
 * A `route` for createClient that leads to whichever of a connection's addresses answers. A call
 * that is not `repeatable` goes to one address only, even if it fails.
 */
export const routeOf =
  (connection) =>
  async (sendTo, { repeatable }) => {
    const { id } = connection;
    for (let repeats = 0; ; repeats += 1) {
      const fallback = getFallback(id);
      // The fallback may by now belong to another server.
      if (fallback && !sameAccess(connection, getConnection(id)))
        throw new ProxmoxError('cancelled');
      try {
        return await sendWatched(connection, sendTo);
      } catch (error) {
        if (!isSilence(error)) throw error;
        // A call that timed out has already searched for another address while it waited.
        if (getFallback(id) === fallback && error.kind !== 'timeout') await search(connection);
        if (!repeatable || getFallback(id) === fallback || repeats === MOST_REPEATS) throw error;
      }
    }
  };

/** Whether any address of a connection answers. That one is then the address in use. */
export async function clusterAnswers(connectionId) {
  const connection = getConnection(connectionId);
  return Boolean(connection) && serverAnswers({ route: routeOf(connection) });
}
