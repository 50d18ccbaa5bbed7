import { hex8, nowSeconds } from './units.mjs';

/** Adds a running task. `onStop` is called once a user has stopped it. */
export function openTask(
  world,
  { node, type, id = '', user = 'root@pam', starttime = nowSeconds(), log = [], onStop },
) {
  const pid = 20_000 + world.tasks.length;
  const pstart = 90_000_000 + pid;
  const upid = `UPID:${node}:${hex8(pid)}:${hex8(pstart)}:${hex8(starttime)}:${type}:${id}:${user}:`;
  const task = { upid, node, pid, pstart, starttime, type, id: String(id), user, log, onStop };
  world.tasks.push(task);
  return task;
}

export function endTask(task, status = 'OK', endtime = nowSeconds()) {
  if (task.endtime) return;
  // A task that is killed writes no last line.
  if (status !== 'unexpected status')
    task.log.push(/^(OK|WARNINGS)/.test(status) ? `TASK ${status}` : `TASK ERROR: ${status}`);
  Object.assign(task, { status, endtime });
}

/** Ends a task as a user's Stop does. Its `whenStopped` may give other last `lines` and `status`. */
export function interruptTask(task) {
  if (task.endtime) return;
  const { lines = [], status = 'received interrupt' } = task.whenStopped ?? {};
  task.log.push(...lines);
  endTask(task, status);
  task.onStop?.();
}

/** Runs a task that prints `lines` over `ms` and then ends with the status that `finish` returns. */
export function runTask(world, { ms, lines = [], finish, ...facts }) {
  const task = openTask(world, facts);
  const unlessStopped = (step) => () => !task.endtime && step();
  lines.forEach((line, index) =>
    world.after(
      (ms * index) / lines.length,
      unlessStopped(() => task.log.push(line)),
    ),
  );
  world.after(
    ms,
    unlessStopped(() => endTask(task, finish())),
  );
  return task.upid;
}
