import { makeBackupFile } from './backupFiles.mjs';
import { noise } from './noise.mjs';
import { HOUR, nowSeconds } from './units.mjs';

/** Lines of uneven length, each naming its own number. */
export const makeLongLog = (count, seed = 1) =>
  Array.from(
    { length: count },
    (_, index) =>
      `INFO: copied part ${index + 1} to ${'/data'.repeat(1 + noise(seed, index) * 12)}`,
  );

/** Puts this many backups in place of the cluster's own. */
export function fillWithBackups(world, count) {
  world.backups = Array.from({ length: count }, (_, index) =>
    makeBackupFile(world, world.guests[index % world.guests.length], {
      storage: 'backup-nfs',
      ctime: nowSeconds() - (index + 1) * HOUR,
      notes: noise(world.seed, index) < 0.1 ? 'Kept for the audit' : undefined,
    }),
  ).sort((a, b) => (a.name < b.name ? -1 : 1));
}
