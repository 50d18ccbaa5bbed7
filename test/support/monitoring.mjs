import { endTask, openTask } from '../../dev/cluster/tasks.mjs';
import { nowSeconds } from '../../dev/cluster/units.mjs';

/** Takes away the two problems that the demo cluster starts with. */
export function makeHealthy(world) {
  const backups = world.storages.find(({ name }) => name === 'backup-nfs');
  backups.used = backups.total / 2;
  for (const task of world.tasks) if (task.type === 'vzdump') task.status = 'OK';
}

export function recordTask(world, { minutesAgo = 1, status, ...facts }) {
  const starttime = nowSeconds() - minutesAgo * 60;
  endTask(openTask(world, { node: 'atlas', starttime, ...facts }), status, starttime + 20);
}

export const nodeCard = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name} (Up|Online|Offline)`) });
