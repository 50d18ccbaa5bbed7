import { hardwareOf } from '../storage/hardware.mjs';
import { poolState } from '../storage/poolStatus.mjs';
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

const describePool = (pool) =>
  [
    `  pool: ${pool.name}\n state: ${poolState(pool)}\nconfig:\n`,
    table([
      ['NAME', 'STATE'],
      ...pool.devices.map(({ name, state }) => [name.split('/').at(-1), state]),
    ]),
  ].join('\n');

function describeCeph({ cephChecks }) {
  if (!cephChecks) return 'Ceph is not set up on this demo cluster.';
  const checks = cephChecks.filter(({ muted }) => !muted);
  return table([
    ['health:', checks[0]?.severity ?? 'HEALTH_OK'],
    ...checks.map(({ message }) => ['', message]),
  ]);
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
    'zpool status':
      hardwareOf(world, node).pools?.map(describePool).join('\n\n') ?? 'no pools available',
    'ceph -s': describeCeph(world),
    'ha-manager status': [
      `quorum ${world.quorate() ? 'OK' : `No quorum on node '${node}'!`}`,
      ...world.guests
        .filter(({ haState }) => haState)
        .map(
          (guest) =>
            `service ${guest.type === 'qemu' ? 'vm' : 'ct'}:${guest.vmid} (${guest.node}, ${guest.haState})`,
        ),
    ].join('\n'),
    'pvesr status': table([
      ['JobID', 'Target', 'FailCount', 'State'],
      ...(world.replicationJobs ?? []).map(({ id, target, state }) => [
        id,
        `local/${target}`,
        state.fail_count,
        state.error ?? 'OK',
      ]),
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
