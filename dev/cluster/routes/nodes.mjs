import { can } from '../accounts.mjs';
import { history, HISTORY_PARAMS, lastReading, nodeFigures, wasDown } from '../figures.mjs';
import { GiB, nowSeconds } from '../units.mjs';

const SWAP = { total: 8 * GiB, used: GiB / 4 };

const amdChip = (tempC) => ({
  'nvme-pci-0100': { Adapter: 'PCI adapter', Composite: { temp1_input: 40.85, temp1_crit: 84.85 } },
  'k10temp-pci-00c3': { Adapter: 'PCI adapter', Tctl: { temp1_input: tempC } },
});

const SENSOR_PATCHES = {
  pveMod: (tempC) => ({
    PveMod_JsonSensorInfo: { data: { 'PVE MOD lm-sensors Enhanced': amdChip(tempC) } },
  }),
  sensorsOutput: (tempC) => ({ sensorsOutput: JSON.stringify(amdChip(tempC), null, 3) }),
  thermalstate: (tempC) => ({
    thermalstate: [
      'coretemp-isa-0000',
      'Adapter: ISA adapter',
      `Package id 0:  +${tempC.toFixed(1)} C  (high = +86.0 C, crit = +100.0 C)`,
      `Core 0:        +${(tempC - 3).toFixed(1)} C  (high = +86.0 C, crit = +100.0 C)`,
      '',
    ].join('\n'),
  }),
};

const withFree = ({ total, used }) => ({ total, used, free: total - used });

function nodeStatus({ world, params }) {
  const node = world.node(params.node);
  const { cpu, mem } = nodeFigures(node, lastReading());
  const { version, release } = world.release;
  return {
    // As on a server worker's first reading.
    cpu: 0,
    wait: 0,
    uptime: nowSeconds() - node.bootedAt,
    loadavg: [1, 0.9, 0.8].map((share) => (cpu * node.cores * share).toFixed(2)),
    cpuinfo: {
      model: node.model,
      cpus: node.cores,
      sockets: 1,
      mhz: '3800.000',
      ...(world.pve > 5 && { cores: node.cores / 2 }),
    },
    memory: withFree({ total: node.maxmem, used: mem }),
    swap: withFree(SWAP),
    rootfs: withFree({ total: node.maxdisk, used: node.disk }),
    pveversion: `pve-manager/${world.pve < 6 ? `${version}-${release}` : version}/5c8a1f0e`,
    kversion: 'Linux 6.14.11-4-pve #1 SMP PREEMPT_DYNAMIC',
    ...SENSOR_PATCHES[node.sensors]?.(node.tempC),
  };
}

function nodeHistory({ world, params }) {
  const node = world.node(params.node);
  return history(world, params.timeframe, (time) => {
    if (wasDown(node, time)) return undefined;
    const { mem, ...figures } = nodeFigures(node, time);
    return {
      ...figures,
      maxcpu: node.cores,
      iowait: figures.cpu / 20,
      loadavg: figures.cpu * node.cores,
      memtotal: node.maxmem,
      memused: mem,
      arcsize: world.pve >= 9 ? (node.zfsCache ?? 0) : undefined,
      swaptotal: SWAP.total,
      swapused: SWAP.used,
      roottotal: node.maxdisk,
      rootused: node.disk,
    };
  });
}

/** ext4 holds back a twentieth, which counts as neither used nor available. */
const roomOn = ({ type, total, used }) =>
  Math.max(0, Math.round(total * (type === 'dir' ? 0.95 : 1) - used));

function nodeStorages({ world, user, params }) {
  return (can(user, 'Datastore.Audit') ? world.storagesOn(params.node) : [])
    .filter(({ content }) => content.includes(params.content ?? ''))
    .map(({ name, type, content, shared, inactive, total, used }) => ({
      storage: name,
      type,
      content,
      shared: shared ? 1 : 0,
      enabled: world.pve > 4 ? 1 : undefined,
      ...(inactive
        ? { active: 0, total: 0, used: 0, avail: 0 }
        : { active: 1, total, used, avail: roomOn({ type, total, used }) }),
    }));
}

const needs = ['/nodes/{node}', 'Sys.Audit'];

export const nodeRoutes = [
  { on: 'GET /nodes/{node}/storage', params: { content: {}, enabled: {} }, answer: nodeStorages },
  { on: 'GET /nodes/{node}/status', needs, answer: nodeStatus },
  { on: 'GET /nodes/{node}/rrddata', needs, params: HISTORY_PARAMS, answer: nodeHistory },
];
