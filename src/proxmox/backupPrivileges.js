import { asRecord, expectRecord } from './fields';

// No path has this name, so it has only the privileges that its parent propagates.
const ANY_OTHER = '';

/**
 * Whether the server lists every backup to this user, or every one of a guest. It hides the others
 * silently, and whole storages beyond these `storages`. Null where it is too old to tell.
 */
export async function fetchSeesAllBackups(client, { user, storages, vmid }) {
  if (user === 'root@pam') return true;
  if (!client.since('6.2')) return null;
  const grants = expectRecord(await client.get('/access/permissions'));
  // A privilege's value says whether it propagates to the paths below.
  const holds = (privilege, parent, name) =>
    `${parent}/${name}` in grants
      ? privilege in asRecord(grants[`${parent}/${name}`])
      : Boolean(asRecord(grants[parent])[privilege]);

  const mayBackUp = holds('VM.Backup', '/vms', vmid ?? ANY_OTHER);
  return [...storages, ANY_OTHER].every(
    (storage) =>
      (mayBackUp && holds('Datastore.AllocateSpace', '/storage', storage)) ||
      (client.since('7.2') && holds('Datastore.Allocate', '/storage', storage)),
  );
}
