import { apiPath } from './apiPath';
import { asFlag, asNumber, asText, expectRows } from './fields';

// A storage that is switched off, or meant for other nodes, is listed with `enabled: 0`.
const isInUse = ({ storage, enabled }) => asText(storage) && asNumber(enabled) !== 0;

function readStorage(row) {
  const active = asFlag(row.active);
  return {
    name: asText(row.storage),
    type: asText(row.type),
    content: asText(row.content)?.split(',') ?? [],
    shared: asFlag(row.shared),
    active,
    size: active ? asNumber(row.total) : null,
    used: active ? asNumber(row.used) : null,
    // Less than size minus used, where the file system reserves space.
    free: active ? asNumber(row.avail) : null,
  };
}

/** The node's storages that this user may see, by name. */
export async function fetchNodeStorages(client, node) {
  const rows = expectRows(await client.get(apiPath`/nodes/${node}/storage`));
  return rows
    .filter(isInUse)
    .map(readStorage)
    .sort((a, b) => (a.name < b.name ? -1 : 1));
}
