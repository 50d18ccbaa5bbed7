import { can } from '../accounts.mjs';
import { ApiFailure, refusedParameters } from '../ApiFailure.mjs';
import { encodedTwice } from '../encodedTwice.mjs';
import { interruptTask } from '../tasks.mjs';

const PAGE = 50;
const RECENT_PER_NODE = 2;

const summary = ({ log, onStop, whenStopped, status, ...fields }) => ({
  ...fields,
  ...(status && { status: encodedTwice(status) }),
});

const visibleTasks = ({ world, user }) =>
  world.tasks
    .filter((task) => task.user === user.id || can(user, 'Sys.Audit'))
    .sort((a, b) => b.starttime - a.starttime || b.pid - a.pid);

function namedTask({ world, user, params }, privilege) {
  const task = world.tasks.find(({ upid, node }) => upid === params.upid && node === params.node);
  if (!task) throw refusedParameters({ upid: 'no such task' });
  if (task.user !== user.id && !can(user, privilege)) {
    throw new ApiFailure(403, `Permission check failed (/nodes/${task.node}, ${privilege})`);
  }
  return task;
}

/** Keeps so few that last night's failure has already left the list, as on a busy cluster. */
function clusterTasks(call) {
  const seen = {};
  const isRecent = ({ node }) => (seen[node] = (seen[node] ?? 0) + 1) <= RECENT_PER_NODE;
  return visibleTasks(call)
    .filter((task) => !task.endtime || isRecent(task))
    .map(summary);
}

function nodeTasks(call) {
  const {
    node,
    vmid,
    errors,
    typefilter,
    userfilter = '',
    since = 0,
    source = 'archive',
    start = 0,
    limit = PAGE,
  } = call.params;
  const tasks = visibleTasks(call).filter(
    (task) =>
      task.node === node &&
      task.starttime >= Number(since) &&
      task.user.includes(userfilter) &&
      source !== (task.endtime ? 'active' : 'archive') &&
      (!vmid || task.id === vmid) &&
      (!typefilter || task.type === typefilter) &&
      // Anything but OK passes this filter, running tasks and warnings too.
      (errors !== '1' || task.status !== 'OK'),
  );
  call.beside.total = tasks.length;
  return tasks
    .slice(Number(start), Number(start) + Number(limit))
    .map((task) => ({ status: 'RUNNING', ...summary(task) }));
}

function taskStatus(call) {
  const { status, endtime, ...fields } = summary(namedTask(call, 'Sys.Audit'));
  return { ...fields, status: endtime ? 'stopped' : 'running', exitstatus: status };
}

function taskLog(call) {
  const { log } = namedTask(call, 'Sys.Audit');
  const start = Number(call.params.start ?? 0);
  const everything = call.params.limit === '0' && call.world.pve >= 7;
  const limit = everything ? Infinity : Number(call.params.limit) || PAGE;
  call.beside.total = Math.max(1, log.length);
  if (log.length === 0) return [{ n: 1, t: 'no content' }];
  return log
    .slice(start, start + limit)
    .map((t, index) => ({ n: start + index + 1, t: encodedTwice(t) }));
}

const stopTask = (call) => interruptTask(namedTask(call, 'Sys.Modify'));

export const taskRoutes = [
  { on: 'GET /cluster/tasks', answer: clusterTasks },
  {
    on: 'GET /nodes/{node}/tasks',
    params: {
      start: {},
      limit: {},
      vmid: {},
      errors: {},
      userfilter: {},
      typefilter: { since: 5 },
      since: { since: 7 },
      source: { since: 5, oneOf: ['archive', 'active', 'all'] },
    },
    answer: nodeTasks,
  },
  { on: 'GET /nodes/{node}/tasks/{upid}/status', answer: taskStatus },
  { on: 'GET /nodes/{node}/tasks/{upid}/log', params: { start: {}, limit: {} }, answer: taskLog },
  { on: 'DELETE /nodes/{node}/tasks/{upid}', answer: stopTask },
];
