import { ApiFailure } from './ApiFailure.mjs';
import { makeGuests, makeNodes, makeStorages } from './inventory.mjs';
import { recordPastTasks } from './pastTasks.mjs';
import { nowSeconds } from './units.mjs';

const RELEASES = {
  4: { version: '4.4', release: '24' },
  5: { version: '5.4', release: '15' },
  6: { version: '6.4-14', release: '6.4' },
  7: { version: '7.4-18', release: '7.4' },
  8: { version: '8.4.21', release: '8.4' },
  9: { version: '9.1.9', release: '9.1' },
};

const STATUS_LAG_MS = 10_000;

/** The cluster's whole state. Tests change it directly. `pace` scales every delay. */
export function createWorld({
  pve = 9,
  nodes: nodeCount = 3,
  guests: guestCount = 24,
  seed = 1,
  pace = 1,
}) {
  const nodes = makeNodes(nodeCount, seed);
  const nodeListeners = [];
  const timers = new Set();
  const cleanUps = [() => timers.forEach(clearTimeout)];

  const world = {
    pve,
    pace,
    seed,
    release: { ...RELEASES[pve] },
    name: 'homelab',
    nodes,
    guests: makeGuests(guestCount, nodes, seed),
    storages: makeStorages().filter(({ since = 0 }) => pve >= since),
    tasks: [],

    node: (name) => nodes.find((node) => node.name === name),

    guest: (nameOrId) =>
      world.guests.find(({ name, vmid }) => name === nameOrId || vmid === Number(nameOrId)),

    storagesOn: (node) => world.storages.filter((storage) => storage.nodes?.includes(node) ?? true),

    quorate: () => nodes.filter((node) => node.online).length > nodes.length / 2,

    /** The guest that a request's path names. A migrated one is as missing as a deleted one. */
    guestAt({ node, type, vmid }) {
      const guest = world.guest(vmid);
      if (guest?.node === node && guest.type === type) return guest;
      const folder = type === 'qemu' ? 'qemu-server' : 'lxc';
      throw new ApiFailure(
        500,
        `Configuration file 'nodes/${node}/${folder}/${vmid}.conf' does not exist`,
      );
    },

    /** /cluster/resources goes on showing `listedStatus` for a while. */
    setGuestStatus(guest, status) {
      guest.listedStatus ??= guest.status;
      if (guest.status === 'stopped') guest.bootedAt = nowSeconds();
      if (status === 'stopped') guest.lostAt = nowSeconds();
      guest.status = status;
      world.after(STATUS_LAG_MS, () => delete guest.listedStatus);
    },

    setNodeOnline(name, online) {
      const node = world.node(name);
      Object.assign(node, { online, [online ? 'bootedAt' : 'lostAt']: nowSeconds() });
      nodeListeners.forEach((listener) => listener(node));
      return node;
    },

    onNodeChange: (listener) => nodeListeners.push(listener),

    after(ms, action) {
      const timer = setTimeout(() => timers.delete(timer) && action(), ms * world.pace);
      timers.add(timer);
    },

    onStop: (cleanUp) => cleanUps.push(cleanUp),

    stop: () => cleanUps.splice(0).forEach((cleanUp) => cleanUp()),
  };

  recordPastTasks(world);
  return world;
}
