import { noise } from './noise.mjs';
import { DAY, GiB, HOUR, nowSeconds, TiB } from './units.mjs';

// `sensors` names the community patch that a node runs; stock nodes have none.
const NAMED_NODES = [
  {
    name: 'atlas',
    model: 'AMD Ryzen 7 5700G',
    load: 0.18,
    memory: 0.58,
    days: 41,
    sensors: 'pveMod',
    tempC: 52,
  },
  {
    name: 'borealis',
    model: 'Intel(R) Xeon(R) E-2288G CPU @ 3.70GHz',
    load: 0.52,
    memory: 0.86,
    days: 41,
    sensors: 'thermalstate',
    tempC: 74,
  },
  {
    name: 'cygnus',
    model: 'Intel(R) Core(TM) i7-10700 CPU @ 2.90GHz',
    load: 0.11,
    memory: 0.48,
    days: 6,
    tempC: 47,
  },
];

const vm = (name, cores, memoryGiB, diskGiB, load, more) => ({
  type: 'qemu',
  name,
  cores,
  memoryGiB,
  diskGiB,
  load,
  ...more,
});
const ct = (...facts) => ({ ...vm(...facts), type: 'lxc' });

// Eight to a node. Several are awkward on purpose, as guests in real clusters are.
const NAMED_GUESTS = [
  vm('opnsense', 2, 4, 32, 0.06, { tags: 'network' }),
  ct('pihole', 1, 0.5, 8, 0.01, { tags: 'dns;network' }),
  vm('home-assistant', 2, 4, 64, 0.09),
  ct('jellyfin', 4, 4, 32, 0.22, { tags: 'media' }),
  vm('postgres-01', 4, 16, 200, 0.34, { haState: 'started', tags: 'database;production' }),
  vm('win11-lab', 4, 8, 120, 0.1, { status: 'paused', os: 'win10' }),
  ct('nextcloud', 2, 2, 400, 0.04, { tags: 'production' }),
  vm('build-runner', 8, 8, 80, 0.4, { status: 'stopped', tags: 'ci', downHours: 0.6 }),
  vm('k3s-control', 2, 4, 40, 0.18, { tags: 'k3s' }),
  vm('k3s-worker-1', 6, 16, 100, 0.57, { tags: 'k3s' }),
  vm('k3s-worker-2', 6, 16, 100, 0.49, { tags: 'k3s', serialDisplay: true }),
  ct('gitea', 2, 2, 40, 0.03, { tags: 'ci' }),
  ct('grafana', 2, 1, 16, 0.05, { tags: 'monitoring' }),
  ct('prometheus', 2, 4, 120, 0.14, { tags: 'monitoring' }),
  vm('legacy-erp', 2, 8, 160, 0.08, { ignoresShutdown: true, os: 'win7' }),
  vm('gpu-render', 8, 32, 250, 0.7, {
    status: 'stopped',
    downHours: 50,
    startError: "no PCI device found for '0000:01:00.0'",
  }),
  vm('postgres-02', 4, 16, 200, 0.12, { haState: 'started', tags: 'database;production' }),
  ct('vaultwarden', 1, 0.5, 4, 0.01, { tags: 'production' }),
  ct('paperless', 2, 2, 60, 0.04),
  ct('unifi', 2, 2, 16, 0.06, { tags: 'network' }),
  vm('mail', 2, 4, 80, 0.07, { tags: 'production' }),
  ct('wireguard', 1, 0.25, 2, 0.02, { tags: 'network' }),
  ct('immich', 4, 6, 300, 0.16, { tags: 'media' }),
  ct('staging-web', 2, 1, 10, 0.05, {
    status: 'stopped',
    downHours: 120,
    startWarning:
      'old systemd (< v232) detected, container may not run in a pure cgroupv2 environment',
  }),
];

const ROLES = ['web', 'api', 'db', 'cache', 'queue', 'worker', 'proxy', 'search', 'batch', 'vdi'];
const STAGES = ['production', 'staging', 'test'];

const pick = (choices, chance) => choices[Math.floor(chance * choices.length)];

export const makeNodes = (count, seed) =>
  Array.from({ length: count }, (_, index) => {
    const { days, ...node } = NAMED_NODES[index] ?? {
      name: `rack-${index + 1}`,
      model: 'AMD EPYC 7302P 16-Core Processor',
      load: 0.05 + noise(seed, index) * 0.5,
      memory: 0.2 + noise(seed + 1, index) * 0.6,
      days: 3 + index,
    };
    const bootedAt = nowSeconds() - days * DAY - 6 * HOUR;
    return {
      ...node,
      seed: seed + index,
      online: true,
      bootedAt,
      cores: 16,
      maxmem: 64 * GiB,
      disk: 29 * GiB,
      maxdisk: 94 * GiB,
    };
  });

function generatedGuest(index, seed) {
  const chance = (salt) => noise(seed * 7 + salt, index);
  const make = chance(1) < 0.55 ? vm : ct;
  return make(
    `${pick(ROLES, chance(2))}-${index}`,
    pick([1, 2, 4], chance(3)),
    pick([1, 2, 4, 8], chance(4)),
    32,
    chance(5) * 0.5,
    {
      tags: pick(STAGES, chance(6)),
      status: chance(7) < 0.1 ? 'stopped' : 'running',
    },
  );
}

export function makeGuests(count, nodes, seed) {
  const described = Array.from(
    { length: count },
    (_, index) => NAMED_GUESTS[index] ?? generatedGuest(index, seed),
  );
  const template = vm('debian-template', 2, 2, 16, 0, { status: 'stopped', template: true });
  return [...described, template].map(({ memoryGiB, diskGiB, downHours, ...guest }, index) => ({
    status: 'running',
    ...guest,
    vmid: 100 + index,
    seed: seed * 1000 + index,
    node: nodes[(index < NAMED_GUESTS.length ? Math.floor(index / 8) : index) % nodes.length].name,
    onboot: guest.status !== 'stopped',
    maxmem: memoryGiB * GiB,
    maxdisk: diskGiB * GiB,
    bootedAt: nowSeconds() - Math.round((2 + noise(seed, index) * 4) * DAY),
    ...(downHours && { lostAt: nowSeconds() - Math.round(downHours * HOUR) }),
  }));
}

/** A storage without `nodes` exists on every node. */
export const makeStorages = () => [
  { name: 'local', type: 'dir', content: 'iso,vztmpl,backup', total: 94 * GiB, used: 29 * GiB },
  {
    name: 'local-lvm',
    type: 'lvmthin',
    content: 'images,rootdir',
    total: 560 * GiB,
    used: 465 * GiB,
  },
  {
    name: 'tank',
    type: 'zfspool',
    content: 'images,rootdir',
    total: 7.25 * TiB,
    used: 3.25 * TiB,
    nodes: ['atlas', 'borealis'],
  },
  {
    name: 'backup-nfs',
    type: 'nfs',
    content: 'backup',
    total: 4 * TiB,
    used: 4 * TiB - 120 * GiB,
    shared: true,
  },
  {
    name: 'offsite',
    type: 'pbs',
    content: 'backup',
    total: 8 * TiB,
    used: 2.5 * TiB,
    shared: true,
    since: 6,
  },
];
