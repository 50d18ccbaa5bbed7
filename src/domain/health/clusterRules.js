import { temperatureTone } from '@/src/domain/temperature';

const WEEK = 7 * 24 * 3600;

// Ceph gives a lost OSD the same HEALTH_WARN as a flag that is set.
const CEPH_DATA_AT_RISK = /down|degraded|availability|full/i;

export function lostQuorum({ clusterStatus, nodes }) {
  if (clusterStatus?.quorate !== false) return [];
  const askOn = clusterStatus.localNode ?? nodes[0]?.name;
  return [{ kind: 'noQuorum', id: 'cluster', severity: 'critical', askOn }];
}

const lastTaskOn = (name, tasks) =>
  Math.max(0, ...tasks.filter(({ node }) => node === name).map(({ starttime }) => starttime));

export const silentNodes = ({ nodes, guests, newestTasks }) =>
  nodes
    .filter(({ status }) => status !== 'online')
    .map(({ name, status }) => ({
      kind: 'silentNode',
      id: name,
      node: name,
      severity: status === 'offline' ? 'critical' : 'warning',
      // A newer task shows that the node was back in between.
      measures: [['lastTask', lastTaskOn(name, newestTasks)]],
      status,
      guestCount: guests.filter(({ node }) => node === name).length,
    }));

export function haProblems({ haNodes, guests }) {
  const nodesIn = (wanted) =>
    haNodes.filter(({ state }) => state === wanted).map(({ node }) => node);
  // The guests' states are polled more often than the nodes'.
  const waiting = guests.filter(({ haState }) => haState === 'fence');
  const fenced = new Set([...nodesIn('fence'), ...waiting.map(({ node }) => node)]);
  return [
    ...[...fenced].map((node) => ({
      kind: 'fencedNode',
      id: node,
      node,
      severity: 'critical',
      guests: waiting.filter((guest) => guest.node === node),
    })),
    ...guests
      .filter(({ haState }) => haState === 'recovery' || haState === 'error')
      .map((guest) => ({
        kind: 'haGuest',
        id: guest.vmid,
        node: guest.node,
        severity: 'danger',
        measures: [[guest.haState, 1]],
        guest,
      })),
    ...nodesIn('maintenance').map((node) => ({
      kind: 'maintenance',
      id: node,
      node,
      severity: 'info',
    })),
  ];
}

export function cephProblems({ ceph }) {
  if (!ceph || ceph.status === 'HEALTH_OK') return [];
  const isError = ({ status }) => status === 'HEALTH_ERR';
  const checks = [...ceph.checks].sort(
    (a, b) => isError(b) - isError(a) || (a.code < b.code ? -1 : 1),
  );
  const warningSeverity = checks.some(({ code }) => CEPH_DATA_AT_RISK.test(code))
    ? 'danger'
    : 'warning';
  return [
    {
      kind: 'ceph',
      id: 'health',
      severity: isError(ceph) ? 'critical' : warningSeverity,
      // Counts of objects and placement groups rise and fall all through a recovery.
      measures: checks.map(({ code, count }) => [code, /down/i.test(code) ? (count ?? 1) : 1]),
      status: ceph.status,
      messages: checks.map(({ message }) => message),
      askOn: ceph.node,
    },
  ];
}

export const failingReplication = ({ replicationJobs, guestsById }) =>
  replicationJobs
    .filter(({ failCount }) => failCount > 0)
    .map((job) => ({
      kind: 'replication',
      id: job.id,
      node: job.node,
      severity: 'danger',
      // After a success, a failure is a new problem.
      measures: [['lastSuccess', job.lastSuccess ?? 0]],
      job,
      guest: guestsById.get(job.vmid),
    }));

export const hotCpus = ({ temperatures }) =>
  temperatures
    .filter(({ celsius }) => temperatureTone(celsius) === 'danger')
    .map((reading) => ({
      kind: 'hotCpu',
      id: reading.node,
      severity: 'danger',
      measures: [['fiveDegrees', Math.floor(reading.celsius / 5)]],
      ...reading,
    }));

export const expiringCertificates = ({ certificates, serverTime }) =>
  certificates
    .filter(({ expires }) => expires - serverTime <= WEEK)
    .map((certificate) => ({
      kind: 'certificate',
      id: certificate.node,
      severity: certificate.expires > serverTime ? 'warning' : 'danger',
      measures: [['expires', certificate.expires]],
      secondsLeft: certificate.expires - serverTime,
      ...certificate,
    }));

export const failedTasks = (facts) =>
  facts.failedTasks.map((task) => ({
    kind: 'failedTask',
    id: task.upid,
    node: task.node,
    severity: 'danger',
    priority: task.starttime,
    task,
    guest: facts.guestsById.get(task.vmid),
  }));
