import { apiPath } from './apiPath';
import { asFlag, asNumber, asText, expectRows } from './fields';

const enabledJobs = (reply) =>
  expectRows(reply).filter((job) => asText(job.id) && asNumber(job.guest) && !asFlag(job.disable));

/** The ids of the guests that have an enabled replication job. */
export async function fetchReplicatedGuests(client) {
  if (!client.since('5.0')) return [];
  return enabledJobs(await client.get('/cluster/replication')).map(({ guest }) => asNumber(guest));
}

/** The enabled jobs of a node's guests. It takes a cluster lock, so it fails without quorum. */
export async function fetchReplicationJobs(client, node) {
  return enabledJobs(await client.get(apiPath`/nodes/${node}/replication`)).map((job) => ({
    id: asText(job.id),
    vmid: asNumber(job.guest),
    node,
    target: asText(job.target),
    failCount: asNumber(job.fail_count) ?? 0,
    error: asText(job.error),
    lastSuccess: asNumber(job.last_sync) || null,
  }));
}
