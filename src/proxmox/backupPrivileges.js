import { asRecord, expectRecord } from './fields';

/**
 * Whether the server lists every backup on these storages to this user, or every one of a guest.
 * It hides the others without a word. Null where it is too old to tell.
 */
export async function fetchSeesAllBackups(client, { user, storages, vmid }) {
  if (user === 'root@pam') return true;
  if (!client.since('6.2')) return null;
  const grants = expectRecord(await client.get('/access/permissions'));
  // A privilege's value says whether it passes on to the paths below.
  const holds = (privilege, parent, name) =>
    `${parent}/${name}` in grants
      ? privilege in asRecord(grants[`${parent}/${name}`])
      : Boolean(asRecord(grants[parent])[privilege]);

  return (
    holds('VM.Backup', '/vms', vmid ?? '') &&
    storages.every((storage) => holds('Datastore.AllocateSpace', '/storage', storage))
  );
}
