import { apiPath } from './apiPath';
import { requireDiskManagement } from './disks';
import { asNumber, asRows, asText, expectRecord, expectRows } from './fields';

function readGroup(row) {
  const [size, free] = [row.size, row.free].map(asNumber);
  return { name: asText(row.name), size, used: size && free !== null ? size - free : null };
}

const readThinPool = (row) => ({
  // Through version 6 the group is not named.
  name: [row.vg, row.lv].map(asText).filter(Boolean).join('/'),
  size: asNumber(row.lv_size),
  used: asNumber(row.used),
  metadata: { size: asNumber(row.metadata_size), used: asNumber(row.metadata_used) },
});

// Thin pools arrive in a new order each time.
const inOrder = (volumes) =>
  volumes
    .filter(({ name }) => name)
    .sort((a, b) => a.name.localeCompare(b.name) || a.size - b.size);

/** The node's volume `groups` and `thinPools`. */
export async function fetchLvm(client, node) {
  requireDiskManagement(client);
  const [tree, thinPools] = await Promise.all([
    client.get(apiPath`/nodes/${node}/disks/lvm`),
    client.get(apiPath`/nodes/${node}/disks/lvmthin`),
  ]);
  return {
    groups: inOrder(asRows(expectRecord(tree).children).map(readGroup)),
    thinPools: inOrder(expectRows(thinPools).map(readThinPool)),
  };
}
