import { can } from '../accounts.mjs';
import { ApiFailure } from '../ApiFailure.mjs';
import { guestRates, guestUsage, history, HISTORY_PARAMS, wasDown } from '../figures.mjs';
import { GiB, nowSeconds } from '../units.mjs';
import { guestReading } from './cluster.mjs';

function presentState(world, guest) {
  return {
    ...guestReading(guest, guest.status, nowSeconds()),
    // As on a server worker's first reading.
    cpu: 0,
    cpus: guest.cores,
    name: guest.name,
    vmid: world.pve < 7 ? String(guest.vmid) : guest.vmid,
    lock: guest.lock,
    ha: guest.haState ? { managed: 1, state: guest.haState } : { managed: 0 },
    // A paused VM is "running" here; only qmpstatus tells.
    status: guest.status === 'stopped' ? 'stopped' : 'running',
    qmpstatus: guest.type === 'qemu' ? guest.status : undefined,
  };
}

const currentStatus = ({ world, params }) => presentState(world, world.guestAt(params));

const nodeGuests = ({ world, user, params }) =>
  (can(user, 'VM.Audit') ? world.guests : [])
    .filter(({ node, type }) => node === params.node && type === params.type)
    .map((guest) => {
      const { ha, qmpstatus, ...row } = presentState(world, guest);
      return { ...row, template: guest.template && 1, ...(params.full === '1' && { qmpstatus }) };
    });

const interfacesOf = ({ vmid }) => [
  { name: 'lo', inet: '127.0.0.1/8', inet6: '::1/128' },
  {
    name: 'eth0',
    inet: `10.20.${vmid >> 8}.${vmid & 255}/16`,
    inet6: `fe80::be24:11ff:fe5e:${vmid}/64`,
  },
];

const containerInterfaces = ({ world, params }) => {
  const guest = world.guestAt(params);
  return guest.status === 'stopped' ? null : interfacesOf(guest);
};

function agentInterfaces({ world, user, params }) {
  const guest = world.guestAt({ ...params, type: 'qemu' });
  const privilege = world.pve >= 9 ? 'VM.GuestAgent.Audit' : 'VM.Monitor';
  if (!can(user, privilege))
    throw new ApiFailure(403, `Permission check failed (/vms/${guest.vmid}, ${privilege})`);
  if (guest.ignoresShutdown) throw new ApiFailure(500, 'No QEMU guest agent configured');
  if (guest.status !== 'running') throw new ApiFailure(500, 'QEMU guest agent is not running');
  const address = (cidr, type) => {
    const [ip, prefix] = cidr.split('/');
    return { 'ip-address': ip, 'ip-address-type': type, prefix: Number(prefix) };
  };
  return {
    result: interfacesOf(guest).map(({ name, inet, inet6 }) => ({
      name,
      'ip-addresses': [address(inet, 'ipv4'), address(inet6, 'ipv6')],
    })),
  };
}

function config({ world, params }) {
  const guest = world.guestAt(params);
  const mac = `BC:24:11:5E:${guest.vmid
    .toString(16)
    .padStart(4, '0')
    .replace(/(..)(..)/, '$1:$2')}`.toUpperCase();
  const disk = `local-lvm:vm-${guest.vmid}-disk-0,size=${guest.maxdisk / GiB}G`;
  const memory = guest.maxmem / 1024 ** 2;
  const common = {
    cores: guest.cores,
    lock: guest.lock,
    description: guest.notes,
    onboot: guest.onboot ? 1 : undefined,
    digest: '0'.repeat(40),
  };
  if (guest.type === 'lxc') {
    const net0 = `name=eth0,bridge=vmbr0,hwaddr=${mac},ip=dhcp,type=veth`;
    return {
      ...common,
      hostname: guest.name,
      memory,
      swap: 512,
      ostype: 'debian',
      arch: 'amd64',
      unprivileged: 1,
      rootfs: disk,
      net0,
    };
  }
  return {
    ...common,
    name: guest.name,
    memory: world.pve >= 8 ? String(memory) : memory,
    sockets: 1,
    ostype: guest.os ?? 'l26',
    agent: guest.ignoresShutdown ? undefined : '1',
    scsihw: 'virtio-scsi-pci',
    scsi0: disk,
    ide2: 'none,media=cdrom',
    net0: `virtio=${mac},bridge=vmbr0,firewall=1`,
    ...(guest.createdAt && { meta: `creation-qemu=9.0.2,ctime=${guest.createdAt}` }),
    ...(guest.startError && { hostpci0: '0000:01:00.0,pcie=1' }),
    ...(guest.serialDisplay && { vga: 'serial0', serial0: 'socket' }),
  };
}

function guestHistory({ world, params }) {
  const guest = world.guestAt(params);
  const limits = { maxcpu: guest.cores, maxmem: guest.maxmem, maxdisk: guest.maxdisk };
  return history(world, params.timeframe, (time) =>
    wasDown(guest, time)
      ? limits
      : { ...limits, ...guestUsage(guest, time), ...guestRates(guest, time) },
  );
}

const needs = ['/vms/{vmid}', 'VM.Audit'];

export const guestRoutes = [
  { on: 'GET /nodes/{node}/{type}', params: { full: {} }, answer: nodeGuests },
  {
    on: 'GET /nodes/{node}/{type}/{vmid}/interfaces',
    since: 8,
    needs,
    answer: containerInterfaces,
  },
  {
    on: 'GET /nodes/{node}/qemu/{vmid}/agent/network-get-interfaces',
    since: 5,
    answer: agentInterfaces,
  },
  { on: 'GET /nodes/{node}/{type}/{vmid}/status/current', needs, answer: currentStatus },
  { on: 'GET /nodes/{node}/{type}/{vmid}/config', needs, params: { current: {} }, answer: config },
  {
    on: 'GET /nodes/{node}/{type}/{vmid}/rrddata',
    needs,
    params: HISTORY_PARAMS,
    answer: guestHistory,
  },
];
