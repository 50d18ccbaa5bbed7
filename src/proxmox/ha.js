import { asRecord, asText, expectRecord } from './fields';

/** Each node's `state` as the HA manager sees it: online, maintenance, unknown, fence or gone. */
export async function fetchHaNodeStates(client) {
  const reply = expectRecord(await client.get('/cluster/ha/status/manager_status'));
  const states = asRecord(asRecord(reply.manager_status).node_status);
  return Object.entries(states).map(([node, state]) => ({ node, state: asText(state) }));
}
