import { apiPath } from './apiPath';
import { asNumber, asRecord, asText, expectRecord } from './fields';
import { readCpuTemperature } from './sensors';

/** What /cluster/resources does not tell about a node. Its `cpu` is left out: it is often a false 0. */
export async function fetchNodeStatus(client, node) {
  const reply = expectRecord(await client.get(apiPath`/nodes/${node}/status`));
  const processor = asRecord(reply.cpuinfo);
  const swap = asRecord(reply.swap);
  return {
    cpuModel: asText(processor.model),
    sockets: asNumber(processor.sockets),
    cpuTempC: readCpuTemperature(reply),
    loadAverage: Array.isArray(reply.loadavg) ? reply.loadavg.slice(0, 3).map(asNumber) : [],
    swap: asNumber(swap.used),
    maxswap: asNumber(swap.total),
    kernel: /^Linux (\S+)/.exec(asText(reply.kversion))?.[1] ?? null,
    version: /^pve-manager\/([^/]+)/.exec(asText(reply.pveversion))?.[1] ?? null,
  };
}
