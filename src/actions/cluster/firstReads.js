import { serverQuery } from '@/src/actions/server/serverQuery';
import { clientWith } from '@/src/proxmox/access';
import { queryClient } from '@/src/proxmox/queryClient';
import { serverAnswers } from '@/src/proxmox/serverAnswers';
import { clusterStatusQuery } from './clusterQueries';
import { resourcesQuery } from './resourcesQuery';

const FIRST_READS = [resourcesQuery, clusterStatusQuery];

/** A new connection costs two round trips. These are opened while the password is being checked. */
export const openSpareConnections = (address) =>
  FIRST_READS.forEach(() => serverAnswers({ address }));

/**
 * Asks for what the Dashboard shows first, without waiting for the session to open.
 * Returns the function that hands the replies to the cache once it has.
 */
export function startFirstReads(connection, credentials) {
  const client = clientWith(connection, credentials);
  const started = FIRST_READS.map((query) => {
    const unused = [query.read(client)];
    unused[0].catch(() => {});
    return { ...query, read: (sessionClient) => unused.pop() ?? query.read(sessionClient) };
  });
  return () =>
    started.forEach((query) => queryClient.prefetchQuery(serverQuery(connection.id, query)));
}
