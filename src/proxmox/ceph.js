import { apiPath } from './apiPath';
import { ProxmoxError } from './errors';
import { asFlag, asNumber, asRecord, asRows, asText, expectRecord } from './fields';

const NOT_SET_UP = /not installed|not initialized|not enabled/;

const readChecks = ({ checks }) =>
  Object.entries(asRecord(checks))
    .map(([code, check]) => ({ ...asRecord(check), code }))
    .filter(({ muted }) => !asFlag(muted))
    .map(({ code, severity, summary }) => ({
      code,
      status: asText(severity),
      message: asText(summary?.message) ?? code,
      count: asNumber(summary?.count) ?? asNumber(/\d+/.exec(asText(summary?.message))?.[0]),
    }));

// Ceph had no codes before Luminous, so the message without its numbers is used as one.
const readSummary = ({ summary }) =>
  asRows(summary)
    .filter((row) => asText(row.summary))
    .map((row) => ({
      code: asText(row.summary).replace(/[\d.]+/g, ''),
      status: asText(row.severity),
      message: asText(row.summary),
      count: asNumber(/\d+/.exec(row.summary)?.[0]),
    }));

/**
 * Ceph's `status` (HEALTH_OK, HEALTH_WARN or HEALTH_ERR) and its `checks` that are not muted.
 * Null where the node has no Ceph of its own.
 */
export async function fetchCephHealth(client, node, { external }) {
  try {
    const reply = expectRecord(await client.get(apiPath`/nodes/${node}/ceph/status`));
    const health = asRecord(reply.health);
    // Luminous sends both shapes, and its old one always warns.
    const status = asText(health.status) ?? asText(health.overall_status);
    if (!status) throw new ProxmoxError('notProxmox');
    return { status, checks: health.status ? readChecks(health) : readSummary(health) };
  } catch (error) {
    // Before 8.4, iPhones and HTTP/2 proxies lose the server's words.
    const notSetUp = error.detail ? NOT_SET_UP.test(error.detail) : external;
    if (error.status === 500 && notSetUp) return null;
    throw error;
  }
}
