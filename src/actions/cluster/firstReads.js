import { serverQuery } from '@/src/actions/server/serverQuery';
import { clientWith } from '@/src/proxmox/access';
import { queryClient } from '@/src/proxmox/queryClient';
import { serverAnswers } from '@/src/proxmox/serverAnswers';
import { useAddresses } from '@/src/stores/addresses';
import { clusterStatusQuery } from './clusterQueries';
import { resourcesQuery } from './resourcesQuery';

const FIRST_READS = [resourcesQuery, clusterStatusQuery];

// About as many as the Dashboard's checks send at once.
const CHECKS_PER_NODE = 9;
// A larger cluster's list takes long enough for idle connections to be closed.
const MOST_NODES = 3;

/**
 * A new connection costs two round trips, so those that the Dashboard needs are opened while the
 * password is checked. A server that is new, or behind a gateway that counts failures, gets few.
 */
export function openSpareConnections(connection) {
  const { length } = useAddresses.get(connection.id).nodes;
  const nodes = length <= MOST_NODES && connection.headerNames.length === 0 ? length : 0;
  const count = Math.max(FIRST_READS.length, nodes * CHECKS_PER_NODE);
  for (let opened = 0; opened < count; opened += 1) serverAnswers({ address: connection });
}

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
