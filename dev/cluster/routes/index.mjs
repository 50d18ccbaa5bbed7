import { accessRoutes } from './access.mjs';
import { backupRoutes } from './backups.mjs';
import { clusterRoutes } from './cluster.mjs';
import { consoleRoutes } from './consoles.mjs';
import { guestPowerRoutes } from './guestPower.mjs';
import { guestRoutes } from './guests.mjs';
import { healthRoutes } from './health.mjs';
import { nodePowerRoutes } from './nodePower.mjs';
import { nodeRoutes } from './nodes.mjs';
import { storageRoutes } from './storage.mjs';
import { taskRoutes } from './tasks.mjs';
import { vncRoutes } from './vnc.mjs';

export const routes = [
  accessRoutes,
  backupRoutes,
  clusterRoutes,
  consoleRoutes,
  guestPowerRoutes,
  guestRoutes,
  healthRoutes,
  nodePowerRoutes,
  nodeRoutes,
  storageRoutes,
  taskRoutes,
  vncRoutes,
].flat();
