import { asRecord } from './fields';

/** The privileges that a reply of /access/permissions grants on at least one path. */
export const privilegesIn = (grants) => [
  ...new Set(Object.values(asRecord(grants)).flatMap((grant) => Object.keys(asRecord(grant)))),
];

/** This login's privileges. Null where the server does not say. */
export async function fetchHeldPrivileges(client) {
  if (!client.since('6.2')) return null;
  const held = privilegesIn(await client.get('/access/permissions'));
  return held.length > 0 ? held : null;
}
