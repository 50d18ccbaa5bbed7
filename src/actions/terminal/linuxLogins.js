import pLimit from 'p-limit';
import { deleteSecret, readSecret, saveSecret } from '@/src/device/secrets';

// One secret for each connection, with a `{ username, password }` for each node.
const KIND = 'linuxLogins';
const inTurn = pLimit(1);

const readAll = async (connectionId) =>
  new Map(JSON.parse((await readSecret(connectionId, KIND)) ?? '[]'));

const change = (connectionId, edit) =>
  inTurn(async () => {
    const logins = await readAll(connectionId);
    edit(logins);
    await (logins.size > 0
      ? saveSecret(connectionId, KIND, JSON.stringify([...logins]))
      : deleteSecret(connectionId, KIND));
  });

/** If the secure store cannot be read, the user logs in by hand. */
export const readLinuxLogin = (connectionId, node) =>
  inTurn(() => readAll(connectionId)).then(
    (logins) => logins.get(node),
    () => undefined,
  );

export const saveLinuxLogin = (connectionId, node, login) =>
  change(connectionId, (logins) => logins.set(node, login));

export const forgetLinuxLogin = (connectionId, node) =>
  change(connectionId, (logins) => logins.delete(node));
