// QEMU is alive in these states, but the guest's processors are halted until it is resumed.
const RESUMABLE = ['paused', 'suspended', 'prelaunch', 'io-error'];

/** The power buttons of a guest, in order. Resume takes the place of Start. */
export const offeredActions = ({ type, status }, { canReboot }) =>
  [
    RESUMABLE.includes(status) ? 'resume' : 'start',
    'shutdown',
    canReboot && 'reboot',
    'stop',
    type === 'qemu' && 'reset',
  ].filter(Boolean);

/** These wait for the guest's own system, which may never answer. */
export const needsCooperation = (action) => action === 'shutdown' || action === 'reboot';

export const interruptsGuest = (action) => action !== 'start' && action !== 'resume';

export const bootsGuest = (action) => action === 'start' || action === 'reboot';

export function suitsStatus(action, status) {
  if (action === 'start') return status === 'stopped';
  if (action === 'resume') return RESUMABLE.includes(status);
  if (needsCooperation(action)) return status === 'running';
  return status !== 'stopped' && status !== 'unknown';
}

export const statusAfter = (action) =>
  action === 'shutdown' || action === 'stop' ? 'stopped' : 'running';

// HA leaves a guest alone while its state is "ignored".
export const managedByHa = ({ haState }) => Boolean(haState) && haState !== 'ignored';

/** 'start' for a qmstart or vzstart task, and so on. An HA task is only a request, and has none. */
export const actionOfTask = ({ type }) => /^(?:qm|vz)(.+)/.exec(type)?.[1];

/** The shutdown or reboot that holds a guest's lock. Tasks come newest first. */
export const blockingTask = (tasks) =>
  tasks.findLast((task) => task.outcome === 'running' && needsCooperation(actionOfTask(task)));

/** Nothing overrides a shutdown that the HA manager is carrying out. */
export const canForceStop = (guest, task) =>
  !managedByHa(guest) || actionOfTask(task) !== 'shutdown';

/** The newest task to change a guest's power, if that was a successful start. */
export function lastStart(tasks) {
  const last = tasks.find(({ type }) => /start|stop|shutdown|reboot|suspend|migrate/.test(type));
  const started =
    last && actionOfTask(last) === 'start' && ['ok', 'warning'].includes(last.outcome);
  return started ? last : undefined;
}

// Each says that the guest did not reach the status that was asked for.
const STATUS_ENDINGS = ['restartFailed', 'notRestarted', 'stoppedAgain', 'haSilent', 'haFailed'];

export const isOutdatedEnding = ({ action, ending }, status) =>
  STATUS_ENDINGS.includes(ending) && status === statusAfter(action);
