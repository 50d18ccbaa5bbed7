import { ApiFailure } from '../ApiFailure.mjs';
import { withSensors } from './hwmon.mjs';
import { startMachineTerminal } from './machines.mjs';
import { nodeTools } from './nodeTools.mjs';
import { overSsh } from './overSsh.mjs';

/** Refuses as the version played would, or gives the function that starts this user's node shell. */
export function nodeShellStarter({ world, accounts, user, params, localNode = world.nodes[0] }) {
  if (world.pve < 8 && !/@pam(!|$)/.test(user.id))
    throw new ApiFailure(403, 'Permission check failed (realm != pam)');
  if (world.pve < 9 && user.secret)
    throw new ApiFailure(500, `value '${user.id}' does not look like a valid user name`);
  const password = user.id === 'root@pam' ? undefined : accounts.logins.root.password;
  // Tests give a node another `shell`, or an `sshError`.
  const node = world.nodes.find(({ name }) => name === params.node);
  const { shell, sshError } = node;
  const start = (traits) =>
    withSensors(
      world,
      node,
      startMachineTerminal(world, {
        host: params.node,
        password,
        shell,
        tools: nodeTools(world, params.node),
        ...traits,
      }),
    );
  if (params.node === localNode.name) return start;
  if (sshError)
    return () => start({ script: 'echo "$ERROR"; sleep 0.2', env: { ERROR: sshError } });
  return () => overSsh(start({ env: { LC_ALL: 'C' } }));
}

export function runningGuest({ world, params }) {
  const guest = world.guestAt(params);
  if (guest.status === 'stopped')
    throw new ApiFailure(500, `${guest.type === 'lxc' ? 'CT' : 'VM'} ${guest.vmid} not running`);
  return guest;
}
