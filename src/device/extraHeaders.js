import { apiBaseUrl } from '@/src/domain/address';
import { readSecret } from './secrets';

// By connection id. Every request needs them, and the secure store is slow.
const loaded = new Map();

/** The secret that holds a connection's headers. It names the one address that may be sent them. */
export const headersSecret = (connection, headers) =>
  JSON.stringify({ url: apiBaseUrl(connection), headers });

/** The saved headers for an address, by name. Null if it should have some and they are lost. */
export async function readHeaders(address) {
  if (!address.headerNames?.length) return {};
  if (!loaded.has(address.id))
    loaded.set(address.id, readSecret(address.id, 'headers').then(JSON.parse));
  const saved = await loaded.get(address.id).catch(() => null);
  if (!saved) forgetHeaders(address.id);
  return saved?.url === apiBaseUrl(address) ? saved.headers : null;
}

export const forgetHeaders = (connectionId) => void loaded.delete(connectionId);
