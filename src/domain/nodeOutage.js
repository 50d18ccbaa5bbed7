import { managedByHa } from './guestPower';
import { plainText } from './plainText';

// A node first shuts its guests down, and each that ignores it holds things up for minutes.
const GOES_DOWN_WITHIN_MS = 15 * 60_000;

const NO_FIGURES = { cpu: null, mem: null, disk: null, uptime: null };

export const namesNode = (typed, name) => plainText(typed).toLowerCase() === name.toLowerCase();

/**
 * The votes that remain with only the nodes in `staying`. Unless `known`, each node has one vote.
 */
function countVotes(nodes, staying, votes) {
  const sum = (names) => names.reduce((total, name) => total + (votes?.byNode[name] ?? 1), 0);
  const qdevice = votes?.qdevice ?? { votes: 0 };
  return {
    left: sum(staying) + (qdevice.connected && staying.length > 0 ? qdevice.votes : 0),
    total: sum(nodes.map(({ name }) => name)) + qdevice.votes,
    known: Boolean(votes),
  };
}

/**
 * The effects of taking a node down. `cluster` and `votes` are missing where the user may not read
 * them, and `leaving` names the nodes already on their way down. `isEntryNode` tells whether the
 * app is connected through the node, and is null when not known.
 */
export function outageImpact(name, { resources: { nodes, guests }, cluster, votes }, leaving) {
  const residents = guests.filter(({ node, status }) => node === name && status !== 'stopped');
  const count = (wanted) => residents.filter(({ status }) => status === wanted).length;
  const staying = nodes
    .filter(
      (node) => node.status === 'online' && node.name !== name && !leaving.includes(node.name),
    )
    .map((node) => node.name);
  const counted = countVotes(nodes, staying, votes);
  const alone = nodes.length === 1;
  return {
    running: count('running'),
    unknown: count('unknown'),
    halted: residents.length - count('running') - count('unknown'),
    underHa: residents.filter(managedByHa).length,
    votes: counted,
    losesQuorum: !alone && cluster?.quorate !== false && counted.left <= counted.total / 2,
    isEntryNode: alone || (cluster?.localNode ? cluster.localNode === name : null),
  };
}

/**
 * An outage after a new reading of its node, or undefined once the node is back.
 * Its `phase` is leaving, silent (the app reached the cluster through it), down or overdue.
 */
export function advanceOutage(outage, node, now) {
  if (!node) return undefined;
  if (node.status === 'offline') return { ...outage, phase: 'down' };
  // Between two polls a whole reboot can pass unseen, and then only the uptime tells.
  const restarted =
    node.uptime && outage.uptime
      ? node.uptime < Math.max(outage.uptime, (now - outage.sentAt) / 1000)
      : outage.phase === 'silent';
  if (restarted || outage.phase === 'down') return undefined;
  return { ...outage, phase: now - outage.sentAt > GOES_DOWN_WITHIN_MS ? 'overdue' : 'leaving' };
}

/** The resources as the cluster would list them with this node down. */
export function withNodeOffline(resources, name) {
  const change = (list, key, facts) =>
    list.map((item) => (item[key] === name ? { ...item, ...facts } : item));
  const unknownGuest = { ...NO_FIGURES, status: 'unknown', netin: null, netout: null };
  return {
    ...resources,
    nodes: change(resources.nodes, 'name', { ...NO_FIGURES, status: 'offline' }),
    guests: change(resources.guests, 'node', unknownGuest),
    storages: change(resources.storages, 'node', { available: false, used: null }),
  };
}
