import { can } from '../accounts.mjs';
import { ApiFailure, refusedParameters } from '../ApiFailure.mjs';
import { backupFilesIn } from '../backupFiles.mjs';
import { runBackup } from '../vzdump.mjs';

function namedStorage({ world, params: { node, storage: name = 'local' } }) {
  const storage = world.storagesOn(node).find((each) => each.name === name);
  if (!storage) throw new ApiFailure(500, `storage '${name}' does not exist`);
  if (storage.inactive) throw new ApiFailure(500, `storage '${name}' is not online`);
  return storage;
}

const contentRow = (pve, file) => ({
  volid: `${file.storage}:backup/${file.name}`,
  content: 'backup',
  format: file.format,
  size: file.size,
  ...(pve >= 6 && {
    ctime: file.ctime,
    vmid: file.vmid,
    notes: file.notes,
    verification: file.verification,
  }),
  ...(pve >= 7 && { subtype: file.subtype, protected: file.protected }),
});

/** Someone who may not make backups is shown none, and no error. */
function storageContent(call) {
  const { world, user, params } = call;
  const storage = namedStorage(call);
  if (!can(user, 'Datastore.AllocateSpace') || !can(user, 'VM.Backup')) return [];
  return backupFilesIn(world, storage, params.node)
    .filter(({ vmid }) => !params.vmid || vmid === Number(params.vmid))
    .map((file) => contentRow(world.pve, file));
}

function vzdump(call) {
  const { world, user, params } = call;
  const { node, vmid, mode = 'snapshot', compress = '0', remove = '1' } = params;
  if (compress === 'zstd' && world.pve < 6) {
    throw refusedParameters({
      compress: "value 'zstd' does not have a value in the enumeration '0, 1, gzip, lzo'",
    });
  }
  const guest = world.guest(vmid);
  if (guest?.node !== node) return 'OK';

  const storage = namedStorage(call);
  if (!storage.content.includes('backup'))
    throw new ApiFailure(
      500,
      `can't use storage '${storage.name}' for backups - wrong content type`,
    );
  return runBackup(world, { user, guest, storage, mode, compress, prunes: remove === '1' });
}

export const backupRoutes = [
  {
    on: 'GET /nodes/{node}/storage/{storage}/content',
    needs: ['/storage/{storage}', 'Datastore.Audit'],
    params: { content: {}, vmid: {} },
    answer: storageContent,
  },
  {
    on: 'POST /nodes/{node}/vzdump',
    needs: ['/storage/{storage}', 'Datastore.AllocateSpace'],
    params: {
      vmid: { required: true },
      storage: {},
      mode: { oneOf: ['snapshot', 'suspend', 'stop'] },
      compress: { oneOf: ['0', '1', 'gzip', 'lzo', 'zstd'] },
      remove: { oneOf: ['0', '1'] },
    },
    answer: vzdump,
  },
];
