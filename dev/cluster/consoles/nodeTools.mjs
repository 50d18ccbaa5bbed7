import { GiB } from '../units.mjs';

function table(rows) {
  const widths = rows[0].map((_, column) =>
    Math.max(...rows.map((row) => String(row[column]).length)),
  );
  return rows
    .map((row) =>
      row
        .map((cell, column) => String(cell).padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

/** What a few Proxmox commands print on a demo node, so that the stock snippets have an answer. */
export function nodeTools(world, node) {
  const guestsOfType = (wanted) =>
    world.guests.filter((guest) => guest.node === node && guest.type === wanted);
  return {
    'pvecm status': table([
      ['Name:', world.name],
      ['Quorum provider:', 'corosync_votequorum'],
      ['Nodes:', world.nodes.filter(({ online }) => online).length],
      ['Expected votes:', world.nodes.length],
      ['Quorate:', world.quorate() ? 'Yes' : 'No'],
    ]),
    'qm list': table([
      ['VMID', 'NAME', 'STATUS', 'MEM(MB)'],
      ...guestsOfType('qemu').map(({ vmid, name, status, maxmem }) => [
        vmid,
        name,
        status,
        (maxmem / GiB) * 1024,
      ]),
    ]),
    'pct list': table([
      ['VMID', 'Status', 'Name'],
      ...guestsOfType('lxc').map(({ vmid, name, status }) => [vmid, status, name]),
    ]),
    'pvesm status': table([
      ['Name', 'Type', 'Status', '%'],
      ...world
        .storagesOn(node)
        .map(({ name, type, used, total }) => [
          name,
          type,
          'active',
          `${((used / total) * 100).toFixed(2)}%`,
        ]),
    ]),
  };
}
