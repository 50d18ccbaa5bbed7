import { taskSubject, taskTitle } from '@/src/components/tasks/taskTitle';
import { formatAge, formatTime, joinFacts } from '@/src/domain/format';
import { t } from '@/src/strings';

const describeTask = (task, guestNames, today) =>
  joinFacts(
    taskTitle(task, taskSubject(task, guestNames)),
    formatTime(task.starttime, today),
    task.user,
  );

const describeShell = ({ command }) => command || t('nodeActions.impact.shells.unnamed');

/** Each warning as `[name, tone, facts(impact)]`. Without facts for its words, it does not apply. */
const WARNINGS = [
  ['sent', 'danger', ({ sent }) => sent && { context: sent.action, age: formatAge(sent.sentAt) }],
  [
    'quorum',
    'danger',
    ({ losesQuorum, votes }) =>
      losesQuorum && { ...votes, context: votes.known ? 'votes' : 'nodes' },
  ],
  [
    'ceph',
    'danger',
    ({ ceph }) =>
      ceph?.status &&
      ceph.status !== 'HEALTH_OK' && {
        health: joinFacts(ceph.status, ...ceph.checks.map(({ message }) => message)),
      },
  ],
  ['cephUnknown', 'warning', ({ ceph }) => ceph?.unread && {}],
  [
    'tasks',
    'warning',
    ({ tasks, guestNames, today }) =>
      tasks?.length > 0 && {
        count: tasks.length,
        list: tasks.map((task) => describeTask(task, guestNames, today)).join('\n'),
      },
  ],
  ['tasksUnknown', 'warning', ({ tasks }) => !tasks && {}],
  [
    'shells',
    'warning',
    ({ shells }) =>
      shells.length > 0 && {
        count: shells.length,
        list: [...new Set(shells.map(describeShell))].join('\n'),
      },
  ],
  ['connected', 'warning', ({ isEntryNode }) => isEntryNode && {}],
  ['maybeConnected', 'warning', ({ isEntryNode }) => isEntryNode === null && {}],
];

/** What to know before a node goes down, worst first, each as a Notice's props. */
export const outageWarnings = (action, impact) =>
  WARNINGS.flatMap(([name, tone, factsOf]) => {
    const facts = factsOf(impact);
    const words = (part) => t(`nodeActions.impact.${name}.${part}`, { context: action, ...facts });
    return facts ? [{ tone, title: words('title'), message: words('message') }] : [];
  });
