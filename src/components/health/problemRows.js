import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import ComputerRemoveIcon from '@hugeicons/core-free-icons/ComputerRemoveIcon';
import HardDriveIcon from '@hugeicons/core-free-icons/HardDriveIcon';
import RamMemoryIcon from '@hugeicons/core-free-icons/RamMemoryIcon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import Unlink02Icon from '@hugeicons/core-free-icons/Unlink02Icon';
import { guestLabel } from '@/src/components/guests/guestWords';
import { nameNodes, nodeTones } from '@/src/components/nodes/nodeLooks';
import { describeTaskFailure, taskTitle } from '@/src/components/tasks/taskTitle';
import { formatBytes, formatPercent, formatTime, joinFacts } from '@/src/domain/format';
import { t } from '@/src/strings';

const roomLeft = (used, total) =>
  t('cluster.attention.left', { size: formatBytes(Math.max(0, total - used)) });

const storageTab = (node) => ['Node', { node, screen: 'NodeStorage' }];

function nameTask(task, guest) {
  if (task.vmid)
    return taskTitle(task, guest?.name ?? t('tasks.unnamedGuest', { vmid: task.vmid }));
  const name = taskTitle(task, task.subject);
  return t('cluster.attention.nameOnNode', { name, node: task.node });
}

/** For each kind of problem: its Row's props, and the `route` that a tap follows. */
export const problemRows = {
  noQuorum: ({ node }) => ({
    icon: Unlink02Icon,
    title: t('cluster.attention.noQuorum'),
    subtitle: t('cluster.attention.noQuorumDetail'),
    route: ['Node', { node }],
  }),
  silentNode: ({ node: { name, status }, guestCount }) => ({
    icon: ServerStack01Icon,
    tone: nodeTones[status],
    title: t(`cluster.node.silent.${status}.title`, { name }),
    subtitle: guestCount > 0 && t('cluster.attention.stranded', { count: guestCount }),
    route: ['Node', { node: name }],
  }),
  faultyGuest: ({ guest: { name, type, vmid, node }, fault }) => ({
    icon: ComputerRemoveIcon,
    title: t(`cluster.attention.guestFaults.${fault}`, { name }),
    subtitle: t('guests.detail.place', { guest: guestLabel({ type, vmid }), node }),
    route: ['Guest', { vmid }],
  }),
  lostStorage: ({ name, nodes }) => ({
    icon: HardDriveIcon,
    title: t('cluster.attention.storageDown', { name }),
    subtitle: t('cluster.attention.onNodes', { nodes: nameNodes(nodes) }),
    route: storageTab(nodes[0]),
  }),
  fullStorage: ({ storage: { name, node, shared, used, size }, fraction }) => ({
    icon: HardDriveIcon,
    title: t('cluster.attention.storageFull', {
      name: shared ? name : t('cluster.attention.nameOnNode', { name, node }),
      percent: formatPercent(fraction),
    }),
    subtitle: roomLeft(used, size),
    route: storageTab(node),
  }),
  fullRam: ({ owner: { name, vmid, mem, maxmem }, fraction }) => ({
    icon: RamMemoryIcon,
    title: t('cluster.attention.ramFull', { name, percent: formatPercent(fraction) }),
    subtitle: roomLeft(mem, maxmem),
    route: vmid ? ['Guest', { vmid }] : ['Node', { node: name }],
  }),
  failedTask: ({ task, guest }) => ({
    icon: Alert02Icon,
    title: t('cluster.attention.taskFailed', { task: nameTask(task, guest) }),
    subtitle: joinFacts(formatTime(task.starttime), describeTaskFailure(task)),
    route: ['Task', { upid: task.upid }],
  }),
};
