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

export function suitsStatus(action, status) {
  if (action === 'start') return status === 'stopped';
  if (action === 'resume') return RESUMABLE.includes(status);
  if (needsCooperation(action)) return status === 'running';
  return status !== 'stopped' && status !== 'unknown';
}

export const statusAfter = (action) =>
  action === 'shutdown' || action === 'stop' ? 'stopped' : 'running';

/** Whether the last of a guest's tasks to change its power was a start. They come newest first. */
export function wasLastStarted(tasks) {
  const last = tasks.find(({ type }) => /start|stop|shutdown|reboot|suspend/.test(type));
  return Boolean(last?.type.endsWith('start')) && ['ok', 'warning'].includes(last.outcome);
}
