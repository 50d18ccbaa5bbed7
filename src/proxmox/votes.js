import { asNumber, asRecord, asText, expectRows } from './fields';

/** A QDevice has one vote, or under "last man standing" one less than the nodes together. */
function readQDevice(reply, nodeVotes) {
  const { State: state, Algorithm: algorithm } = asRecord(reply);
  if (!state) return null;
  return { connected: state === 'Connected', votes: algorithm === 'LMS' ? nodeVotes - 1 : 1 };
}

/** Corosync's votes: `byNode`, and the `qdevice` as `{ connected, votes }` or null. */
export async function fetchVotes(client) {
  const [rows, qdevice] = await Promise.all([
    client.get('/cluster/config/nodes'),
    client.since('6.0') && client.get('/cluster/config/qdevice'),
  ]);
  const votes = expectRows(rows).map((row) => [
    asText(row.name ?? row.node),
    asNumber(row.quorum_votes) ?? 1,
  ]);
  const nodeVotes = votes.reduce((sum, [, count]) => sum + count, 0);
  return { byNode: Object.fromEntries(votes), qdevice: readQDevice(qdevice, nodeVotes) };
}
