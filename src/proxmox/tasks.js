import { apiPath } from './apiPath';
import { ProxmoxError } from './errors';
import { asNumber, asText, expectRecord, expectRows } from './fields';
import { repairText } from './repairText';

const UPID = /^UPID:([^:]+):[\dA-F]+:[\dA-F]+:([\dA-F]+):([^:]+):([^:]*):([^:]+):$/i;

/** What a task's id says about it, or null for anything else that a write may return. */
export function parseUpid(value) {
  const [upid, node, started, type, subject, user] = UPID.exec(asText(value)) ?? [];
  if (!upid) return null;
  // Ceph numbers its disks too.
  const isGuest = /^\d+$/.test(subject) && Number(subject) >= 100 && !type.startsWith('ceph');
  return {
    upid,
    node,
    type,
    vmid: isGuest ? Number(subject) : null,
    subject: subject || null,
    user,
    starttime: parseInt(started, 16),
  };
}

/** `outcome` is running, ok, warning, failed or unknown; `status` keeps the server's words. */
function resultOf(running, status) {
  if (running) return { outcome: 'running', status: 'running' };
  if (!status) return { outcome: 'unknown', status: 'unknown' };
  if (status === 'OK') return { outcome: 'ok', status };
  return { outcome: /^WARNINGS: \d+/.test(status) ? 'warning' : 'failed', status };
}

const readTasks = (reply) =>
  expectRows(reply)
    .flatMap((row) => {
      const task = parseUpid(row.upid);
      const endtime = asNumber(row.endtime);
      const status = asText(repairText(row.status));
      const running = !endtime && (!status || status === 'RUNNING');
      return task ? [{ ...task, endtime, ...resultOf(running, status) }] : [];
    })
    .sort((a, b) => b.starttime - a.starttime);

/** Running tasks and the newest few finished ones of every node. */
export const fetchClusterTasks = async (client) => readTasks(await client.get('/cluster/tasks'));

/** Newest first. Servers before 5.4 list only finished tasks here, and of every type. */
export async function fetchNodeTasks(client, node, { vmid, type, failedOnly, start, limit } = {}) {
  const newer = client.since('5.4') && { source: 'all', typefilter: type };
  const params = { vmid, errors: failedOnly || undefined, start, limit, ...newer };
  return readTasks(await client.get(apiPath`/nodes/${node}/tasks`, params));
}

/** Only the node that ran a task knows it. */
export const taskPath = (upid) => apiPath`/nodes/${parseUpid(upid)?.node}/tasks/${upid}`;

export async function fetchTask(client, upid) {
  const reply = expectRecord(await client.get(`${taskPath(upid)}/status`));
  if (!['running', 'stopped'].includes(reply.status)) throw new ProxmoxError('notProxmox');
  const result = resultOf(reply.status === 'running', asText(repairText(reply.exitstatus)));
  return { ...parseUpid(upid), endtime: null, ...result };
}

export const stopTask = (client, upid) => client.delete(taskPath(upid));
