import { can } from '../accounts.mjs';
import { ApiFailure } from '../ApiFailure.mjs';
import { DAY, nowSeconds } from '../units.mjs';

const NIGHTLY_JOB = {
  id: 'backup-nightly',
  type: 'vzdump',
  all: 1,
  enabled: 1,
  storage: 'backup-nfs',
};

const STORAGE_OPTIONS = new Map([
  ['dir', () => ({ path: '/var/lib/vz' })],
  ['lvmthin', () => ({ vgname: 'pve', thinpool: 'data' })],
  ['zfspool', (name) => ({ pool: name })],
  ['rbd', (name) => ({ pool: name })],
  ['nfs', (name) => ({ server: 'nas.invalid', export: `/${name}` })],
]);

const storageConfigs = ({ world, user }) =>
  (can(user, 'Datastore.Audit') ? world.storages : []).map(
    ({ name, type, content, shared, options }) => ({
      storage: name,
      type,
      content,
      shared: shared ? 1 : undefined,
      ...STORAGE_OPTIONS.get(type)?.(name),
      ...options,
    }),
  );

/** `world.cephChecks` lists `{ code, severity, message, count, muted }`. Without it there is no Ceph. */
function cephStatus({ world, params }) {
  if (!world.cephChecks || world.node(params.node).withoutCeph)
    throw new ApiFailure(500, 'binary not installed: /usr/bin/ceph-mon');
  const heard = world.cephChecks.filter(({ muted }) => !muted);
  const status =
    ['HEALTH_ERR', 'HEALTH_WARN'].find((level) =>
      heard.some(({ severity }) => severity === level),
    ) ?? 'HEALTH_OK';
  if (world.pve === 4) {
    const summary = heard.map(({ severity, message }) => ({ severity, summary: message }));
    return { health: { overall_status: status, summary } };
  }
  const checks = world.cephChecks.map(({ code, severity, message, count, muted = false }) => [
    code,
    world.pve >= 7
      ? { severity, summary: { message, count }, muted }
      : { severity, summary: { message } },
  ]);
  // Luminous keeps the old field, and always warns in it.
  const old = world.pve === 5 && { overall_status: 'HEALTH_WARN' };
  return { health: { status, checks: Object.fromEntries(checks), ...old } };
}

function haManagerStatus({ world }) {
  const states = world.nodes.map(({ name, online, haState }) => [
    name,
    haState ?? (online ? 'online' : 'unknown'),
  ]);
  const services = world.guests
    .filter(({ haState }) => haState && haState !== 'ignored')
    .map(({ type, vmid, node, haState }) => [
      `${type === 'qemu' ? 'vm' : 'ct'}:${vmid}`,
      { node, state: haState },
    ]);
  return {
    manager_status: {
      master_node: world.nodes[0].name,
      node_status: Object.fromEntries(states),
      service_status: Object.fromEntries(services),
    },
    quorum: { node: world.nodes[0].name, quorate: String(Number(world.quorate())) },
  };
}

const replicationJobs = ({ world, user }) =>
  can(user, 'VM.Audit') ? (world.replicationJobs ?? []) : [];

function certificates({ world, params }) {
  const { certificateExpires = nowSeconds() + 400 * DAY, customCertificateExpires } = world.node(
    params.node,
  );
  return [
    { filename: 'pve-root-ca.pem', notafter: nowSeconds() + 3000 * DAY },
    { filename: 'pve-ssl.pem', notafter: certificateExpires },
    { filename: 'pveproxy-ssl.pem', notafter: customCertificateExpires },
  ].filter(({ notafter }) => notafter);
}

const needs = ['/', 'Sys.Audit'];

export const healthRoutes = [
  { on: 'GET /storage', answer: storageConfigs },
  { on: 'GET /cluster/backup', needs, answer: ({ world }) => world.backupJobs ?? [NIGHTLY_JOB] },
  { on: 'GET /cluster/ha/status/manager_status', needs, answer: haManagerStatus },
  { on: 'GET /nodes/{node}/ceph/status', needs, answer: cephStatus },
  { on: 'GET /nodes/{node}/certificates/info', since: 5, answer: certificates },
  {
    on: 'GET /cluster/replication',
    since: 5,
    answer: (call) => replicationJobs(call).map(({ state, ...job }) => job),
  },
  {
    on: 'GET /nodes/{node}/replication',
    since: 5,
    answer(call) {
      const { world, params } = call;
      if (!world.quorate())
        throw new ApiFailure(500, "cfs-lock 'file-replication_cfg' error: no quorum!");
      return replicationJobs(call)
        .filter(({ guest }) => world.guest(guest)?.node === params.node)
        .map(({ state, ...job }) => ({ ...job, ...state }));
    },
  },
];
