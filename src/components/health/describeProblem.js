import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import Certificate01Icon from '@hugeicons/core-free-icons/Certificate01Icon';
import ComputerRemoveIcon from '@hugeicons/core-free-icons/ComputerRemoveIcon';
import CubeIcon from '@hugeicons/core-free-icons/CubeIcon';
import Database01Icon from '@hugeicons/core-free-icons/Database01Icon';
import Folder01Icon from '@hugeicons/core-free-icons/Folder01Icon';
import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import HardDriveIcon from '@hugeicons/core-free-icons/HardDriveIcon';
import Layers01Icon from '@hugeicons/core-free-icons/Layers01Icon';
import RamMemoryIcon from '@hugeicons/core-free-icons/RamMemoryIcon';
import RepeatIcon from '@hugeicons/core-free-icons/RepeatIcon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import ShieldEnergyIcon from '@hugeicons/core-free-icons/ShieldEnergyIcon';
import TemperatureIcon from '@hugeicons/core-free-icons/TemperatureIcon';
import Unlink02Icon from '@hugeicons/core-free-icons/Unlink02Icon';
import Wrench01Icon from '@hugeicons/core-free-icons/Wrench01Icon';
import { describeDiskConcern } from '@/src/components/storage/diskWords';
import { describePoolConcern } from '@/src/components/storage/poolWords';
import { describeTaskFailure, taskTitle } from '@/src/components/tasks/taskTitle';
import { holdsBackups } from '@/src/domain/backups';
import {
  formatAge,
  formatBytes,
  formatDuration,
  formatPercent,
  formatTime,
  joinFacts,
  NO_VALUE,
} from '@/src/domain/format';
import { formatTemperature } from '@/src/domain/temperature';
import { t } from '@/src/strings';
import { listNames, listNodes } from './listNames';

const MOST_GUESTS_NAMED = 60;
const RECENT_MS = 5 * 60_000;

const inLines = (...lines) => lines.filter(Boolean).join('\n');
const namesOf = (guests) => guests.map(({ name }) => name);
const nameOf = (guest, vmid) => guest?.name ?? t('tasks.unnamedGuest', { vmid });

const onNode = (name, { node, shared }, view) =>
  shared || node === view.node ? name : t('health.nameOnNode', { name, node });

const spaceLeft = ({ used, size, free }) =>
  t('health.left', {
    free: formatBytes(free ?? Math.max(0, size - used)),
    size: formatBytes(size),
  });

// Errors quote a whole command or volume name, and give their cause only after it.
const withoutLongQuotes = (error) => error?.replace(/ '.{30,}'(?=[: ])/, '');

const whenRead = (readAt) => t('health.read', { age: formatAge(readAt) });

const toNode = (node) => ['Node', { node, screen: 'NodeSummary' }];
const toGuest = (vmid) => ['Guest', { vmid }];

function toStorage({ node, name, content = [] }, view) {
  if (view.screen !== 'NodeStorage') return ['Node', { node, screen: 'NodeStorage' }];
  return holdsBackups({ content }) ? ['NodeBackups', { node, storage: name }] : null;
}

const fullVolume = (icon) => (problem, view) => ({
  icon,
  title: t('health.full.title', {
    name: onNode(problem.name, problem, view),
    percent: formatPercent(problem.fraction),
  }),
  reason: spaceLeft(problem),
  advice: t('health.full.advice'),
  route: toStorage(problem, view),
});

export function nameTask(task, guest, view = {}) {
  if (task.vmid) return taskTitle(task, nameOf(guest, task.vmid));
  return onNode(taskTitle(task, task.subject), task, view);
}

