// Below this, the whole list costs about as much as a part.
const LARGE_CLUSTER_GUESTS = 100;
// A node's own rows are longer than the cluster's.
const LARGEST_SHARE_OF_GUESTS = 1 / 4;
const FIRST_READINGS_SECONDS = 60;

/**
 * What to poll for a screen about one `vmid`, or the `guestsOn` one node, or neither.
 * The `part` is for fetchResourcesPart. Unless it `replacesList`, the whole list is polled too.
 */
export function choosePart({ nodes, guests }, { vmid, guestsOn }) {
  const large = guests.length > LARGE_CLUSTER_GUESTS;
  const guest = vmid && guests.find((each) => each.vmid === vmid);
  const node = guest ? guest.node : guestsOn;
  const shown = guestsOn ? guests.filter((each) => each.node === guestsOn).length : 0;
  const replacesList = large && shown <= guests.length * LARGEST_SHARE_OF_GUESTS;
  // A node whose pvestatd is stuck tells the list nothing, but answers when asked.
  const unreported = nodes.some(({ name, status }) => name === node && status === 'unknown');
  if (!replacesList && !unreported) return null;
  return { part: guest ? { node, type: guest.type, vmid } : { node }, replacesList, unreported };
}

function withState(guest, state) {
  // Each server worker's first reading is 0, whatever the load.
  const mayBeFirst = state.cpu === 0 && !(state.uptime - guest.uptime > FIRST_READINGS_SECONDS);
  return { ...guest, ...state, ...(mayBeFirst && { cpu: guest.cpu }) };
}

/** The cluster's list with a newer part laid over it. Its storages and HA states may be minutes old. */
export function withPart(resources, part) {
  if (!part) return resources;
  const states = new Map(part.guests.map((state) => [state.vmid, state]));
  const guests = resources.guests.map((guest) =>
    states.has(guest.vmid) ? withState(guest, states.get(guest.vmid)) : guest,
  );
  return { ...resources, nodes: part.nodes, guests, isPartlyOld: true };
}
