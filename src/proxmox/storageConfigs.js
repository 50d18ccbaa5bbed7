import { asFlag, asText, expectRows } from './fields';

// What the configuration tells of the space beneath a storage.
const BACKING = new Map([
  ['zfspool', ({ pool }) => asText(pool)?.split('/')[0]],
  ['lvm', ({ vgname }) => asText(vgname)],
  ['lvmthin', ({ vgname, thinpool }) => [vgname, thinpool].map(asText).join('/')],
]);

const readConfig = (row) => ({
  name: asText(row.storage),
  type: asText(row.type),
  shared: asFlag(row.shared),
  content: asText(row.content)?.split(',') ?? [],
  pool: BACKING.get(row.type)?.(row) ?? null,
  // A Ceph storage that names its monitors probably belongs to another cluster.
  server: asText(row.server ?? row.monhost),
  isMountPoint: !['0', 'no', null].includes(asText(row.is_mountpoint)),
});

/** How the storages that this user may see are set up. */
export async function fetchStorageConfigs(client) {
  return expectRows(await client.get('/storage')).map(readConfig);
}