const BY_KIND = {
  noQuorum: ({ askOn }) => ({
    icon: Unlink02Icon,
    title: t('health.noQuorum.title'),
    reason: t('health.noQuorum.reason'),
    advice: t('cluster.node.noQuorum'),
    route: toNode(askOn),
  }),
  silentNode: ({ node, status, guestCount }) => ({
    icon: ServerStack01Icon,
    title: t(`cluster.node.silent.${status}.title`, { name: node }),
    reason: t('health.silentNode.reason', { count: guestCount }),
    route: toNode(node),
  }),
  fencedNode: ({ node, guests }) => ({
    icon: ShieldEnergyIcon,
    title: t('health.fencedNode.title', { node }),
    reason:
      guests.length > 0
        ? t('health.fencedNode.reason', { guests: listNames(namesOf(guests)) })
        : t('health.fencedNode.reasonNoGuests'),
    route: toNode(node),
  }),
  haGuest: ({ guest: { name, vmid, haState } }) => ({
    icon: ShieldEnergyIcon,
    title: t(`health.haGuest.${haState}.title`, { name }),
    reason: t(`health.haGuest.${haState}.reason`),
    advice: haState === 'error' && t('health.haGuest.error.advice'),
    route: toGuest(vmid),
  }),
  maintenance: ({ node }) => ({
    icon: Wrench01Icon,
    title: t('health.maintenance.title', { node }),
    reason: t('health.maintenance.reason'),
    route: toNode(node),
  }),
  ceph: ({ status, messages, askOn }) => ({
    icon: CubeIcon,
    title: t('health.ceph.title', { status }),
    reason: inLines(...messages),
    advice: t('health.ceph.advice'),
    route: toNode(askOn),
    hasNoScreen: true,
  }),
  faultyGuest: ({ guest: { name, vmid, status }, fault }) => ({
    icon: ComputerRemoveIcon,
    title: t(`health.faultyGuest.${fault}.title`, { name }),
    reason: t(`health.faultyGuest.${fault}.reason`, { status }),
    route: toGuest(vmid),
  }),
  guestDied: ({ guest: { name, vmid }, failedStart }) => ({
    icon: ComputerRemoveIcon,
    title: t('health.guestDied.title', { name }),
    reason: failedStart
      ? t('health.guestDied.failedStart', { error: describeTaskFailure(failedStart) })
      : t('health.guestDied.reason'),
    route: toGuest(vmid),
  }),
  pool: (pool, view) => ({
    icon: Database01Icon,
    title: t(`storage.problems.pool.${pool.severity}`, { name: onNode(pool.name, pool, view) }),
    reason: joinFacts(...pool.concerns.map(describePoolConcern)),
    route: ['Pool', { node: pool.node, name: pool.name }],
  }),
  disk: (disk, view) => ({
    icon: HardDriveIcon,
    title: t(`storage.problems.disk.${disk.severity}`, { name: onNode(disk.devpath, disk, view) }),
    reason: joinFacts(
      ...disk.concerns.map(describeDiskConcern),
      Math.abs(Date.now() - disk.readAt) > RECENT_MS && whenRead(disk.readAt),
    ),
    route: ['Disk', { node: disk.node, devpath: disk.devpath }],
  }),
  lostStorage: ({ name, node, nodes }, view) => ({
    icon: Folder01Icon,
    title: t('health.lostStorage.title', { name }),
    reason: t('health.lostStorage.reason', { nodes: listNodes(nodes) }),
    route: toStorage({ node, name }, view),
  }),
  fullStorage: fullVolume(Folder01Icon),
  fullPool: fullVolume(Layers01Icon),
  fullMetadata: (pool, view) => ({
    icon: Layers01Icon,
    title: t('health.fullMetadata.title', {
      name: onNode(pool.name, pool, view),
      percent: formatPercent(pool.fraction),
    }),
    reason: t('health.fullMetadata.reason'),
    route: toStorage(pool, view),
  }),
  fullContainerDisk: (disk) => ({
    icon: HardDriveIcon,
    title: t('health.full.containerDisk', {
      name: disk.name,
      percent: formatPercent(disk.fraction),
    }),
    reason: spaceLeft(disk),
    advice: t('health.full.advice'),
    route: toGuest(disk.vmid),
  }),
  fullRam: (ram) => ({
    icon: RamMemoryIcon,
    title: t('health.fullRam.title', { name: ram.name, percent: formatPercent(ram.fraction) }),
    reason: ram.includesZfsCache
      ? t('health.fullRam.withCache')
      : inLines(
          spaceLeft(ram),
          ram.zfsCache > 0 && t('health.fullRam.withoutCache', { size: formatBytes(ram.zfsCache) }),
        ),
    route: ram.vmid ? toGuest(ram.vmid) : toNode(ram.node),
  }),
  hotCpu: ({ node, celsius, readAt }, { tempUnit = 'C' }) => ({
    icon: TemperatureIcon,
    title: t('health.hotCpu.title', { node, temperature: formatTemperature(celsius, tempUnit) }),
    reason: whenRead(readAt),
    advice: t('health.hotCpu.advice'),
    route: toNode(node),
  }),
  replication: (
    { job: { vmid, target, error, lastSuccess, failCount }, guest },
    { inFull, today },
  ) => ({
    icon: RepeatIcon,
    title: t('health.replication.title', { name: nameOf(guest, vmid), target: target ?? NO_VALUE }),
    reason: inLines(
      lastSuccess
        ? t('health.replication.lastSuccess', { time: formatTime(lastSuccess, today) })
        : t('health.replication.never'),
      inFull ? error : withoutLongQuotes(error),
    ),
    advice: t('health.replication.advice', { count: failCount }),
    route: toGuest(vmid),
    hasNoScreen: true,
  }),
  failedTask: ({ task, guest }, view) => ({
    icon: Alert02Icon,
    title: t('health.failedTask.title', { task: nameTask(task, guest, view) }),
    reason: joinFacts(formatTime(task.starttime, view.today), describeTaskFailure(task)),
    route: ['Task', { upid: task.upid }],
  }),
  certificate: ({ node, expires, secondsLeft, custom }, { today }) => ({
    icon: Certificate01Icon,
    title:
      secondsLeft > 0
        ? t('health.certificate.title', { node, duration: formatDuration(secondsLeft, 1) })
        : t('health.certificate.expired', { node }),
    reason: t('health.certificate.reason', { time: formatTime(expires, today) }),
    advice: t('health.certificate.advice', { context: custom ? 'custom' : '' }),
    route: toNode(node),
    hasNoScreen: true,
  }),
  noBackupJob: ({ guests }, { inFull }) => ({
    icon: FolderLibraryIcon,
    title: t('health.noBackupJob.title', { count: guests.length }),
    reason: listNames(namesOf(guests), inFull ? MOST_GUESTS_NAMED : 3),
    advice: t('health.noBackupJob.advice'),
  }),
};

/**
 * A problem's `icon`, `title`, `reason` and `advice`, and the `route` to its subject. One that
 * `hasNoScreen` has its details in a sheet. `view` says where it is shown: the `node` and `screen`,
 * the `tempUnit`, the server's `today`, and `inFull` for a sheet.
 */
export function describeProblem(problem, view = {}) {
  const { route, ...words } = BY_KIND[problem.kind](problem, view);
  const leadsHere = view.screen && route?.[1].screen === view.screen;
  return { ...words, route: leadsHere ? null : (route ?? null) };
}
