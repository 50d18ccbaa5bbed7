import { onServerLeft } from './connections';
import { queryClient } from './queryClient';

// Nodes report to the cluster's list every 10 seconds, and a round can itself take seconds.
const LIST_LAG_SECONDS = 20;

let readings = [];

const stillAhead = ({ readAt }) => Math.abs(Date.now() - readAt) < LIST_LAG_SECONDS * 1000;

/** After a restart the status is the same, and only the uptime gives the old row away. */
const isBehind = (listed, state) =>
  listed.status !== state.status || listed.uptime > state.uptime + LIST_LAG_SECONDS;

/** Corrects the guests whose row in the cluster's list is older than what their node has said. */
export function withFreshGuestStates(connectionId, resources) {
  readings = readings.filter(stillAhead);
  const ours = readings.filter((reading) => reading.connectionId === connectionId);
  if (ours.length === 0) return resources;

  const states = new Map(ours.map(({ vmid, state }) => [vmid, state]));
  const guests = resources.guests.map((guest) => {
    const state = guest.status !== 'unknown' && states.get(guest.vmid);
    return state && isBehind(guest, state) ? { ...guest, ...state } : guest;
  });
  return { ...resources, guests };
}

/** Shows a guest's state on every screen at once, and holds it until the list has caught up. */
export function publishGuestState(connectionId, vmid, state) {
  readings.push({ connectionId, vmid, state, readAt: Date.now() });
  const query = queryClient.getQueryCache().find({ queryKey: [connectionId, 'resources'] });
  const listed = query?.state.data;
  // Unlike setQueryData, this leaves the list's age and its last error as they are.
  if (listed) query.setState({ data: withFreshGuestStates(connectionId, listed) });
}

onServerLeft((connectionId) => {
  readings = readings.filter((reading) => reading.connectionId !== connectionId);
});
