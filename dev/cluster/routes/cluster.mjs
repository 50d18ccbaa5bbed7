import { can } from '../accounts.mjs';
import { guestCounters, guestUsage, lastReading, nodeFigures } from '../figures.mjs';
import { fingerprintOf, ipOf } from '../nodeAddresses.mjs';
import { nowSeconds } from '../units.mjs';

const STALE_SECONDS = 300;
const AT_REST = {
  cpu: 0,
  mem: 0,
  disk: 0,
  uptime: 0,
  netin: 0,
  netout: 0,
  diskread: 0,
  diskwrite: 0,
};

// A dead node's last figures linger for five minutes, and its guests go on "running".
// Those of a node whose pvestatd is stuck are gone too, although its API works.
const forgotten = (node) =>
  node.pvestatdStuck || (!node.online && nowSeconds() - node.lostAt > STALE_SECONDS);
const readingOf = (node) => (node.online ? lastReading() : node.lostAt);

export const guestReading = (guest, status, time) => ({
  maxmem: guest.maxmem,
  maxdisk: guest.maxdisk,
  ...(status === 'stopped'
    ? AT_REST
    : { ...guestUsage(guest, time), ...guestCounters(guest, time) }),
});

function nodeRow({ world, user }, node) {
  const row = { id: `node/${node.name}`, type: 'node', node: node.name, level: '' };
  const whileOnline = node.pvestatdStuck ? 'unknown' : 'online';
  if (world.pve > 4) row.status = node.online ? whileOnline : 'offline';
  if (forgotten(node) || !can(user, 'Sys.Audit')) return row;
  Object.assign(row, { maxcpu: node.cores, maxmem: node.maxmem, maxdisk: node.maxdisk });
  if (!node.online) return row;
  const { cpu, mem } = nodeFigures(node, lastReading());
  return { ...row, cpu, mem, disk: node.disk, uptime: Math.max(1, lastReading() - node.bootedAt) };
}

function guestRow(world, guest, node) {
  const { type, vmid } = guest;
  const row = { id: `${type}/${vmid}`, type, vmid, node: node.name, hastate: guest.haState };
  if (forgotten(node)) return { ...row, status: 'unknown' };
  const status = guest.listedStatus ?? guest.status;
  return {
    ...row,
    ...guestReading(guest, status, readingOf(node)),
    status,
    name: guest.name,
    maxcpu: guest.cores,
    template: guest.template ? 1 : 0,
    lock: world.pve >= 6 ? guest.lock : undefined,
    tags: world.pve >= 7 ? guest.tags : undefined,
  };
}

function storageRow(world, storage, node) {
  const row = {
    id: `storage/${node.name}/${storage.name}`,
    type: 'storage',
    storage: storage.name,
    node: node.name,
  };
  const silent = forgotten(node) || storage.inactive;
  if (!silent) Object.assign(row, { disk: storage.used, maxdisk: storage.total });
  if (world.pve > 4)
    Object.assign(row, {
      status: silent ? 'unknown' : 'available',
      shared: storage.shared ? 1 : 0,
    });
  if (world.pve > 6) Object.assign(row, { plugintype: storage.type, content: storage.content });
  return row;
}

function resources(call) {
  const { world, user, params } = call;
  if (params.type === 'node') return world.nodes.map((node) => nodeRow(call, node));
  const nodes = new Map(world.nodes.map((node) => [node.name, node]));
  const guests = can(user, 'VM.Audit') ? world.guests : [];
  const storagesOn = (node) => (can(user, 'Datastore.Audit') ? world.storagesOn(node.name) : []);
  const storages = world.nodes.flatMap((node) =>
    storagesOn(node).map((storage) => storageRow(world, storage, node)),
  );
  if (params.type === 'storage') return storages;
  return [
    ...guests.map((guest) => guestRow(world, guest, nodes.get(guest.node))),
    ...world.nodes.map((node) => nodeRow(call, node)),
    ...storages,
    ...(world.pve >= 8 ? world.nodes : []).map(({ name }) => ({
      id: `sdn/${name}/localnetwork`,
      type: 'sdn',
      node: name,
      status: 'ok',
    })),
  ];
}

function status({ world, localNode }) {
  const standalone = world.nodes.length === 1;
  const nodes = world.nodes.map((node, index) => ({
    id: `node/${node.name}`,
    type: 'node',
    name: node.name,
    nodeid: standalone ? 0 : index + 1,
    ip: ipOf(world, node),
    online: Number(node.online),
    local: Number(node === localNode),
    level: '',
  }));
  if (standalone) return nodes;
  return [
    {
      id: 'cluster',
      type: 'cluster',
      name: world.name,
      nodes: nodes.length,
      quorate: Number(world.quorate()),
      version: 3,
    },
    ...nodes,
  ];
}

const nodeIndex = (call) =>
  call.world.nodes.map((node) => ({
    ...nodeRow(call, node),
    ssl_fingerprint: call.world.pve > 4 ? fingerprintOf(node) : undefined,
  }));

export const clusterRoutes = [
  { on: 'GET /nodes', answer: nodeIndex },
  {
    on: 'GET /cluster/resources',
    params: { type: { oneOf: ['node', 'storage'] } },
    answer: resources,
  },
  { on: 'GET /cluster/status', needs: ['/', 'Sys.Audit'], answer: status },
];
