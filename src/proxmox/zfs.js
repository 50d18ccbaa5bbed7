import { apiPath } from './apiPath';
import { requireDiskManagement } from './disks';
import { asNumber, asRows, asText, expectRecord, expectRows } from './fields';
import { readScan } from './zfsScan';

const ROLES = ['special', 'dedup', 'logs', 'cache', 'spares'];

const readPool = (row) => ({
  name: asText(row.name),
  health: asText(row.health),
  size: asNumber(row.size),
  used: asNumber(row.alloc),
  fragmentedPercent: asNumber(row.frag),
});

/** The node's `pools`, and `whyNone` for when there are none. */
export async function fetchPools(client, node) {
  requireDiskManagement(client);
  try {
    const rows = expectRows(await client.get(apiPath`/nodes/${node}/disks/zfs`));
    return { pools: rows.map(readPool).filter(({ name }) => name), whyNone: 'noPools' };
  } catch (error) {
    if (error.status !== 500) throw error;
    // Before 8.4, iPhones and HTTP/2 proxies lose the server's words.
    if (!error.detail) return { pools: [], whyNone: 'unexplained' };
    if (error.detail.includes('not installed')) return { pools: [], whyNone: 'noTools' };
    throw error;
  }
}

// ZFS prints "1.52K" and the server drops the letter, so a fraction means thousands at least.
function readCount(value) {
  const count = asNumber(value);
  return count === null || Number.isInteger(count) ? count : Math.round(count * 1000);
}

const readMember = (row, depth) => ({
  name: asText(row.name),
  depth,
  isDevice: asRows(row.children).length === 0,
  state: asText(row.state),
  note: asText(row.msg),
  errors: {
    read: readCount(row.read),
    write: readCount(row.write),
    checksum: readCount(row.cksum),
  },
});

/** Older servers leave out the row of the pool itself, and nest each role inside the one before. */
function readGroups(tree, poolName) {
  const groups = [{ role: 'data', members: [] }];
  function visit(parent, depth) {
    for (const row of asRows(parent.children).filter(({ name }) => asText(name))) {
      const startsRole = ROLES.includes(row.name) && !row.state;
      if (startsRole) groups.push({ role: row.name, members: [] });
      const isHeading = startsRole || row.name === poolName;
      if (!isHeading) groups.at(-1).members.push(readMember(row, depth));
      visit(row, isHeading ? 0 : depth + 1);
    }
  }
  visit(tree, 0);
  return groups.filter(({ members }) => members.length > 0);
}

/** What `zpool status` says. Each of `groups` lists the members of one role, outermost first. */
export async function fetchPoolStatus(client, node, name) {
  requireDiskManagement(client);
  const reply = expectRecord(await client.get(apiPath`/nodes/${node}/disks/zfs/${name}`));
  const errors = asText(reply.errors);
  return {
    state: asText(reply.state),
    advice: [reply.status, reply.action].map(asText).filter(Boolean),
    dataErrors: errors === 'No known data errors' ? null : errors,
    scan: readScan(asText(reply.scan)),
    groups: readGroups(reply, name),
  };
}
