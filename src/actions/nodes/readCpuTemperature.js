import pLimit from 'p-limit';
import { openConsoleLink } from '@/src/actions/console/consoleLink';
import { clientFor } from '@/src/actions/server/clientFor';
import { serverQuery } from '@/src/actions/server/serverQuery';
import { forgetLinuxLogin, readLinuxLogin } from '@/src/actions/terminal/linuxLogins';
import { runUnseen, unseenFailure } from '@/src/console/terminal/runUnseen';
import { loginOf } from '@/src/domain/connection';
import { ProxmoxError } from '@/src/proxmox/errors';
import { fetchNodeStatus } from '@/src/proxmox/nodeStatus';
import { queryClient } from '@/src/proxmox/queryClient';
import { nodeStatusKey } from '@/src/proxmox/queryKeys';
import { cpuTemperatureInHwmon, HWMON_SCRIPT } from '@/src/proxmox/sensors';
import { hasTermproxy, openTermproxy } from '@/src/proxmox/termproxy';
import { getConnection } from '@/src/stores/connections';
import {
  patchCpuTemperature,
  selectCpuTemperature,
  useCpuTemperatures,
} from '@/src/stores/cpuTemperatures';
import { getSession, isCurrentSession } from '@/src/stores/sessions';

const AT_ONCE = 2;

const stateOf = (connectionId, node) =>
  selectCpuTemperature(connectionId, node)(useCpuTemperatures.getState());

async function readSensors(connectionId, node) {
  if (!hasTermproxy(clientFor(connectionId))) throw new ProxmoxError('unsupported');
  const isRoot = loginOf(getConnection(connectionId)) === 'root@pam';
  const login = isRoot ? undefined : await readLinuxLogin(connectionId, node);
  // Checked before opening a shell, which would add a useless task to the node's list.
  if (!isRoot && !login) throw unseenFailure('needsLogin');

  const link = await openConsoleLink(connectionId, { node }, (client, target) =>
    openTermproxy(client, target, () => undefined),
  );
  const celsius = cpuTemperatureInHwmon(await runUnseen(link, HWMON_SCRIPT, login));
  if (celsius === null) throw unseenFailure('noSensor');
  return celsius;
}

/** Reads a node's sensors through a shell. The reading, or why there is none, goes to the store. */
export async function readCpuTemperature(connectionId, node) {
  if (stateOf(connectionId, node)?.reading) return;
  patchCpuTemperature(connectionId, node, { reading: true, triedAt: Date.now(), error: null });
  const result = await readSensors(connectionId, node).then(
    (celsius) => ({ celsius, readAt: Date.now() }),
    (error) => ({ error }),
  );
  // Signing out, or a change of server, has emptied the store.
  if (!stateOf(connectionId, node)?.reading) return;
  patchCpuTemperature(connectionId, node, { reading: false, ...result });
  if (result.error?.obstacle === 'loginRefused')
    await forgetLinuxLogin(connectionId, node).catch(() => {});
}

/** Reads those `nodes` that report no temperature themselves, unless tried within `freshMs`. */
export function readCpuTemperatures(connectionId, nodes, freshMs = 0) {
  const session = getSession(connectionId);
  return pLimit(AT_ONCE).map(nodes, async (node) => {
    const isWanted = () =>
      isCurrentSession(connectionId, session) &&
      !(Date.now() - stateOf(connectionId, node)?.triedAt < freshMs);
    if (!isWanted()) return;
    const query = { key: nodeStatusKey(node), read: (client) => fetchNodeStatus(client, node) };
    const status = await queryClient
      .ensureQueryData(serverQuery(connectionId, query))
      .catch(() => null);
    if (isWanted() && !Number.isFinite(status?.cpuTempC))
      await readCpuTemperature(connectionId, node);
  });
}
