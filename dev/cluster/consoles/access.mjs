import { ApiFailure } from '../ApiFailure.mjs';
import { startMachineTerminal } from './machines.mjs';
import { nodeTools } from './nodeTools.mjs';

/** Refuses as the version played would, or gives the function that starts this user's node shell. */
export function nodeShellStarter({ world, accounts, user, params }) {
  if (world.pve < 8 && !/@pam(!|$)/.test(user.id))
    throw new ApiFailure(403, 'Permission check failed (realm != pam)');
  if (world.pve < 9 && user.secret)
    throw new ApiFailure(500, `value '${user.id}' does not look like a valid user name`);
  const password = user.id === 'root@pam' ? undefined : accounts.logins.root.password;
  return () =>
    startMachineTerminal(world, {
      host: params.node,
      password,
      tools: nodeTools(world, params.node),
    });
}

export function runningGuest({ world, params }) {
  const guest = world.guestAt(params);
  if (guest.status === 'stopped')
    throw new ApiFailure(500, `${guest.type === 'lxc' ? 'CT' : 'VM'} ${guest.vmid} not running`);
  return guest;
}
