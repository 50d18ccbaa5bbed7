// Nodes report to the cluster's list every 10 seconds, and a round can itself take seconds.
export const LIST_LAG_SECONDS = 20;

/** After a restart the status is the same, and only the uptime shows that the row is old. */
const isBehind = (listed, state) =>
  listed.status !== state.status || listed.uptime > state.uptime + LIST_LAG_SECONDS;

/** Corrects the guests whose row is older than their node's `readings`, which are by vmid. */
export function withFreshGuestStates(resources, readings = {}) {
  if (Object.keys(readings).length === 0) return resources;
  const guests = resources.guests.map((guest) => {
    const state = guest.status !== 'unknown' && readings[guest.vmid]?.state;
    return state && isBehind(guest, state) ? { ...guest, ...state } : guest;
  });
  return { ...resources, guests };
}
