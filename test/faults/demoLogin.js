import { clientFor } from '@/src/actions/server/clientFor';
import { fetchVersion } from '@/src/proxmox/version';
import { useConnections } from '@/src/stores/connections';
import * as demoAccounts from '../../dev/cluster/accounts.mjs';
import { connection, signIn } from '../support/device';
import { connectToDemo } from './screens';

const createAccounts = jest.spyOn(demoAccounts, 'createAccounts');

/** connectToDemo as one of the demo's logins, whose `account` it adds, knowing the version played. */
export async function connectAs(login, options) {
  const server = await connectToDemo(options);
  const accounts = createAccounts.mock.results.at(-1).value;
  const account = accounts.logins[login];
  accounts.authenticate = () => ({ account });

  const [username, realm] = account.id.split('@');
  const serverVersion = await fetchVersion(clientFor(connection.id));
  await useConnections.save({ connections: [{ ...connection, username, realm, serverVersion }] });
  signIn();
  return Object.assign(server, { account });
}
