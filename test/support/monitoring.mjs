import { endTask, openTask } from '../../dev/cluster/tasks.mjs';
import { nowSeconds } from '../../dev/cluster/units.mjs';

export { makeHealthy } from '../../dev/cluster/problems.mjs';

export function recordTask(world, { minutesAgo = 1, status, ...facts }) {
  const starttime = nowSeconds() - minutesAgo * 60;
  endTask(openTask(world, { node: 'atlas', starttime, ...facts }), status, starttime + 20);
}

export const nodeCard = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name} (Up|Online|Offline)`) });
