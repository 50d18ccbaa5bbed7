import { TIMEFRAME_SECONDS } from '@/src/domain/history';
import { apiPath } from './apiPath';
import { asNumber, expectRows } from './fields';

const readPoint = (row) => ({
  time: asNumber(row.time),
  cpu: asNumber(row.cpu),
  mem: asNumber(row.memused ?? row.mem),
  maxmem: asNumber(row.memtotal ?? row.maxmem),
  netin: asNumber(row.netin),
  netout: asNumber(row.netout),
  diskread: asNumber(row.diskread),
  diskwrite: asNumber(row.diskwrite),
  load: asNumber(row.loadavg),
  ioDelay: asNumber(row.iowait),
  zfsCache: asNumber(row.arcsize),
});

/** A node's history, or with `type` and `vmid` a guest's, oldest first. A gap's figures are null. */
export async function fetchHistory(client, { node, type, vmid }, timeframe) {
  const owner = vmid ? apiPath`/nodes/${node}/${type}/${vmid}` : apiPath`/nodes/${node}`;
  const points = expectRows(await client.get(`${owner}/rrddata`, { timeframe, cf: 'AVERAGE' }))
    .map(readPoint)
    .filter(({ time }) => time > 0)
    .sort((a, b) => a.time - b.time);
  // Before version 9 there are always 70 points, which makes a "day" 35 hours long.
  const start = points.at(-1)?.time - TIMEFRAME_SECONDS[timeframe];
  return points.filter(({ time }) => time >= start);
}
