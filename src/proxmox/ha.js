import { asRecord, asText, expectRecord } from './fields';

/**
 * What the HA manager sees. Each of the `nodes` has a `state`: online, maintenance, unknown, fence or
 * gone. `guestStates` has the guests' HA states by vmid.
 */
export async function fetchHaStatus(client) {
  const reply = expectRecord(await client.get('/cluster/ha/status/manager_status'));
  const entriesOf = (name) => Object.entries(asRecord(asRecord(reply.manager_status)[name]));
  return {
    nodes: entriesOf('node_status').map(([node, state]) => ({ node, state: asText(state) })),
    guestStates: Object.fromEntries(
      entriesOf('service_status').map(([id, service]) => [
        id.split(':')[1],
        asText(service?.state),
      ]),
    ),
  };
}
