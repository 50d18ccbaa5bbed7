import { asFlag, asText, expectRows } from './fields';

export const readGuestIds = (list) => asText(list)?.match(/\d+/g)?.map(Number) ?? [];

/** Which guests each enabled backup job selects. */
export async function fetchBackupJobs(client) {
  return expectRows(await client.get('/cluster/backup'))
    .filter(({ enabled = 1 }) => asFlag(enabled))
    .map((job) => ({
      node: asText(job.node),
      pool: asText(job.pool),
      vmids: readGuestIds(job.vmid),
      all: asFlag(job.all),
      excluded: readGuestIds(job.exclude),
    }));
}
