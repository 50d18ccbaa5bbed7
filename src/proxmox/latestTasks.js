import { fetchClusterTasks, fetchNodeTasks } from './tasks';

/** The newest tasks of a node, or of one guest on it. Running ones are there on every version. */
export async function fetchLatestTasks(client, { node, vmid, limit }) {
  const running = (client.since('5.4') ? [] : await fetchClusterTasks(client)).filter(
    (task) => task.outcome === 'running' && task.node === node && (!vmid || task.vmid === vmid),
  );
  // Read second, so that a task which ends in between is in this list.
  const listed = await fetchNodeTasks(client, node, { vmid, limit });
  const unlisted = running.filter(({ upid }) => !listed.some((task) => task.upid === upid));
  return [...unlisted, ...listed].slice(0, limit);
}
