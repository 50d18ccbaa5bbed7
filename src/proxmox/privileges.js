import { asRecord } from './fields';

/** The privileges that this login holds on at least one path. Null where the server does not say. */
export async function fetchHeldPrivileges(client) {
  if (!client.since('6.2')) return null;
  const grants = Object.values(asRecord(await client.get('/access/permissions')));
  const held = new Set(grants.flatMap((grant) => Object.keys(asRecord(grant))));
  return held.size > 0 ? [...held] : null;
}
