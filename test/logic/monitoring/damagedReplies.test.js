import fc from 'fast-check';
import { metrics } from '@/src/components/charts/metrics';
import { describeProblem } from '@/src/components/health/describeProblem';
import { clusterTotals } from '@/src/domain/clusterTotals';
import { openFailures } from '@/src/domain/failedTasks';
import { peakOf } from '@/src/domain/history';
import { configuredStorages } from '@/src/domain/storageSpace';
import { fetchHistory } from '@/src/proxmox/history';
import { fetchNodeStatus } from '@/src/proxmox/nodeStatus';
import { fetchResources } from '@/src/proxmox/resources';
import { fetchNewestTasks } from '@/src/proxmox/taskResults';
import { damaged } from '../../support/damaged';
import { reportOn } from '../../support/health';
import { replying } from '../../support/replying';

const usage = { node: 'a', cpu: 0.5, maxcpu: 4, mem: 99, maxmem: 100, disk: 99, maxdisk: 100 };
const point = (time) => ({ ...usage, time, netin: 5, netout: 5, diskread: 5, loadavg: 1 });

const cases = {
  resources: {
    reply: [
      { ...usage, type: 'node', status: 'online', uptime: 9 },
      {
        ...usage,
        type: 'lxc',
        vmid: 100,
        name: 'web',
        status: 'running',
        hastate: 'error',
        tags: 'a;b',
      },
      { ...usage, type: 'storage', storage: 'nfs', status: 'available', shared: 1 },
    ],
    async show(client) {
      const resources = await fetchResources(client);
      resources.storages = configuredStorages(resources.storages);
      return [
        clusterTotals(resources),
        reportOn(resources).problems.map((problem) => describeProblem(problem)),
      ];
    },
  },
  tasks: {
    reply: [
      {
        upid: 'UPID:a:01:02:6B3FD775:vzdump:100:root@pam:',
        status: 'no space',
        endtime: Math.floor(Date.now() / 1000),
      },
    ],
    show: async (client) =>
      openFailures(await fetchNewestTasks(client)).map((task) =>
        describeProblem({ kind: 'failedTask', task }),
      ),
  },
  'node status': {
    reply: {
      cpuinfo: { model: 'Xeon', sockets: 2 },
      loadavg: ['1.00', '2.00', '3.00'],
      swap: { used: 1, total: 2 },
      pveversion: 'pve-manager/9.1.9/abc',
      PveMod_JsonSensorInfo: {
        data: {
          'PVE MOD lm-sensors Enhanced': { 'k10temp-pci-00c3': { Tctl: { temp1_input: 50 } } },
        },
      },
      thermalstate: 'Tctl:  +50.0 C',
    },
    show: (client) => fetchNodeStatus(client, 'a'),
  },
  history: {
    reply: [point(60), point(120)],
    async show(client) {
      const points = await fetchHistory(client, { node: 'a' }, 'hour');
      return Object.values(metrics).map(({ fields, ceiling }) => {
        const top = ceiling(peakOf(points, fields), points);
        return points.map((each) => each[fields[0]] / top);
      });
    },
  },
};

const spelledOut = (_, value) => (typeof value === 'object' ? value : String(value));

test.each(Object.entries(cases))('damage to the %s reply shows no nonsense', (_, { reply, show }) =>
  fc.assert(
    fc.asyncProperty(damaged(reply), async (data) => {
      expect(JSON.stringify(await show(replying(data)), spelledOut)).not.toMatch(
        /NaN|undefined|Infinity|\{\{/,
      );
    }),
    { seed: 5, numRuns: 300 },
  ),
);
