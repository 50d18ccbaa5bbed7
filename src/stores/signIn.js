import { readSecret } from '@/src/device/secrets';
import { secretKindOf } from '@/src/domain/connection';
import { clientWith } from '@/src/proxmox/access';
import { fetchVersion } from '@/src/proxmox/version';
import { noteSeen } from './lastResults';
import { startSession } from './sessions';

export const readSavedSecret = (connection) => readSecret(connection.id, secretKindOf(connection));

export async function openSession(connection, credentials) {
  const serverVersion = await fetchVersion(clientWith(connection, credentials));
  noteSeen(connection.id, { serverVersion });
  startSession(connection.id, credentials, serverVersion);
}
